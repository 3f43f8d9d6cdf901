from concurrent.futures import ThreadPoolExecutor
from datetime import date, datetime

import pytest

from app.jobs.morning_emails import send_morning_emails
from app.models.enums import Locale
from app.services.calendar import BERLIN
from dev.smtp_sink import get_body
from tests.reports.support import get_addresses

# `task_id` is due on Thursday, 14 January.
THURSDAY, FRIDAY, SATURDAY, MONDAY = 14, 15, 16, 18


@pytest.fixture
def run_morning_job(resources, clock):
    def run_at(day, hour=7, minute=0):
        clock.now = datetime(2027, 1, day, hour, minute, tzinfo=BERLIN)
        send_morning_emails(resources)

    return run_at


def test_only_the_assigned_site_manager_hears_of_an_overdue_task(
    run_morning_job, mailer, admin, site_manager, unassigned_site_manager, task_id
):
    run_morning_job(FRIDAY)

    (message,) = mailer.messages
    assert (message["To"], message["Subject"]) == (site_manager.member.email, "1 task overdue")
    assert "Point 1 (Hansa Tower · Restroom · due 14 Jan)" in get_body(message)


def test_waiting_review_is_listed_in_the_language_of_the_member(
    run_morning_job, mailer, factory, site_manager, foreman, task_id
):
    factory.update(site_manager.member, locale=Locale.DE)
    foreman.report_done(task_id)

    run_morning_job(FRIDAY)

    assert mailer.messages[0]["Subject"] == "1 Nacharbeit abzunehmen"


def test_due_areas_are_listed_in_the_last_week_only(
    run_morning_job, mailer, factory, property_, site_manager, area
):
    site_manager.inspect(area)
    factory.create_area(property_, name="Kitchen")
    factory.create_area(property_, name="Without points", point_count=0)

    run_morning_job(22)
    run_morning_job(25)

    (message,) = mailer.messages
    assert message["Subject"] == "1 area still to inspect"
    assert "Kitchen (Hansa Tower)" in get_body(message)


def test_long_list_is_shortened(run_morning_job, mailer, factory, property_, site_manager):
    site_manager.inspect(factory.create_area(property_, point_count=12), deficient_count=12)

    run_morning_job(FRIDAY)

    assert "and 2 more in the app" in get_body(mailer.messages[0])


@pytest.mark.parametrize(
    "time",
    [
        pytest.param((THURSDAY,), id="nothing to say"),
        pytest.param((FRIDAY, 6, 59), id="before seven"),
        pytest.param((FRIDAY, 12), id="from noon"),
        pytest.param((SATURDAY,), id="weekend"),
    ],
)
def test_no_message_is_sent(run_morning_job, mailer, task_id, time):
    run_morning_job(*time)

    assert mailer.messages == []


def test_no_message_is_sent_on_a_holiday(run_morning_job, mailer, factory, company, task_id):
    factory.create_holiday(company, date(2027, 1, FRIDAY))

    run_morning_job(FRIDAY)

    assert mailer.messages == []


def test_no_message_is_sent_after_the_trial(run_morning_job, mailer, factory, company, task_id):
    factory.update(company, activated_at=None)

    run_morning_job(FRIDAY)

    assert mailer.messages == []


@pytest.mark.parametrize("field", ["morning_email_enabled", "active"])
def test_no_message_is_sent_when_turned_off_or_deactivated(
    run_morning_job, mailer, factory, site_manager, task_id, field
):
    factory.update(site_manager.member, **{field: False})

    run_morning_job(FRIDAY)

    assert mailer.messages == []


def test_one_message_is_sent_per_business_day(run_morning_job, mailer, task_id):
    for time in [(FRIDAY, 7), (FRIDAY, 9), (MONDAY, 7), (MONDAY, 11)]:
        run_morning_job(*time)

    assert len(mailer.messages) == 2


def test_workers_running_at_once_send_one_message(run_morning_job, mailer, site_manager, task_id):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(run_morning_job, [FRIDAY] * 4))

    assert get_addresses(mailer.messages) == [site_manager.member.email]


def test_message_is_sent_an_hour_after_smtp_was_down(run_morning_job, mailer, task_id):
    mailer.is_down = True
    run_morning_job(FRIDAY)
    mailer.is_down = False

    run_morning_job(FRIDAY, 8)

    assert len(mailer.messages) == 1
