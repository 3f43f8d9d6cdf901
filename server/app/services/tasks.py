"""The life cycle of a task: open -> inReview -> approved, or -> returned -> inReview."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import select

from app.errors import ApiError, ErrorCode
from app.models.enums import MANAGER_ROLES, Role, TaskEventKind, TaskStatus
from app.models.inspection import Inspection, Rating
from app.models.member import Member
from app.models.property import Property
from app.models.task import Task, TaskEvent
from app.schemas.changes import ApproveTask, ReportTaskDone, ReturnTask
from app.services import access
from app.services.calendar import compute_due_date, load_holiday_dates
from app.services.context import Context
from app.services.media import link_media


def create_tasks(
    context: Context, property_: Property, inspection: Inspection, defects: Sequence[Rating]
) -> None:
    """Create one task per deficient rating of the inspection that was just completed."""
    if not defects:
        return
    holidays = load_holiday_dates(context.session, context.company.id)
    foreman_id = property_.default_foreman_id
    foreman = context.session.get(Member, foreman_id) if foreman_id else None
    label_by_point_id = {item["pointId"]: item["label"] for item in inspection.checklist}
    for rating in defects:
        task = Task(
            company_id=context.company.id,
            rating_id=rating.id,
            inspection_id=inspection.id,
            property_id=property_.id,
            area_id=inspection.area_id,
            point_id=rating.point_id,
            property_name=property_.name,
            area_name=inspection.area_name,
            point_label=label_by_point_id[str(rating.point_id)],
            note=rating.note,
            photo_keys=rating.photo_keys,
            photo_marks=rating.photo_marks,
            found_at=rating.rated_at,
            created_at=inspection.updated_at,
            due_date=compute_due_date(inspection.updated_at, holidays),
        )
        context.session.add(task)
        assign_task(context, task, foreman if foreman and foreman.active else None, task.created_at)


def assign_task(
    context: Context, task: Task, foreman: Member | None, occurred_at: datetime
) -> None:
    task.foreman_id = foreman.id if foreman else None
    add_event(context, task, TaskEventKind.ASSIGNED, foreman, occurred_at)


def reassign_task(context: Context, task_id: UUID, foreman_id: UUID | None) -> None:
    task = access.get_task(context, task_id)
    foreman = access.get_active_foreman(context, foreman_id) if foreman_id else None
    require_status(task, TaskStatus.OPEN, TaskStatus.RETURNED, TaskStatus.IN_REVIEW)
    if task.foreman_id == foreman_id:
        return
    if task.foreman_id is not None:
        # The reload removes the task from the previous foreman's phones.
        context.session.get_one(Member, task.foreman_id).access_version += 1
    assign_task(context, task, foreman, context.now)


def unassign_unfinished_tasks(context: Context, foreman: Member) -> None:
    statement = select(Task).where(
        Task.foreman_id == foreman.id, Task.status != TaskStatus.APPROVED
    )
    for task in context.session.exec(statement).all():
        assign_task(context, task, None, context.now)
    foreman.access_version += 1


def report_task_done(
    context: Context, task: Task, change: ReportTaskDone, occurred_at: datetime
) -> None:
    context.require_role(Role.FOREMAN)
    require_status(task, TaskStatus.OPEN, TaskStatus.RETURNED)
    link_media(context, change.photo_keys, task.property_id)
    task.status = TaskStatus.IN_REVIEW
    task.attempt_count += 1
    task.done_at = occurred_at
    task.done_photo_keys = change.photo_keys
    task.return_reason = None
    event = add_event(context, task, TaskEventKind.REPORTED, context.member, occurred_at)
    event.photo_keys, event.note = change.photo_keys, change.note


def review_task(
    context: Context, task: Task, change: ApproveTask | ReturnTask, occurred_at: datetime
) -> None:
    context.require_role(*MANAGER_ROLES)
    require_status(task, TaskStatus.IN_REVIEW)
    if change.attempt_count != task.attempt_count:
        message = f"attemptCount is {task.attempt_count}, not {change.attempt_count}"
        raise ApiError(ErrorCode.TASK_STATUS_CHANGED, message, task_status=task.status)
    if isinstance(change, ApproveTask):
        task.status = TaskStatus.APPROVED
        task.approved_at = occurred_at
        add_event(context, task, TaskEventKind.APPROVED, context.member, occurred_at)
    else:
        task.status = TaskStatus.RETURNED
        task.return_reason = change.reason
        event = add_event(context, task, TaskEventKind.RETURNED, context.member, occurred_at)
        event.note = change.reason


def require_status(task: Task, *expected: TaskStatus) -> None:
    if task.status not in expected:
        message = f"task {task.id} has status {task.status}"
        raise ApiError(ErrorCode.TASK_STATUS_CHANGED, message, task_status=task.status)


def add_event(
    context: Context, task: Task, kind: TaskEventKind, member: Member | None, occurred_at: datetime
) -> TaskEvent:
    event = TaskEvent(
        company_id=task.company_id,
        task_id=task.id,
        kind=kind,
        occurred_at=occurred_at,
        member_id=member.id if member else None,
        member_name=member.name if member else None,
    )
    context.session.add(event)
    return event
