from datetime import date

from app.models.inspection import Inspection
from app.models.report import MonthlyReport
from app.models.task import Task


def test_each_defect_becomes_a_task_of_the_default_foreman(admin, foreman, factory, area):
    admin.inspect(area, deficient_count=2)

    tasks = {(task.point_label, task.foreman_id) for task in factory.load_all(Task)}
    assert tasks == {("Point 1", foreman.member.id), ("Point 2", foreman.member.id)}


def test_task_has_no_foreman_without_a_default(admin, factory, property_, area):
    factory.update(property_, default_foreman_id=None)

    admin.inspect(area, deficient_count=1)

    assert factory.load_all(Task)[0].foreman_id is None


def test_due_date_skips_company_holidays(admin, factory, company, area):
    factory.create_holiday(company, date(2027, 1, 14))

    admin.inspect(area, deficient_count=1)

    assert factory.load_all(Task)[0].due_date == date(2027, 1, 15)


def test_due_date_counts_from_the_completion_on_the_phone(admin, factory, area, clock):
    start = admin.build_start(area)
    completion = admin.build_completion(start, [admin.build_rating(start, 0, "deficient")])
    clock.advance(days=6)

    admin.push(start, completion)

    assert factory.load_all(Task)[0].due_date == date(2027, 1, 14)


def test_photo_marks_reach_the_task(admin, foreman, area):
    key = admin.upload()
    marks = {key: [{"kind": "arrow", "points": [{"x": 0.1, "y": 0.2}, {"x": 0.5, "y": 0.5}]}]}

    admin.inspect(area, deficient_count=1, photoKeys=[key], photoMarks=marks)

    assert foreman.pull()["rows"]["tasks"][0]["photoMarks"] == marks


def test_signed_labels_survive_an_edit_of_the_point(admin, factory, area):
    start = admin.build_start(area)
    completion = admin.build_completion(start)
    factory.update(factory.load_points(area)[0], label="Renamed")

    admin.push(start, completion)

    assert factory.load_all(Inspection)[0].checklist[0]["label"] == "Point 1"


def test_inspection_of_an_area_deleted_meanwhile_is_stored(admin, factory, area):
    start = admin.build_start(area)
    factory.update(area, active=False)

    results = admin.push(start, admin.build_completion(start))

    assert results[1]["status"] == "applied"


def test_area_can_be_inspected_twice_in_one_batch(admin, factory, area):
    first, second = admin.build_start(area), admin.build_start(area)

    admin.push(first, admin.build_completion(first), second, admin.build_completion(second))

    stored_ids = {str(row.id) for row in factory.load_all(Inspection)}
    assert stored_ids == {first["inspectionId"], second["inspectionId"]}


def test_point_lists_its_distinct_notes_newest_first(admin, factory, area):
    for note in ("Dust", "Streaks", "Dust", "Limescale"):
        admin.inspect(area, deficient_count=1, note=note)

    assert factory.load_points(area)[0].recent_notes == ["Limescale", "Dust", "Streaks"]


def test_late_inspection_marks_its_report_outdated(admin, factory, property_, area, clock):
    start = admin.build_start(area)
    completion = admin.build_completion(start)
    clock.advance(days=25)
    factory.save(
        MonthlyReport(
            company_id=area.company_id, property_id=property_.id, month="2027-01", viewer_token="t"
        )
    )

    admin.push(start, completion)

    assert factory.load_all(MonthlyReport)[0].outdated is True
