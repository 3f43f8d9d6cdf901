from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import CallerDep
from app.models.enums import MANAGER_ROLES
from app.schemas.checklists import (
    AreaCopy,
    AreaCreation,
    AreaUpdate,
    ChecklistImport,
    ImportResult,
    PointCreation,
    PointUpdate,
    SortOrder,
    TemplateItems,
)
from app.services.administration import areas, checklist_import, points

router = APIRouter(tags=["checklists"])


@router.post("/properties/{property_id}/areas", status_code=204)
def create_area(property_id: UUID, body: AreaCreation, caller: CallerDep) -> None:
    with caller.begin_write(*MANAGER_ROLES) as context:
        areas.create_area(context, property_id, body)


@router.put("/properties/{property_id}/area-order", status_code=204)
def reorder_areas(property_id: UUID, body: SortOrder, caller: CallerDep) -> None:
    with caller.begin_write(*MANAGER_ROLES) as context:
        areas.reorder_areas(context, property_id, body.ids)


@router.post("/properties/{property_id}/import")
def import_checklist(property_id: UUID, body: ChecklistImport, caller: CallerDep) -> ImportResult:
    with caller.begin_write(*MANAGER_ROLES) as context:
        return checklist_import.import_checklist(context, property_id, body)


@router.patch("/areas/{area_id}", status_code=204)
def update_area(area_id: UUID, body: AreaUpdate, caller: CallerDep) -> None:
    with caller.begin_write(*MANAGER_ROLES) as context:
        areas.update_area(context, area_id, body)


@router.delete("/areas/{area_id}", status_code=204)
def delete_area(area_id: UUID, caller: CallerDep) -> None:
    with caller.begin_write(*MANAGER_ROLES) as context:
        areas.delete_area(context, area_id)


@router.post("/areas/{area_id}/duplicate", status_code=204)
def duplicate_area(area_id: UUID, body: AreaCopy, caller: CallerDep) -> None:
    with caller.begin_write(*MANAGER_ROLES) as context:
        areas.duplicate_area(context, area_id, body)


@router.post("/areas/{area_id}/points", status_code=204)
def create_point(area_id: UUID, body: PointCreation, caller: CallerDep) -> None:
    with caller.begin_write(*MANAGER_ROLES) as context:
        points.create_point(context, area_id, body)


@router.post("/areas/{area_id}/apply-template", status_code=204)
def apply_template(area_id: UUID, body: TemplateItems, caller: CallerDep) -> None:
    with caller.begin_write(*MANAGER_ROLES) as context:
        points.apply_template(context, area_id, body.labels)


@router.put("/areas/{area_id}/point-order", status_code=204)
def reorder_points(area_id: UUID, body: SortOrder, caller: CallerDep) -> None:
    with caller.begin_write(*MANAGER_ROLES) as context:
        points.reorder_points(context, area_id, body.ids)


@router.patch("/points/{point_id}", status_code=204)
def update_point(point_id: UUID, body: PointUpdate, caller: CallerDep) -> None:
    with caller.begin_write(*MANAGER_ROLES) as context:
        points.rename_point(context, point_id, body.label)


@router.delete("/points/{point_id}", status_code=204)
def delete_point(point_id: UUID, caller: CallerDep) -> None:
    with caller.begin_write(*MANAGER_ROLES) as context:
        points.delete_point(context, point_id)
