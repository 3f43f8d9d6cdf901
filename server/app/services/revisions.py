"""The per-company revision counter that orders all writes for pulls."""

import json
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, event, func
from sqlmodel import Session, col, select, update

from app.errors import ApiError, ErrorCode
from app.models.base import SyncedRecord
from app.models.company import Company
from app.models.sync import Tombstone
from app.services.sync.entities import ENTITY_NAME_BY_MODEL

NOTIFY_CHANNEL = "reinblick_revision"
# Keeps the NOTIFY payload below PostgreSQL's limit of 8000 bytes.
MAX_AUDIENCE_SIZE = 150

INCREMENT_REVISION = (
    update(Company)
    .where(col(Company.id) == bindparam("company_id"))
    .values(revision=Company.revision + 1)
    .returning(Company)
    .execution_options(populate_existing=True)
)
NOTIFY = select(func.pg_notify(NOTIFY_CHANNEL, bindparam("payload")))


def increment_revision(session: Session, company_id: UUID) -> Company:
    """Lock the company until the transaction ends and open its next revision.

    Writers of one company queue on this lock, so revisions become visible in order and a pull
    cannot miss a row. Call it before reading the rows to be changed, and do no slow work after it.
    """
    company: Company | None = session.scalar(INCREMENT_REVISION, {"company_id": company_id})
    if company is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, f"company {company_id} does not exist")
    session.info[company_id] = company.revision
    return company


def announce_revision(
    session: Session, company: Company, audience: Collection[UUID] | None = None
) -> None:
    """On commit, tell the administrators and the members in `audience` (None: all) to pull."""
    is_limited = audience is not None and len(audience) <= MAX_AUDIENCE_SIZE
    payload = {
        "companyId": company.id,
        "revision": company.revision,
        "memberIds": list(audience or ()) if is_limited else None,
    }
    session.connection().execute(NOTIFY, {"payload": json.dumps(payload, default=str)})


def begin_write(session: Session, company_id: UUID) -> Company:
    """Open and announce a revision. Required before any change to a `SyncedRecord`."""
    company = increment_revision(session, company_id)
    announce_revision(session, company)
    return company


def get_open_revision(session: Session, record: SyncedRecord) -> int:
    if record.company_id not in session.info:
        raise RuntimeError(f"{type(record).__name__} {record.id} changed before begin_write")
    return int(session.info[record.company_id])


@event.listens_for(Session, "before_flush")
def stamp_changed_records(session: Session, *_: object) -> None:
    """Stamp ORM changes. Bulk statements bypass this hook and set `revision` themselves."""
    for record in list(session.deleted):
        if isinstance(record, SyncedRecord):
            entity = ENTITY_NAME_BY_MODEL[type(record)]
            session.add(Tombstone(company_id=record.company_id, entity=entity, row_id=record.id))
    for record in (*session.new, *session.dirty):
        if isinstance(record, SyncedRecord):
            record.revision = get_open_revision(session, record)
