"""The rows that one push works on, loaded with a fixed number of queries."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, or_
from sqlmodel import col, select

from app.models.enums import InspectionStatus
from app.models.inspection import Inspection, InspectionAlias
from app.models.property import Area, Property
from app.schemas.changes import CompleteInspection, InspectionChange, StartInspection
from app.services import access
from app.services.array_filter import filter_any
from app.services.context import Context
from app.services.sync.rating_buffer import RatingBuffer

SELECT_ALIASES = select(InspectionAlias.id, InspectionAlias.inspection_id).where(
    filter_any(InspectionAlias.id, "inspection_ids")
)
SELECT_NAMED_OR_JOINABLE_INSPECTIONS = select(Inspection).where(
    or_(
        filter_any(Inspection.id, "inspection_ids"),
        and_(
            filter_any(Inspection.area_id, "area_ids"),
            col(Inspection.status) == InspectionStatus.IN_PROGRESS,
        ),
    )
)
SELECT_AREAS = (
    select(Area, Property)
    .join(Property)
    .where(filter_any(Area.id, "area_ids"), Area.company_id == bindparam("company_id"))
)


class Batch:
    def __init__(self, context: Context) -> None:
        self.context = context
        self.rating_buffer = RatingBuffer(context)
        # The members, besides administrators, whom the applied changes concern.
        self.audience = {context.member.id}
        self._aliases: dict[UUID, UUID] = {}
        self._inspections: dict[UUID, Inspection] = {}
        self._areas: dict[UUID, Area] = {}
        self._properties: dict[UUID, Property] = {}
        self._point_ids: dict[UUID, set[str]] = {}

    def load_inspections(self, changes: Sequence[InspectionChange]) -> None:
        """Rows of other companies are loaded too, so that their ids are refused, not reused."""
        session = self.context.session
        inspection_ids = {change.inspection_id for change in changes}
        area_ids = {
            c.area_id for c in changes if isinstance(c, StartInspection | CompleteInspection)
        }
        ids = {"inspection_ids": list(inspection_ids), "area_ids": list(area_ids)}
        self._aliases = dict(session.exec(SELECT_ALIASES, params=ids).all())
        ids["inspection_ids"] += self._aliases.values()
        inspections = session.exec(SELECT_NAMED_OR_JOINABLE_INSPECTIONS, params=ids)
        self._inspections = {inspection.id: inspection for inspection in inspections}
        ids["area_ids"] += [inspection.area_id for inspection in self._inspections.values()]
        area_parameters = {**ids, "company_id": self.context.company.id}
        for area, property_ in session.exec(SELECT_AREAS, params=area_parameters):
            if access.can_manage_property(self.context.member, property_):
                self._areas[area.id] = area
                self._properties[property_.id] = property_
                self.audience.update(property_.site_manager_ids)

    def clamp_time(self, instant: datetime) -> datetime:
        """A wrong phone clock can neither win later conflicts nor predate the company."""
        return min(max(instant, self.context.company.created_at), self.context.now)

    def get_area(self, area_id: UUID) -> Area:
        if area_id not in self._areas:
            raise access.create_not_found_error(Area, area_id)
        return self._areas[area_id]

    def get_property(self, area: Area) -> Property:
        return self._properties[area.property_id]

    def find_inspection(self, inspection_id: UUID) -> Inspection | None:
        """Resolve an id or alias. None means that the inspection was discarded or never started."""
        inspection = self._inspections.get(self._aliases.get(inspection_id, inspection_id))
        if inspection is not None and inspection.area_id not in self._areas:
            raise access.create_not_found_error(Inspection, inspection_id)
        return inspection

    def find_inspection_in_progress(self, area_id: UUID) -> Inspection | None:
        for inspection in self._inspections.values():
            if inspection.area_id == area_id and inspection.status is InspectionStatus.IN_PROGRESS:
                return inspection
        return None

    def get_point_ids(self, inspection: Inspection) -> set[str]:
        """The points on the checklist of an inspection in progress."""
        if inspection.id not in self._point_ids:
            self._point_ids[inspection.id] = {item["pointId"] for item in inspection.checklist}
        return self._point_ids[inspection.id]

    def extend_checklist(self, inspection: Inspection, items: list[dict[str, str]]) -> None:
        point_ids = {item["pointId"] for item in inspection.checklist}
        new_items = [item for item in items if item["pointId"] not in point_ids]
        inspection.checklist = inspection.checklist + new_items
        self._point_ids.pop(inspection.id, None)

    def is_alias(self, inspection_id: UUID) -> bool:
        return inspection_id in self._aliases

    def add_alias(self, alias_id: UUID, inspection: Inspection) -> None:
        self._aliases[alias_id] = inspection.id
        self.context.session.add(
            InspectionAlias(
                id=alias_id, company_id=inspection.company_id, inspection_id=inspection.id
            )
        )

    def add_inspection(self, inspection: Inspection) -> None:
        self._inspections[inspection.id] = inspection
        self.context.session.add(inspection)

    def delete_inspection(self, inspection: Inspection) -> None:
        del self._inspections[inspection.id]
        self.context.session.delete(inspection)
        # Frees the area's in-progress slot before a later change inserts into it.
        self.context.session.flush()
