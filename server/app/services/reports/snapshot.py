"""Reads one property's month into a `ReportData`."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, or_
from sqlmodel import Session, col, select

from app.models.inspection import Inspection
from app.models.property import Area, Property
from app.models.report import MonthlyReport, ReportVersion
from app.models.task import Task
from app.schemas.insights import TrendPoint
from app.schemas.report_data import AreaSummary, ReportData
from app.services.calendar import add_months, get_month_range, get_month_start
from app.services.coverage import filter_completed_in_month, filter_inspectable_areas
from app.services.monthly_rates import load_monthly_rates
from app.services.reports.findings import compute_inspections_rate, load_findings


def load_report_data(
    session: Session, property_: Property, month: str, now: datetime
) -> ReportData:
    """Defects have the status that they have at `now`."""
    inspections = session.exec(
        select(Inspection)
        .where(Inspection.property_id == property_.id, filter_completed_in_month(month))
        .order_by(col(Inspection.completed_at), col(Inspection.id))
    ).all()
    earlier_tasks = load_earlier_tasks(session, property_.id, month)
    monthly_rates = load_monthly_rates(session, [property_.id], month)[property_.id]
    return ReportData(
        **dict(load_findings(session, property_, now, inspections, earlier_tasks)),
        month=month,
        target_rate=property_.target_rate,
        trend=[TrendPoint.model_validate(monthly_rate) for monthly_rate in monthly_rates],
        areas=summarize_areas(session, property_.id, month, inspections),
    )


def load_earlier_tasks(session: Session, property_id: UUID, month: str) -> Sequence[Task]:
    """Tasks of earlier months that were unresolved when `month` began, or in the last report.

    The two differ when an approval was made offline and arrived after that report.
    """
    start = get_month_start(month)
    reported_as_unresolved = session.exec(
        select(ReportVersion.unresolved_task_ids)
        .join(MonthlyReport, col(MonthlyReport.version_id) == ReportVersion.id)
        .where(
            MonthlyReport.property_id == property_id, MonthlyReport.month == add_months(month, -1)
        )
    ).first()
    is_unresolved = or_(
        col(Task.approved_at).is_(None),
        col(Task.approved_at) >= start,
        col(Task.id).in_(reported_as_unresolved or ()),
    )
    return session.exec(
        select(Task)
        .where(Task.property_id == property_id, Task.created_at < start, is_unresolved)
        .order_by(col(Task.created_at), col(Task.found_at), col(Task.id))
    ).all()


def summarize_areas(
    session: Session, property_id: UUID, month: str, inspections: Sequence[Inspection]
) -> list[AreaSummary]:
    """The areas that were inspected in `month`, and those that should have been."""
    inspections_by_area: dict[UUID, list[Inspection]] = defaultdict(list)
    for inspection in inspections:
        inspections_by_area[inspection.area_id].append(inspection)
    _, end = get_month_range(month)
    was_due = and_(filter_inspectable_areas(), col(Area.created_at) < end)
    areas = session.exec(
        select(Area)
        .where(Area.property_id == property_id, or_(was_due, col(Area.id).in_(inspections_by_area)))
        .order_by(col(Area.sort_index), col(Area.name))
    )
    return [summarize_area(area, inspections_by_area[area.id]) for area in areas]


def summarize_area(area: Area, inspections: Sequence[Inspection]) -> AreaSummary:
    return AreaSummary(
        name=area.name,
        inspection_count=len(inspections),
        last_inspected_at=inspections[-1].completed_at if inspections else None,
        defect_count=sum(inspection.deficient_count for inspection in inspections),
        rate=compute_inspections_rate(inspections),
    )
