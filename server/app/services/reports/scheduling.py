"""Decides which properties get a report for which month."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy import ColumnElement, and_, exists, or_
from sqlmodel import col, select

from app.models.company import Company
from app.models.inspection import Inspection
from app.models.property import Property
from app.models.report import MonthlyReport
from app.resources import Resources
from app.services.calendar import add_months, get_berlin_month, get_month_start, list_months
from app.services.coverage import filter_completed_in_month
from app.services.reports.versions import add_version, create_viewer_token
from app.services.revisions import begin_write

SEND_HOUR = 6
# Months before the latest one that still get a missing report, if they have inspections.
CATCH_UP_MONTH_COUNT = 2


def get_send_time(month: str) -> datetime:
    return get_month_start(add_months(month, 1)).replace(hour=SEND_HOUR)


def get_latest_due_month(now: datetime) -> str:
    previous_month = add_months(get_berlin_month(now), -1)
    is_due = now >= get_send_time(previous_month)
    return previous_month if is_due else add_months(previous_month, -1)


def filter_inspected_properties(month: str) -> ColumnElement[bool]:
    return exists().where(
        col(Inspection.property_id) == Property.id, filter_completed_in_month(month)
    )


def filter_reported_properties(month: str) -> ColumnElement[bool]:
    """A deleted property, or one of a read-only company, gets a report only for inspections."""
    send_time = get_send_time(month)
    was_in_service = and_(
        col(Property.active),
        col(Property.created_at) < get_month_start(add_months(month, 1)),
        or_(col(Company.activated_at) <= send_time, col(Company.trial_ends_at) > send_time),
    )
    return or_(was_in_service, filter_inspected_properties(month))


def schedule_due_reports(resources: Resources) -> None:
    latest_month = get_latest_due_month(resources.clock())
    for month in list_months(add_months(latest_month, -1), CATCH_UP_MONTH_COUNT):
        schedule_reports(resources, month, filter_inspected_properties(month))
    schedule_reports(resources, latest_month, filter_reported_properties(latest_month))


def schedule_reports(resources: Resources, month: str, *conditions: ColumnElement[bool]) -> int:
    """Queue a report for each matching property that has none, and return how many were added."""
    has_report = exists().where(
        col(MonthlyReport.property_id) == Property.id, col(MonthlyReport.month) == month
    )
    statement = (
        select(Property.company_id, Property.id).join(Company).where(~has_report, *conditions)
    )
    with resources.begin_transaction() as session:
        company_ids = {company_id for company_id, _ in session.exec(statement)}
    added_count = 0
    for company_id in company_ids:
        with resources.begin_transaction() as session:
            begin_write(session, company_id)
            # Read again under the company lock: another worker may have been faster.
            for _, property_id in session.exec(statement.where(Company.id == company_id)).all():
                report = MonthlyReport(
                    company_id=company_id,
                    property_id=property_id,
                    month=month,
                    viewer_token=create_viewer_token(),
                )
                session.add(report)
                add_version(session, report, uuid4(), resources.clock())
                added_count += 1
    return added_count
