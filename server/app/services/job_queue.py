"""Hands due `QueuedJob` rows to workers.

A claim commits a lease before the work starts. No other worker finds the job due while the lease
lasts, no lock or connection is held, and the job of a worker that died is due again when it ends.
"""

from datetime import datetime, timedelta
from typing import TypeVar

from sqlalchemy import ColumnElement
from sqlmodel import col, select

from app.models.report import QueuedJob
from app.resources import Resources

JobT = TypeVar("JobT", bound=QueuedJob)

# Longer than a delivery in which every S3 request and SMTP command reaches its timeout.
LEASE_DURATION = timedelta(minutes=10)
RETRY_INTERVAL = timedelta(hours=1)
MAX_RETRY_COUNT = 3


def claim_job(
    resources: Resources, model: type[JobT], *conditions: ColumnElement[bool]
) -> JobT | None:
    """Return the job that has been due longest.

    The caller ends the lease: it clears `due_at`, or calls `record_failure`.
    """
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
            job.due_at = now + LEASE_DURATION
    return job


def record_failure(job: QueuedJob, now: datetime) -> None:
    """Schedule a retry, or clear `due_at` when none is left. `job` must be in a session."""
    job.failure_count += 1
    job.due_at = now + RETRY_INTERVAL if job.failure_count <= MAX_RETRY_COUNT else None
