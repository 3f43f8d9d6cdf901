"""Applies a batch of changes in order, exactly once each, under the company lock."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import text

from app.errors import ApiError, ErrorCode
from app.models.enums import MANAGER_ROLES, CompanyStatus
from app.models.property import Property
from app.schemas.changes import (
    Change,
    ChangeResult,
    CompleteInspection,
    DiscardInspection,
    InspectionChange,
    InvalidChange,
    PushResponse,
    RatePoint,
    ReportTaskDone,
    StartInspection,
    TaskChange,
)
from app.services import access, tasks
from app.services.context import Context
from app.services.revisions import announce_revision
from app.services.sync import inspections
from app.services.sync.batch import Batch
from app.services.sync.completion import complete_inspection

# These can succeed later, so their results are not stored.
DEFERRING_CODES = {
    ErrorCode.MEDIA_MISSING,
    ErrorCode.TRIAL_EXPIRED,
    ErrorCode.EARLIER_CHANGE_DEFERRED,
}
RESULT_LIST = TypeAdapter(list[ChangeResult])
# LIMIT forces one index probe per id. With stale statistics, a join scans all of the member's rows.
SELECT_RESULTS = text("""
    SELECT stored.result FROM json_array_elements_text(CAST(:change_ids AS json)) AS pushed_id,
    LATERAL (
        SELECT result FROM processed_change
        WHERE member_id = :member_id AND change_id = CAST(pushed_id AS uuid) LIMIT 1
    ) AS stored
""")
INSERT_RESULTS = text("""
    INSERT INTO processed_change (member_id, change_id, result)
    SELECT :member_id, CAST(result ->> 'id' AS uuid), result
    FROM jsonb_array_elements(CAST(:results AS jsonb)) AS result
""")


def apply_changes(context: Context, changes: Sequence[Change | InvalidChange]) -> PushResponse:
    results = load_stored_results(context, changes)
    new_changes = {change.id: change for change in changes if change.id not in results}.values()
    batch = Batch(context)
    if inspection_changes := [c for c in new_changes if isinstance(c, InspectionChange)]:
        batch.load_inspections(inspection_changes)
    deferred_subjects: set[UUID] = set()
    new_results = [process_change(batch, change, deferred_subjects) for change in new_changes]
    batch.rating_buffer.flush()
    store_results(context, new_results)
    if any(result.status == "applied" for result in new_results):
        announce_revision(context.session, context.company, batch.audience)
    results.update((result.id, result) for result in new_results)
    return PushResponse(
        results=[results[change.id] for change in changes],
        revision=context.company.revision,
        server_time=context.now,
    )


def process_change(
    batch: Batch, change: Change | InvalidChange, deferred_subjects: set[UUID]
) -> ChangeResult:
    if isinstance(change, InvalidChange):
        return ChangeResult(id=change.id, status="rejected", code=ErrorCode.INVALID_INPUT)
    try:
        if deferred_subjects and not deferred_subjects.isdisjoint(get_subject_ids(change)):
            raise ApiError(ErrorCode.EARLIER_CHANGE_DEFERRED, "an earlier change was deferred")
        inspection_id = apply_change(batch, change)
    except ApiError as error:
        if error.code not in DEFERRING_CODES:
            return ChangeResult(id=change.id, status="rejected", code=error.code, **error.details)
        deferred_subjects.update(get_subject_ids(change))
        return ChangeResult(id=change.id, status="deferred", code=error.code, **error.details)
    return ChangeResult(id=change.id, status="applied", inspection_id=inspection_id)


def get_subject_ids(change: Change) -> list[UUID]:
    """Changes that share a subject keep their order.

    The area counts, so that a later inspection cannot join one whose completion is deferred.
    """
    if isinstance(change, TaskChange):
        return [change.task_id]
    if isinstance(change, StartInspection | CompleteInspection):
        return [change.inspection_id, change.area_id]
    return [change.inspection_id]


def apply_change(batch: Batch, change: Change) -> UUID | None:
    """Return the server's inspection id for a start or a completion."""
    recorded_at = batch.clamp_time(change.updated_at)
    if batch.context.company.get_status(recorded_at) is CompanyStatus.EXPIRED:
        raise ApiError(ErrorCode.TRIAL_EXPIRED, "updatedAt is after the end of the trial")
    if isinstance(change, InspectionChange):
        batch.context.require_role(*MANAGER_ROLES)
    match change:
        case RatePoint():
            inspections.rate_point(batch, change)
        case StartInspection():
            return inspections.start_inspection(batch, change)
        case CompleteInspection():
            return complete_inspection(batch, change)
        case DiscardInspection():
            inspections.discard_inspection(batch, change)
        case _:
            apply_task_change(batch, change)
    return None


def apply_task_change(batch: Batch, change: TaskChange) -> None:
    context = batch.context
    task = access.get_task(context, change.task_id)
    occurred_at = batch.clamp_time(change.updated_at)
    if isinstance(change, ReportTaskDone):
        tasks.report_task_done(context, task, change, occurred_at)
    else:
        tasks.review_task(context, task, change, occurred_at)
    batch.audience.update(context.session.get_one(Property, task.property_id).site_manager_ids)
    if task.foreman_id is not None:
        batch.audience.add(task.foreman_id)


def load_stored_results(
    context: Context, changes: Sequence[Change | InvalidChange]
) -> dict[UUID, ChangeResult]:
    change_ids = to_json([change.id for change in changes]).decode()
    parameters = {"member_id": context.member.id, "change_ids": change_ids}
    rows = context.session.connection().scalars(SELECT_RESULTS, parameters).all()
    results = RESULT_LIST.validate_python(rows)
    return {result.id: result for result in results}


def store_results(context: Context, results: list[ChangeResult]) -> None:
    if final_results := [result for result in results if result.status != "deferred"]:
        parameters = {
            "member_id": context.member.id,
            "results": RESULT_LIST.dump_json(final_results, exclude_none=True).decode(),
        }
        context.session.connection().execute(INSERT_RESULTS, parameters)
