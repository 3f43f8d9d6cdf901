import pytest

from app.jobs.worker import run_due_jobs
from app.models.report import MonthlyReport


def get_insights(phone, property_):
    return phone.get(f"/properties/{property_.id}/insights").raise_for_status().json()


def test_the_trend_covers_the_six_months_before_the_current_one(
    admin, property_, area, inspect_area_at
):
    inspect_area_at(area, "2026-11-10", deficient_count=2)
    inspect_area_at(area, "2026-12-10", deficient_count=1)
    inspect_area_at(area, "2027-01-05")

    trend = get_insights(admin, property_)["trend"]

    assert [(point["month"], point["rate"]) for point in trend["points"]] == [
        ("2026-07", None),
        ("2026-08", None),
        ("2026-09", None),
        ("2026-10", None),
        ("2026-11", 50.0),
        ("2026-12", 75.0),
    ]
    assert trend["change"] == 25.0


def test_the_trend_of_a_new_property_ends_with_the_current_month(
    admin, property_, area, inspect_area_at
):
    inspect_area_at(area, "2027-01-01T00:30", deficient_count=1)

    trend = get_insights(admin, property_)["trend"]

    assert trend["points"][-1] == {"month": "2027-01", "rate": 75.0}
    assert len(trend["points"]) == 6
    assert trend["change"] is None


def test_the_target_rate_is_included(admin, factory, property_):
    factory.update(property_, target_rate=95)

    assert get_insights(admin, property_)["targetRate"] == 95


def test_recurring_defects_count_the_last_four_inspections(admin, property_, area, inspect_area_at):
    for month, deficient_count in [("08", 4), ("09", 3), ("10", 0), ("11", 1), ("12", 2)]:
        inspect_area_at(area, f"2026-{month}-10", deficient_count)

    defects = get_insights(admin, property_)["recurringDefects"]

    assert [(d["pointLabel"], d["deficientCount"], len(d["results"])) for d in defects] == [
        ("Point 1", 3, 4),
        ("Point 2", 2, 4),
    ]


def test_a_recurring_defect_lists_its_photos_newest_first(admin, property_, area, inspect_area_at):
    older_id = inspect_area_at(area, "2026-11-10", deficient_count=1)
    newer_id = inspect_area_at(area, "2026-12-10", deficient_count=1)

    results = get_insights(admin, property_)["recurringDefects"][0]["results"]

    assert [(r["inspectionId"], len(r["photoKeys"])) for r in results] == [
        (newer_id, 1),
        (older_id, 1),
    ]


def test_an_inspection_in_progress_does_not_count(admin, property_, area, inspect_area_at):
    inspect_area_at(area, "2026-12-10", deficient_count=1)
    start = admin.build_start(area)
    admin.push(start, admin.build_rating(start, 0, "deficient"))

    assert get_insights(admin, property_)["recurringDefects"] == []


def test_a_deleted_point_does_not_recur(admin, factory, property_, area, inspect_area_at):
    inspect_area_at(area, "2026-11-10", deficient_count=1)
    inspect_area_at(area, "2026-12-10", deficient_count=1)
    factory.update(factory.load_points(area)[0], active=False)

    assert get_insights(admin, property_)["recurringDefects"] == []


@pytest.mark.parametrize(
    ("caller", "expected_status"),
    [
        ("site_manager", 200),
        ("unassigned_site_manager", 404),
        ("other_company_admin", 404),
        ("foreman", 403),
    ],
)
def test_only_managers_of_the_property_see_its_insights(
    request, property_, caller, expected_status
):
    response = request.getfixturevalue(caller).get(f"/properties/{property_.id}/insights")

    assert response.status_code == expected_status


def test_the_trend_equals_the_rates_of_the_reports(
    resources, factory, admin, property_, area, inspect_area_at
):
    larger_area = factory.create_area(property_, point_count=12)
    inspect_area_at(area, "2026-11-30T23:30", deficient_count=1)
    inspect_area_at(area, "2026-12-01T00:30", deficient_count=2)
    inspect_area_at(larger_area, "2026-12-10", deficient_count=1)
    run_due_jobs(resources)

    points = get_insights(admin, property_)["trend"]["points"]

    chart_rates = {point["month"]: point["rate"] for point in points[-2:]}
    report_rates = {item.month: item.compliance_rate for item in factory.load_all(MonthlyReport)}
    assert chart_rates == report_rates == {"2026-11": 75.0, "2026-12": 81.3}
