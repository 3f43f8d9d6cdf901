"""The app runs the same tables."""

import json
from datetime import date, datetime
from pathlib import Path

import pytest

from app.services.calendar import compute_due_date, get_berlin_month
from app.services.compliance import compute_compliance_rate


def load_cases(name):
    return json.loads((Path(__file__).parents[3] / "test" / "cases" / name).read_text())


@pytest.mark.parametrize("case", load_cases("due-dates.json"), ids=lambda case: case["name"])
def test_due_date(case):
    holidays = {date.fromisoformat(day) for day in case["holidays"]}

    due_date = compute_due_date(datetime.fromisoformat(case["completedAt"]), holidays)

    assert due_date.isoformat() == case["dueDate"]


@pytest.mark.parametrize("case", load_cases("compliance-rates.json"))
def test_compliance_rate(case):
    assert compute_compliance_rate(case["okCount"], case["deficientCount"]) == case["rate"]


@pytest.mark.parametrize(
    ("instant", "month"), [("2027-01-31T23:30:00Z", "2027-02"), ("2027-06-30T22:30:00Z", "2027-07")]
)
def test_half_past_midnight_in_berlin_counts_in_the_new_month(instant, month):
    assert get_berlin_month(datetime.fromisoformat(instant)) == month
