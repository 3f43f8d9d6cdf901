from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text

from app.models.base import (
    CompanyRecord,
    SyncedRecord,
    create_enum_field,
    create_json_field,
    create_pull_index,
    create_reference_field,
    create_uuid_list_field,
)
from app.models.enums import InspectionStatus, RatingResult


class Inspection(SyncedRecord, table=True):
    """Names and the checklist are snapshots: later edits do not change an inspection."""

    __table_args__ = (
        create_pull_index("inspection"),
        Index(
            "uq_inspection_area_in_progress",
            "area_id",
            unique=True,
            postgresql_where=text("status = 'inProgress'"),
        ),
        Index("ix_inspection_area_history", "area_id", "completed_at"),
        Index("ix_inspection_property_history", "property_id", "completed_at"),
    )

    property_id: UUID = create_reference_field("property", index=False)
    area_id: UUID = create_reference_field("area", index=False)
    area_name: str
    # No foreign key: the inspection outlives the account of its inspector.
    inspector_id: UUID
    inspector_name: str
    status: InspectionStatus = create_enum_field(InspectionStatus)
    # Items are {"pointId": str, "label": str}, in display order.
    checklist: list[dict[str, str]] = create_json_field(list)
    started_at: datetime
    updated_at: datetime
    completed_at: datetime | None = None
    # Set at completion, so that rates need no scan of the rating table.
    ok_count: int = 0
    deficient_count: int = 0
    manager_signature_key: UUID | None = None
    contact_name: str | None = None
    contact_signature_key: UUID | None = None


class InspectionAlias(CompanyRecord, table=True):
    """`id` is the id under which a phone started an inspection that joined `inspection_id`."""

    __tablename__ = "inspection_alias"

    inspection_id: UUID


class Rating(SyncedRecord, table=True):
    __table_args__ = (create_pull_index("rating"), UniqueConstraint("inspection_id", "point_id"))

    inspection_id: UUID = create_reference_field("inspection", index=False)
    property_id: UUID
    point_id: UUID
    result: RatingResult = create_enum_field(RatingResult)
    note: str | None = None
    photo_keys: list[UUID] = create_uuid_list_field()
    # Photo key -> list of `app.schemas.marks.Mark` as JSON.
    photo_marks: dict[str, Any] = create_json_field(dict)
    rated_at: datetime
    rated_by_id: UUID
