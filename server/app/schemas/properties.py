from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from app.models.enums import Locale
from app.schemas.base import ApiModel, EmailAddress, Name, PatchModel, Storable
from app.schemas.team import AssignedIds

MAX_ADDRESS_LENGTH = 300

AddressText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_ADDRESS_LENGTH), Storable
]


class PropertyUpdate(PatchModel):
    nullable_fields = frozenset({"default_foreman_id", "target_rate"})

    name: Name | None = None
    address_text: AddressText | None = None
    site_manager_ids: AssignedIds | None = None
    default_foreman_id: UUID | None = None
    report_locale: Locale | None = None
    target_rate: Annotated[float, Field(ge=0, le=100)] | None = None


class PropertyCreation(PropertyUpdate):
    """`reportLocale` defaults to the company's language."""

    id: UUID
    name: Name


class RecipientUpdate(ApiModel):
    email: EmailAddress
    name: Name | None = None


class RecipientCreation(RecipientUpdate):
    id: UUID
