"""The inspection points of an area."""

from collections.abc import Iterable
from uuid import UUID

from sqlmodel import col, select

from app.models.property import Area, InspectionPoint
from app.schemas.base import MAX_POINTS_PER_AREA
from app.schemas.checklists import PointCreation
from app.services import access
from app.services.administration.records import (
    find_created_record,
    get_active_area,
    normalize_text,
    require_active,
    require_within_limit,
)
from app.services.administration.sort_order import apply_sort_order, get_next_sort_index
from app.services.context import Context


def load_points(context: Context, *area_ids: UUID) -> list[InspectionPoint]:
    """The active points, in display order."""
    statement = select(InspectionPoint).where(
        col(InspectionPoint.area_id).in_(area_ids), InspectionPoint.active
    )
    return list(context.session.exec(statement.order_by(col(InspectionPoint.sort_index))))


def append_point(
    context: Context, area: Area, points: list[InspectionPoint], label: str
) -> InspectionPoint:
    """Store a point after `points`, the area's current points, and append it to that list."""
    require_within_limit(len(points) + 1, MAX_POINTS_PER_AREA, "points")
    point = InspectionPoint(
        company_id=area.company_id,
        property_id=area.property_id,
        area_id=area.id,
        label=label,
        sort_index=get_next_sort_index(points),
    )
    context.session.add(point)
    points.append(point)
    return point


def append_missing_points(
    context: Context, area: Area, points: list[InspectionPoint], labels: Iterable[str]
) -> int:
    """Append a point for each label that `points` lacks, and return their number."""
    previous_count = len(points)
    known_labels = {normalize_text(point.label) for point in points}
    for label in labels:
        if normalize_text(label) not in known_labels:
            known_labels.add(normalize_text(label))
            append_point(context, area, points, label)
    return len(points) - previous_count


def create_point(context: Context, area_id: UUID, creation: PointCreation) -> None:
    area = get_active_area(context, area_id)
    if find_created_record(context, InspectionPoint, creation.id) is None:
        point = append_point(context, area, load_points(context, area_id), creation.label)
        point.id = creation.id


def apply_template(context: Context, area_id: UUID, labels: list[str]) -> None:
    area = get_active_area(context, area_id)
    append_missing_points(context, area, load_points(context, area_id), labels)


def rename_point(context: Context, point_id: UUID, label: str) -> None:
    require_active(access.get_property_record(context, InspectionPoint, point_id)).label = label


def delete_point(context: Context, point_id: UUID) -> None:
    access.get_property_record(context, InspectionPoint, point_id).active = False


def reorder_points(context: Context, area_id: UUID, point_ids: list[UUID]) -> None:
    area = get_active_area(context, area_id)
    apply_sort_order(load_points(context, area.id), point_ids)
