"""Lookups and comparisons that the administration services share."""

import unicodedata
from typing import TypeVar
from uuid import UUID

from app.errors import ApiError, ErrorCode
from app.models.property import Area, InspectionPoint, Property
from app.services import access
from app.services.access import RecordT
from app.services.context import Context

DeactivatableT = TypeVar("DeactivatableT", Property, Area, InspectionPoint)


def find_created_record(context: Context, model: type[RecordT], record_id: UUID) -> RecordT | None:
    """The row that an earlier attempt of a creating request stored under its client-chosen id."""
    if context.session.get(model, record_id) is None:
        return None
    return access.get_company_record(context, model, record_id)


def require_active(record: DeactivatableT) -> DeactivatableT:
    if not record.active:
        raise access.create_not_found_error(type(record), record.id)
    return record


def get_active_property(context: Context, property_id: UUID) -> Property:
    return require_active(access.get_property(context, property_id))


def get_active_area(context: Context, area_id: UUID) -> Area:
    return require_active(access.get_property_record(context, Area, area_id))


def require_within_limit(count: int, max_count: int, description: str) -> None:
    if count > max_count:
        message = f"{count} {description} exceed the limit of {max_count}"
        raise ApiError(ErrorCode.LIMIT_EXCEEDED, message)


def normalize_text(text: str) -> str:
    """The form in which names and labels are compared: letter case and spacing do not count."""
    return " ".join(unicodedata.normalize("NFKC", text).casefold().split())
