"""Sends each site manager at most one summary per business day."""

import logging
from datetime import datetime

from sqlalchemy import exists, func, literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, or_, select

from app.models.company import Company, Holiday
from app.models.enums import Role
from app.models.member import Member
from app.models.report import MorningEmail
from app.resources import Resources
from app.services.calendar import BERLIN, is_business_day
from app.services.job_queue import claim_job, record_failure
from app.services.mail import build_message
from app.services.morning_summary import create_morning_summary

logger = logging.getLogger(__name__)

# Berlin time. After downtime that lasts past noon, the day's e-mail is skipped.
SEND_HOURS = range(7, 12)


def send_morning_emails(resources: Resources) -> None:
    now = resources.clock().astimezone(BERLIN)
    if now.hour not in SEND_HOURS or not is_business_day(now.date(), holidays=()):
        return
    schedule_morning_emails(resources, now)
    while job := claim_job(resources, MorningEmail, col(MorningEmail.day) == now.date()):
        is_done = send_summary(resources, job)
        with resources.begin_transaction() as session:
            # The job is gone if its member deleted their account meanwhile.
            if (stored := session.get(MorningEmail, job.id)) is None:
                continue
            if is_done:
                stored.due_at = None
            else:
                record_failure(stored, resources.clock())


def schedule_morning_emails(resources: Resources, now: datetime) -> None:
    """The unique (day, member) pair lets only the first pass of the day add a job."""
    day = now.date()
    members = (
        select(Member.company_id, Member.id)
        .join(Company)
        .where(Member.role == Role.SITE_MANAGER, Member.active, Member.morning_email_enabled)
        .where(or_(col(Company.activated_at).is_not(None), Company.trial_ends_at > now))
        .where(~exists().where(col(Holiday.company_id) == Company.id, col(Holiday.date) == day))
        .order_by(col(Member.id))
        .add_columns(func.gen_random_uuid(), literal(day), literal(now), literal(0))
    )
    columns = ["company_id", "member_id", "id", "day", "due_at", "failure_count"]
    with resources.begin_transaction() as session:
        session.exec(delete(MorningEmail).where(col(MorningEmail.day) < day))
        session.exec(insert(MorningEmail).from_select(columns, members).on_conflict_do_nothing())


def send_summary(resources: Resources, job: MorningEmail) -> bool:
    """Return False after a failure. A summary with nothing to say counts as done."""
    try:
        with resources.begin_transaction() as session:
            member = session.get_one(Member, job.member_id)
            content = create_morning_summary(session, member, job.day)
        if content and member.email and member.active and member.morning_email_enabled:
            message = build_message(resources, member.locale, member.email, content)
            resources.mailer.send_message(message)
    except Exception:
        logger.exception("the morning e-mail of member %s was not sent", job.member_id)
        return False
    return True
