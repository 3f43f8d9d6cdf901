"""Hands due `QueuedJob` rows to workers.

A claim commits the job's next attempt before the work starts. While one worker is busy with a job
no other finds it due, no lock or connection is held, and a job whose worker died is simply retried.
"""

from datetime import timedelta
from typing import TypeVar

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from app.models.report import QueuedJob
from app.resources import Resources

JobT = TypeVar("JobT", bound=QueuedJob)

RETRY_INTERVAL = timedelta(hours=1)
MAX_RETRY_COUNT = 3


def claim_job(
    resources: Resources, model: type[JobT], *conditions: ColumnElement[bool]
) -> JobT | None:
    """Return the job that has been due longest. The caller clears `due_at` when it is done."""
    now = resources.clock()
    statement = (
        select(model)
        .where(col(model.due_at) <= now, *conditions)
        .order_by(col(model.due_at))
        .limit(1)
        .with_for_update(skip_locked=True, of=model)
    )
    with resources.begin_transaction() as session:
        job = session.exec(statement).first()
        if job is not None:
            job.attempt_count += 1
            job.due_at = now + RETRY_INTERVAL
    return job


def is_last_attempt(job: QueuedJob) -> bool:
    return job.attempt_count > MAX_RETRY_COUNT
