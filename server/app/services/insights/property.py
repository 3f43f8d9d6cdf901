"""One property's compliance trend, and its points that fail repeatedly."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import RowMapping, Select, select, true
from sqlmodel import Session, col

from app.models.enums import RatingResult
from app.models.inspection import Inspection, Rating
from app.models.property import Area, InspectionPoint
from app.schemas.insights import PointResult, PropertyInsights, RecurringDefect
from app.services import access
from app.services.calendar import get_berlin_month
from app.services.context import Context
from app.services.insights.trend import build_trend, drop_current_month
from app.services.monthly_rates import TREND_MONTH_COUNT, load_monthly_rates

RECENT_INSPECTION_COUNT = 4
MIN_DEFICIENT_COUNT = 2
MAX_RECURRING_DEFECT_COUNT = 20


def get_property_insights(context: Context, property_id: UUID) -> PropertyInsights:
    property_ = access.get_property(context, property_id)
    rates = load_monthly_rates(
        context.session, [property_id], get_berlin_month(context.now), TREND_MONTH_COUNT + 1
    )
    return PropertyInsights(
        trend=build_trend(drop_current_month(rates[property_id])),
        target_rate=property_.target_rate,
        recurring_defects=find_recurring_defects(context.session, property_id),
    )


def find_recurring_defects(session: Session, property_id: UUID) -> list[RecurringDefect]:
    """The most frequent first; among equals, those that still failed last time."""
    rows_by_point_id: dict[UUID, list[RowMapping]] = defaultdict(list)
    for row in load_recent_ratings(session, property_id):
        rows_by_point_id[row["point_id"]].append(row)
    defects = [
        RecurringDefect(**rows[0], deficient_count=count, results=map_results(rows))
        for rows in rows_by_point_id.values()
        if (count := count_deficient(rows)) >= MIN_DEFICIENT_COUNT
    ]
    defects.sort(
        key=lambda item: (-item.deficient_count, item.results[0].result is RatingResult.OK)
    )
    return defects[:MAX_RECURRING_DEFECT_COUNT]


def count_deficient(rows: list[RowMapping]) -> int:
    return sum(row["result"] is RatingResult.DEFICIENT for row in rows)


def map_results(rows: list[RowMapping]) -> list[PointResult]:
    return [PointResult(**row) for row in rows]


def load_recent_ratings(session: Session, property_id: UUID) -> list[RowMapping]:
    """The ratings of active points in each active area's latest inspections, newest first."""
    recent = (
        select(col(Inspection.id), col(Inspection.completed_at))
        .where(col(Inspection.area_id) == Area.id, col(Inspection.completed_at).is_not(None))
        .order_by(col(Inspection.completed_at).desc())
        .limit(RECENT_INSPECTION_COUNT)
        .lateral()
    )
    statement: Select[*tuple[Any, ...]] = (
        select(
            col(Rating.point_id),
            col(InspectionPoint.label).label("point_label"),
            col(Area.name).label("area_name"),
            col(Rating.inspection_id),
            recent.c.completed_at,
            col(Rating.result),
            col(Rating.note),
            col(Rating.photo_keys),
            col(Rating.photo_marks),
        )
        .select_from(Area)
        .join(recent, true())
        .join(Rating, col(Rating.inspection_id) == recent.c.id)
        .join(InspectionPoint, col(InspectionPoint.id) == Rating.point_id)
        .where(col(Area.property_id) == property_id, col(Area.active), col(InspectionPoint.active))
        .order_by(recent.c.completed_at.desc(), col(InspectionPoint.sort_index))
    )
    return list(session.connection().execute(statement).mappings())
