"""Which synced rows a member's phone receives, as SQL conditions.

They use the bound parameters company_id, member_id and month_start.
"""

from typing import Any

from sqlalchemy import ColumnElement, Uuid, any_, bindparam, or_, select, true, union
from sqlalchemy.orm import aliased
from sqlmodel import col

from app.models.base import SyncedRecord
from app.models.enums import InspectionStatus, Role, TaskStatus
from app.models.inspection import Inspection, Rating
from app.models.member import Member
from app.models.property import Area, Property
from app.models.sync import Tombstone
from app.models.task import Task

COMPANY_ID = bindparam("company_id", type_=Uuid)
MEMBER_ID = bindparam("member_id", type_=Uuid)
MONTH_START: Any = bindparam("month_start")


def filter_by_role(model: type[SyncedRecord], role: Role) -> ColumnElement[bool] | None:
    """None means that the role receives no row of `model`."""
    if role is Role.FOREMAN:
        own_rows: dict[type[SyncedRecord], ColumnElement[bool]] = {
            Member: col(Member.id) == MEMBER_ID,
            Task: col(Task.foreman_id) == MEMBER_ID,
        }
        return own_rows.get(model)
    is_assigned = MEMBER_ID == any_(col(Property.site_manager_ids))  # noqa: SIM300
    if role is Role.SITE_MANAGER and model is Property:
        return is_assigned
    property_id = getattr(model, "property_id", None)
    if role is Role.SITE_MANAGER and property_id is not None:
        assigned = select(col(Property.id)).where(
            col(Property.company_id) == COMPANY_ID, is_assigned
        )
        return col(property_id).in_(assigned)
    return true()


def filter_full_load(model: type[SyncedRecord]) -> ColumnElement[bool] | None:
    """A full load leaves out history, and tombstones of rows that the phone never had."""
    if model is Tombstone:
        return None
    if model is Inspection:
        return col(Inspection.id).in_(select_retained_inspection_ids())
    if model is Rating:
        return col(Rating.inspection_id).in_(select_retained_inspection_ids())
    if model is Task:
        return or_(col(Task.status) != TaskStatus.APPROVED, col(Task.approved_at) >= MONTH_START)
    return true()


def select_retained_inspection_ids() -> Any:
    """Inspections in progress, those of this month, and each area's latest completed one."""
    inspection = aliased(Inspection)
    current = select(col(inspection.id)).where(
        col(inspection.company_id) == COMPANY_ID,
        or_(
            col(inspection.status) == InspectionStatus.IN_PROGRESS,
            col(inspection.completed_at) >= MONTH_START,
        ),
    )
    latest_of_area = (
        select(col(inspection.id))
        .where(col(inspection.area_id) == Area.id, col(inspection.completed_at).is_not(None))
        .order_by(col(inspection.completed_at).desc())
        .limit(1)
        .scalar_subquery()
    )
    return union(current, select(latest_of_area).where(col(Area.company_id) == COMPANY_ID))
