from uuid import uuid4

import pytest

from tests.administration.support import build_creation, pull_checklists, pull_row, pull_rows
from tests.support.responses import get_error

POINT_LABELS = ["Point 1", "Point 2", "Point 3", "Point 4"]


@pytest.fixture
def import_areas(site_manager, property_):
    return lambda *areas: site_manager.post(f"/properties/{property_.id}/import", {"areas": areas})


def test_retried_creation_adds_one_area_with_its_points(site_manager, property_):
    creation = build_creation(name="Kitchen", kind="kitchen", labels=["Sink", "Floor"])

    for _ in range(2):
        site_manager.post(f"/properties/{property_.id}/areas", creation).raise_for_status()

    assert pull_checklists(site_manager) == {"Kitchen": ["Sink", "Floor"]}


def test_area_is_renamed_and_keeps_its_kind(site_manager, area):
    site_manager.patch(f"/areas/{area.id}", {"name": "WC"})

    row = pull_row(site_manager, "areas", area.id)
    assert (row["name"], row["kind"]) == ("WC", "restroom")


def test_duplicate_copies_the_active_points(site_manager, factory, area):
    site_manager.delete(f"/points/{factory.load_points(area)[0].id}")

    site_manager.post(f"/areas/{area.id}/duplicate", build_creation(name="Copy"))

    assert pull_checklists(site_manager)["Copy"] == POINT_LABELS[1:]


def test_template_appends_only_missing_labels(site_manager, area):
    site_manager.post(f"/areas/{area.id}/apply-template", {"labels": ["point  2", "Mirror"]})

    assert pull_checklists(site_manager) == {"Restroom": [*POINT_LABELS, "Mirror"]}


def test_retried_creation_adds_one_point(site_manager, area):
    creation = build_creation(label="Mirror")

    for _ in range(2):
        site_manager.post(f"/areas/{area.id}/points", creation).raise_for_status()

    assert pull_checklists(site_manager) == {"Restroom": [*POINT_LABELS, "Mirror"]}


def test_outdated_point_order_loses_no_point(site_manager, factory, area):
    first, _, third, _ = factory.load_points(area)
    ids = [str(third.id), str(uuid4()), str(first.id)]

    site_manager.put(f"/areas/{area.id}/point-order", {"ids": ids})

    assert pull_checklists(site_manager)["Restroom"] == ["Point 3", "Point 1", "Point 2", "Point 4"]


def test_areas_are_reordered(site_manager, factory, property_, area):
    lobby = factory.create_area(property_, name="Lobby", sort_index=1)

    site_manager.put(f"/properties/{property_.id}/area-order", {"ids": [str(lobby.id)]})

    assert list(pull_checklists(site_manager)) == ["Lobby", "Restroom"]


def test_point_is_renamed(site_manager, factory, area):
    site_manager.patch(f"/points/{factory.load_points(area)[0].id}", {"label": "Changed"})

    assert pull_checklists(site_manager)["Restroom"][0] == "Changed"


def test_area_is_deleted(site_manager, area):
    site_manager.delete(f"/areas/{area.id}")

    assert pull_checklists(site_manager) == {}


def test_edits_leave_the_wording_of_old_tasks(site_manager, factory, area, task_id):
    point = factory.load_points(area)[0]

    site_manager.patch(f"/points/{point.id}", {"label": "Changed"}).raise_for_status()
    site_manager.delete(f"/areas/{area.id}").raise_for_status()

    task = pull_row(site_manager, "tasks", task_id)
    assert (task["areaName"], task["pointLabel"]) == ("Restroom", "Point 1")


def test_second_save_replaces_the_template(admin):
    path = f"/templates/{uuid4()}"
    admin.put(path, {"name": "Ward", "kind": "other", "items": ["Bed"]})

    admin.put(path, {"name": "Ward", "kind": "other", "items": ["Bed", "Rail"]})

    assert [row["items"] for row in pull_rows(admin, "templates")] == [["Bed", "Rail"]]


def test_template_is_deleted(admin):
    path = f"/templates/{uuid4()}"
    admin.put(path, {"name": "Ward", "kind": "other", "items": ["Bed"]}).raise_for_status()

    admin.delete(path)

    assert pull_rows(admin, "templates") == []


def test_import_merges_into_areas_of_the_same_name(site_manager, area, import_areas):
    result = import_areas(
        {"name": "RESTROOM", "kind": "office", "points": ["point 1", "Mirror"]},
        {"name": "Küche", "kind": "kitchen", "points": ["Sink"]},
        {"name": "Ku\u0308che", "points": ["Floor", "sink"]},
    ).json()

    assert result == {"createdAreaCount": 1, "createdPointCount": 3, "skippedPointCount": 2}
    assert pull_checklists(site_manager) == {
        "Restroom": [*POINT_LABELS, "Mirror"],
        "Küche": ["Sink", "Floor"],
    }


def test_importing_twice_adds_nothing(import_areas):
    lobby = {"name": "Lobby", "points": [f"Row {index}" for index in range(500)]}
    assert import_areas(lobby).json()["createdPointCount"] == 500

    result = import_areas(lobby).json()

    assert result == {"createdAreaCount": 0, "createdPointCount": 0, "skippedPointCount": 500}


@pytest.mark.parametrize(
    ("labels", "expected"),
    [
        ([" "], (422, "invalid_input")),
        ([f"Row {index}" for index in range(500)], (422, "invalid_input")),
        ([f"Row {index}" for index in range(497)], (409, "limit_exceeded")),
    ],
    ids=["blank label", "over 500 rows", "area over 500 points"],
)
def test_refused_import_adds_nothing(site_manager, area, import_areas, labels, expected):
    response = import_areas(
        {"name": "Lobby", "points": ["Floor"]}, {"name": "Restroom", "points": labels}
    )

    assert get_error(response) == expected
    assert pull_checklists(site_manager) == {"Restroom": POINT_LABELS}
