"""The reports and reviews that take a task to its planned progress."""

from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID, uuid4

from app.models.task import Task
from app.schemas.changes import ApproveTask, ReportTaskDone, ReturnTask, TaskChange
from app.services.calendar import BERLIN
from dev.demo.content import Progress
from dev.demo.schedule import add_business_days

REPORT_TIME = time(6, 15)
REVIEW_DELAY = timedelta(hours=3, minutes=20)
RETURN_REASON = "Es ist noch ein Rand zu sehen."

# For each attempt, whether its review approves (True), returns (False) or is pending (None).
REVIEWS_BY_PROGRESS: dict[Progress, tuple[bool | None, ...]] = {
    Progress.OPEN: (),
    Progress.IN_REVIEW: (None,),
    Progress.RETURNED: (False,),
    Progress.APPROVED: (True,),
    Progress.APPROVED_LATE: (True,),
    Progress.APPROVED_AFTER_RETURN: (False, True),
}


def build_rework_changes(
    task: Task, progress: Progress, photo_key: UUID, holidays: set[date]
) -> Iterator[TaskChange]:
    """Yield reports and reviews alternately, one attempt per business day."""
    delay_days = 1 if progress is Progress.APPROVED_LATE else 0
    for attempt_index, is_approved in enumerate(REVIEWS_BY_PROGRESS[progress]):
        day = add_business_days(task.due_date, delay_days + attempt_index, holidays)
        reported_at = datetime.combine(day, REPORT_TIME, BERLIN)
        yield ReportTaskDone(
            id=uuid4(),
            type="reportTaskDone",
            updated_at=reported_at,
            task_id=task.id,
            photo_keys=[photo_key],
            note=None,
        )
        review: dict[str, Any] = {
            "id": uuid4(),
            "updated_at": reported_at + REVIEW_DELAY,
            "task_id": task.id,
            "attempt_count": attempt_index + 1,
        }
        if is_approved:
            yield ApproveTask(**review, type="approveTask")
        elif is_approved is not None:
            yield ReturnTask(**review, type="returnTask", reason=RETURN_REASON)
