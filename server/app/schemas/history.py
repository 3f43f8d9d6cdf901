from uuid import UUID

from app.schemas.base import ApiModel
from app.schemas.rows import InspectionRow, RatingRow, TaskRow


class InspectionPage(ApiModel):
    items: list[InspectionRow]
    next_cursor: UUID | None


class TaskPage(ApiModel):
    items: list[TaskRow]
    next_cursor: UUID | None


class InspectionDetail(ApiModel):
    inspection: InspectionRow
    ratings: list[RatingRow]
    tasks: list[TaskRow]
