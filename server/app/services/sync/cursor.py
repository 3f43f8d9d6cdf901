"""The opaque `since` value of a pull."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from app.services.context import Context
from app.services.sync.entities import ENTITIES

Revision = Annotated[int, Field(ge=0, lt=2**63)]
LAST_ID = UUID(int=2**128 - 1)


class PagePosition(BaseModel):
    """Where an unfinished pull of the revisions up to `until` continues."""

    until: Revision
    entity_index: int = Field(ge=0, lt=len(ENTITIES))
    after_revision: Revision
    after_id: UUID = LAST_ID


class Cursor(BaseModel):
    access_version: int
    # The phone holds every revision up to this one. 0 marks a full load.
    since: Revision
    position: PagePosition | None = None

    def encode(self) -> str:
        return urlsafe_b64encode(self.model_dump_json(exclude_none=True).encode()).decode()


def decode_cursor(context: Context, text: str | None) -> Cursor | None:
    """None means that the phone must reload: its cursor is absent, unreadable or obsolete."""
    try:
        cursor = Cursor.model_validate_json(urlsafe_b64decode(text or ""))
    except ValueError:
        return None
    reached_revision = cursor.position.until if cursor.position else cursor.since
    is_ahead = reached_revision > context.company.revision
    return None if is_ahead or cursor.access_version != context.member.access_version else cursor
