from datetime import datetime

from pydantic import ConfigDict

from app.errors import ErrorCode
from app.models.enums import TaskStatus
from app.schemas.base import ApiModel


class ErrorBody(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: ErrorCode
    message: str
    # Dotted paths of the invalid request fields.
    fields: list[str] | None = None
    locked_until: datetime | None = None
    attempts_left: int | None = None
    retry_after_seconds: int | None = None
    task_status: TaskStatus | None = None
