"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

from dataclasses import dataclass
from datetime import timedelta
from math import ceil

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from app.errors import ApiError, ErrorCode
from app.models.auth import RateCounter
from app.resources import Resources
from app.services.hashing import hash_with_secret


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


def enforce_rate_limit(
    resources: Resources, limit: RateLimit, subject: str, event_count: int = 1
) -> None:
    """Count events of `subject` in a transaction of their own, and refuse those over `limit`."""
    now = resources.clock()
    has_expired = col(RateCounter.expires_at) <= now
    previous_count = case((has_expired, 0), else_=RateCounter.event_count)
    statement = (
        insert(RateCounter)
        .values(
            subject_hash=hash_with_secret(resources.settings, f"{limit.name}:{subject}"),
            event_count=event_count,
            expires_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=["subject_hash"],
            set_={
                "event_count": previous_count + event_count,
                "expires_at": case((has_expired, now + limit.window), else_=RateCounter.expires_at),
            },
        )
        .returning(col(RateCounter.event_count), col(RateCounter.expires_at))
    )
    with resources.begin_transaction() as session:
        total_count, expires_at = session.exec(statement).one()
    if total_count > limit.max_count:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"the limit of {limit.max_count} {limit.name} is exceeded",
            retry_after_seconds=ceil((expires_at - now).total_seconds()),
        )
