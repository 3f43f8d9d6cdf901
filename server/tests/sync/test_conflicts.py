from datetime import timedelta

import pytest

from app.models.inspection import Inspection, Rating


@pytest.fixture
def start(site_manager, area):
    """The change with which `site_manager` started the area's running inspection."""
    change = site_manager.build_start(area)
    site_manager.push(change)
    return change


def build_discard(phone, start):
    return phone.build_change("discardInspection", inspectionId=start["inspectionId"])


def test_second_start_joins_the_running_inspection(admin, area, start):
    result = admin.push(admin.build_start(area))[0]

    assert result["inspectionId"] == start["inspectionId"]


def test_joined_phone_keeps_rating_under_its_own_id(admin, factory, area, start):
    joining_start = admin.build_start(area)
    admin.push(joining_start)

    admin.push(admin.build_rating(joining_start, 0))

    assert str(factory.load_all(Rating)[0].inspection_id) == start["inspectionId"]


def test_joining_appends_points_that_the_first_phone_lacked(admin, site_manager, factory, area):
    outdated_start = site_manager.build_start(area)
    outdated_start["checklist"].pop()
    site_manager.push(outdated_start)

    admin.push(admin.build_start(area))

    assert len(factory.load_all(Inspection)[0].checklist) == 4


def test_newest_rating_wins_when_it_arrives_first(admin, site_manager, factory, start, clock):
    older = site_manager.build_rating(start, 0, "ok")
    clock.advance(minutes=1)
    admin.push(admin.build_rating(start, 0, "deficient"))

    site_manager.push(older)

    assert factory.load_all(Rating)[0].result == "deficient"


def test_newest_rating_wins_within_one_batch(admin, factory, start, clock):
    older = admin.build_rating(start, 0, "ok")
    clock.advance(minutes=1)

    admin.push(admin.build_rating(start, 0, "deficient"), older)

    assert factory.load_all(Rating)[0].result == "deficient"


def test_later_correction_beats_a_clock_that_runs_a_day_fast(
    admin, site_manager, factory, start, clock
):
    tomorrow = (clock.now + timedelta(days=1)).isoformat()
    site_manager.push(site_manager.build_rating(start, 0, "ok", ratedAt=tomorrow))
    clock.advance(minutes=1)

    admin.push(admin.build_rating(start, 0, "deficient"))

    assert factory.load_all(Rating)[0].result == "deficient"


def test_rating_after_completion_is_rejected(admin, site_manager, start):
    site_manager.push(site_manager.build_completion(start))

    assert admin.push(admin.build_rating(start, 0))[0]["code"] == "inspection_completed"


def test_second_signed_completion_becomes_its_own_inspection(admin, site_manager, factory, start):
    site_manager.push(site_manager.build_completion(start))

    admin.push(admin.build_completion(start, [admin.build_rating(start, 0, "deficient")]))

    counts = {row.inspector_id: row.deficient_count for row in factory.load_all(Inspection)}
    assert counts == {site_manager.member.id: 0, admin.member.id: 1}


def test_completion_of_a_discarded_inspection_is_stored(admin, site_manager, factory, start):
    site_manager.push(build_discard(site_manager, start))

    admin.push(admin.build_completion(start))

    assert [row.status for row in factory.load_all(Inspection)] == ["completed"]


def test_rating_that_the_signer_never_saw_moves_to_a_new_inspection(
    admin, site_manager, factory, start, clock
):
    completion = site_manager.build_completion(start)
    clock.advance(minutes=1)
    admin.push(admin.build_rating(start, 0, "deficient"))

    site_manager.push(completion)

    [defect] = factory.load_all(Rating, Rating.result == "deficient")
    [running] = factory.load_all(Inspection, Inspection.status == "inProgress")
    assert (defect.inspection_id, running.inspector_id) == (running.id, admin.member.id)


def test_discard_erases_the_inspection_and_its_ratings(site_manager, factory, start):
    site_manager.push(site_manager.build_rating(start, 0), build_discard(site_manager, start))

    assert factory.load_all(Inspection) == factory.load_all(Rating) == []


def test_area_can_be_restarted_in_the_batch_that_discards_it(site_manager, factory, area):
    first, second = site_manager.build_start(area), site_manager.build_start(area)

    site_manager.push(first, build_discard(site_manager, first), second)

    assert [str(row.id) for row in factory.load_all(Inspection)] == [second["inspectionId"]]


def test_discard_keeps_the_ratings_of_a_colleague(admin, site_manager, factory, start):
    admin.push(admin.build_rating(start, 1))

    site_manager.push(site_manager.build_rating(start, 0), build_discard(site_manager, start))

    assert [row.rated_by_id for row in factory.load_all(Rating)] == [admin.member.id]
    assert factory.load_all(Inspection)[0].inspector_id == admin.member.id


def test_site_manager_cannot_discard_the_inspection_of_another(admin, site_manager, area):
    start = admin.build_start(area)
    admin.push(start)

    assert site_manager.push(build_discard(site_manager, start))[0]["code"] == "forbidden"


def test_signed_inspection_cannot_be_discarded(site_manager, start):
    results = site_manager.push(
        site_manager.build_completion(start), build_discard(site_manager, start)
    )

    assert results[1]["code"] == "inspection_completed"


def test_rating_after_a_discard_is_rejected(admin, site_manager, start):
    site_manager.push(build_discard(site_manager, start))

    assert admin.push(admin.build_rating(start, 0))[0]["code"] == "inspection_discarded"
