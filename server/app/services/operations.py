"""What only the operator can do. No route calls these."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import and_
from sqlmodel import col, func, select, update

from app.models.company import Company
from app.models.enums import Role
from app.models.member import Member
from app.resources import Resources
from app.services.revisions import begin_write

# Seconds since this instant fit the 32-bit access_version column until 2093.
ACCESS_VERSION_EPOCH = datetime(2025, 1, 1, tzinfo=UTC)


def list_companies(resources: Resources) -> Sequence[tuple[Company, str]]:
    """Each company, oldest first, with the e-mail addresses of its active administrators."""
    is_admin = and_(col(Member.role) == Role.ADMIN, col(Member.active))
    statement = (
        select(Company, func.string_agg(Member.email, ","))
        .join(Member)
        .where(is_admin)
        .group_by(col(Company.id))
        .order_by(col(Company.created_at))
    )
    with resources.begin_transaction() as session:
        return session.exec(statement).all()


def activate_company(resources: Resources, company_id: UUID) -> Company:
    """Lift the trial's time limit."""
    with resources.begin_transaction() as session:
        company = begin_write(session, company_id)
        company.activated_at = company.activated_at or resources.clock()
    return company


def invalidate_cursors(resources: Resources) -> int:
    """Make every phone reload its synced rows, and return the number of members.

    A restored database hands out revision numbers a second time, so a phone's cursor can look
    current although it is not. An increment would repeat a lost access version in the same way;
    a value taken from the clock has never been used.
    """
    access_version = int((resources.clock() - ACCESS_VERSION_EPOCH).total_seconds())
    with resources.begin_transaction() as session:
        return session.exec(update(Member).values(access_version=access_version)).rowcount
