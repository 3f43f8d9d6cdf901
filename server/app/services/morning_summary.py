"""What the morning e-mail tells a site manager."""

from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import ColumnElement, and_
from sqlmodel import Session, col, select

from app.models.enums import TaskStatus
from app.models.member import Member
from app.models.property import Area, Property
from app.models.task import Task
from app.services.access import filter_managed_properties
from app.services.coverage import filter_inspectable_areas, filter_inspected_areas
from app.services.mail import MailContent, MailItem, MailSection
from app.services.translation import Translator

MAX_ITEMS_PER_SECTION = 10
LAST_WEEK = timedelta(days=7)


def create_morning_summary(session: Session, member: Member, day: date) -> MailContent | None:
    """None when there is nothing to say."""
    translator = Translator(member.locale)
    is_overdue = and_(
        col(Task.status).in_((TaskStatus.OPEN, TaskStatus.RETURNED)), col(Task.due_date) < day
    )
    is_in_review = col(Task.status) == TaskStatus.IN_REVIEW
    items_by_title_key = {
        "morning.overdue": list_tasks(session, member, is_overdue),
        "morning.in_review": list_tasks(session, member, is_in_review),
        "morning.areas_due": list_due_areas(session, member, day),
    }
    sections = [
        create_section(translator, title_key, items)
        for title_key, items in items_by_title_key.items()
        if items
    ]
    if not sections:
        return None
    return MailContent(
        subject=", ".join(section.title for section in sections),
        eyebrow=translator.format_date(day),
        heading=translator.translate("morning.heading", name=member.name),
        sections=sections,
        footnotes=[translator.translate("morning.turn_off")],
    )


def list_tasks(session: Session, member: Member, condition: ColumnElement[bool]) -> list[MailItem]:
    """Deleting a property does not close its tasks, so they are listed too."""
    translator = Translator(member.locale)
    statement = (
        select(Task.point_label, Task.property_name, Task.area_name, col(Task.due_date))
        .join(Property)
        .where(filter_managed_properties(member), condition)
        .order_by(col(Task.due_date), col(Task.found_at))
    )
    return [
        MailItem(
            label,
            translator.translate(
                "morning.task_detail",
                property=property_name,
                area=area_name,
                day=translator.format_short_date(due_date),
            ),
        )
        for label, property_name, area_name, due_date in session.exec(statement)
    ]


def list_due_areas(session: Session, member: Member, day: date) -> list[MailItem]:
    """Empty except in the last seven days of the month."""
    if (day + LAST_WEEK).month == day.month:
        return []
    statement = (
        select(Area.name, Property.name)
        .join(Property)
        .where(filter_managed_properties(member), Property.active)
        .where(filter_inspectable_areas(), ~filter_inspected_areas(f"{day:%Y-%m}"))
        .order_by(Property.name, col(Area.sort_index))
    )
    return [MailItem(*names) for names in session.exec(statement)]


def create_section(
    translator: Translator, title_key: str, items: Sequence[MailItem]
) -> MailSection:
    title = translator.translate_plural(title_key, len(items))
    hidden_count = len(items) - MAX_ITEMS_PER_SECTION
    if hidden_count <= 0:
        return MailSection(title, items)
    footnote = translator.translate("morning.more", count=hidden_count)
    return MailSection(title, items[:MAX_ITEMS_PER_SECTION], footnote)
