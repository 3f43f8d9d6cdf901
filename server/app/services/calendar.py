"""Days and months, which are Europe/Berlin for every company."""

from collections.abc import Container
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import Session, col, select

from app.models.company import Holiday

BERLIN = ZoneInfo("Europe/Berlin")
SATURDAY = 5


def get_berlin_date(instant: datetime) -> date:
    return instant.astimezone(BERLIN).date()


def get_berlin_month(instant: datetime) -> str:
    """The month as YYYY-MM."""
    return get_berlin_date(instant).strftime("%Y-%m")


def add_months(month: str, count: int) -> str:
    year, month_index = divmod(int(month[:4]) * 12 + int(month[5:]) - 1 + count, 12)
    return f"{year}-{month_index + 1:02}"


def list_months(last_month: str, month_count: int) -> list[str]:
    """The `month_count` months that end with `last_month`, oldest first."""
    return [add_months(last_month, offset) for offset in range(1 - month_count, 1)]


def get_month_start(month: str) -> datetime:
    return datetime.combine(date.fromisoformat(f"{month}-01"), time.min, BERLIN)


def get_month_range(month: str) -> tuple[datetime, datetime]:
    """The month's first instant (inclusive) and the next month's (exclusive)."""
    return get_month_start(month), get_month_start(add_months(month, 1))


def is_business_day(day: date, holidays: Container[date]) -> bool:
    return day.weekday() < SATURDAY and day not in holidays


def compute_due_date(completed_at: datetime, holidays: Container[date]) -> date:
    day = get_berlin_date(completed_at) + timedelta(days=1)
    while not is_business_day(day, holidays):
        day += timedelta(days=1)
    return day


def load_holiday_dates(session: Session, company_id: UUID) -> set[date]:
    return set(session.exec(select(col(Holiday.date)).where(Holiday.company_id == company_id)))
