from datetime import datetime
from uuid import UUID

from app.schemas.base import ApiModel


class UploadedMedia(ApiModel):
    key: UUID


class SignedUrl(ApiModel):
    """Fetch `url` without the Authorization header."""

    url: str
    expires_at: datetime
