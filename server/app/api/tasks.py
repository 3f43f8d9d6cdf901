from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import CallerDep
from app.models.enums import MANAGER_ROLES
from app.schemas.tasks import TaskAssignment
from app.services import tasks

router = APIRouter(tags=["tasks"])


@router.put("/tasks/{task_id}/foreman", status_code=204)
def reassign_task(task_id: UUID, body: TaskAssignment, caller: CallerDep) -> None:
    with caller.begin_write(*MANAGER_ROLES) as context:
        tasks.reassign_task(context, task_id, body.foreman_id)
