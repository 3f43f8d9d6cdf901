"""Figures across the active properties that a member manages. None is about a person."""

from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import Date, and_, cast, func, or_
from sqlmodel import Session, col, select

from app.models.enums import TaskStatus
from app.models.property import Area, Property
from app.models.task import Task
from app.schemas.insights import CompanyInsights, Coverage, PropertyRanking, ReworkPunctuality
from app.services import access
from app.services.calendar import (
    BERLIN,
    get_berlin_date,
    get_berlin_month,
    get_month_range,
    list_months,
)
from app.services.compliance import compute_compliance_rate
from app.services.context import Context
from app.services.coverage import filter_inspectable_areas, filter_inspected_areas
from app.services.insights.trend import build_trend, compute_change
from app.services.monthly_rates import (
    TREND_MONTH_COUNT,
    MonthlyRate,
    load_monthly_rates,
)


def get_company_insights(context: Context, month: str) -> CompanyInsights:
    session = context.session
    properties = session.exec(
        select(Property)
        .where(access.filter_managed_properties(context.member), Property.active)
        .order_by(Property.name)
    ).all()
    property_ids = [property_.id for property_ in properties]
    rates = load_monthly_rates(session, property_ids, month)
    return CompanyInsights(
        month=month,
        trend=build_trend(sum_monthly_rates(rates.values(), month)),
        properties=rank_properties(properties, rates),
        coverage=load_coverage(session, property_ids, get_berlin_month(context.now)),
        rework=load_rework_punctuality(session, property_ids, month, get_berlin_date(context.now)),
    )


def sum_monthly_rates(
    rate_lists: Collection[list[MonthlyRate]], last_month: str
) -> list[MonthlyRate]:
    """Pool the ratings, so that a large property weighs more than a small one."""
    return [
        MonthlyRate(
            month,
            sum(rates[index].ok_count for rates in rate_lists),
            sum(rates[index].deficient_count for rates in rate_lists),
        )
        for index, month in enumerate(list_months(last_month, TREND_MONTH_COUNT))
    ]


def rank_properties(
    properties: Sequence[Property], rates: dict[UUID, list[MonthlyRate]]
) -> list[PropertyRanking]:
    rankings = [
        PropertyRanking(
            property_id=property_.id,
            name=property_.name,
            rate=rates[property_.id][-1].rate,
            change=compute_change(rates[property_.id]),
            target_rate=property_.target_rate,
        )
        for property_ in properties
    ]
    return sorted(rankings, key=lambda ranking: (ranking.rate is None, -(ranking.rate or 0)))


def load_coverage(session: Session, property_ids: list[UUID], month: str) -> Coverage:
    statement = (
        select(func.count(), func.count().filter(filter_inspected_areas(month)))
        .select_from(Area)
        .where(col(Area.property_id).in_(property_ids), filter_inspectable_areas())
    )
    area_count, inspected_count = session.exec(statement).one()
    return Coverage(month=month, area_count=area_count, inspected_count=inspected_count)


def load_rework_punctuality(
    session: Session, property_ids: list[UUID], month: str, today: date
) -> ReworkPunctuality:
    """A report that was returned does not count: the latest report must meet the due date."""
    start, end = get_month_range(month)
    is_reported = col(Task.status).in_((TaskStatus.IN_REVIEW, TaskStatus.APPROVED))
    done_date = cast(func.timezone(BERLIN.key, Task.done_at), Date)
    statement = (
        select(func.count(), func.count().filter(and_(is_reported, done_date <= Task.due_date)))
        .select_from(Task)
        .where(
            col(Task.property_id).in_(property_ids),
            Task.due_date >= start.date(),
            Task.due_date < end.date(),
            or_(is_reported, col(Task.due_date) < today),
        )
    )
    task_count, on_time_count = session.exec(statement).one()
    return ReworkPunctuality(
        task_count=task_count,
        on_time_count=on_time_count,
        on_time_rate=compute_compliance_rate(on_time_count, task_count - on_time_count),
    )
