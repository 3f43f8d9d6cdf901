from datetime import UTC, datetime, timedelta

import pytest

from app.jobs.monthly_reports import run_month
from app.jobs.worker import TRIGGER_BY_JOB
from app.models.enums import ReportFailure, ReportStatus
from app.models.report import MonthlyReport
from app.services.reports.scheduling import schedule_due_reports
from tests.reports.support import JANUARY_SEND_TIME

SEND_TIMES = [
    pytest.param("2027-02", datetime(2027, 3, 1, 5, tzinfo=UTC), id="winter time"),
    pytest.param("2027-03", datetime(2027, 4, 1, 4, tzinfo=UTC), id="after the spring change"),
    pytest.param("2027-10", datetime(2027, 11, 1, 5, tzinfo=UTC), id="after the autumn change"),
]


@pytest.mark.parametrize(("month", "send_time"), SEND_TIMES)
def test_report_is_due_at_six_berlin_time_on_the_first(worker, property_, month, send_time):
    worker.run_at(send_time - timedelta(seconds=1))
    early_reports = worker.load_reports(MonthlyReport.month == month)
    worker.run_at(send_time)

    assert early_reports == []
    assert worker.load_report(month).pdf_key is not None


@pytest.mark.parametrize(("month", "send_time"), SEND_TIMES)
def test_scheduler_triggers_at_the_send_time(month, send_time):
    trigger = TRIGGER_BY_JOB[schedule_due_reports]

    assert trigger.get_next_fire_time(None, send_time - timedelta(seconds=1)) == send_time


@pytest.mark.parametrize(
    ("completed_at", "expected_month"),
    [
        (datetime(2027, 1, 31, 22, 30, tzinfo=UTC), "2027-01"),
        (datetime(2027, 1, 31, 23, 30, tzinfo=UTC), "2027-02"),
        (datetime(2027, 3, 31, 21, 30, tzinfo=UTC), "2027-03"),
        (datetime(2027, 3, 31, 22, 30, tzinfo=UTC), "2027-04"),
        (datetime(2027, 10, 31, 22, 30, tzinfo=UTC), "2027-10"),
    ],
)
def test_inspection_counts_in_its_berlin_month(
    worker, clock, site_manager, area, completed_at, expected_month
):
    clock.now = completed_at
    site_manager.inspect(area)

    worker.run_after(days=40)

    rated_reports = worker.load_reports(MonthlyReport.compliance_rate == 100)
    assert [report.month for report in rated_reports] == [expected_month]


def test_run_missed_during_downtime_is_caught_up_once(worker, recipient, mailer):
    worker.run_at(JANUARY_SEND_TIME + timedelta(days=9))
    worker.run_after(hours=1)

    assert worker.load_report().status is ReportStatus.SENT
    assert len(mailer.messages) == 1


def test_report_without_recipients_is_stored_as_failed(worker, property_):
    report = worker.run_january()

    assert (report.status, report.failure_reason) == ("failed", ReportFailure.NO_RECIPIENTS)
    assert report.pdf_key is not None


def test_property_created_after_the_month_gets_no_report(worker, factory, company):
    factory.create_property(company, created_at=JANUARY_SEND_TIME)

    worker.run_at(JANUARY_SEND_TIME)

    assert worker.load_reports() == []


def test_deleted_property_gets_a_report_only_for_inspections(
    worker, factory, company, site_manager, property_, area
):
    factory.create_property(company, active=False)
    site_manager.inspect(area)
    factory.update(property_, active=False)

    assert worker.run_january().property_id == property_.id


def test_expired_company_gets_a_report_only_for_inspections(
    worker, factory, company, clock, site_manager, property_, area
):
    factory.create_property(company)
    site_manager.inspect(area)
    factory.update(company, activated_at=None, trial_ends_at=clock.now + timedelta(days=1))

    assert worker.run_january().property_id == property_.id


def test_command_runs_one_month_with_progress(resources, worker, recipient):
    lines = []

    run_month(resources, "2026-08", lines.append)

    report = worker.load_report("2026-08")
    assert lines == [
        "Reports queued for 2026-08: 1",
        f"Report {report.id}: built",
        f"Recipient {recipient.id}: sent",
    ]


def test_command_refuses_the_running_month(resources):
    with pytest.raises(ValueError, match="2027-01 has not ended"):
        run_month(resources, "2027-01", print)
