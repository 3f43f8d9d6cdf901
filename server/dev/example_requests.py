"""A valid request for each signed-in operation, for the access tests and the benchmarks."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import date, timedelta
from io import BytesIO
from itertools import count
from typing import Any
from uuid import uuid4

import httpx2
from PIL import Image

LABELS = [f"Prüfpunkt {number}" for number in range(12)]
UNUSED_DATES = (date(2040, 1, 1) + timedelta(days=offset) for offset in count())
# These end the caller's access.
FINAL_OPERATIONS = ("deleteAccount", "deleteCompany")


def create_id() -> str:
    return str(uuid4())


@dataclass(frozen=True)
class Targets:
    """The ids that fill the routes' path parameters. `create_records` stores the default ones."""

    property_id: str
    inspection_id: str
    task_id: str
    report_id: str
    key: str
    month: str
    area_id: str = field(default_factory=create_id)
    point_id: str = field(default_factory=create_id)
    recipient_id: str = field(default_factory=create_id)
    template_id: str = field(default_factory=create_id)
    holiday_id: str = field(default_factory=create_id)
    member_id: str = field(default_factory=create_id)
    foreman_id: str = field(default_factory=create_id)
    unused_property_id: str = field(default_factory=create_id)


def build_bodies(targets: Targets) -> dict[str, dict[str, Any]]:
    email = f"{uuid4().hex}@example.com"
    return {
        "updateProfile": {"name": "Sabine Krüger"},
        "updateCompany": {"name": "Nordglanz"},
        "deleteCompany": {"confirmation": "Nordglanz"},
        "inviteMember": {"id": create_id(), "name": "Jonas", "email": email},
        "createForeman": {"id": create_id(), "name": "Marek", "pin": "4711"},
        "resetPin": {"pin": "4712"},
        "updateMember": {"name": "Jonas Petersen"},
        "assignProperties": {"propertyIds": [targets.property_id]},
        "createProperty": {"id": create_id(), "name": "Elbkontor"},
        "updateProperty": {"targetRate": 95},
        "createRecipient": {"id": create_id(), "email": email},
        "updateRecipient": {"email": f"new-{email}"},
        "createArea": {"id": create_id(), "name": "Foyer", "kind": "other", "labels": LABELS},
        "reorderAreas": {"ids": [targets.area_id]},
        "importChecklist": {"areas": [{"name": create_id(), "points": LABELS}]},
        "updateArea": {"name": "Empfang"},
        "duplicateArea": {"id": create_id(), "name": "Empfang 2"},
        "createPoint": {"id": create_id(), "label": create_id()},
        "applyTemplate": {"labels": [f"{label} neu" for label in LABELS]},
        "reorderPoints": {"ids": [targets.point_id]},
        "updatePoint": {"label": "Boden sauber"},
        "saveTemplate": {"name": "Foyer", "kind": "other", "items": LABELS},
        "setHolidayRegion": {"region": "DE-HH"},
        "createHoliday": {"id": create_id(), "date": next(UNUSED_DATES).isoformat()},
        "pushChanges": {"changes": []},
        "reassignTask": {"foremanId": targets.foreman_id},
        "resendReport": {"id": create_id()},
    }


def create_records(client: httpx2.Client, targets: Targets) -> None:
    """Create what the example requests change or delete. `client` is an administrator's."""
    bodies, property_path = build_bodies(targets), f"/properties/{targets.property_id}"
    for path, operation_id, record_id in (
        ("/members/invitations", "inviteMember", targets.member_id),
        ("/members/foremen", "createForeman", targets.foreman_id),
        ("/properties", "createProperty", targets.unused_property_id),
        ("/holidays", "createHoliday", targets.holiday_id),
        (f"{property_path}/recipients", "createRecipient", targets.recipient_id),
        (f"{property_path}/areas", "createArea", targets.area_id),
        (f"/areas/{targets.area_id}/points", "createPoint", targets.point_id),
    ):
        client.post(path, json=bodies[operation_id] | {"id": record_id}).raise_for_status()
    client.put(f"/templates/{targets.template_id}", json=bodies["saveTemplate"]).raise_for_status()


def build_requests(
    openapi: dict[str, Any], targets: Targets
) -> Iterator[tuple[str, dict[str, Any]]]:
    """Operation ids with arguments for `Client.request`, in an order in which all succeed."""
    bodies = build_bodies(targets)
    operations = [
        (operation["operationId"], method.upper(), path)
        for path, methods in openapi["paths"].items()
        for method, operation in methods.items()
        if "security" in operation
    ]
    other_content: dict[str, dict[str, Any]] = {
        "uploadMedia": build_upload(),
        "getCompanyInsights": {"params": {"month": targets.month}},
    }
    overrides_by_operation = {
        "renewForemanLink": {"member_id": targets.foreman_id},
        "resetPin": {"member_id": targets.foreman_id},
        "deleteProperty": {"property_id": targets.unused_property_id},
    }
    for operation_id, method, path in sorted(operations, key=lambda item: get_rank(item[0])):
        url = path.format_map(vars(targets) | overrides_by_operation.get(operation_id, {}))
        content = other_content.get(operation_id, {"json": bodies.get(operation_id)})
        yield operation_id, {"method": method, "url": url, **content}


def get_rank(operation_id: str) -> tuple[bool, bool, bool]:
    is_deletion = operation_id.startswith("delete")
    return operation_id in FINAL_OPERATIONS, operation_id == "deleteArea", is_deletion


def build_upload() -> dict[str, Any]:
    buffer = BytesIO()
    Image.new("RGB", (64, 48)).save(buffer, "jpeg")
    return {"data": {"key": create_id(), "kind": "photo"}, "files": {"file": buffer.getvalue()}}
