"""Pages of past work. A page's cursor is the id of the previous page's last row."""

from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select, tuple_
from sqlmodel import col

from app.models.enums import InspectionStatus, Role, TaskStatus
from app.models.inspection import Inspection, Rating
from app.models.property import Property
from app.models.task import Task
from app.schemas.base import ApiModel
from app.schemas.history import InspectionDetail, InspectionPage, TaskPage
from app.schemas.rows import InspectionRow, RatingRow, TaskRow
from app.services import access
from app.services.context import Context
from app.services.sync.entities import get_row_columns

PAGE_SIZE = 50

RowT = TypeVar("RowT", bound=ApiModel)

SELECT_INSPECTIONS = select(*get_row_columns(Inspection, InspectionRow))
SELECT_RATINGS = select(*get_row_columns(Rating, RatingRow))
SELECT_TASKS = select(*get_row_columns(Task, TaskRow))


def load_rows(context: Context, schema: type[RowT], statement: Select[Any]) -> list[RowT]:
    rows = context.session.connection().execute(statement).mappings()
    return [schema.model_validate(dict(row)) for row in rows]


def list_inspections(context: Context, property_id: UUID, cursor: UUID | None) -> InspectionPage:
    access.get_property(context, property_id)
    statement = SELECT_INSPECTIONS.where(
        col(Inspection.property_id) == property_id,
        col(Inspection.status) == InspectionStatus.COMPLETED,
    ).order_by(col(Inspection.completed_at).desc(), col(Inspection.id).desc())
    if cursor is not None:
        last = access.get_company_record(context, Inspection, cursor)
        sort_key = tuple_(col(Inspection.completed_at), col(Inspection.id))
        statement = statement.where(sort_key < (last.completed_at, last.id))
    items = load_rows(context, InspectionRow, statement.limit(PAGE_SIZE))
    return InspectionPage(items=items, next_cursor=get_next_cursor(items))


def list_approved_tasks(context: Context, cursor: UUID | None) -> TaskPage:
    statement = SELECT_TASKS.where(
        col(Task.company_id) == context.company.id,
        filter_visible_tasks(context),
        col(Task.status) == TaskStatus.APPROVED,
    ).order_by(col(Task.approved_at).desc(), col(Task.id).desc())
    if cursor is not None:
        last = access.get_company_record(context, Task, cursor)
        sort_key = tuple_(col(Task.approved_at), col(Task.id))
        statement = statement.where(sort_key < (last.approved_at, last.id))
    items = load_rows(context, TaskRow, statement.limit(PAGE_SIZE))
    return TaskPage(items=items, next_cursor=get_next_cursor(items))


def get_next_cursor(items: list[InspectionRow] | list[TaskRow]) -> UUID | None:
    return items[-1].id if len(items) == PAGE_SIZE else None


def filter_visible_tasks(context: Context) -> ColumnElement[bool]:
    if context.member.role is Role.FOREMAN:
        return col(Task.foreman_id) == context.member.id
    property_ids = select(col(Property.id)).where(access.filter_managed_properties(context.member))
    return col(Task.property_id).in_(property_ids)


def get_inspection_detail(context: Context, inspection_id: UUID) -> InspectionDetail:
    inspection = access.get_property_record(context, Inspection, inspection_id)
    ratings = SELECT_RATINGS.where(col(Rating.inspection_id) == inspection_id)
    tasks = SELECT_TASKS.where(col(Task.inspection_id) == inspection_id)
    return InspectionDetail(
        inspection=InspectionRow.model_validate(inspection),
        ratings=load_rows(context, RatingRow, ratings),
        tasks=load_rows(context, TaskRow, tasks),
    )


def get_task_row(context: Context, task_id: UUID) -> TaskRow:
    access.get_task(context, task_id)
    return load_rows(context, TaskRow, SELECT_TASKS.where(col(Task.id) == task_id))[0]
