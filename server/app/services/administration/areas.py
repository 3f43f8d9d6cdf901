"""The areas of a property."""

from uuid import UUID

from sqlmodel import col, select

from app.models.enums import AreaKind
from app.models.property import Area, InspectionPoint, Property
from app.schemas.checklists import MAX_AREAS_PER_PROPERTY, AreaCopy, AreaCreation, AreaUpdate
from app.services import access
from app.services.administration.points import append_point, load_points
from app.services.administration.records import (
    find_created_record,
    get_active_area,
    get_active_property,
    require_within_limit,
)
from app.services.administration.sort_order import apply_sort_order, get_next_sort_index
from app.services.context import Context


def load_areas(context: Context, property_id: UUID) -> list[Area]:
    """The active areas, in display order."""
    statement = select(Area).where(Area.property_id == property_id, Area.active)
    return list(context.session.exec(statement.order_by(col(Area.sort_index), Area.name)))


def append_area(
    context: Context, property_: Property, areas: list[Area], name: str, kind: AreaKind
) -> Area:
    """Store an area after `areas`, the property's current areas, and append it to that list."""
    require_within_limit(len(areas) + 1, MAX_AREAS_PER_PROPERTY, "areas")
    area = Area(
        company_id=property_.company_id,
        property_id=property_.id,
        name=name,
        kind=kind,
        sort_index=get_next_sort_index(areas),
        created_at=context.now,
    )
    context.session.add(area)
    areas.append(area)
    return area


def create_area(context: Context, property_id: UUID, creation: AreaCreation) -> None:
    property_ = get_active_property(context, property_id)
    if find_created_record(context, Area, creation.id) is not None:
        return
    areas = load_areas(context, property_id)
    area = append_area(context, property_, areas, creation.name, creation.kind)
    area.id = creation.id
    points: list[InspectionPoint] = []
    for label in creation.labels:
        append_point(context, area, points, label)


def duplicate_area(context: Context, area_id: UUID, copy: AreaCopy) -> None:
    source = get_active_area(context, area_id)
    labels = [point.label for point in load_points(context, area_id)]
    creation = AreaCreation(id=copy.id, name=copy.name, kind=source.kind, labels=labels)
    create_area(context, source.property_id, creation)


def update_area(context: Context, area_id: UUID, update: AreaUpdate) -> None:
    get_active_area(context, area_id).sqlmodel_update(update.get_changes())


def delete_area(context: Context, area_id: UUID) -> None:
    access.get_property_record(context, Area, area_id).active = False


def reorder_areas(context: Context, property_id: UUID, area_ids: list[UUID]) -> None:
    property_ = get_active_property(context, property_id)
    apply_sort_order(load_areas(context, property_.id), area_ids)
