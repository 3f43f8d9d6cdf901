"""Erases the stored files of deleted companies, and retries when the media store fails."""

import logging
from datetime import timedelta

from sqlmodel import col, delete, select

from app.errors import UpstreamError
from app.models.company import PendingDeletion
from app.resources import Resources

logger = logging.getLogger(__name__)

# An upload or a report build that was under way can store objects after the first pass.
FINAL_PASS_DELAY = timedelta(hours=1)


def erase_objects(resources: Resources, deletion: PendingDeletion) -> None:
    is_final_pass = resources.clock() >= deletion.created_at + FINAL_PASS_DELAY
    try:
        resources.media_store.delete_prefix(deletion.object_prefix)
    except UpstreamError as error:
        logger.warning("erasing %s failed and will be retried: %s", deletion.object_prefix, error)
        return
    if is_final_pass:
        has_prefix = col(PendingDeletion.object_prefix) == deletion.object_prefix
        with resources.begin_transaction() as session:
            session.exec(delete(PendingDeletion).where(has_prefix))


def erase_pending_objects(resources: Resources) -> None:
    with resources.begin_transaction() as session:
        deletions = session.exec(select(PendingDeletion)).all()
    for deletion in deletions:
        erase_objects(resources, deletion)
