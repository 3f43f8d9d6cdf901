import datetime as dt
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, UniqueConstraint
from sqlmodel import Field, SQLModel

from app.models.base import SyncedRecord, create_enum_field, create_pull_index
from app.models.enums import CompanyStatus, Locale


class Company(SQLModel, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    locale: Locale = create_enum_field(Locale)
    created_at: dt.datetime
    trial_ends_at: dt.datetime
    activated_at: dt.datetime | None = None
    holiday_region: str | None = None
    # The last year whose public holidays were added. No year is added twice.
    last_holiday_year: int | None = None
    logo_key: UUID | None = None
    revision: int = Field(default=0, sa_type=BigInteger)

    def get_status(self, now: dt.datetime) -> CompanyStatus:
        if self.activated_at is not None:
            return CompanyStatus.ACTIVE
        return CompanyStatus.TRIAL if now < self.trial_ends_at else CompanyStatus.EXPIRED


class Holiday(SyncedRecord, table=True):
    __table_args__ = (create_pull_index("holiday"), UniqueConstraint("company_id", "date"))

    date: dt.date
    name: str | None = None
    # Added from the company's holiday region, and removed when the region changes.
    from_region: bool = False


class PendingDeletion(SQLModel, table=True):
    """Data that the worker has yet to erase. The row remains until that has succeeded."""

    __tablename__ = "pending_deletion"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    object_prefix: str
    # Set for a deleted company, whose rows are erased before its objects.
    company_id: UUID | None = None
    # Set for one upload's objects, which must stay if a phone uploads that key again.
    media_key: UUID | None = Field(default=None, index=True)
    created_at: dt.datetime
