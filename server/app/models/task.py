from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Column, Identity, Index, UniqueConstraint
from sqlmodel import Field

from app.models.base import (
    CompanyRecord,
    SyncedRecord,
    create_enum_field,
    create_json_field,
    create_pull_index,
    create_reference_field,
    create_uuid_list_field,
)
from app.models.enums import TaskEventKind, TaskStatus


class Task(SyncedRecord, table=True):
    """Holds a copy of its signed defect, which is all that a foreman may see."""

    __table_args__ = (
        create_pull_index("task"),
        UniqueConstraint("rating_id"),
        Index("ix_task_property_history", "property_id", "created_at"),
        Index("ix_task_approval_history", "company_id", "approved_at", "id"),
    )

    rating_id: UUID = create_reference_field("rating", index=False)
    inspection_id: UUID = create_reference_field("inspection")
    property_id: UUID = create_reference_field("property", index=False)
    area_id: UUID
    point_id: UUID
    property_name: str
    area_name: str
    point_label: str
    note: str | None = None
    photo_keys: list[UUID] = create_uuid_list_field()
    photo_marks: dict[str, Any] = create_json_field(dict)
    found_at: datetime
    # Equals the inspection's completed_at.
    created_at: datetime
    foreman_id: UUID | None = create_reference_field("member", nullable=True)
    status: TaskStatus = create_enum_field(TaskStatus, default=TaskStatus.OPEN)
    due_date: date
    # Number of "done" reports so far.
    attempt_count: int = 0
    done_at: datetime | None = None
    done_photo_keys: list[UUID] = create_uuid_list_field()
    return_reason: str | None = None
    approved_at: datetime | None = None


class TaskEvent(CompanyRecord, table=True):
    """Append-only history. Phones receive it inside the task row."""

    __tablename__ = "task_event"
    __table_args__ = (Index("ix_task_event_order", "task_id", "sequence_number"),)

    task_id: UUID = create_reference_field("task", index=False)
    # The order in which the server applied the events; phone clocks cannot be trusted for it.
    sequence_number: int | None = Field(default=None, sa_column=Column(BigInteger, Identity()))
    kind: TaskEventKind = create_enum_field(TaskEventKind)
    occurred_at: datetime
    # The actor; for an assignment, the foreman (None when the task has none).
    member_id: UUID | None = None
    member_name: str | None = None
    photo_keys: list[UUID] = create_uuid_list_field()
    # The reason of a return, or the foreman's comment on a report.
    note: str | None = None
