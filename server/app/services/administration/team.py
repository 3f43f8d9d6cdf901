"""The members of a company."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import select

from app.errors import ApiError, ErrorCode
from app.models.enums import Role
from app.models.member import Member
from app.schemas.team import ForemanCreation, Invitation, MemberCreation, MemberUpdate
from app.services import access
from app.services.administration.assignments import assign_properties
from app.services.administration.records import find_created_record
from app.services.auth.foremen import clear_pin_failures
from app.services.auth.messages import send_invitation
from app.services.auth.sessions import lock_email_owner
from app.services.context import Caller, Context
from app.services.hashing import PIN_HASHER
from app.services.rate_limits import RateLimit, enforce_rate_limit
from app.services.tasks import unassign_unfinished_tasks

INVITATION_LIMIT = RateLimit("invitations per company and day", 200, timedelta(days=1))


def invite_member(context: Context, invitation: Invitation) -> None:
    require_unused_email(context, invitation.email, invitation.id)
    member = save_member(context, invitation, invitation.role, invitation.email)
    if member.email != invitation.email:
        raise ApiError(ErrorCode.DUPLICATE, f"member {member.id} exists with another email")


def mail_invitation(caller: Caller, member_id: UUID) -> None:
    with caller.begin_write(Role.ADMIN, announce=False) as context:
        member = access.get_company_record(context, Member, member_id)
    if member.email is None or not member.active:
        raise ApiError(ErrorCode.INVALID_INPUT, f"member {member_id} cannot sign in by e-mail")
    enforce_rate_limit(caller.resources, INVITATION_LIMIT, str(context.company.id))
    send_invitation(caller.resources, member.email, member, context.member, context.company)


def hash_pin(caller: Caller, pin: str) -> str:
    """Argon2 is expensive, so it runs after the role check and outside the company lock."""
    with caller.begin_read(Role.ADMIN):
        pass
    return PIN_HASHER.hash(pin)


def create_foreman(context: Context, creation: ForemanCreation, pin_hash: str) -> Member:
    member = save_member(context, creation, Role.FOREMAN, email=None)
    reset_pin(context, member.id, pin_hash)
    return member


def save_member(
    context: Context, creation: MemberCreation, role: Role, email: str | None
) -> Member:
    """Create the member, or return the one that an earlier attempt created."""
    if member := find_created_record(context, Member, creation.id):
        return member
    member = Member(
        id=creation.id,
        company_id=context.company.id,
        role=role,
        name=creation.name,
        email=email,
        locale=creation.locale or context.company.locale,
    )
    context.session.add(member)
    assign_properties(context, member, creation.property_ids)
    return member


def reset_pin(context: Context, member_id: UUID, pin_hash: str) -> None:
    """Also lifts a lock and ends the foreman's sessions."""
    foreman = access.get_active_foreman(context, member_id)
    foreman.pin_hash = pin_hash
    foreman.token_version += 1
    clear_pin_failures(foreman)


def update_member(context: Context, member_id: UUID, update: MemberUpdate) -> None:
    member = access.get_company_record(context, Member, member_id)
    if update.role not in (None, member.role):
        if member.role is Role.FOREMAN:
            raise ApiError(ErrorCode.INVALID_INPUT, "a foreman's role is fixed", fields=["role"])
        require_other_admin(context, member)
        member.access_version += 1
    member.sqlmodel_update(update.get_changes())


def deactivate_member(context: Context, member_id: UUID) -> None:
    """A site manager keeps their assignments for a later reactivation."""
    member = access.get_company_record(context, Member, member_id)
    require_other_admin(context, member)
    member.active = False
    # Old tokens stay invalid after a reactivation.
    member.token_version += 1
    if member.role is Role.FOREMAN:
        assign_properties(context, member, property_ids=())
        unassign_unfinished_tasks(context, member)


def reactivate_member(context: Context, member_id: UUID) -> None:
    member = access.get_company_record(context, Member, member_id)
    if member.email is not None:
        require_unused_email(context, member.email, member.id)
    member.active = True


def require_other_admin(context: Context, member: Member) -> None:
    """Refuse unless the company has an active administrator besides `member`."""
    statement = select(Member.id).where(
        Member.company_id == context.company.id,
        Member.role == Role.ADMIN,
        Member.active,
        Member.id != member.id,
    )
    if context.session.exec(statement).first() is None:
        raise ApiError(ErrorCode.LAST_ADMIN, f"member {member.id} is the last administrator")


def require_unused_email(context: Context, email: str, member_id: UUID) -> None:
    owner = lock_email_owner(context.session, email)
    if owner is not None and owner.id != member_id:
        raise ApiError(ErrorCode.EMAIL_TAKEN, "email belongs to an active member", fields=["email"])
