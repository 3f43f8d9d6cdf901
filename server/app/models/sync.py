from typing import Any
from uuid import UUID

from sqlalchemy import Column
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from app.models.base import SyncedRecord, create_pull_index


class ProcessedChange(SQLModel, table=True):
    """The stored answer to a pushed change, returned again when the phone retries it."""

    __tablename__ = "processed_change"

    member_id: UUID = Field(primary_key=True, foreign_key="member.id", ondelete="CASCADE")
    change_id: UUID = Field(primary_key=True)
    result: dict[str, Any] = Field(sa_column=Column(JSONB, nullable=False))


class Tombstone(SyncedRecord, table=True):
    """Tells phones that the row `row_id` of the table `entity` was erased."""

    __table_args__ = (create_pull_index("tombstone"),)

    entity: str
    row_id: UUID
