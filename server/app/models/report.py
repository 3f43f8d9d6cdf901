from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlmodel import Field

from app.models.base import (
    SyncedRecord,
    create_enum_field,
    create_pull_index,
    create_reference_field,
)
from app.models.enums import ReportFailure, ReportStatus


class MonthlyReport(SyncedRecord, table=True):
    __tablename__ = "monthly_report"
    __table_args__ = (
        create_pull_index("monthly_report"),
        UniqueConstraint("property_id", "month"),
    )

    property_id: UUID = create_reference_field("property", index=False)
    month: str
    status: ReportStatus = create_enum_field(ReportStatus, default=ReportStatus.PENDING)
    failure_reason: ReportFailure | None = create_enum_field(ReportFailure, default=None)
    pdf_key: str | None = None
    viewer_token: str = Field(unique=True)
    sent_at: datetime | None = None
    compliance_rate: float | None = None
    recipient_count: int = 0
    # An inspection of this month arrived after the report was built.
    outdated: bool = False
