"""Erases deleted companies and unreferenced uploads, and retries when the media store fails."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlmodel import Session, SQLModel, col, delete, select

from app.errors import UpstreamError
from app.models.company import Company, PendingDeletion
from app.resources import Resources

logger = logging.getLogger(__name__)

# An upload or a report build that was under way can store objects after a company's deletion.
FINAL_PASS_DELAY = timedelta(hours=1)


def erase_deleted_data(resources: Resources) -> None:
    """A failure of the media store leaves the remaining objects to the next run."""
    with resources.begin_transaction() as session:
        deletions = session.exec(select(PendingDeletion)).all()
    for deletion in deletions:
        if deletion.company_id is not None:
            erase_company_rows(resources, deletion)
    try:
        for deletion in deletions:
            erase_objects(resources, deletion)
    except UpstreamError as error:
        logger.warning("erasing objects failed and will be retried: %s", error)


def lock_deletion(session: Session, deletion: PendingDeletion) -> bool:
    """Return False if another process is working on `deletion`, or it no longer exists."""
    lock = {"skip_locked": True}
    return session.get(PendingDeletion, deletion.id, with_for_update=lock) is not None


def erase_company_rows(resources: Resources, deletion: PendingDeletion) -> None:
    """The company's own row goes last, because the requests of its phones wait for that lock."""
    with resources.begin_transaction() as session:
        if not lock_deletion(session, deletion):
            return
        for table in reversed(SQLModel.metadata.sorted_tables):
            if "company_id" in table.c and table.c.company_id.foreign_keys:
                session.exec(delete(table).where(table.c.company_id == deletion.company_id))
    with resources.begin_transaction() as session:
        session.exec(delete(Company).where(col(Company.id) == deletion.company_id))


def erase_objects(resources: Resources, deletion: PendingDeletion) -> None:
    """Raises `UpstreamError`, and keeps `deletion`, when the media store fails.

    The lock on `deletion` makes a new upload of the same key wait until its old objects are gone.
    """
    is_final_pass = resources.clock() >= deletion.created_at + FINAL_PASS_DELAY
    with resources.begin_transaction() as session:
        if not lock_deletion(session, deletion):
            return
        resources.media_store.delete_prefix(deletion.object_prefix)
        if is_final_pass or deletion.media_key is not None:
            session.exec(delete(PendingDeletion).where(col(PendingDeletion.id) == deletion.id))


def cancel_media_erasure(session: Session, key: UUID) -> None:
    """Call before storing objects under `key`. Waits for an erasure that is under way."""
    session.exec(delete(PendingDeletion).where(col(PendingDeletion.media_key) == key))
