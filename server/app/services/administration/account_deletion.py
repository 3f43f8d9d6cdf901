"""Erases a member's own account."""

from sqlmodel import col, or_, select, update

from app.models.enums import InspectionStatus
from app.models.inspection import Inspection
from app.models.task import Task, TaskEvent
from app.services.administration.assignments import assign_properties
from app.services.administration.team import deactivate_member
from app.services.context import Context
from app.services.translation import Translator


def delete_account(context: Context) -> None:
    """The member's work stays with the company. Their name stays only on what they signed."""
    deactivate_member(context, context.member.id)
    assign_properties(context, context.member, property_ids=())
    placeholder = Translator(context.company.locale).translate("accounts.deleted_member")
    anonymize_task_history(context, placeholder)
    statement = select(Inspection).where(
        Inspection.company_id == context.company.id,
        Inspection.inspector_id == context.member.id,
        Inspection.status == InspectionStatus.IN_PROGRESS,
    )
    for inspection in context.session.exec(statement).all():
        inspection.inspector_name = placeholder
    context.session.delete(context.member)


def anonymize_task_history(context: Context, placeholder: str) -> None:
    company, member = context.company, context.member
    is_own_event = (col(TaskEvent.company_id) == company.id, col(TaskEvent.member_id) == member.id)
    is_foreman = col(Task.foreman_id) == member.id
    has_own_event = col(Task.id).in_(select(TaskEvent.task_id).where(*is_own_event))
    for statement in (
        update(Task)
        .where(col(Task.company_id) == company.id, or_(is_foreman, has_own_event))
        .values(revision=company.revision),
        update(Task).where(is_foreman).values(foreman_id=None),
        update(TaskEvent).where(*is_own_event).values(member_id=None, member_name=placeholder),
    ):
        context.session.exec(statement)
