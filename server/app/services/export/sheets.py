"""What each worksheet of the export contains."""

import json
from uuid import UUID

from sqlalchemy import Text, any_, cast, func
from sqlalchemy.dialects.postgresql import JSONPATH
from sqlmodel import col, select

from app.models.company import Holiday
from app.models.enums import MediaKind
from app.models.inspection import Inspection, Rating
from app.models.member import Member
from app.models.property import Area, ChecklistTemplate, InspectionPoint, Property, Recipient
from app.models.task import Task, TaskEvent
from app.services.export.files import get_media_path
from app.services.export.sheet_layout import Column, Sheet

ID_WIDTH = 38
TEXT_WIDTH = 48
SHORT_WIDTH = 17


def list_photo_paths(keys: list[UUID]) -> str:
    return "\n".join(get_media_path(MediaKind.PHOTO, key) for key in keys)


def get_signature_path(key: UUID) -> str:
    return get_media_path(MediaKind.SIGNATURE, key)


def serialize_marks(marks: dict[str, object]) -> str:
    return json.dumps(marks, separators=(",", ":")) if marks else ""


# The wording at the time of the inspection, from its checklist snapshot.
RATED_LABEL = func.jsonb_path_query_first(
    Inspection.checklist,
    cast("$[*] ? (@.pointId == $id).label", JSONPATH),
    func.jsonb_build_object(cast("id", Text), Rating.point_id),
)
SITE_MANAGER_NAMES = (
    select(func.string_agg(Member.name, ", "))
    .where(col(Member.id) == any_(col(Property.site_manager_ids)))
    .correlate(Property)
    .scalar_subquery()
)
PROPERTY_NAME = Column("export.property", Property.name)

INSPECTIONS = Sheet(
    "export.inspections",
    Inspection,
    columns=(
        PROPERTY_NAME,
        Column("export.area", Inspection.area_name),
        Column("export.status", Inspection.status, SHORT_WIDTH),
        Column("export.started", Inspection.started_at, SHORT_WIDTH),
        Column("export.completed", Inspection.completed_at, SHORT_WIDTH),
        Column("export.inspector", Inspection.inspector_name),
        Column("export.satisfactory", Inspection.ok_count, SHORT_WIDTH),
        Column("export.deficient", Inspection.deficient_count, SHORT_WIDTH),
        Column("export.signature", Inspection.manager_signature_key, convert=get_signature_path),
        Column("export.contact", Inspection.contact_name),
        Column("export.signature", Inspection.contact_signature_key, convert=get_signature_path),
        Column("export.inspection_id", Inspection.id, ID_WIDTH),
    ),
    joins=((Property, Property.id == Inspection.property_id),),
    order=(Inspection.started_at, Inspection.id),
)
RATINGS = Sheet(
    "export.ratings",
    Rating,
    columns=(
        PROPERTY_NAME,
        Column("export.area", Inspection.area_name),
        Column("export.point", RATED_LABEL, TEXT_WIDTH),
        Column("export.result", Rating.result, SHORT_WIDTH),
        Column("export.time", Rating.rated_at, SHORT_WIDTH),
        Column("export.note", Rating.note, TEXT_WIDTH),
        Column("export.photos", Rating.photo_keys, convert=list_photo_paths),
        Column("export.marks", Rating.photo_marks, convert=serialize_marks),
        Column("export.inspection_id", Rating.inspection_id, ID_WIDTH),
    ),
    joins=(
        (Inspection, Inspection.id == Rating.inspection_id),
        (Property, Property.id == Rating.property_id),
    ),
    order=(Inspection.started_at, Inspection.id, Rating.rated_at),
)
TASKS = Sheet(
    "export.tasks",
    Task,
    columns=(
        Column("export.property", Task.property_name),
        Column("export.area", Task.area_name),
        Column("export.point", Task.point_label, TEXT_WIDTH),
        Column("export.note", Task.note, TEXT_WIDTH),
        Column("export.status", Task.status, SHORT_WIDTH),
        Column("export.foreman", Member.name),
        Column("export.found", Task.found_at, SHORT_WIDTH),
        Column("export.due", Task.due_date, SHORT_WIDTH),
        Column("export.reported", Task.done_at, SHORT_WIDTH),
        Column("export.approved", Task.approved_at, SHORT_WIDTH),
        Column("export.photos", Task.photo_keys, convert=list_photo_paths),
        Column("export.rework_photos", Task.done_photo_keys, convert=list_photo_paths),
        Column("export.task_id", Task.id, ID_WIDTH),
        Column("export.inspection_id", Task.inspection_id, ID_WIDTH),
    ),
    joins=((Member, Member.id == Task.foreman_id),),
    order=(Task.created_at, Task.id),
)
TASK_HISTORY = Sheet(
    "export.task_history",
    TaskEvent,
    columns=(
        Column("export.task_id", TaskEvent.task_id, ID_WIDTH),
        Column("export.time", TaskEvent.occurred_at, SHORT_WIDTH),
        Column("export.event", TaskEvent.kind, SHORT_WIDTH),
        Column("export.name", TaskEvent.member_name),
        Column("export.note", TaskEvent.note, TEXT_WIDTH),
        Column("export.photos", TaskEvent.photo_keys, convert=list_photo_paths),
    ),
    order=(TaskEvent.sequence_number,),
)
PROPERTIES = Sheet(
    "export.properties",
    Property,
    columns=(
        PROPERTY_NAME,
        Column("export.address", Property.address_text, TEXT_WIDTH),
        Column("export.site_manager", SITE_MANAGER_NAMES),
        Column("export.foreman", Member.name),
        Column("export.target_rate", Property.target_rate, SHORT_WIDTH),
        Column("export.active", Property.active, SHORT_WIDTH),
    ),
    joins=((Member, Member.id == Property.default_foreman_id),),
    order=(Property.name,),
)
CHECKLISTS = Sheet(
    "export.checklists",
    Area,
    columns=(
        PROPERTY_NAME,
        Column("export.area", Area.name),
        Column("export.kind", Area.kind, SHORT_WIDTH),
        Column("export.point", InspectionPoint.label, TEXT_WIDTH),
        Column("export.active", col(Area.active) & col(InspectionPoint.active), SHORT_WIDTH),
    ),
    joins=(
        (Property, Property.id == Area.property_id),
        (InspectionPoint, InspectionPoint.area_id == Area.id),
    ),
    order=(Property.name, Property.id, Area.sort_index, Area.id, InspectionPoint.sort_index),
)
RECIPIENTS = Sheet(
    "export.recipients",
    Recipient,
    columns=(
        PROPERTY_NAME,
        Column("export.name", Recipient.name),
        Column("export.email", Recipient.email, TEXT_WIDTH),
    ),
    joins=((Property, Property.id == Recipient.property_id),),
    order=(Property.name, Recipient.email),
)
TEAM = Sheet(
    "export.team",
    Member,
    columns=(
        Column("export.name", Member.name),
        Column("export.role", Member.role, SHORT_WIDTH),
        Column("export.email", Member.email, TEXT_WIDTH),
        Column("export.active", Member.active, SHORT_WIDTH),
    ),
    order=(Member.name,),
)
TEMPLATES = Sheet(
    "export.templates",
    ChecklistTemplate,
    columns=(
        Column("export.name", ChecklistTemplate.name),
        Column("export.kind", ChecklistTemplate.kind, SHORT_WIDTH),
        Column("export.point", func.jsonb_array_elements_text(ChecklistTemplate.items), TEXT_WIDTH),
    ),
    order=(ChecklistTemplate.name,),
)
HOLIDAYS = Sheet(
    "export.holidays",
    Holiday,
    columns=(Column("export.date", Holiday.date, SHORT_WIDTH), Column("export.name", Holiday.name)),
    order=(Holiday.date,),
)
SHEETS = (
    INSPECTIONS,
    RATINGS,
    TASKS,
    TASK_HISTORY,
    PROPERTIES,
    CHECKLISTS,
    RECIPIENTS,
    TEAM,
    TEMPLATES,
    HOLIDAYS,
)
