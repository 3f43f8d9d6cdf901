"""Works off the report builds and deliveries that are due."""

import logging
from collections.abc import Callable
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col

from app.models.property import Property
from app.models.report import MonthlyReport, ReportDelivery, ReportVersion
from app.resources import Resources
from app.services.calendar import get_berlin_month
from app.services.job_queue import claim_job
from app.services.reports import scheduling
from app.services.reports.building import build_version
from app.services.reports.delivery import deliver_report

logger = logging.getLogger(__name__)

ProgressListener = Callable[[str], None]


def process_due_reports(
    resources: Resources,
    report_progress: ProgressListener = logger.info,
    *conditions: ColumnElement[bool],
) -> None:
    """Mail each report before building the next. `conditions` select among `MonthlyReport`s."""
    is_due_build = (col(MonthlyReport.version_id) == ReportVersion.id, *conditions)
    is_due_delivery = (col(MonthlyReport.version_id) == ReportDelivery.version_id, *conditions)
    while True:
        if delivery := claim_job(resources, ReportDelivery, *is_due_delivery):
            outcome = "sent" if deliver_report(resources, delivery) else "not sent"
            report_progress(f"Recipient {delivery.recipient_id}: {outcome}")
        elif version := claim_job(resources, ReportVersion, *is_due_build):
            outcome = "built" if build_version(resources, version) else "not built"
            report_progress(f"Report {version.report_id}: {outcome}")
        else:
            return


def run_month(
    resources: Resources,
    month: str,
    report_progress: ProgressListener,
    company_id: UUID | None = None,
) -> None:
    """Build and send the reports that `month` (YYYY-MM) lacks. Existing ones do not change."""
    if month >= get_berlin_month(resources.clock()):
        raise ValueError(f"month {month} has not ended")
    properties = [scheduling.filter_reported_properties(month)]
    reports = [col(MonthlyReport.month) == month]
    if company_id is not None:
        properties.append(col(Property.company_id) == company_id)
        reports.append(col(MonthlyReport.company_id) == company_id)
    added_count = scheduling.schedule_reports(resources, month, *properties)
    report_progress(f"Reports queued for {month}: {added_count}")
    process_due_reports(resources, report_progress, *reports)
