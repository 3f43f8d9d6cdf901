from datetime import UTC, datetime

from tests.reports.support import JANUARY_SEND_TIME

FEBRUARY_SEND_TIME = JANUARY_SEND_TIME.replace(month=3)
MARCH_SEND_TIME = JANUARY_SEND_TIME.replace(month=4)


def test_rate_covers_the_completed_inspections_only(worker, factory, property_, site_manager, area):
    large_area = factory.create_area(property_, point_count=16)
    site_manager.inspect(area, deficient_count=2)
    site_manager.inspect(large_area)
    start = site_manager.build_start(area)
    site_manager.push(start, site_manager.build_rating(start, 0, "deficient"))

    assert worker.run_january().compliance_rate == 90.0


def test_trend_has_six_months_with_gaps(worker, clock, site_manager, area):
    site_manager.inspect(area, deficient_count=1)
    clock.now = datetime(2027, 3, 10, tzinfo=UTC)
    site_manager.inspect(area)

    worker.run_at(MARCH_SEND_TIME)

    trend = worker.load_snapshot("2027-03").trend
    assert trend[0].month == "2026-10"
    assert [point.rate for point in trend] == [None, None, None, 75.0, None, 100.0]


def test_missed_areas_are_those_that_were_due(worker, factory, property_, site_manager, area):
    site_manager.inspect(area)
    factory.update(area, active=False)
    factory.create_area(property_, name="Missed", sort_index=1)
    factory.create_area(property_, name="Without points", point_count=0)
    factory.create_area(property_, name="Deleted", active=False)
    factory.create_area(property_, name="Added in February", created_at=JANUARY_SEND_TIME)

    worker.run_january()

    areas = worker.load_snapshot().areas
    assert [(item.name, item.rate) for item in areas] == [("Restroom", 100.0), ("Missed", None)]


def test_returned_rework_is_not_shown_as_done(worker, site_manager, foreman, task_id):
    foreman.report_done(task_id)
    site_manager.return_task(task_id)

    worker.run_january()

    (defect,) = worker.load_snapshot().defects
    assert (defect.done_at, defect.rework_photos) == (None, [])


def test_open_defect_appears_with_its_rework_in_the_next_report_only(
    worker, site_manager, foreman, task_id
):
    worker.run_january()
    foreman.report_done(task_id)
    site_manager.approve_task(task_id)

    worker.run_at(FEBRUARY_SEND_TIME)
    worker.run_at(MARCH_SEND_TIME)

    (defect,) = worker.load_snapshot("2027-02").earlier_defects
    assert (defect.status, len(defect.rework_photos)) == ("approved", 1)
    assert worker.load_snapshot("2027-03").earlier_defects == []


def test_approval_that_syncs_after_the_report_appears_in_the_next(
    worker, site_manager, foreman, task_id
):
    foreman.report_done(task_id)
    approval = site_manager.build_change("approveTask", taskId=task_id, attemptCount=1)
    worker.run_january()
    site_manager.push(approval)

    worker.run_at(FEBRUARY_SEND_TIME)

    assert [item.status for item in worker.load_snapshot("2027-02").earlier_defects] == ["approved"]
