"""Seeds the demo company. Its work arrives through the same service as a phone's changes."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from itertools import zip_longest

from sqlmodel import select

from app.models.member import Member
from app.models.property import Property
from app.models.task import Task
from app.resources import Resources
from app.schemas.changes import Change, TaskChange
from app.services.calendar import load_holiday_dates
from app.services.context import Caller
from app.services.revisions import begin_write
from app.services.sync.push import apply_changes
from app.services.tokens import SessionClaims
from dev.demo import content, structure
from dev.demo.checklists import CHECKLISTS
from dev.demo.images import ImageLibrary
from dev.demo.inspections import InspectionBuilder
from dev.demo.reports import seed_reports
from dev.demo.rework import build_rework_changes
from dev.demo.schedule import (
    ScheduledInspection,
    schedule_past_inspections,
    schedule_recent_inspections,
)


def seed_demo_company(
    resources: Resources, report_month_count: int = content.HISTORY_MONTH_COUNT
) -> None:
    """Create the company with six months of work that end at `resources.clock()`."""
    with resources.begin_transaction() as session:
        company = structure.store_company(session, resources.clock())
        holidays = load_holiday_dates(session, company.id)
        team = structure.store_team(session, company)
        stored_properties = [
            structure.store_property(session, company, plan, team)
            for plan in content.PROPERTY_PLANS
        ]
    for plan, stored in zip(content.PROPERTY_PLANS, stored_properties, strict=True):
        images = ImageLibrary(
            resources, stored.property_, team[plan.site_manager].id, company.created_at
        )
        builder = InspectionBuilder(plan, stored, images)
        PropertySeeder(resources, team, holidays, builder).seed_work()
    seed_reports(resources, company.id, report_month_count)


def push_changes(resources: Resources, member: Member, changes: Sequence[Change]) -> None:
    claims = SessionClaims(member.id, member.company_id, member.token_version)
    with Caller(resources, claims).begin_write() as context:
        for result in apply_changes(context, changes).results:
            if result.status != "applied":
                raise RuntimeError(f"demo change {result.id} was {result.status}: {result.code}")


@dataclass(frozen=True)
class PropertySeeder:
    resources: Resources
    team: dict[str, Member]
    holidays: set[date]
    builder: InspectionBuilder

    def seed_work(self) -> None:
        plan, now = self.builder.plan, self.resources.clock()
        past = list(schedule_past_inspections(plan, now, self.holidays))
        recent = list(schedule_recent_inspections(plan, now, self.holidays))
        self._seed_inspections(past)
        if plan.has_lost_foreman:
            self._clear_default_foreman()
        self._seed_inspections(recent)
        self._seed_rework(past + recent)
        if plan.area_in_progress:
            changes = self.builder.build_unfinished(plan.area_in_progress, now)
            push_changes(self.resources, self.team[plan.site_manager], changes)

    def _seed_inspections(self, schedule: list[ScheduledInspection]) -> None:
        changes = [self.builder.build_completion(item) for item in schedule]
        push_changes(self.resources, self.team[self.builder.plan.site_manager], changes)

    def _clear_default_foreman(self) -> None:
        property_ = self.builder.stored.property_
        with self.resources.begin_transaction() as session:
            begin_write(session, property_.company_id)
            session.get_one(Property, property_.id).default_foreman_id = None

    def _seed_rework(self, schedule: list[ScheduledInspection]) -> None:
        """Push all first reports, then all first reviews, and so on."""
        plan = self.builder.plan
        inspection_by_key = {(item.area_name, item.completed_at): item for item in schedule}
        with self.resources.begin_transaction() as session:
            property_id = self.builder.stored.property_.id
            tasks = session.exec(select(Task).where(Task.property_id == property_id)).all()
        changes_by_task = [
            self._build_rework(task, inspection_by_key[task.area_name, task.created_at])
            for task in tasks
        ]
        actors = (self.team[plan.foreman], self.team[plan.site_manager])
        for step_index, changes in enumerate(zip_longest(*changes_by_task)):
            push_changes(self.resources, actors[step_index % 2], list(filter(None, changes)))

    def _build_rework(self, task: Task, inspection: ScheduledInspection) -> list[TaskChange]:
        defect = CHECKLISTS[self.builder.plan.areas[task.area_name]][task.point_label]
        assert defect is not None
        photo_key = self.builder.images.store_photo(defect.scene, is_dirty=False)
        progress = inspection.progress_by_label[task.point_label]
        return list(build_rework_changes(task, progress, photo_key, self.holidays))
