from datetime import datetime
from uuid import UUID

from sqlalchemy import Index

from app.models.base import CompanyRecord, create_enum_field
from app.models.enums import MediaKind


class Media(CompanyRecord, table=True):
    """An uploaded image. `id` is the key that the phone chose."""

    __table_args__ = (Index("ix_media_company_id", "company_id"),)

    kind: MediaKind = create_enum_field(MediaKind)
    uploader_id: UUID
    # Set by the first applied change that references the image.
    property_id: UUID | None = None
    width: int
    height: int
    created_at: datetime
