from datetime import datetime

from sqlalchemy import Index, text
from sqlmodel import Field

from app.models.base import SyncedRecord, create_enum_field, create_pull_index
from app.models.enums import Locale, Role


class Member(SyncedRecord, table=True):
    __table_args__ = (
        create_pull_index("member"),
        # A member who was deactivated in one company can join another.
        Index("uq_member_active_email", "email", unique=True, postgresql_where=text("active")),
    )

    role: Role = create_enum_field(Role)
    name: str
    locale: Locale = create_enum_field(Locale)
    email: str | None = Field(default=None, index=True)
    active: bool = True
    morning_email_enabled: bool = True
    pin_hash: str | None = None
    link_token_hash: str | None = Field(default=None, unique=True)
    # Wrong PINs since the last sign-in or PIN reset, counted across locks.
    failed_pin_count: int = 0
    locked_until: datetime | None = None
    pin_reset_required: bool = False
    # Incrementing it invalidates the member's session tokens.
    token_version: int = 0
    # Incrementing it makes the member's phones reload their synced rows.
    access_version: int = 0
