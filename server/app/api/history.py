"""Work that is older than what phones keep."""

from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import CallerDep
from app.models.enums import MANAGER_ROLES
from app.schemas.history import InspectionDetail, InspectionPage, TaskPage
from app.schemas.rows import TaskRow
from app.services import history

router = APIRouter(tags=["history"])


@router.get("/properties/{property_id}/inspections")
def list_inspections(
    property_id: UUID, caller: CallerDep, cursor: UUID | None = None
) -> InspectionPage:
    """Completed inspections, newest first."""
    with caller.begin_read(*MANAGER_ROLES) as context:
        return history.list_inspections(context, property_id, cursor)


@router.get("/inspections/{inspection_id}")
def get_inspection(inspection_id: UUID, caller: CallerDep) -> InspectionDetail:
    with caller.begin_read(*MANAGER_ROLES) as context:
        return history.get_inspection_detail(context, inspection_id)


@router.get("/tasks")
def list_approved_tasks(caller: CallerDep, cursor: UUID | None = None) -> TaskPage:
    """Approved tasks, newest approval first."""
    with caller.begin_read() as context:
        return history.list_approved_tasks(context, cursor)


@router.get("/tasks/{task_id}")
def get_task(task_id: UUID, caller: CallerDep) -> TaskRow:
    with caller.begin_read() as context:
        return history.get_task_row(context, task_id)
