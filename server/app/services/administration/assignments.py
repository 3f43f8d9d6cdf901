"""The site managers and the default foreman of a property."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, select

from app.errors import ApiError, ErrorCode
from app.models.enums import Role, TaskStatus
from app.models.member import Member
from app.models.property import Property
from app.models.task import Task
from app.services import access
from app.services.context import Context
from app.services.tasks import assign_task


def set_site_managers(context: Context, property_: Property, member_ids: list[UUID]) -> None:
    for member_id in set(member_ids) ^ set(property_.site_manager_ids):
        member = access.get_company_record(context, Member, member_id)
        if member.role is Role.FOREMAN:
            raise ApiError(ErrorCode.INVALID_INPUT, f"member {member_id} is a foreman")
        if member.role is Role.SITE_MANAGER:
            member.access_version += 1
    property_.site_manager_ids = list(dict.fromkeys(member_ids))


def set_default_foreman(context: Context, property_: Property, foreman_id: UUID | None) -> None:
    """A new default foreman also receives the property's unfinished tasks that have none."""
    if foreman_id == property_.default_foreman_id:
        return
    foreman = access.get_active_foreman(context, foreman_id) if foreman_id else None
    property_.default_foreman_id = foreman_id
    if foreman is None:
        return
    statement = select(Task).where(
        Task.property_id == property_.id,
        col(Task.foreman_id).is_(None),
        Task.status != TaskStatus.APPROVED,
    )
    for task in context.session.exec(statement).all():
        assign_task(context, task, foreman, context.now)


def assign_properties(context: Context, member: Member, property_ids: Collection[UUID]) -> None:
    """Make `member` the site manager, or the default foreman, of exactly these properties."""
    statement = select(Property).where(Property.company_id == context.company.id)
    property_by_id = {property_.id: property_ for property_ in context.session.exec(statement)}
    assigned_ids = set(property_ids)
    if unknown_ids := assigned_ids - property_by_id.keys():
        raise access.create_not_found_error(Property, unknown_ids.pop())
    for property_ in property_by_id.values():
        is_assigned = property_.id in assigned_ids
        if member.role is Role.FOREMAN:
            if is_assigned != (property_.default_foreman_id == member.id):
                set_default_foreman(context, property_, member.id if is_assigned else None)
        elif is_assigned != (member.id in property_.site_manager_ids):
            member_ids = [other for other in property_.site_manager_ids if other != member.id]
            set_site_managers(context, property_, member_ids + ([member.id] if is_assigned else []))
