"""Stores a signed inspection exactly as it was signed."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlmodel import col, select

from app.models.enums import InspectionStatus, RatingResult
from app.models.inspection import Inspection, Rating
from app.models.member import Member
from app.models.property import Area, InspectionPoint
from app.models.report import MonthlyReport
from app.schemas.changes import CompleteInspection
from app.services.calendar import get_berlin_month
from app.services.context import Context
from app.services.media import link_media
from app.services.sync.batch import Batch
from app.services.sync.inspections import build_checklist, build_inspection, get_rating_columns
from app.services.tasks import create_tasks

RECENT_NOTE_COUNT = 3
CONTENT_COLUMNS = ("result", "note", "photo_keys", "photo_marks")


def complete_inspection(batch: Batch, change: CompleteInspection) -> UUID:
    """Return the id of the completed inspection, which is new if the named one has ended."""
    context = batch.context
    area = batch.get_area(change.area_id)
    inspection = batch.find_inspection(change.inspection_id)
    link_media(context, get_media_keys(change), area.property_id)
    completed_at = batch.clamp_time(change.updated_at)
    if inspection is None or inspection is not batch.find_inspection_in_progress(area.id):
        started_at = batch.clamp_time(change.started_at)
        inspection = build_inspection(uuid4(), area, context.member, started_at)
    unsigned_checklist = inspection.checklist
    stored = batch.rating_buffer.load_ratings(inspection)
    signed = {rating.point_id: get_rating_columns(batch, rating) for rating in change.ratings}
    unseen = [rating.model_dump() for rating in stored.values() if is_unseen(rating, signed)]

    record_signatures(context, inspection, change, completed_at)
    batch.add_inspection(inspection)
    ratings = replace_ratings(context, inspection, stored, signed)
    # Frees the area's in-progress slot before anything inserts into it.
    context.session.flush()

    defects = [rating for rating in ratings if rating.result is RatingResult.DEFICIENT]
    property_ = batch.get_property(area)
    create_tasks(context, property_, inspection, defects)
    if defects and property_.default_foreman_id:
        batch.audience.add(property_.default_foreman_id)
    update_recent_notes(context, area, defects)
    mark_report_outdated(context, inspection.property_id, completed_at)
    if unseen:
        carry_over_ratings(batch, area, unsigned_checklist, unseen)
    return inspection.id


def get_media_keys(change: CompleteInspection) -> list[UUID]:
    photo_keys = [key for rating in change.ratings for key in rating.photo_keys]
    keys = [*photo_keys, change.manager_signature_key, change.contact_signature_key]
    return [key for key in keys if key is not None]


def has_same_content(rating: Rating, columns: dict[str, Any]) -> bool:
    return all(getattr(rating, name) == columns[name] for name in CONTENT_COLUMNS)


def is_unseen(rating: Rating, signed: dict[UUID, dict[str, Any]]) -> bool:
    """Whether another phone stored this rating and no newer signed rating replaces it."""
    columns = signed.get(rating.point_id)
    if columns is None:
        return True
    return rating.rated_at > columns["rated_at"] and not has_same_content(rating, columns)


def record_signatures(
    context: Context, inspection: Inspection, change: CompleteInspection, completed_at: datetime
) -> None:
    results = [rating.result for rating in change.ratings]
    inspection.status = InspectionStatus.COMPLETED
    inspection.inspector_id = context.member.id
    inspection.inspector_name = context.member.name
    inspection.checklist = build_checklist(change.ratings)
    inspection.started_at = min(inspection.started_at, completed_at)
    inspection.completed_at = inspection.updated_at = completed_at
    inspection.ok_count = results.count(RatingResult.OK)
    inspection.deficient_count = results.count(RatingResult.DEFICIENT)
    inspection.manager_signature_key = change.manager_signature_key
    inspection.contact_name = change.contact_name
    inspection.contact_signature_key = change.contact_signature_key


def replace_ratings(
    context: Context,
    inspection: Inspection,
    stored: dict[UUID, Rating],
    signed: dict[UUID, dict[str, Any]],
) -> list[Rating]:
    """Every rating gets the new revision, so a phone receives the signed set in one pull."""
    for point_id in stored.keys() - signed.keys():
        context.session.delete(stored[point_id])
    ratings = []
    for point_id, columns in signed.items():
        rating = stored.get(point_id) or Rating(
            company_id=inspection.company_id,
            property_id=inspection.property_id,
            inspection_id=inspection.id,
            rated_by_id=context.member.id,
            **columns,
        )
        if not has_same_content(rating, columns):
            rating.sqlmodel_update(columns | {"rated_by_id": context.member.id})
        rating.revision = context.company.revision
        ratings.append(rating)
    context.session.add_all(ratings)
    return ratings


def carry_over_ratings(
    batch: Batch, area: Area, checklist: list[dict[str, str]], ratings: list[dict[str, Any]]
) -> None:
    """Keep ratings that the signer never saw, in a new inspection of the area."""
    session = batch.context.session
    first = min(ratings, key=lambda rating: rating["rated_at"])
    inspector = session.get(Member, first["rated_by_id"]) or batch.context.member
    inspection = build_inspection(uuid4(), area, inspector, first["rated_at"])
    inspection.checklist = checklist
    batch.add_inspection(inspection)
    session.add_all(
        Rating.model_validate(rating, update={"id": uuid4(), "inspection_id": inspection.id})
        for rating in ratings
    )
    # The rating buffer's upsert must find these rows.
    session.flush()


def update_recent_notes(context: Context, area: Area, defects: Sequence[Rating]) -> None:
    note_by_point_id = {rating.point_id: rating.note for rating in defects if rating.note}
    if not note_by_point_id:
        return
    statement = select(InspectionPoint).where(
        InspectionPoint.area_id == area.id, col(InspectionPoint.id).in_(note_by_point_id)
    )
    for point in context.session.exec(statement):
        notes = dict.fromkeys([note_by_point_id[point.id], *point.recent_notes])
        point.recent_notes = list(notes)[:RECENT_NOTE_COUNT]


def mark_report_outdated(context: Context, property_id: UUID, completed_at: datetime) -> None:
    statement = select(MonthlyReport).where(
        MonthlyReport.property_id == property_id,
        MonthlyReport.month == get_berlin_month(completed_at),
    )
    if (report := context.session.exec(statement).first()) is not None:
        report.outdated = True
