from datetime import date

import pytest

from app.models.enums import Locale
from app.services.administration.holiday_regions import REGIONS, compute_public_holidays
from app.services.administration.holidays import extend_public_holidays
from tests.administration.support import build_creation, pull_rows
from tests.support.responses import get_error


def choose_region(admin, region):
    return admin.put("/company/holiday-region", {"region": region})


def pull_holidays(admin):
    return {row["date"]: row for row in pull_rows(admin, "holidays")}


def test_added_holiday_delays_the_due_date(admin, area):
    admin.post("/holidays", build_creation(date="2027-01-14"))

    admin.inspect(area, deficient_count=1)

    assert pull_rows(admin, "tasks")[0]["dueDate"] == "2027-01-15"


def test_day_cannot_be_added_twice(admin):
    admin.post("/holidays", build_creation(date="2027-12-24"))

    response = admin.post("/holidays", build_creation(date="2027-12-24"))

    assert get_error(response) == (409, "duplicate")


def test_region_adds_this_year_and_the_next(admin):
    choose_region(admin, "DE-HH")

    holidays = pull_holidays(admin)
    assert holidays["2027-10-31"]["name"] == "Reformation Day"
    assert {day[:4] for day in holidays} == {"2027", "2028"}


def test_new_region_replaces_only_regional_holidays(admin):
    admin.post("/holidays", build_creation(date="2027-12-25", name="Own"))
    choose_region(admin, "DE-HH")

    choose_region(admin, "DE-BY").raise_for_status()

    holidays = pull_holidays(admin)
    assert {"2027-01-01", "2027-01-06"} <= holidays.keys()
    assert "2027-10-31" not in holidays
    assert holidays["2027-12-25"]["name"] == "Own"


def test_no_region_removes_the_regional_holidays(admin):
    choose_region(admin, "AT")

    choose_region(admin, None)

    assert pull_holidays(admin) == {}


def test_next_year_is_added_and_a_removed_day_stays_removed(admin, resources, clock):
    choose_region(admin, "DE-HH")
    admin.delete(f"/holidays/{pull_holidays(admin)['2028-10-31']['id']}")
    choose_region(admin, "DE-HH")

    clock.advance(days=365)
    extend_public_holidays(resources)
    extend_public_holidays(resources)

    holidays = pull_holidays(admin)
    assert "2029-10-31" in holidays
    assert "2028-10-31" not in holidays


def test_unknown_region_is_refused(admin):
    assert choose_region(admin, "FR").json()["fields"] == ["region"]


def test_regions_are_the_states_austria_and_the_cantons(admin):
    countries = [region["country"] for region in admin.get("/holiday-regions").json()]

    assert countries == ["DE"] * 16 + ["AT"] + ["CH"] * 26


@pytest.mark.parametrize("locale", Locale)
def test_every_region_is_known_to_the_library(locale):
    for region in REGIONS:
        assert date(2027, 12, 25) in compute_public_holidays(region.code, range(2027, 2028), locale)


def test_new_company_language_renames_only_regional_holidays(admin):
    admin.post("/holidays", build_creation(date="2027-12-25", name="Own"))
    choose_region(admin, "DE-HH")

    admin.patch("/company", {"locale": "de"})

    holidays = pull_holidays(admin)
    assert [holidays[day]["name"] for day in ("2027-03-26", "2027-12-25")] == ["Karfreitag", "Own"]
