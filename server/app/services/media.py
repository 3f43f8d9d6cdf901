"""Uploads, and who may read them."""

from datetime import timedelta
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import any_, literal, or_
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from app.adapters.media_store import MediaStore
from app.errors import ApiError, ErrorCode
from app.models.enums import MediaKind, Rendition, Role
from app.models.media import Media
from app.models.property import Property
from app.models.task import Task, TaskEvent
from app.resources import Resources
from app.schemas.media import SignedUrl
from app.services import access
from app.services.context import Caller, Context
from app.services.erasure import cancel_media_erasure
from app.services.images import EncodedImage, encode_renditions, get_image_format

SIGNED_URL_LIFETIME = timedelta(minutes=10)


def get_media_prefix(company_id: UUID, key: UUID) -> str:
    return f"{company_id}/media/{key}/"


def format_object_key(company_id: UUID, key: UUID, kind: MediaKind, rendition: Rendition) -> str:
    return f"{get_media_prefix(company_id, key)}{rendition}.{get_image_format(kind)}"


def get_object_key(media: Media, rendition: Rendition) -> str:
    return format_object_key(media.company_id, media.id, media.kind, rendition)


def sign_object_url(resources: Resources, object_key: str) -> SignedUrl:
    url = resources.media_store.create_signed_url(object_key, SIGNED_URL_LIFETIME)
    return SignedUrl(url=url, expires_at=resources.clock() + SIGNED_URL_LIFETIME)


def put_renditions(media_store: MediaStore, media: Media, image: EncodedImage) -> None:
    content_type = f"image/{get_image_format(media.kind)}"
    for rendition, content in image.renditions.items():
        media_store.put_object(get_object_key(media, rendition), content, content_type)


def store_upload(caller: Caller, key: UUID, kind: MediaKind, file: BinaryIO) -> None:
    """Store the objects, then the row, so that a row always has its objects.

    No database connection is held while the image is encoded and stored. Uploads stay possible
    after the trial, because work recorded before its end still syncs.
    """
    with caller.begin_read() as context:
        if (existing := context.session.get(Media, key)) is not None:
            if existing.company_id != context.company.id:
                raise access.create_not_found_error(Media, key)
            return
        cancel_media_erasure(context.session, key)
    image = encode_renditions(file, kind)
    media = Media(
        id=key,
        company_id=context.company.id,
        kind=kind,
        uploader_id=context.member.id,
        width=image.width,
        height=image.height,
        created_at=context.now,
    )
    put_renditions(caller.resources.media_store, media, image)
    with caller.begin_read() as context:
        context.session.exec(insert(Media).values(media.model_dump()).on_conflict_do_nothing())


def get_visible_media(context: Context, key: UUID) -> Media:
    media = access.get_company_record(context, Media, key)
    if media.id == context.company.logo_key or context.member.role is Role.ADMIN:
        return media
    if media.property_id is None:
        is_visible = media.uploader_id == context.member.id
    elif context.member.role is Role.FOREMAN:
        is_visible = is_photo_of_own_task(context, media)
    else:
        property_ = context.session.get_one(Property, media.property_id)
        is_visible = access.can_manage_property(context.member, property_)
    if not is_visible:
        raise access.create_not_found_error(Media, key)
    return media


def is_photo_of_own_task(context: Context, media: Media) -> bool:
    key = literal(media.id)
    statement = (
        select(Task.id)
        .join(TaskEvent)
        .where(
            Task.foreman_id == context.member.id,
            Task.property_id == media.property_id,
            or_(key == any_(col(Task.photo_keys)), key == any_(col(TaskEvent.photo_keys))),
        )
    )
    return context.session.exec(statement.limit(1)).first() is not None


def link_media(context: Context, keys: list[UUID], property_id: UUID) -> None:
    """Attach uploads to a property, or raise `media_missing` without changing any.

    A member can attach their own uploads, and images that the property already has.
    """
    if not keys:
        return
    statement = select(Media).where(col(Media.id).in_(keys), Media.company_id == context.company.id)
    usable = {
        media.id: media
        for media in context.session.exec(statement)
        if media.property_id == property_id
        or (media.property_id is None and media.uploader_id == context.member.id)
    }
    if missing_keys := [key for key in keys if key not in usable]:
        message = f"{len(missing_keys)} referenced images have not been uploaded"
        raise ApiError(ErrorCode.MEDIA_MISSING, message, missing_media_keys=missing_keys)
    for media in usable.values():
        media.property_id = property_id
