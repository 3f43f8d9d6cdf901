"""Revoking and restoring access works after the trial too: earlier work must still sync."""

from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import CallerDep
from app.models.enums import Role
from app.models.member import Member
from app.schemas.team import (
    ForemanCreation,
    ForemanLink,
    Invitation,
    MemberUpdate,
    PinReset,
    PropertyAssignment,
)
from app.services import access
from app.services.administration import assignments, team
from app.services.auth.foremen import issue_link

router = APIRouter(prefix="/members", tags=["team"])


@router.post("/invitations", status_code=204)
def invite_member(body: Invitation, caller: CallerDep) -> None:
    """After a 503 the member exists without the e-mail; a retry with the same id sends it."""
    with caller.begin_write(Role.ADMIN) as context:
        team.invite_member(context, body)
    team.mail_invitation(caller, body.id)


@router.post("/{member_id}/invitation", status_code=204)
def resend_invitation(member_id: UUID, caller: CallerDep) -> None:
    team.mail_invitation(caller, member_id)


@router.post("/foremen")
def create_foreman(body: ForemanCreation, caller: CallerDep) -> ForemanLink:
    pin_hash = team.hash_pin(caller, body.pin)
    with caller.begin_write(Role.ADMIN) as context:
        return issue_link(caller.resources.settings, team.create_foreman(context, body, pin_hash))


@router.post("/{member_id}/link")
def renew_foreman_link(member_id: UUID, caller: CallerDep) -> ForemanLink:
    with caller.begin_write(Role.ADMIN, allow_expired=True) as context:
        return issue_link(caller.resources.settings, access.get_active_foreman(context, member_id))


@router.put("/{member_id}/pin", status_code=204)
def reset_pin(member_id: UUID, body: PinReset, caller: CallerDep) -> None:
    pin_hash = team.hash_pin(caller, body.pin)
    with caller.begin_write(Role.ADMIN, allow_expired=True) as context:
        team.reset_pin(context, member_id, pin_hash)


@router.patch("/{member_id}", status_code=204)
def update_member(member_id: UUID, body: MemberUpdate, caller: CallerDep) -> None:
    with caller.begin_write(Role.ADMIN) as context:
        team.update_member(context, member_id, body)


@router.post("/{member_id}/deactivate", status_code=204)
def deactivate_member(member_id: UUID, caller: CallerDep) -> None:
    with caller.begin_write(Role.ADMIN, allow_expired=True) as context:
        team.deactivate_member(context, member_id)


@router.post("/{member_id}/reactivate", status_code=204)
def reactivate_member(member_id: UUID, caller: CallerDep) -> None:
    with caller.begin_write(Role.ADMIN, allow_expired=True) as context:
        team.reactivate_member(context, member_id)


@router.put("/{member_id}/properties", status_code=204)
def assign_properties(member_id: UUID, body: PropertyAssignment, caller: CallerDep) -> None:
    """A site manager's properties, or those of which a foreman is the default foreman."""
    with caller.begin_write(Role.ADMIN) as context:
        member = access.get_company_record(context, Member, member_id)
        assignments.assign_properties(context, member, body.property_ids)
