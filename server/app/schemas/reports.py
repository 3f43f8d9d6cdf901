from datetime import datetime
from typing import Literal
from uuid import UUID

from app.schemas.base import ApiModel
from app.schemas.media import SignedUrl

DeliveryStatus = Literal["pending", "retrying", "sent", "failed"]


class PdfDownload(SignedUrl):
    file_name: str


class ViewerLink(ApiModel):
    url: str


class ResendRequest(ApiModel):
    # Chosen by the client, so that a retried request sends nothing twice.
    id: UUID


class DeliveryState(ApiModel):
    email: str
    name: str | None
    status: DeliveryStatus
    sent_at: datetime | None
