"""Company holidays: single days, and the public holidays of a region."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, select

from app.errors import ApiError, ErrorCode
from app.models.company import Company, Holiday
from app.resources import Resources
from app.schemas.holidays import HolidayCreation
from app.services import access
from app.services.administration.holiday_regions import REGIONS, compute_public_holidays
from app.services.administration.records import find_created_record
from app.services.calendar import get_berlin_date, load_holiday_dates
from app.services.context import Context
from app.services.revisions import begin_write


def create_holiday(context: Context, creation: HolidayCreation) -> None:
    if find_created_record(context, Holiday, creation.id) is not None:
        return
    if creation.date in load_holiday_dates(context.session, context.company.id):
        message = f"date {creation.date} is a holiday already"
        raise ApiError(ErrorCode.DUPLICATE, message, fields=["date"])
    context.session.add(Holiday(company_id=context.company.id, **creation.model_dump()))


def delete_holiday(context: Context, holiday_id: UUID) -> None:
    context.session.delete(access.get_company_record(context, Holiday, holiday_id))


def set_holiday_region(context: Context, region_code: str | None) -> None:
    """Replace the previous region's holidays. Days that were added singly stay."""
    company, session = context.company, context.session
    if region_code not in {None, *(region.code for region in REGIONS)}:
        message = f"region {region_code!r} is unknown"
        raise ApiError(ErrorCode.INVALID_INPUT, message, fields=["region"])
    if region_code == company.holiday_region:
        return
    statement = select(Holiday).where(Holiday.company_id == company.id, Holiday.from_region)
    for holiday in session.exec(statement).all():
        session.delete(holiday)
    company.holiday_region, company.last_holiday_year = region_code, None
    add_public_holidays(session, company, context.now)


def add_public_holidays(session: Session, company: Company, now: datetime) -> None:
    """Add this year and the next, unless they were added before: a removed day stays removed."""
    if company.holiday_region is None:
        return
    year = get_berlin_date(now).year
    years = range(max(year, (company.last_holiday_year or 0) + 1), year + 2)
    existing_dates = load_holiday_dates(session, company.id)
    for day, name in compute_public_holidays(company.holiday_region, years, company.locale).items():
        if day not in existing_dates:
            session.add(Holiday(company_id=company.id, date=day, name=name, from_region=True))
    company.last_holiday_year = year + 1


def translate_public_holidays(context: Context) -> None:
    """Name the region's holidays in the company's language. Days added singly keep their name."""
    company = context.company
    statement = select(Holiday).where(Holiday.company_id == company.id, Holiday.from_region)
    holidays = context.session.exec(statement.order_by(col(Holiday.date))).all()
    if company.holiday_region is None or not holidays:
        return
    years = range(holidays[0].date.year, holidays[-1].date.year + 1)
    name_by_date = compute_public_holidays(company.holiday_region, years, company.locale)
    for holiday in holidays:
        holiday.name = name_by_date.get(holiday.date, holiday.name)


def extend_public_holidays(resources: Resources) -> None:
    """Keep every company's public holidays one year ahead. Safe to repeat and run in parallel."""
    now = resources.clock()
    is_behind = col(Company.last_holiday_year) <= get_berlin_date(now).year
    with resources.begin_transaction() as session:
        company_ids = session.exec(select(Company.id).where(is_behind)).all()
    for company_id in company_ids:
        with resources.begin_transaction() as session:
            add_public_holidays(session, begin_write(session, company_id), now)
