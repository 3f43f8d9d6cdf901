from datetime import datetime
from uuid import UUID

from app.models.enums import CompanyStatus, Locale
from app.schemas.base import ApiModel, Name, PatchModel


class ProfileUpdate(PatchModel):
    name: Name | None = None
    locale: Locale | None = None
    morning_email_enabled: bool | None = None


class CompanyUpdate(PatchModel):
    nullable_fields = frozenset({"logo_key"})

    name: Name | None = None
    locale: Locale | None = None
    logo_key: UUID | None = None


class Subscription(ApiModel):
    status: CompanyStatus
    trial_ends_at: datetime
    operator_email: str


class CompanyDeletion(ApiModel):
    # The company's name, as the administrator typed it.
    confirmation: Name
