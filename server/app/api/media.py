from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile

from app.api.dependencies import CallerDep
from app.models.enums import MediaKind, Rendition
from app.schemas.media import SignedUrl, UploadedMedia
from app.services import media

router = APIRouter(tags=["media"])


@router.post("/media")
def upload_media(
    key: Annotated[UUID, Form()],
    kind: Annotated[MediaKind, Form()],
    file: UploadFile,
    caller: CallerDep,
) -> UploadedMedia:
    """Idempotent: a second upload under the same key keeps the first image."""
    media.store_upload(caller, key, kind, file.file)
    return UploadedMedia(key=key)


@router.get("/media/{key}")
def get_media_url(key: UUID, caller: CallerDep, rendition: Rendition = Rendition.FULL) -> SignedUrl:
    with caller.begin_read() as context:
        record = media.get_visible_media(context, key)
    return media.sign_object_url(caller.resources, media.get_object_key(record, rendition))
