"""Properties and their checklists.

Deleting a property, area or point clears `active`: an offline phone may hold an inspection of it
that the server has not received yet.
"""

from datetime import datetime
from uuid import UUID

from app.models.base import (
    SyncedRecord,
    create_enum_field,
    create_json_field,
    create_pull_index,
    create_reference_field,
    create_uuid_list_field,
)
from app.models.enums import AreaKind, Locale


class Property(SyncedRecord, table=True):
    __table_args__ = (create_pull_index("property"),)

    name: str
    address_text: str = ""
    site_manager_ids: list[UUID] = create_uuid_list_field()
    default_foreman_id: UUID | None = create_reference_field("member", nullable=True)
    report_locale: Locale = create_enum_field(Locale)
    target_rate: float | None = None
    active: bool = True
    created_at: datetime


class Recipient(SyncedRecord, table=True):
    __table_args__ = (create_pull_index("recipient"),)

    property_id: UUID = create_reference_field("property")
    email: str
    name: str | None = None


class Area(SyncedRecord, table=True):
    __table_args__ = (create_pull_index("area"),)

    property_id: UUID = create_reference_field("property")
    name: str
    kind: AreaKind = create_enum_field(AreaKind)
    sort_index: int
    active: bool = True
    created_at: datetime


class InspectionPoint(SyncedRecord, table=True):
    __tablename__ = "inspection_point"
    __table_args__ = (create_pull_index("inspection_point"),)

    property_id: UUID = create_reference_field("property")
    area_id: UUID = create_reference_field("area")
    label: str
    sort_index: int
    active: bool = True
    # Distinct notes of this point's latest signed defects, newest first.
    recent_notes: list[str] = create_json_field(list)


class ChecklistTemplate(SyncedRecord, table=True):
    """A company's own template."""

    __tablename__ = "checklist_template"
    __table_args__ = (create_pull_index("checklist_template"),)

    name: str
    kind: AreaKind = create_enum_field(AreaKind)
    items: list[str] = create_json_field(list)
