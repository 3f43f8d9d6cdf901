"""Lookups that enforce company and property access. A row out of reach is `not_found`."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, and_, any_, false, literal
from sqlmodel import col

from app.errors import ApiError, ErrorCode
from app.models.base import CompanyRecord
from app.models.enums import Role
from app.models.inspection import Inspection
from app.models.member import Member
from app.models.property import Area, InspectionPoint, Property, Recipient
from app.models.report import MonthlyReport
from app.models.task import Task
from app.services.context import Context

RecordT = TypeVar("RecordT", bound=CompanyRecord)
ChildT = TypeVar("ChildT", Area, InspectionPoint, Recipient, Inspection, Task, MonthlyReport)


def create_not_found_error(model: type[CompanyRecord], record_id: UUID) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"{model.__name__} {record_id} not found")


def get_company_record(context: Context, model: type[RecordT], record_id: UUID) -> RecordT:
    record = context.session.get(model, record_id)
    if record is None or record.company_id != context.company.id:
        raise create_not_found_error(model, record_id)
    return record


def can_manage_property(member: Member, property_: Property) -> bool:
    if member.role is Role.SITE_MANAGER:
        return member.id in property_.site_manager_ids
    return member.role is Role.ADMIN


def filter_managed_properties(member: Member) -> ColumnElement[bool]:
    """The SQL form of `can_manage_property`, limited to the member's company."""
    in_company = col(Property.company_id) == member.company_id
    if member.role is Role.SITE_MANAGER:
        return and_(in_company, literal(member.id) == any_(col(Property.site_manager_ids)))
    return in_company if member.role is Role.ADMIN else false()


def get_property(context: Context, property_id: UUID) -> Property:
    """Also returns a deactivated property."""
    property_ = get_company_record(context, Property, property_id)
    if not can_manage_property(context.member, property_):
        raise create_not_found_error(Property, property_id)
    return property_


def get_property_record(context: Context, model: type[ChildT], record_id: UUID) -> ChildT:
    """A row that belongs to a property that the member manages."""
    record = get_company_record(context, model, record_id)
    get_property(context, record.property_id)
    return record


def get_task(context: Context, task_id: UUID) -> Task:
    if context.member.role is not Role.FOREMAN:
        return get_property_record(context, Task, task_id)
    task = get_company_record(context, Task, task_id)
    if task.foreman_id != context.member.id:
        raise create_not_found_error(Task, task_id)
    return task


def get_active_foreman(context: Context, member_id: UUID) -> Member:
    member = get_company_record(context, Member, member_id)
    if member.role is not Role.FOREMAN or not member.active:
        raise ApiError(ErrorCode.INVALID_INPUT, f"member {member_id} is not an active foreman")
    return member
