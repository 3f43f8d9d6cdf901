from uuid import UUID

from app.schemas.base import ApiModel


class TaskAssignment(ApiModel):
    foreman_id: UUID | None
