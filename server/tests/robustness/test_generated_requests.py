"""Sends valid and invalid requests that schemathesis derives from the OpenAPI description."""

import json
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from dev.example_requests import FINAL_OPERATIONS

EXAMPLE_COUNT = 20

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
OPERATIONS = {
    definition["operationId"]: (path, method)
    for path, methods in OPENAPI["paths"].items()
    for method, definition in methods.items()
    if definition["operationId"] not in FINAL_OPERATIONS
}


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_generated_request_gives_no_server_error(admin_client, targets, operation_id):
    path, method = OPERATIONS[operation_id]
    operation = SCHEMA[path][method]
    cases = st.one_of(operation.as_strategy(mode) for mode in schemathesis.GenerationMode)

    @given(cases)
    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    def send_case(case):
        arguments = case.as_transport_kwargs(base_url="http://testserver")
        if isinstance(arguments.get("data"), bytes | str):
            arguments["content"] = arguments.pop("data")
        # Existing ids take a generated body past the lookup, into the business rules.
        url = path.format_map(vars(targets)) if case.media_type else arguments["url"]
        response = admin_client.request(
            method,
            url,
            headers=None if arguments.get("files") else {"Content-Type": "application/json"},
            **{
                name: arguments.get(name) for name in ("params", "json", "data", "files", "content")
            },
        )

        assert response.status_code < 500

    send_case()
