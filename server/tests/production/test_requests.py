import json
import logging

import pytest
from fastapi.testclient import TestClient

from app.api.body_limit import MAX_BODY_BYTES
from app.api.request_limit import BATCH_SIZE
from app.logs import JsonFormatter
from app.main import create_app
from dev.databases import get_database_url
from tests.support.responses import get_error

PATH = "/company/subscription"


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"requests_per_minute": BATCH_SIZE})


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO, "app")
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


def exceed_limit(send_request):
    return [send_request() for _ in range(2 * BATCH_SIZE)][-1]


def test_server_with_a_database_is_healthy_and_ready(client):
    assert [client.get(path).status_code for path in ("/health", "/ready")] == [200, 200]


@pytest.mark.parametrize("database_name", ["reinblick_absent", "postgres"])
def test_absent_or_unmigrated_database_is_not_ready(
    settings, mailer, media_store, clock, database_name
):
    settings.database_url = get_database_url(database_name)

    with TestClient(create_app(settings, mailer, media_store, clock)) as client:
        statuses = [client.get(path).status_code for path in ("/health", "/ready")]

    assert statuses == [200, 503]


def test_request_is_logged_under_the_id_in_its_response(admin, read_log):
    response = admin.get(PATH)

    [record] = read_log()
    assert record["request_id"] == response.headers["X-Request-ID"]
    assert (record["method"], record["route"], record["status"]) == ("GET", PATH, 200)


@pytest.mark.parametrize(
    "path", ["/f/TOKEN", "/f/TOKEN/x", "/exports/TOKEN", "/r/TOKEN", "/sync?since=TOKEN"]
)
def test_url_never_reaches_the_log(client, read_log, path):
    client.get(path)

    [record] = read_log()
    assert "TOKEN" not in json.dumps(record)


def test_error_inside_an_endpoint_carries_the_request_id(client, mailer, read_log):
    mailer.is_down = True

    response = client.post("/auth/request-code", json={"email": "anna@example.com"})

    assert [record["request_id"] for record in read_log()] == [response.headers["X-Request-ID"]] * 2


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_refused_with_a_code(admin, is_chunked):
    body = bytes(MAX_BODY_BYTES + 1)

    response = admin.request("POST", "/sync", content=iter([body]) if is_chunked else body)

    assert get_error(response) == (413, "too_large")


def test_member_over_the_limit_waits_for_the_next_minute(admin, clock):
    refusal = exceed_limit(lambda: admin.get(PATH))

    assert get_error(refusal) == (429, "rate_limited")
    assert admin.get(PATH).status_code == 429
    clock.advance(seconds=int(refusal.headers["Retry-After"]))
    assert admin.get(PATH).status_code == 200


def test_members_behind_one_address_have_separate_limits(admin, foreman):
    exceed_limit(lambda: admin.get(PATH))

    assert foreman.get(PATH).status_code == 200


def test_anonymous_flood_does_not_limit_members_of_its_address(client, admin):
    assert exceed_limit(lambda: client.get(PATH)).status_code == 429
    assert admin.get(PATH).status_code == 200


def test_response_stays_out_of_the_http_cache(admin):
    assert admin.get("/sync").headers["Cache-Control"] == "no-store"
