from datetime import datetime

from app.schemas.base import ApiModel
from app.schemas.rows import (
    AreaRow,
    CompanyRow,
    HolidayRow,
    InspectionRow,
    MemberRow,
    PointRow,
    PropertyRow,
    RatingRow,
    RecipientRow,
    ReportRow,
    TaskRow,
    TemplateRow,
    TombstoneRow,
)


class PulledRows(ApiModel):
    """Apply `tombstones` first. A tombstone's `entity` is the name of one of these fields."""

    tombstones: list[TombstoneRow]
    members: list[MemberRow]
    holidays: list[HolidayRow]
    templates: list[TemplateRow]
    properties: list[PropertyRow]
    recipients: list[RecipientRow]
    areas: list[AreaRow]
    points: list[PointRow]
    inspections: list[InspectionRow]
    ratings: list[RatingRow]
    tasks: list[TaskRow]
    reports: list[ReportRow]


class PullHeader(ApiModel):
    # The `since` of the next request.
    cursor: str
    has_more: bool
    # This page starts a full load, which replaces all synced rows on the phone.
    reset: bool
    # The company revision that the phone has reached once hasMore is false.
    revision: int
    server_time: datetime
    company: CompanyRow


class PullResponse(PullHeader):
    rows: PulledRows
