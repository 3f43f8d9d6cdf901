from datetime import UTC, datetime
from uuid import uuid4

import pytest

from app.errors import UpstreamError
from app.models.report import ReportVersion
from app.services.reports.scheduling import schedule_due_reports
from app.services.reports.versions import MAX_VERSIONS_PER_DAY
from dev.smtp_sink import get_body
from tests.reports.support import JANUARY_SEND_TIME, get_viewer_path


@pytest.fixture
def late_changes(site_manager, area):
    """A January inspection with the rate 75.0, still in the phone's outbox."""
    start = site_manager.build_start(area)
    defect = site_manager.build_rating(start, 0, "deficient")
    return start, site_manager.build_completion(start, [defect])


def resend_report(phone, report, request_id=None):
    return phone.post(f"/reports/{report.id}/resend", {"id": request_id or str(uuid4())})


def test_late_inspection_marks_a_sent_report_outdated_and_changes_nothing_else(
    worker, mailer, client, site_manager, recipient, late_changes
):
    sent = worker.run_january()
    page = client.get(get_viewer_path(sent)).text

    site_manager.push(*late_changes)
    worker.run_after(minutes=30)

    report = worker.load_report()
    assert (report.outdated, report.compliance_rate, report.pdf_key) == (True, None, sent.pdf_key)
    assert client.get(get_viewer_path(report)).text == page
    assert len(mailer.messages) == 1


def test_inspection_that_arrives_before_the_build_is_included(
    resources, worker, clock, site_manager, late_changes
):
    clock.now = JANUARY_SEND_TIME
    schedule_due_reports(resources)
    site_manager.push(*late_changes)

    report = worker.run_january()

    assert (report.outdated, report.compliance_rate) == (False, 75.0)


def test_inspection_that_arrives_during_the_build_is_included(
    worker, mailer, media_store, monkeypatch, site_manager, recipient, late_changes
):
    put_object = media_store.put_object

    def push_then_put_object(*arguments):
        site_manager.push(*late_changes)
        put_object(*arguments)

    monkeypatch.setattr(media_store, "put_object", push_then_put_object)

    report = worker.run_january()

    (message,) = mailer.messages
    assert (report.outdated, report.compliance_rate) == (False, 75.0)
    assert "75.0%" in get_body(message)


def test_resend_rebuilds_an_outdated_report(worker, mailer, site_manager, recipient, late_changes):
    sent = worker.run_january()
    site_manager.push(*late_changes)

    resend_report(site_manager, sent)
    worker.run_jobs()

    report = worker.load_report()
    assert (report.status, report.outdated, report.compliance_rate) == ("sent", False, 75.0)
    assert get_viewer_path(report) in get_body(mailer.messages[-1])


def test_resend_revokes_the_link_at_once(worker, client, admin, recipient):
    sent = worker.run_january()

    resend_report(admin, sent)

    assert client.get(get_viewer_path(sent)).status_code == 404


@pytest.mark.parametrize("resource", ["pdf", "link"])
def test_report_is_not_handed_out_until_its_rebuild_is_done(worker, admin, recipient, resource):
    report = worker.run_january()
    resend_report(admin, report)

    assert admin.get(f"/reports/{report.id}/{resource}").json()["code"] == "report_not_ready"


def test_repeated_resend_request_sends_once(worker, mailer, admin, recipient):
    report, request_id = worker.run_january(), str(uuid4())

    for _ in range(2):
        resend_report(admin, report, request_id).raise_for_status()
        worker.run_jobs()

    assert len(mailer.messages) == 2


def test_resend_cancels_the_retries_of_the_revoked_version(worker, mailer, admin, recipient):
    mailer.is_down = True
    report = worker.run_january()
    mailer.is_down = False

    resend_report(admin, report)
    worker.run_after(hours=1)

    assert len(mailer.messages) == 1


def test_resends_are_limited_per_day(worker, admin, recipient):
    report = worker.run_january()

    responses = [resend_report(admin, report) for _ in range(MAX_VERSIONS_PER_DAY)]

    assert [response.status_code for response in responses[-2:]] == [204, 429]


def test_replaced_version_is_erased_after_a_day(worker, media_store, factory, admin, recipient):
    first = worker.run_january()
    resend_report(admin, first)

    worker.run_at(datetime(2027, 2, 3, tzinfo=UTC))

    assert [item.id for item in factory.load_all(ReportVersion)] == [
        worker.load_report().version_id
    ]
    with pytest.raises(UpstreamError):
        media_store.get_object(first.pdf_key)
