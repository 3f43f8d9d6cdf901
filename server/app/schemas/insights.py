from datetime import datetime
from uuid import UUID

from app.models.enums import RatingResult
from app.schemas.base import ApiModel
from app.schemas.marks import PhotoMarks


class TrendPoint(ApiModel):
    month: str
    rate: float | None


class ComplianceTrend(ApiModel):
    # Oldest first. The last point is the month that `change` refers to.
    points: list[TrendPoint]
    # Percentage points since the month before; None unless both months have a rate.
    change: float | None


class PointResult(ApiModel):
    inspection_id: UUID
    completed_at: datetime
    result: RatingResult
    note: str | None
    photo_keys: list[UUID]
    photo_marks: PhotoMarks


class RecurringDefect(ApiModel):
    point_id: UUID
    point_label: str
    area_name: str
    deficient_count: int
    # The point's ratings in its area's latest inspections, newest first.
    results: list[PointResult]


class PropertyInsights(ApiModel):
    trend: ComplianceTrend
    target_rate: float | None
    recurring_defects: list[RecurringDefect]


class PropertyRanking(ApiModel):
    property_id: UUID
    name: str
    rate: float | None
    change: float | None
    target_rate: float | None


class Coverage(ApiModel):
    """Active areas with a checklist, and how many of them were inspected in `month`."""

    month: str
    area_count: int
    inspected_count: int


class ReworkPunctuality(ApiModel):
    """Tasks due in the month that were reported done or are overdue."""

    task_count: int
    on_time_count: int
    on_time_rate: float | None


class CompanyInsights(ApiModel):
    month: str
    trend: ComplianceTrend
    # Highest rate first; properties without a rate come last.
    properties: list[PropertyRanking]
    # Always of the current month.
    coverage: Coverage
    rework: ReworkPunctuality
