from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from app.models.base import (
    CompanyRecord,
    SyncedRecord,
    create_enum_field,
    create_json_field,
    create_pull_index,
    create_reference_field,
    create_uuid_list_field,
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
    # On a pending report: why the last attempt failed. Another one is scheduled.
    failure_reason: ReportFailure | None = create_enum_field(ReportFailure, default=None)
    # The current `ReportVersion`.
    version_id: UUID | None = None
    # The PDF of the latest version that was built.
    pdf_key: str | None = None
    viewer_token: str = Field(unique=True)
    sent_at: datetime | None = None
    compliance_rate: float | None = None
    # Recipients whose mail server has accepted the current version.
    recipient_count: int = 0
    # An inspection of this month arrived after the report was built.
    outdated: bool = False


class QueuedJob(CompanyRecord):
    """Work that `app.services.job_queue` hands to one worker at a time."""

    # None once the job has succeeded or used up its retries.
    due_at: datetime | None = None
    failure_count: int = 0


def create_due_index(table_name: str) -> Index:
    return Index(f"ix_{table_name}_due", "due_at", postgresql_where=text("due_at IS NOT NULL"))


class ReportVersion(QueuedJob, table=True):
    """The job of building a report, and then its content. Every resend adds a version."""

    __tablename__ = "report_version"
    __table_args__ = (create_due_index("report_version"),)

    report_id: UUID = create_reference_field("monthly_report")
    created_at: datetime
    # `app.schemas.report_data.ReportData` as JSON; empty until the version is built.
    snapshot: dict[str, Any] = create_json_field(dict)
    # The media that the viewer link may read.
    image_keys: list[UUID] = create_uuid_list_field()
    # The defects shown as not yet approved, which the next report must show again.
    unresolved_task_ids: list[UUID] = create_uuid_list_field()


class ReportDelivery(QueuedJob, table=True):
    """The job of mailing one version to one recipient."""

    __tablename__ = "report_delivery"
    __table_args__ = (create_due_index("report_delivery"),)

    version_id: UUID = Field(foreign_key="report_version.id", ondelete="CASCADE", index=True)
    # Not a foreign key: the recipient can be removed while a retry is due.
    recipient_id: UUID
    sent_at: datetime | None = None


class MorningEmail(QueuedJob, table=True):
    """The job of sending one site manager's summary of one business day."""

    __tablename__ = "morning_email"
    __table_args__ = (create_due_index("morning_email"), UniqueConstraint("day", "member_id"))

    member_id: UUID = Field(foreign_key="member.id", ondelete="CASCADE")
    day: date
