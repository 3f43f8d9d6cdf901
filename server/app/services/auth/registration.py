"""What follows a verified e-mail address: a session, or the setup of a new company."""

from datetime import timedelta

from sqlmodel import Session, col, select

from app.errors import ErrorCode
from app.models.company import Company
from app.models.enums import Role
from app.models.member import Member
from app.resources import Resources
from app.schemas.auth import MemberSession, Registration, VerificationResult
from app.services.auth.sessions import create_member_session, lock_email_owner
from app.services.expiring_tokens import create_expiring_token, decode_expiring_token
from app.services.revisions import begin_write

TRIAL_DURATION = timedelta(days=14)
SETUP_TOKEN_LIFETIME = timedelta(hours=1)
SETUP_AUDIENCE = "setup"


def sign_in_verified_email(resources: Resources, email: str) -> VerificationResult:
    statement = select(Member, Company).join(Company).where(Member.email == email)
    with resources.begin_transaction() as session:
        row = session.exec(statement.order_by(col(Member.active).desc())).first()
    if row is not None and row[0].active:
        return VerificationResult(session=create_member_session(resources, *row))
    expires_at = resources.clock() + SETUP_TOKEN_LIFETIME
    return VerificationResult(
        setup_token=create_expiring_token(resources, SETUP_AUDIENCE, {"sub": email}, expires_at),
        deactivated_company_name=row[1].name if row else None,
    )


def register_company(resources: Resources, registration: Registration) -> MemberSession:
    """A retry signs in to the company that the first request created."""
    email = decode_expiring_token(
        resources, SETUP_AUDIENCE, registration.setup_token, ErrorCode.CODE_EXPIRED
    )["sub"]
    with resources.begin_transaction() as session:
        member = lock_email_owner(session, email) or create_company_with_admin(
            resources, session, registration, email
        )
        company = session.get_one(Company, member.company_id)
    return create_member_session(resources, member, company)


def create_company_with_admin(
    resources: Resources, session: Session, registration: Registration, email: str
) -> Member:
    now = resources.clock()
    company = Company(
        name=registration.company_name,
        locale=registration.locale,
        created_at=now,
        trial_ends_at=now + TRIAL_DURATION,
    )
    session.add(company)
    begin_write(session, company.id)
    admin = Member(
        company_id=company.id,
        role=Role.ADMIN,
        name=registration.name,
        email=email,
        locale=registration.locale,
    )
    session.add(admin)
    return admin
