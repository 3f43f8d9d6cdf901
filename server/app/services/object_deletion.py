"""Erases the stored files of deleted rows, and retries when the media store fails."""

import logging
from datetime import timedelta

from sqlmodel import col, delete, select

from app.errors import UpstreamError
from app.models.company import PendingDeletion
from app.models.media import Media
from app.resources import Resources

logger = logging.getLogger(__name__)

# An upload or a report build that was under way can store objects after a company's deletion.
FINAL_PASS_DELAY = timedelta(hours=1)


def erase_objects(resources: Resources, deletion: PendingDeletion) -> None:
    """Raises `UpstreamError`, and keeps `deletion`, when the media store fails."""
    is_final_pass = resources.clock() >= deletion.created_at + FINAL_PASS_DELAY
    if not is_uploaded_again(resources, deletion):
        resources.media_store.delete_prefix(deletion.object_prefix)
    if is_final_pass or deletion.media_key is not None:
        with resources.begin_transaction() as session:
            session.exec(delete(PendingDeletion).where(col(PendingDeletion.id) == deletion.id))


def is_uploaded_again(resources: Resources, deletion: PendingDeletion) -> bool:
    if deletion.media_key is None:
        return False
    with resources.begin_transaction() as session:
        return session.get(Media, deletion.media_key) is not None


def erase_pending_objects(resources: Resources) -> None:
    """Stops at the first failure of the media store. The next run continues."""
    with resources.begin_transaction() as session:
        deletions = session.exec(select(PendingDeletion)).all()
    try:
        for deletion in deletions:
            erase_objects(resources, deletion)
    except UpstreamError as error:
        logger.warning("erasing objects failed and will be retried: %s", error)
