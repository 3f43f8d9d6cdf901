"""Turns a property's plan into dated inspections. The same plan and time give the same result."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from random import Random

from app.services.calendar import (
    BERLIN,
    add_months,
    get_berlin_date,
    get_berlin_month,
    get_month_start,
    is_business_day,
)
from dev.demo.checklists import CHECKLISTS
from dev.demo.content import HISTORY_MONTH_COUNT, Progress, PropertyPlan

# Indexes into the past months in which the recurring defects are absent.
EXEMPT_MONTH_INDEXES = (0, 3)
PAST_PROGRESS_WEIGHTS = {
    Progress.APPROVED: 17,
    Progress.APPROVED_LATE: 2,
    Progress.APPROVED_AFTER_RETURN: 1,
}


@dataclass(frozen=True)
class ScheduledInspection:
    area_name: str
    completed_at: datetime
    progress_by_label: dict[str, Progress]


def add_business_days(day: date, count: int, holidays: set[date]) -> date:
    step = timedelta(days=1 if count > 0 else -1)
    for _ in range(abs(count)):
        day += step
        while not is_business_day(day, holidays):
            day += step
    return day


def get_morning_time(day: date, slot_index: int) -> datetime:
    return datetime.combine(day, time(8, 48), BERLIN) + timedelta(minutes=23 * slot_index)


def choose_defects(plan: PropertyPlan, month_index: int, random: Random) -> list[tuple[str, str]]:
    recurring = [] if month_index in EXEMPT_MONTH_INDEXES else list(plan.recurring_defects)
    others = [
        (area_name, label)
        for area_name, kind in plan.areas.items()
        for label, defect in CHECKLISTS[kind].items()
        if defect and (area_name, label) not in plan.recurring_defects
    ]
    return recurring + random.sample(others, plan.defect_counts[month_index] - len(recurring))


def choose_past_progress(random: Random) -> Progress:
    return random.choices(list(PAST_PROGRESS_WEIGHTS), list(PAST_PROGRESS_WEIGHTS.values()))[0]


def schedule_past_inspections(
    plan: PropertyPlan, now: datetime, holidays: set[date]
) -> Iterator[ScheduledInspection]:
    """Every area with a checklist once a month, early enough to precede the recent inspections."""
    random = Random(plan.name)
    area_names = [name for name, kind in plan.areas.items() if CHECKLISTS[kind]]
    for month_index in range(HISTORY_MONTH_COUNT):
        month = add_months(get_berlin_month(now), month_index - HISTORY_MONTH_COUNT)
        defects = choose_defects(plan, month_index, random)
        first_day_offset = random.randint(1, 4)
        for area_index, area_name in enumerate(area_names):
            day_offset = first_day_offset + 2 * (area_index // 3)
            day = add_business_days(get_month_start(month).date(), day_offset, holidays)
            labels = [label for name, label in defects if name == area_name]
            progress_by_label = {label: choose_past_progress(random) for label in labels}
            yield ScheduledInspection(
                area_name, get_morning_time(day, area_index % 3), progress_by_label
            )


def schedule_recent_inspections(
    plan: PropertyPlan, now: datetime, holidays: set[date]
) -> Iterator[ScheduledInspection]:
    for index, recent in enumerate(plan.recent_inspections):
        day = add_business_days(get_berlin_date(now), -recent.business_days_ago, holidays)
        completed_at = min(get_morning_time(day, index), now - timedelta(hours=1))
        yield ScheduledInspection(recent.area_name, completed_at, recent.progress_by_label)
