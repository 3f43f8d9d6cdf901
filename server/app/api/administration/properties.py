from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import CallerDep
from app.models.enums import Role
from app.schemas.properties import (
    PropertyCreation,
    PropertyUpdate,
    RecipientCreation,
    RecipientUpdate,
)
from app.services.administration import properties, recipients

router = APIRouter(tags=["properties"])


@router.post("/properties", status_code=204)
def create_property(body: PropertyCreation, caller: CallerDep) -> None:
    with caller.begin_write(Role.ADMIN) as context:
        properties.create_property(context, body)


@router.patch("/properties/{property_id}", status_code=204)
def update_property(property_id: UUID, body: PropertyUpdate, caller: CallerDep) -> None:
    with caller.begin_write(Role.ADMIN) as context:
        properties.update_property(context, property_id, body)


@router.delete("/properties/{property_id}", status_code=204)
def delete_property(property_id: UUID, caller: CallerDep) -> None:
    with caller.begin_write(Role.ADMIN) as context:
        properties.delete_property(context, property_id)


@router.post("/properties/{property_id}/recipients", status_code=204)
def create_recipient(property_id: UUID, body: RecipientCreation, caller: CallerDep) -> None:
    with caller.begin_write(Role.ADMIN) as context:
        recipients.create_recipient(context, property_id, body)


@router.put("/recipients/{recipient_id}", status_code=204)
def update_recipient(recipient_id: UUID, body: RecipientUpdate, caller: CallerDep) -> None:
    with caller.begin_write(Role.ADMIN) as context:
        recipients.update_recipient(context, recipient_id, body)


@router.delete("/recipients/{recipient_id}", status_code=204)
def delete_recipient(recipient_id: UUID, caller: CallerDep) -> None:
    with caller.begin_write(Role.ADMIN) as context:
        recipients.delete_recipient(context, recipient_id)
