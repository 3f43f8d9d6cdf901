"""The rows that phones pull. Each field is read from the model column of the same name."""

import datetime as dt
from typing import Self
from uuid import UUID

from app.models.company import Company
from app.models.enums import (
    AreaKind,
    CompanyStatus,
    InspectionStatus,
    Locale,
    RatingResult,
    ReportFailure,
    ReportStatus,
    Role,
    TaskEventKind,
    TaskStatus,
)
from app.schemas.base import ApiModel, Label
from app.schemas.marks import PhotoMarks


class CompanyRow(ApiModel):
    id: UUID
    name: str
    locale: Locale
    status: CompanyStatus
    trial_ends_at: dt.datetime
    holiday_region: str | None
    logo_key: UUID | None

    @classmethod
    def from_company(cls, company: Company, now: dt.datetime) -> Self:
        return cls(**company.model_dump(), status=company.get_status(now))


class MemberRow(ApiModel):
    id: UUID
    role: Role
    name: str
    email: str | None
    locale: Locale
    active: bool
    morning_email_enabled: bool
    locked_until: dt.datetime | None
    pin_reset_required: bool


class HolidayRow(ApiModel):
    id: UUID
    date: dt.date
    name: str | None


class TemplateRow(ApiModel):
    id: UUID
    name: str
    kind: AreaKind
    items: list[str]


class PropertyRow(ApiModel):
    id: UUID
    name: str
    address_text: str
    site_manager_ids: list[UUID]
    default_foreman_id: UUID | None
    report_locale: Locale
    target_rate: float | None
    active: bool
    created_at: dt.datetime


class RecipientRow(ApiModel):
    id: UUID
    property_id: UUID
    email: str
    name: str | None


class AreaRow(ApiModel):
    id: UUID
    property_id: UUID
    name: str
    kind: AreaKind
    sort_index: int
    active: bool


class PointRow(ApiModel):
    id: UUID
    area_id: UUID
    label: str
    sort_index: int
    active: bool
    recent_notes: list[str]


class ChecklistItem(ApiModel):
    point_id: UUID
    label: Label


class InspectionRow(ApiModel):
    id: UUID
    property_id: UUID
    area_id: UUID
    area_name: str
    inspector_id: UUID
    inspector_name: str
    status: InspectionStatus
    checklist: list[ChecklistItem]
    started_at: dt.datetime
    updated_at: dt.datetime
    completed_at: dt.datetime | None
    ok_count: int
    deficient_count: int
    manager_signature_key: UUID | None
    contact_name: str | None
    contact_signature_key: UUID | None


class RatingRow(ApiModel):
    id: UUID
    inspection_id: UUID
    point_id: UUID
    result: RatingResult
    note: str | None
    photo_keys: list[UUID]
    photo_marks: PhotoMarks
    rated_at: dt.datetime
    rated_by_id: UUID


class TaskEventRow(ApiModel):
    id: UUID
    kind: TaskEventKind
    occurred_at: dt.datetime
    member_name: str | None
    photo_keys: list[UUID]
    note: str | None


class TaskRow(ApiModel):
    id: UUID
    rating_id: UUID
    inspection_id: UUID
    property_id: UUID
    area_id: UUID
    point_id: UUID
    property_name: str
    area_name: str
    point_label: str
    note: str | None
    photo_keys: list[UUID]
    photo_marks: PhotoMarks
    found_at: dt.datetime
    created_at: dt.datetime
    foreman_id: UUID | None
    status: TaskStatus
    due_date: dt.date
    attempt_count: int
    done_at: dt.datetime | None
    done_photo_keys: list[UUID]
    return_reason: str | None
    approved_at: dt.datetime | None
    # Oldest first.
    events: list[TaskEventRow]


class ReportRow(ApiModel):
    id: UUID
    property_id: UUID
    month: str
    status: ReportStatus
    failure_reason: ReportFailure | None
    sent_at: dt.datetime | None
    compliance_rate: float | None
    recipient_count: int
    outdated: bool


class TombstoneRow(ApiModel):
    entity: str
    row_id: UUID
