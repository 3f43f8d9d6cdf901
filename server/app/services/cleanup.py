"""Removes uploads that nothing refers to, and expired sign-in state."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import CompoundSelect, except_, func
from sqlmodel import col, delete, select

from app.models.auth import LoginCode, RateCounter
from app.models.company import Company, PendingDeletion
from app.models.inspection import Inspection, Rating
from app.models.media import Media
from app.models.task import TaskEvent
from app.resources import Resources
from app.services.erasure import erase_deleted_data
from app.services.media import get_media_prefix

# A phone can upload a photo and then stay offline for weeks before it pushes the change.
UNREFERENCED_UPLOAD_LIFETIME = timedelta(days=90)


def run_cleanup(resources: Resources) -> None:
    """Safe to repeat and to run in parallel."""
    now = resources.clock()
    cutoff = now - UNREFERENCED_UPLOAD_LIFETIME
    with resources.begin_transaction() as session:
        session.exec(delete(LoginCode).where(col(LoginCode.expires_at) <= now))
        session.exec(delete(RateCounter).where(col(RateCounter.expires_at) <= now))
        # After the trial, changes wait on the phones until activation, however long that takes.
        company_ids = session.exec(
            select(Company.id).where(col(Company.activated_at) < cutoff)
        ).all()
    for company_id in company_ids:
        delete_unreferenced_uploads(resources, company_id, cutoff)
    erase_deleted_data(resources)


def select_unreferenced_keys(company_id: UUID, cutoff: datetime) -> CompoundSelect[UUID]:
    """A task's defect photos are those of its signed rating, which never changes."""
    has_photos = func.cardinality(Rating.photo_keys) > 0
    return except_(
        select(Media.id).where(Media.company_id == company_id, Media.created_at < cutoff),
        select(Company.logo_key).where(Company.id == company_id),
        select(func.unnest(Rating.photo_keys)).where(Rating.company_id == company_id, has_photos),
        select(func.unnest(TaskEvent.photo_keys)).where(TaskEvent.company_id == company_id),
        select(Inspection.manager_signature_key).where(Inspection.company_id == company_id),
        select(Inspection.contact_signature_key).where(Inspection.company_id == company_id),
    )


def delete_unreferenced_uploads(resources: Resources, company_id: UUID, cutoff: datetime) -> None:
    unreferenced_keys = select_unreferenced_keys(company_id, cutoff)
    with resources.begin_transaction() as session:
        if session.scalar(unreferenced_keys) is None:
            return
        # Under the company lock no push can refer to an upload between the check and the delete.
        session.get(Company, company_id, with_for_update={"key_share": True})
        statement = delete(Media).where(col(Media.id).in_(unreferenced_keys))
        session.add_all(
            PendingDeletion(
                object_prefix=get_media_prefix(company_id, key),
                media_key=key,
                created_at=resources.clock(),
            )
            for key in session.scalars(statement.returning(col(Media.id))).all()
        )
