"""The snapshot that feeds a report's PDF, viewer page and e-mail.

Snapshots are stored as JSON and read for years: a new field needs a default.
"""

from collections.abc import Iterator
from datetime import date, datetime
from uuid import UUID

from app.models.enums import Locale, MediaKind, TaskStatus
from app.schemas.base import ApiModel
from app.schemas.insights import TrendPoint
from app.schemas.marks import Mark


class ReportImage(ApiModel):
    key: UUID
    kind: MediaKind
    width: int
    height: int
    marks: list[Mark]


class Letterhead(ApiModel):
    locale: Locale
    company_id: UUID
    company_name: str
    logo: ReportImage | None
    property_name: str
    address_text: str


class AreaSummary(ApiModel):
    name: str
    inspection_count: int
    last_inspected_at: datetime | None
    defect_count: int
    rate: float | None


class ReportDefect(ApiModel):
    task_id: UUID
    number: int
    area_name: str
    point_label: str
    note: str | None
    status: TaskStatus
    found_at: datetime
    due_date: date
    photos: list[ReportImage]
    # Rework that the site manager returned is left out.
    done_at: datetime | None
    rework_photos: list[ReportImage]
    approved_at: datetime | None


class ReportRating(ApiModel):
    label: str
    # None for a satisfactory point.
    defect_number: int | None


class ReportSignature(ApiModel):
    name: str
    image: ReportImage


class ReportInspection(ApiModel):
    area_name: str
    inspector_name: str
    completed_at: datetime
    rate: float | None
    ratings: list[ReportRating]
    inspector_signature: ReportSignature | None
    contact_signature: ReportSignature | None


class Findings(ApiModel):
    """Inspections with their defects: the body of a report, or of one inspection's PDF."""

    letterhead: Letterhead
    created_at: datetime
    rate: float | None
    inspections: list[ReportInspection]
    defects: list[ReportDefect]
    # Defects of earlier months that were unresolved when this one began.
    earlier_defects: list[ReportDefect]

    def iterate_images(self) -> Iterator[ReportImage]:
        """Yield every photo and signature."""
        for defect in (*self.defects, *self.earlier_defects):
            yield from (*defect.photos, *defect.rework_photos)
        for inspection in self.inspections:
            for signature in (inspection.inspector_signature, inspection.contact_signature):
                if signature is not None:
                    yield signature.image


class ReportData(Findings):
    month: str
    target_rate: float | None
    trend: list[TrendPoint]
    areas: list[AreaSummary]
