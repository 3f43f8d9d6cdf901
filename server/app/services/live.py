"""Forwards PostgreSQL's revision notifications to the WebSockets of this process."""

import asyncio
import json
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field

import psycopg

from app.models.enums import Role
from app.models.member import Member
from app.services.revisions import NOTIFY_CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


@dataclass(eq=False)
class Subscription:
    member: Member
    revision: int = 0
    # Only a company-wide revision, not a push, can end a member's session.
    needs_session_check: bool = True
    changed: asyncio.Event = field(default_factory=asyncio.Event)


class RevisionListener:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions: defaultdict[str, set[Subscription]] = defaultdict(set)

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnect())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    @contextmanager
    def subscribe(self, member: Member) -> Iterator[Subscription]:
        """`changed` is set whenever a revision may concern `member`."""
        subscription = Subscription(member)
        subscriptions = self._subscriptions[str(member.company_id)]
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)

    async def _listen_with_reconnect(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.OperationalError as error:
                logger.warning("the LISTEN connection failed: %s", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        connection = await psycopg.AsyncConnection.connect(self._database_url, autocommit=True)
        async with connection:
            await connection.execute(f"LISTEN {NOTIFY_CHANNEL}")
            # Notifications sent while this process was not listening are lost.
            for company_id in self._subscriptions:
                self.notify_subscribers(company_id, 0, None)
            async for notification in connection.notifies():
                payload = json.loads(notification.payload)
                self.notify_subscribers(
                    payload["companyId"], payload["revision"], payload["memberIds"]
                )

    def notify_subscribers(
        self, company_id: str, revision: int, member_ids: list[str] | None
    ) -> None:
        for subscription in self._subscriptions.get(company_id, ()):
            member = subscription.member
            if member_ids is None or member.role is Role.ADMIN or str(member.id) in member_ids:
                subscription.revision = revision
                subscription.needs_session_check |= member_ids is None
                subscription.changed.set()
