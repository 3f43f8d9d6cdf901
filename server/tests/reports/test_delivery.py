from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from threading import Barrier

import pytest

from app.adapters.mailer import SmtpMailer
from app.errors import UpstreamError
from app.jobs.worker import run_due_jobs
from app.models.enums import ReportFailure, ReportStatus
from app.models.report import MonthlyReport
from dev.smtp_sink import run_smtp_sink
from tests.reports.support import JANUARY_SEND_TIME, get_addresses


class ProcessKilled(BaseException):
    """Like a kill signal, it passes every `except Exception`."""


def kill_process(*_):
    raise ProcessKilled


@pytest.fixture
def refused_addresses(mailer, monkeypatch):
    """The mailer refuses "typo@example.com", and records each refusal."""
    refusals, send_message = [], mailer.send_message

    def send_unless_refused(message):
        if message["To"] == "typo@example.com":
            refusals.append(message["To"])
            raise UpstreamError("550 unknown user")
        send_message(message)

    monkeypatch.setattr(mailer, "send_message", send_unless_refused)
    return refusals


def test_each_recipient_gets_a_message_of_their_own_over_smtp(
    resources, worker, clock, factory, property_, recipient
):
    factory.create_recipient(property_, "owner@example.com")
    clock.now, messages = JANUARY_SEND_TIME, []

    with run_smtp_sink(messages.append) as smtp_settings:
        run_due_jobs(replace(resources, mailer=SmtpMailer(smtp_settings)))

    report = worker.load_report()
    assert get_addresses(messages) == ["client@example.com", "owner@example.com"]
    assert (report.status, report.recipient_count, report.sent_at) == ("sent", 2, clock.now)


def test_report_is_sent_an_hour_after_smtp_was_down(worker, mailer, recipient):
    mailer.is_down = True
    delayed = worker.run_january()
    mailer.is_down = False

    worker.run_after(minutes=59)
    early_count = len(mailer.messages)
    worker.run_after(minutes=1)

    report = worker.load_report()
    assert (delayed.status, delayed.failure_reason) == ("pending", ReportFailure.SEND_FAILED)
    assert (early_count, len(mailer.messages)) == (0, 1)
    assert (report.status, report.failure_reason) == ("sent", None)


def test_only_the_failing_recipient_is_retried_and_only_three_times(
    worker, mailer, factory, property_, recipient, refused_addresses
):
    factory.create_recipient(property_, "typo@example.com")
    worker.run_january()

    for _ in range(5):
        worker.run_after(hours=1)

    report = worker.load_report()
    assert len(refused_addresses) == 4
    assert get_addresses(mailer.messages) == ["client@example.com"]
    assert (report.status, report.failure_reason) == ("failed", ReportFailure.SEND_FAILED)
    assert report.recipient_count == 1


def test_deliveries_show_which_address_failed(
    worker, admin, factory, property_, recipient, refused_addresses
):
    factory.create_recipient(property_, "typo@example.com")
    report = worker.run_january()

    deliveries = admin.get(f"/reports/{report.id}/deliveries").json()

    assert [(item["email"], item["status"]) for item in deliveries] == [
        ("client@example.com", "sent"),
        ("typo@example.com", "retrying"),
    ]


def test_retry_uses_the_corrected_address(worker, mailer, factory, property_, refused_addresses):
    recipient = factory.create_recipient(property_, "typo@example.com")
    worker.run_january()
    factory.update(recipient, email="client@example.com")

    worker.run_after(hours=1)

    assert get_addresses(mailer.messages) == ["client@example.com"]


def test_retry_skips_a_removed_recipient(worker, mailer, admin, recipient):
    mailer.is_down = True
    worker.run_january()
    mailer.is_down = False
    admin.delete(f"/recipients/{recipient.id}")

    worker.run_after(hours=1)

    assert mailer.messages == []
    assert worker.load_report().failure_reason is ReportFailure.NO_RECIPIENTS


def test_failing_build_holds_up_no_other_property(
    worker, mailer, media_store, factory, company, site_manager, area, recipient
):
    site_manager.inspect(area, deficient_count=1)
    media_store.delete_prefix(f"{company.id}/media/")
    factory.create_recipient(factory.create_property(company), "other@example.com")

    worker.run_at(JANUARY_SEND_TIME)
    first_addresses = get_addresses(mailer.messages)
    for _ in range(3):
        worker.run_after(hours=1)

    (report,) = worker.load_reports(MonthlyReport.property_id == area.property_id)
    assert first_addresses == ["other@example.com"]
    assert (report.status, report.failure_reason) == ("failed", ReportFailure.BUILD_FAILED)


def test_two_workers_at_once_send_each_report_once(resources, clock, mailer, factory, company):
    addresses = [f"client{index}@example.com" for index in range(6)]
    for address in addresses:
        factory.create_recipient(factory.create_property(company), address)
    clock.now, barrier = JANUARY_SEND_TIME, Barrier(2)

    def run_worker_pass(_):
        barrier.wait()
        run_due_jobs(resources)

    with ThreadPoolExecutor(2) as executor:
        list(executor.map(run_worker_pass, range(2)))

    assert get_addresses(mailer.messages) == addresses


@pytest.mark.parametrize(
    ("adapter", "method"), [("media_store", "put_object"), ("mailer", "send_message")]
)
def test_work_of_a_killed_worker_is_finished_by_the_next(
    resources, worker, mailer, recipient, monkeypatch, adapter, method
):
    with monkeypatch.context() as patch:
        patch.setattr(getattr(resources, adapter), method, kill_process)
        with pytest.raises(ProcessKilled):
            worker.run_january()

    worker.run_after(minutes=10)

    assert worker.load_report().status is ReportStatus.SENT
    assert len(mailer.messages) == 1


def test_attempt_of_a_killed_worker_uses_up_no_retry(
    worker, mailer, factory, property_, refused_addresses, monkeypatch
):
    factory.create_recipient(property_, "typo@example.com")
    with monkeypatch.context() as patch:
        patch.setattr(mailer, "send_message", kill_process)
        with pytest.raises(ProcessKilled):
            worker.run_january()

    for _ in range(5):
        worker.run_after(hours=1)

    assert len(refused_addresses) == 4


def test_build_that_fails_after_its_lease_leaves_the_sent_report_alone(
    worker, mailer, media_store, recipient, monkeypatch
):
    def fail_after_another_worker(*_):
        monkeypatch.undo()
        worker.run_after(hours=1)
        raise UpstreamError("the object store timed out")

    monkeypatch.setattr(media_store, "put_object", fail_after_another_worker)

    report = worker.run_january()

    assert (report.status, report.failure_reason, len(mailer.messages)) == ("sent", None, 1)
