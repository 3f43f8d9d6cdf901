from sqlmodel import Session, func, select

from app.models.company import Company
from app.models.member import Member
from app.resources import Resources
from app.schemas.auth import MemberSession
from app.schemas.rows import CompanyRow, MemberRow
from app.services.tokens import create_session_token


def create_member_session(resources: Resources, member: Member, company: Company) -> MemberSession:
    return MemberSession(
        token=create_session_token(resources.settings, member),
        member=MemberRow.model_validate(member),
        company=CompanyRow.from_company(company, resources.clock()),
    )


def lock_email_owner(session: Session, email: str) -> Member | None:
    """Return the active member with `email`. Others who claim it wait until the commit."""
    session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))
    return session.exec(select(Member).where(Member.email == email, Member.active)).first()
