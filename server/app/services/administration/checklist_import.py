from collections import defaultdict
from uuid import UUID

from app.models.property import InspectionPoint
from app.schemas.checklists import ChecklistImport, ImportResult
from app.services.administration.areas import append_area, load_areas
from app.services.administration.points import append_missing_points, load_points
from app.services.administration.records import get_active_property, normalize_text
from app.services.context import Context


def import_checklist(
    context: Context, property_id: UUID, checklist: ChecklistImport
) -> ImportResult:
    """Add the areas and points that the property lacks. Existing ones stay as they are."""
    property_ = get_active_property(context, property_id)
    areas = load_areas(context, property_id)
    # Reversed, so that the first of several areas with one name receives the points.
    area_by_name = {normalize_text(area.name): area for area in reversed(areas)}
    points_by_area_id: defaultdict[UUID, list[InspectionPoint]] = defaultdict(list)
    for point in load_points(context, *(area.id for area in areas)):
        points_by_area_id[point.area_id].append(point)

    result = ImportResult()
    for imported in checklist.areas:
        name = normalize_text(imported.name)
        if name not in area_by_name:
            area_by_name[name] = append_area(
                context, property_, areas, imported.name, imported.kind
            )
            result.created_area_count += 1
        area = area_by_name[name]
        count = append_missing_points(context, area, points_by_area_id[area.id], imported.points)
        result.created_point_count += count
        result.skipped_point_count += len(imported.points) - count
    return result
