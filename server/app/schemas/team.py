from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from app.models.enums import Locale, Role
from app.schemas.base import ApiModel, EmailAddress, Name, PatchModel, Pin

MAX_ASSIGNMENT_COUNT = 5000

ManagerRole = Literal[Role.ADMIN, Role.SITE_MANAGER]
AssignedIds = Annotated[list[UUID], Field(max_length=MAX_ASSIGNMENT_COUNT)]


class MemberCreation(ApiModel):
    id: UUID
    name: Name
    # Defaults to the company's language.
    locale: Locale | None = None
    property_ids: AssignedIds = Field(default_factory=list)


class Invitation(MemberCreation):
    email: EmailAddress
    role: ManagerRole = Role.SITE_MANAGER


class ForemanCreation(MemberCreation):
    pin: Pin


class ForemanLink(ApiModel):
    url: str


class PinReset(ApiModel):
    pin: Pin


class MemberUpdate(PatchModel):
    name: Name | None = None
    role: ManagerRole | None = None


class PropertyAssignment(ApiModel):
    property_ids: AssignedIds
