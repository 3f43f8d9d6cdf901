"""Sign-in with a personal link and a PIN."""

import secrets
from datetime import datetime, timedelta

from sqlmodel import Session, select

from app.errors import ApiError, ErrorCode
from app.models.company import Company
from app.models.member import Member
from app.resources import Resources
from app.schemas.auth import ForemanCredentials, ForemanGreeting, MemberSession
from app.schemas.team import ForemanLink
from app.services.auth.sessions import create_member_session
from app.services.hashing import PIN_HASHER, hash_link_token
from app.services.revisions import announce_revision, increment_revision
from app.settings import Settings

ATTEMPTS_PER_LOCK = 5
MAX_LOCK_COUNT = 4
LOCK_DURATION = timedelta(minutes=15)


def issue_link(settings: Settings, foreman: Member) -> ForemanLink:
    """Only the hash is stored, so the previous link stops working."""
    link_token = secrets.token_urlsafe(32)
    foreman.link_token_hash = hash_link_token(link_token)
    return ForemanLink(url=f"{settings.public_url}/f/{link_token}")


def clear_pin_failures(foreman: Member) -> None:
    foreman.failed_pin_count = 0
    foreman.locked_until = None
    foreman.pin_reset_required = False


def get_foreman_by_link(session: Session, link_token: str) -> tuple[Member, Company]:
    statement = (
        select(Member, Company)
        .join(Company)
        .where(Member.link_token_hash == hash_link_token(link_token), Member.active)
        .execution_options(populate_existing=True)
    )
    row = session.exec(statement).first()
    if row is None:
        raise ApiError(ErrorCode.LINK_INVALID, "linkToken belongs to no active foreman")
    return row


def lock_foreman_by_link(session: Session, link_token: str) -> tuple[Member, Company]:
    _, company = get_foreman_by_link(session, link_token)
    # Only administrators see locks.
    announce_revision(session, increment_revision(session, company.id), audience=())
    # The member can have changed while this transaction waited for the company lock.
    return get_foreman_by_link(session, link_token)


def get_lock_end(foreman: Member, now: datetime) -> datetime | None:
    return foreman.locked_until if foreman.locked_until and foreman.locked_until > now else None


def get_greeting(resources: Resources, link_token: str) -> ForemanGreeting:
    with resources.begin_transaction() as session:
        foreman, company = get_foreman_by_link(session, link_token)
    return ForemanGreeting(
        member_name=foreman.name,
        company_name=company.name,
        locale=foreman.locale,
        locked_until=get_lock_end(foreman, resources.clock()),
        pin_reset_required=foreman.pin_reset_required,
    )


def require_unlocked(foreman: Member, now: datetime) -> None:
    if foreman.pin_reset_required:
        raise ApiError(ErrorCode.PIN_RESET_REQUIRED, "an administrator must reset the PIN")
    if lock_end := get_lock_end(foreman, now):
        raise ApiError(ErrorCode.ACCOUNT_LOCKED, "too many wrong PINs", locked_until=lock_end)


def count_attempt(foreman: Member, now: datetime) -> None:
    foreman.failed_pin_count += 1
    lock_count, remainder = divmod(foreman.failed_pin_count, ATTEMPTS_PER_LOCK)
    if remainder == 0:
        foreman.locked_until = now + LOCK_DURATION
        foreman.pin_reset_required = lock_count >= MAX_LOCK_COUNT


def sign_in_foreman(resources: Resources, credentials: ForemanCredentials) -> MemberSession:
    """Count the attempt as a failure first, and clear the count if the PIN proves right.

    Parallel requests therefore get no extra tries, and Argon2 runs outside the company lock.
    """
    now = resources.clock()
    with resources.begin_transaction() as session:
        foreman, _ = lock_foreman_by_link(session, credentials.link_token)
        require_unlocked(foreman, now)
        count_attempt(foreman, now)
    if foreman.pin_hash is None or not PIN_HASHER.verify(credentials.pin, foreman.pin_hash):
        require_unlocked(foreman, now)
        attempts_left = ATTEMPTS_PER_LOCK - foreman.failed_pin_count % ATTEMPTS_PER_LOCK
        raise ApiError(ErrorCode.PIN_INVALID, "pin is wrong", attempts_left=attempts_left)
    with resources.begin_transaction() as session:
        current, company = lock_foreman_by_link(session, credentials.link_token)
        if current.pin_hash != foreman.pin_hash:
            raise ApiError(ErrorCode.PIN_INVALID, "pin was reset", attempts_left=ATTEMPTS_PER_LOCK)
        clear_pin_failures(current)
    return create_member_session(resources, current, company)
