"""Starts, finds and erases the versions of a report."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import String, cast, func
from sqlmodel import Session, col, delete, select

from app.errors import ApiError, ErrorCode
from app.models.enums import ReportStatus
from app.models.property import Property
from app.models.report import MonthlyReport, ReportVersion
from app.resources import Resources
from app.services import access
from app.services.context import Context
from app.services.revisions import announce_revision, increment_revision
from app.settings import Settings

VIEWER_TOKEN_BYTES = 32
MAX_VERSIONS_PER_DAY = 10
ONE_DAY = timedelta(days=1)


def create_viewer_token() -> str:
    return secrets.token_urlsafe(VIEWER_TOKEN_BYTES)


def get_viewer_url(settings: Settings, report: MonthlyReport) -> str:
    return f"{settings.public_url}/r/{report.viewer_token}"


def get_version_prefix(company_id: UUID, version_id: UUID) -> str:
    return f"{company_id}/reports/{version_id}/"


def get_pdf_key(version: ReportVersion) -> str:
    return f"{get_version_prefix(version.company_id, version.id)}report.pdf"


def get_logo_key(version: ReportVersion) -> str:
    """A version keeps a copy of the logo, which outlives the company's next change of it."""
    return f"{get_version_prefix(version.company_id, version.id)}logo.png"


def is_built(report: MonthlyReport) -> bool:
    """Whether `pdf_key` belongs to the current version."""
    if report.pdf_key is None or report.version_id is None:
        return False
    return report.pdf_key.startswith(get_version_prefix(report.company_id, report.version_id))


def get_built_report(context: Context, report_id: UUID) -> MonthlyReport:
    """Refuses until the current version is built: an earlier PDF shows a revoked link."""
    report = access.get_property_record(context, MonthlyReport, report_id)
    if not is_built(report):
        raise ApiError(ErrorCode.REPORT_NOT_READY, f"report {report_id} is not built yet")
    return report


def add_version(session: Session, report: MonthlyReport, version_id: UUID, now: datetime) -> None:
    """Queue the build. Jobs of an earlier version are never claimed again."""
    report.version_id = version_id
    session.add(
        ReportVersion(
            id=version_id,
            company_id=report.company_id,
            report_id=report.id,
            created_at=now,
            due_at=now,
        )
    )


def resend_report(context: Context, report_id: UUID, version_id: UUID) -> None:
    """Revoke the viewer link and queue a rebuild. A repeated `version_id` changes nothing."""
    report = access.get_property_record(context, MonthlyReport, report_id)
    if (existing := context.session.get(ReportVersion, version_id)) is not None:
        if existing.report_id != report.id:
            raise access.create_not_found_error(ReportVersion, version_id)
        return
    recent_count = context.session.exec(
        select(func.count()).where(
            ReportVersion.report_id == report.id, ReportVersion.created_at > context.now - ONE_DAY
        )
    ).one()
    if recent_count >= MAX_VERSIONS_PER_DAY:
        message = f"report {report_id} was built {MAX_VERSIONS_PER_DAY} times within 24 hours"
        raise ApiError(ErrorCode.RATE_LIMITED, message)
    report.viewer_token = create_viewer_token()
    report.status = ReportStatus.PENDING
    report.failure_reason = None
    report.sent_at = None
    report.recipient_count = 0
    add_version(context.session, report, version_id, context.now)


@contextmanager
def update_report(
    resources: Resources, version: ReportVersion
) -> Iterator[tuple[Session, MonthlyReport | None]]:
    """Take the company lock. The report is None if a resend has replaced `version` meanwhile."""
    with resources.begin_transaction() as session:
        company = increment_revision(session, version.company_id)
        report = session.get_one(MonthlyReport, version.report_id)
        # On the 1st this runs for every property, so it must not make all phones pull each time.
        audience = session.get_one(Property, report.property_id).site_manager_ids
        announce_revision(session, company, audience)
        yield session, report if report.version_id == version.id else None


def erase_replaced_versions(resources: Resources) -> None:
    """A version stays for a day, to count towards the limit, or while its PDF is in use."""
    statement = (
        select(ReportVersion.company_id, ReportVersion.id)
        .join(MonthlyReport)
        .where(
            MonthlyReport.version_id != ReportVersion.id,
            ~func.coalesce(MonthlyReport.pdf_key, "").contains(cast(ReportVersion.id, String)),
            ReportVersion.created_at < resources.clock() - ONE_DAY,
        )
    )
    with resources.begin_transaction() as session:
        replaced = session.exec(statement).all()
    for company_id, version_id in replaced:
        resources.media_store.delete_prefix(get_version_prefix(company_id, version_id))
        with resources.begin_transaction() as session:
            session.exec(delete(ReportVersion).where(col(ReportVersion.id) == version_id))
