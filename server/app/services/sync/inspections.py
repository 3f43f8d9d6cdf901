"""Changes to an inspection in progress. Each raises before it modifies anything."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python

from app.errors import ApiError, ErrorCode
from app.models.enums import InspectionStatus, Role
from app.models.inspection import Inspection
from app.models.member import Member
from app.models.property import Area
from app.schemas.changes import (
    DiscardInspection,
    RatePoint,
    RatingValues,
    SignedRating,
    StartInspection,
)
from app.schemas.rows import ChecklistItem
from app.services.media import link_media
from app.services.sync.batch import Batch


def build_checklist(items: Sequence[ChecklistItem | SignedRating]) -> list[dict[str, str]]:
    label_by_point_id = {str(item.point_id): item.label for item in items}
    return [{"pointId": id_, "label": label} for id_, label in label_by_point_id.items()]


def build_inspection(
    inspection_id: UUID, area: Area, inspector: Member, started_at: datetime
) -> Inspection:
    return Inspection(
        id=inspection_id,
        company_id=area.company_id,
        property_id=area.property_id,
        area_id=area.id,
        area_name=area.name,
        inspector_id=inspector.id,
        inspector_name=inspector.name,
        status=InspectionStatus.IN_PROGRESS,
        started_at=started_at,
        updated_at=started_at,
    )


def get_rating_columns(batch: Batch, rating: RatingValues) -> dict[str, Any]:
    marks = {key: marks for key, marks in rating.photo_marks.items() if key in rating.photo_keys}
    return {
        "point_id": rating.point_id,
        "result": rating.result,
        "note": rating.note,
        "photo_keys": rating.photo_keys,
        "photo_marks": to_jsonable_python(marks) if marks else {},
        "rated_at": batch.clamp_time(rating.rated_at),
    }


def start_inspection(batch: Batch, change: StartInspection) -> UUID:
    """Start an inspection or join the area's running one, and return its id."""
    area = batch.get_area(change.area_id)
    if (known := batch.find_inspection(change.inspection_id)) is not None:
        return known.id
    if batch.is_alias(change.inspection_id):
        raise create_discarded_error(change.inspection_id)
    inspection = batch.find_inspection_in_progress(area.id)
    if inspection is None:
        started_at = batch.clamp_time(change.updated_at)
        inspection = build_inspection(change.inspection_id, area, batch.context.member, started_at)
        batch.add_inspection(inspection)
    else:
        batch.add_alias(change.inspection_id, inspection)
    # A joining phone may know points that the first one did not; its ratings need them.
    batch.extend_checklist(inspection, build_checklist(change.checklist))
    return inspection.id


def rate_point(batch: Batch, change: RatePoint) -> None:
    inspection = batch.find_inspection(change.inspection_id)
    if inspection is None:
        raise create_discarded_error(change.inspection_id)
    require_in_progress(inspection)
    point_id = str(change.point_id)
    if point_id not in batch.get_point_ids(inspection):
        raise ApiError(ErrorCode.INVALID_INPUT, f"pointId {point_id} is not on the checklist")
    link_media(batch.context, change.photo_keys, inspection.property_id)
    batch.rating_buffer.add_rating(inspection, get_rating_columns(batch, change))


def discard_inspection(batch: Batch, change: DiscardInspection) -> None:
    """Erase the member's own ratings. Anyone else's keep the inspection in progress."""
    session, member = batch.context.session, batch.context.member
    inspection = batch.find_inspection(change.inspection_id)
    if inspection is None:
        return
    require_in_progress(inspection)
    has_started_it = inspection.inspector_id == member.id or batch.is_alias(change.inspection_id)
    if not has_started_it and member.role is not Role.ADMIN:
        raise ApiError(ErrorCode.FORBIDDEN, "only the inspector can discard an inspection")
    discarded_at = batch.clamp_time(change.updated_at)
    remaining = []
    for rating in batch.rating_buffer.load_ratings(inspection).values():
        if rating.rated_by_id == member.id and rating.rated_at <= discarded_at:
            session.delete(rating)
        else:
            remaining.append(rating)
    if remaining:
        latest = max(remaining, key=lambda rating: rating.rated_at)
        inspector = session.get(Member, latest.rated_by_id) or member
        inspection.inspector_id, inspection.inspector_name = inspector.id, inspector.name
    else:
        batch.delete_inspection(inspection)


def require_in_progress(inspection: Inspection) -> None:
    if inspection.status is InspectionStatus.COMPLETED:
        raise ApiError(ErrorCode.INSPECTION_COMPLETED, f"inspection {inspection.id} is signed")


def create_discarded_error(inspection_id: UUID) -> ApiError:
    return ApiError(ErrorCode.INSPECTION_DISCARDED, f"inspection {inspection_id} does not exist")
