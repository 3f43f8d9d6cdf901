"""Transactions on behalf of a signed-in member."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import bindparam
from sqlmodel import Session, select

from app.errors import ApiError, ErrorCode
from app.models.company import Company
from app.models.enums import CompanyStatus, Role
from app.models.member import Member
from app.resources import Resources
from app.services.revisions import announce_revision, increment_revision
from app.services.tokens import SessionClaims

SELECT_ACTIVE_MEMBER = (
    select(Member, Company)
    .join(Company)
    .where(
        Member.id == bindparam("member_id"),
        Member.token_version == bindparam("token_version"),
        Member.active,
    )
)


@dataclass(frozen=True)
class Context:
    session: Session
    member: Member
    company: Company
    now: datetime

    def require_role(self, *roles: Role) -> None:
        if self.member.role not in roles:
            raise ApiError(ErrorCode.FORBIDDEN, f"role {self.member.role} may not do this")


@dataclass(frozen=True)
class Caller:
    """Opens the request's transaction inside the endpoint, so it commits before the response.

    Without `roles`, every role is accepted.
    """

    resources: Resources
    claims: SessionClaims

    @contextmanager
    def begin_read(self, *roles: Role) -> Iterator[Context]:
        """Takes no lock. Rows other than `SyncedRecord`s may still be written."""
        with self.resources.begin_transaction() as session:
            yield self._load_context(session, roles)

    @contextmanager
    def begin_write(
        self, *roles: Role, allow_expired: bool = False, announce: bool = True
    ) -> Iterator[Context]:
        """Holds the company lock. Refuses after the trial unless `allow_expired` is set."""
        with self.resources.begin_transaction() as session:
            company = increment_revision(session, self.claims.company_id)
            context = self._load_context(session, roles)
            if not allow_expired and company.get_status(context.now) is CompanyStatus.EXPIRED:
                raise ApiError(ErrorCode.TRIAL_EXPIRED, "the company's data is read-only")
            yield context
            if announce:
                announce_revision(session, company)

    def _load_context(self, session: Session, roles: tuple[Role, ...]) -> Context:
        row = session.exec(SELECT_ACTIVE_MEMBER, params=vars(self.claims)).first()
        if row is None:
            raise ApiError(ErrorCode.UNAUTHENTICATED, "the session has ended")
        member, company = row
        context = Context(session, member, company, self.resources.clock())
        context.require_role(*(roles or Role))
        return context
