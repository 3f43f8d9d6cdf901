"""The commands that phones push, and the server's answer to each."""

from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import (
    AwareDatetime,
    ConfigDict,
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    model_validator,
)

from app.errors import ErrorCode
from app.models.enums import RatingResult, TaskStatus
from app.schemas.base import MAX_PHOTO_COUNT, MAX_POINTS_PER_AREA, ApiModel, Label, Name, Note
from app.schemas.marks import PhotoMarks
from app.schemas.rows import ChecklistItem

MAX_BATCH_SIZE = 1000


class BaseChange(ApiModel):
    id: UUID
    # When the user acted, by the phone's corrected clock.
    updated_at: AwareDatetime


class RatingValues(ApiModel):
    point_id: UUID
    result: RatingResult
    note: Note | None
    photo_keys: list[UUID] = Field(max_length=MAX_PHOTO_COUNT)
    photo_marks: PhotoMarks
    rated_at: AwareDatetime

    @model_validator(mode="after")
    def require_defect_evidence(self) -> Self:
        if self.result is RatingResult.DEFICIENT and not (self.note or self.photo_keys):
            raise ValueError("a deficient rating requires note or photoKeys")
        return self


class SignedRating(RatingValues):
    label: Label


class StartInspection(BaseChange):
    type: Literal["startInspection"]
    inspection_id: UUID
    area_id: UUID
    checklist: list[ChecklistItem] = Field(min_length=1, max_length=MAX_POINTS_PER_AREA)


class RatePoint(BaseChange, RatingValues):
    type: Literal["ratePoint"]
    inspection_id: UUID


class CompleteInspection(BaseChange):
    """Self-contained, so that signed work is stored whatever happened to `inspectionId`."""

    type: Literal["completeInspection"]
    inspection_id: UUID
    area_id: UUID
    started_at: AwareDatetime
    # In checklist order. Two joined checklists can exceed the limit of one.
    ratings: list[SignedRating] = Field(min_length=1, max_length=2 * MAX_POINTS_PER_AREA)
    manager_signature_key: UUID
    contact_name: Name | None
    contact_signature_key: UUID | None

    @model_validator(mode="after")
    def require_distinct_points(self) -> Self:
        if len({rating.point_id for rating in self.ratings}) < len(self.ratings):
            raise ValueError("ratings contains a pointId twice")
        return self


class DiscardInspection(BaseChange):
    type: Literal["discardInspection"]
    inspection_id: UUID


class ReportTaskDone(BaseChange):
    type: Literal["reportTaskDone"]
    task_id: UUID
    photo_keys: list[UUID] = Field(min_length=1, max_length=MAX_PHOTO_COUNT)
    note: Note | None


class ApproveTask(BaseChange):
    type: Literal["approveTask"]
    task_id: UUID
    # The task's attemptCount that the reviewer saw.
    attempt_count: int


class ReturnTask(BaseChange):
    type: Literal["returnTask"]
    task_id: UUID
    attempt_count: int
    reason: Note


InspectionChange = StartInspection | RatePoint | CompleteInspection | DiscardInspection
TaskChange = ReportTaskDone | ApproveTask | ReturnTask
Change = InspectionChange | TaskChange


class InvalidChange(ApiModel):
    """A change that failed validation. It is rejected alone, so it cannot block its batch."""

    id: UUID


def validate_change(value: object, handler: ValidatorFunctionWrapHandler) -> object:
    try:
        return handler(value)
    except ValidationError:
        return InvalidChange.model_validate(value)


class PushRequest(ApiModel):
    changes: list[
        Annotated[Change, Field(discriminator="type"), WrapValidator(validate_change)]
    ] = Field(max_length=MAX_BATCH_SIZE)


class ChangeResult(ApiModel):
    """`applied` and `rejected` are final. A `deferred` change is not stored: push it again."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    id: UUID
    status: Literal["applied", "rejected", "deferred"]
    code: ErrorCode | None = None
    # Of an applied start or completion: the id under which the server keeps the inspection.
    inspection_id: UUID | None = None
    # With code task_status_changed.
    task_status: TaskStatus | None = None
    # With code media_missing.
    missing_media_keys: list[UUID] | None = None


class PushResponse(ApiModel):
    results: list[ChangeResult]
    # A pull whose revision is at least this one contains the effects of all applied changes.
    revision: int
    server_time: AwareDatetime
