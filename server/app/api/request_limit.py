from collections import Counter
from contextlib import suppress
from datetime import datetime, timedelta
from math import ceil

from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy import exc
from starlette.types import ASGIApp, Receive, Scope, Send

from app.api.client_address import get_client_address
from app.api.error_handlers import create_error_response
from app.errors import ApiError, ErrorCode
from app.resources import Resources
from app.services.rate_limits import RateLimit, enforce_rate_limit
from app.services.tokens import decode_session_token

WINDOW = timedelta(minutes=1)
BATCH_SIZE = 100


class RequestLimitMiddleware:
    """Limits requests per member, and those without a valid token per client address.

    Each process counts in memory and adds every full batch to the shared counter in PostgreSQL.
    Ordinary requests thus cost no query, and the limit is exact to one batch per process.
    """

    def __init__(self, app: ASGIApp, resources: Resources) -> None:
        self._app = app
        self._resources = resources
        self._limit = RateLimit(
            "requests per minute", resources.settings.requests_per_minute, WINDOW
        )
        self._start_window(resources.clock())

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            wait_seconds = await self._count_request(self._get_subject(HTTPConnection(scope)))
            if wait_seconds > 0:
                message = f"more than {self._limit.max_count} {self._limit.name}"
                error = ApiError(ErrorCode.RATE_LIMITED, message, retry_after_seconds=wait_seconds)
                await create_error_response(error)(scope, receive, send)
                return
        await self._app(scope, receive, send)

    def _start_window(self, now: datetime) -> None:
        self._window_start = now
        self._counts: Counter[str] = Counter()
        self._blocked_until: dict[str, datetime] = {}

    def _get_subject(self, connection: HTTPConnection) -> str:
        token = connection.headers.get("Authorization", "").partition(" ")[2]
        try:
            return str(decode_session_token(self._resources.settings, token).member_id)
        except ApiError:
            return get_client_address(connection)

    async def _count_request(self, subject: str) -> int:
        """Return the seconds for which `subject` must wait; zero or less lets the request pass."""
        now = self._resources.clock()
        if abs(now - self._window_start) >= WINDOW:
            self._start_window(now)
        if self._blocked_until.get(subject, now) <= now:
            self._counts[subject] += 1
            if self._counts[subject] % BATCH_SIZE == 0:
                await self._store_batch(subject, now)
        return ceil((self._blocked_until.get(subject, now) - now).total_seconds())

    async def _store_batch(self, subject: str, now: datetime) -> None:
        try:
            # During a database outage the endpoint itself answers 503.
            with suppress(exc.OperationalError, exc.TimeoutError):
                await run_in_threadpool(
                    enforce_rate_limit, self._resources, self._limit, subject, BATCH_SIZE
                )
        except ApiError as error:
            wait = timedelta(seconds=error.details["retry_after_seconds"])
            self._blocked_until[subject] = now + wait
