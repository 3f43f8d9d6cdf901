"""The synced tables, and SQL that renders their rows as the API's JSON."""

from dataclasses import dataclass
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import JSON, Label, func, literal_column, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import SQLModel, col

from app.models.base import SyncedRecord
from app.models.company import Holiday
from app.models.inspection import Inspection, Rating
from app.models.member import Member
from app.models.property import Area, ChecklistTemplate, InspectionPoint, Property, Recipient
from app.models.report import MonthlyReport
from app.models.sync import Tombstone
from app.models.task import Task, TaskEvent
from app.schemas import rows
from app.schemas.base import ApiModel


@dataclass(frozen=True)
class Entity:
    # The field of `PulledRows`.
    name: str
    model: type[SyncedRecord]
    schema: type[ApiModel]


ENTITIES = (
    Entity("tombstones", Tombstone, rows.TombstoneRow),
    Entity("members", Member, rows.MemberRow),
    Entity("holidays", Holiday, rows.HolidayRow),
    Entity("templates", ChecklistTemplate, rows.TemplateRow),
    Entity("properties", Property, rows.PropertyRow),
    Entity("recipients", Recipient, rows.RecipientRow),
    Entity("areas", Area, rows.AreaRow),
    Entity("points", InspectionPoint, rows.PointRow),
    Entity("inspections", Inspection, rows.InspectionRow),
    Entity("ratings", Rating, rows.RatingRow),
    Entity("tasks", Task, rows.TaskRow),
    Entity("reports", MonthlyReport, rows.ReportRow),
)
ENTITY_NAME_BY_MODEL = {entity.model: entity.name for entity in ENTITIES}


def get_row_columns(model: type[SQLModel], schema: type[ApiModel]) -> list[Label[Any]]:
    """The columns of `model` that `schema` publishes, labelled with their JSON names."""
    return [
        select_task_events() if name == "events" else getattr(model, name).label(to_camel(name))
        for name in schema.model_fields
    ]


def select_task_events() -> Label[Any]:
    names_and_values = [
        argument
        for column in get_row_columns(TaskEvent, rows.TaskEventRow)
        for argument in (literal_column(f"'{column.name}'"), column.element)
    ]
    event = func.json_build_object(*names_and_values)
    events = func.json_agg(aggregate_order_by(event, col(TaskEvent.sequence_number)), type_=JSON)
    statement = select(events).where(col(TaskEvent.task_id) == Task.id).correlate(Task)
    return statement.label("events")
