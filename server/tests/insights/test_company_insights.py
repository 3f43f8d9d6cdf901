import pytest


def get_insights(phone, month="2026-12"):
    return phone.get("/insights", month=month).raise_for_status().json()


@pytest.fixture
def clinic_area(factory, company):
    """An area of 10 points, in a property that `site_manager` is not assigned to."""
    return factory.create_area(factory.create_property(company, name="Clinic"), point_count=10)


def test_properties_are_ranked_by_rate(admin, factory, company, area, clinic_area, inspect_area_at):
    factory.create_property(company, name="Annex")
    inspect_area_at(area, "2026-11-10", deficient_count=2)
    inspect_area_at(area, "2026-12-10", deficient_count=0)
    inspect_area_at(clinic_area, "2026-12-10", deficient_count=10)

    rankings = get_insights(admin)["properties"]

    assert [(item["name"], item["rate"], item["change"]) for item in rankings] == [
        ("Hansa Tower", 100.0, 50.0),
        ("Clinic", 0.0, None),
        ("Annex", None, None),
    ]


def test_the_company_rate_pools_the_ratings(admin, area, clinic_area, inspect_area_at):
    inspect_area_at(area, "2026-12-10", deficient_count=2)
    inspect_area_at(clinic_area, "2026-12-10")

    assert get_insights(admin)["trend"]["points"][-1] == {"month": "2026-12", "rate": 85.7}


def test_a_site_manager_sees_only_assigned_properties(
    site_manager, area, clinic_area, inspect_area_at
):
    inspect_area_at(area, "2026-12-10")
    inspect_area_at(clinic_area, "2026-12-10", deficient_count=1)

    insights = get_insights(site_manager)

    assert [item["name"] for item in insights["properties"]] == ["Hansa Tower"]
    assert insights["trend"]["points"][-1]["rate"] == 100.0
    assert insights["coverage"]["areaCount"] == 1
    assert insights["rework"]["taskCount"] == 0


def test_another_company_sees_nothing(other_company_admin, area, inspect_area_at):
    inspect_area_at(area, "2026-12-10")

    insights = get_insights(other_company_admin)

    assert insights["properties"] == []
    assert insights["trend"]["points"][-1]["rate"] is None


def test_a_foreman_is_refused(foreman):
    assert foreman.get("/insights", month="2026-12").status_code == 403


def test_a_malformed_month_is_refused(admin):
    assert admin.get("/insights", month="2026-13").status_code == 422


def test_coverage_counts_active_areas_with_points(
    admin, factory, property_, area, clinic_area, inspect_area_at
):
    factory.create_area(property_, point_count=0)
    factory.create_area(property_, active=False)
    inspect_area_at(clinic_area, "2026-12-31T23:30")
    inspect_area_at(area, "2027-01-01T00:30")
    inspect_area_at(area, "2027-01-05")

    coverage = get_insights(admin)["coverage"]

    assert coverage == {"month": "2027-01", "areaCount": 2, "inspectedCount": 1}


# The task of `task_id` is due on Thursday, which ends 38 hours after the clock's time.
@pytest.mark.parametrize(("delay_hours", "expected_rate"), [(37.9, 100.0), (38.1, 0.0)])
def test_rework_is_on_time_until_the_due_date_ends_in_berlin(
    admin, foreman, clock, task_id, delay_hours, expected_rate
):
    clock.advance(hours=delay_hours)
    foreman.report_done(task_id)

    assert get_insights(admin, "2027-01")["rework"]["onTimeRate"] == expected_rate


def test_an_open_task_does_not_count_before_it_is_overdue(admin, task_id):
    rework = get_insights(admin, "2027-01")["rework"]

    assert rework == {"taskCount": 0, "onTimeCount": 0, "onTimeRate": None}


def test_a_returned_task_that_is_overdue_counts_as_late(admin, foreman, clock, task_id):
    foreman.report_done(task_id)
    admin.return_task(task_id)
    clock.advance(days=2)

    rework = get_insights(admin, "2027-01")["rework"]

    assert rework == {"taskCount": 1, "onTimeCount": 0, "onTimeRate": 0.0}
