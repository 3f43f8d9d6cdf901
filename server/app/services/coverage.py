"""SQL conditions for which areas are due, and which were inspected in a month."""

from sqlalchemy import ColumnElement, and_, exists
from sqlmodel import col

from app.models.inspection import Inspection
from app.models.property import Area, InspectionPoint
from app.services.calendar import get_month_range


def filter_completed_in_month(month: str) -> ColumnElement[bool]:
    start, end = get_month_range(month)
    return and_(col(Inspection.completed_at) >= start, col(Inspection.completed_at) < end)


def filter_inspectable_areas() -> ColumnElement[bool]:
    """An area without points is never due."""
    has_points = exists().where(
        col(InspectionPoint.area_id) == Area.id, col(InspectionPoint.active)
    )
    return and_(col(Area.active), has_points)


def filter_inspected_areas(month: str) -> ColumnElement[bool]:
    return exists().where(col(Inspection.area_id) == Area.id, filter_completed_in_month(month))
