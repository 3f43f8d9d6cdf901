from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

from app.models.inspection import Inspection, Rating
from app.models.task import Task
from app.schemas.changes import MAX_BATCH_SIZE


def get_outcomes(results):
    return [result.get("code", result["status"]) for result in results]


def test_retry_after_a_lost_response_gets_the_same_answer(admin, area):
    start = admin.build_start(area)
    changes = [start, admin.build_rating(start, 0), admin.build_completion(start)]

    first_results = admin.push(*changes)

    assert admin.push(*changes) == first_results


def test_change_repeated_within_a_batch_is_applied_once(admin, factory, area):
    start = admin.build_start(area)
    completion = admin.build_completion(start)

    admin.push(start, completion, completion)

    assert len(factory.load_all(Inspection)) == 1


def test_simultaneous_pushes_of_one_completion_create_one_task(admin, factory, area):
    start = admin.build_start(area)
    completion = admin.build_completion(start, [admin.build_rating(start, 0, "deficient")])

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(lambda _: admin.push(start, completion), range(8)))

    assert len(factory.load_all(Task)) == 1


def test_hundred_concurrent_clients_are_all_served(admin, area):
    start = admin.build_start(area)
    admin.push(start)

    with ThreadPoolExecutor(100) as executor:
        results = executor.map(lambda _: admin.push(admin.build_rating(start, 0))[0], range(100))

    assert set(get_outcomes(results)) == {"applied"}


def test_malformed_change_is_rejected_alone(admin, area):
    start = admin.build_start(area)
    malformed = admin.build_rating(start, 0, "excellent")

    results = admin.push(start, malformed, admin.build_rating(start, 1))

    assert get_outcomes(results) == ["applied", "invalid_input", "applied"]


def test_defect_without_photo_or_note_is_rejected(admin, area):
    start = admin.build_start(area)

    results = admin.push(start, admin.build_rating(start, 0, "deficient", note=None))

    assert results[1]["code"] == "invalid_input"


def test_rating_of_a_point_outside_the_checklist_is_rejected(admin, area):
    start = admin.build_start(area)

    results = admin.push(start, admin.build_rating(start, 0, pointId=str(uuid4())))

    assert results[1]["code"] == "invalid_input"


def test_note_with_a_nul_character_is_stored_without_it(admin, factory, area):
    start = admin.build_start(area)

    admin.push(start, admin.build_rating(start, 0, "deficient", note="Kalk\0 🚰"))

    assert factory.load_all(Rating)[0].note == "Kalk 🚰"


def test_oversized_batch_is_refused(admin):
    changes = [{"id": str(uuid4())} for _ in range(MAX_BATCH_SIZE + 1)]

    response = admin.post("/sync", {"changes": changes})

    assert (response.status_code, response.json()["fields"]) == (422, ["changes"])


def test_change_without_its_upload_is_deferred_with_its_successors(admin, factory, area, property_):
    start = admin.build_start(area)
    defect = admin.build_rating(start, 0, "deficient", photoKeys=[str(uuid4())])
    unrelated_start = admin.build_start(factory.create_area(property_))

    results = admin.push(start, defect, admin.build_rating(start, 1), unrelated_start)

    assert get_outcomes(results) == [
        "applied",
        "media_missing",
        "earlier_change_deferred",
        "applied",
    ]
    assert results[1]["missingMediaKeys"] == defect["photoKeys"]


def test_deferred_change_is_applied_once_its_upload_arrives(admin, area):
    start = admin.build_start(area)
    key = str(uuid4())
    defect = admin.build_rating(start, 0, "deficient", photoKeys=[key])
    admin.push(start, defect)
    admin.upload(key=key)

    assert admin.push(defect)[0]["status"] == "applied"


def test_work_recorded_before_the_trial_ended_still_syncs(admin, factory, company, area, clock):
    factory.update(company, activated_at=None, trial_ends_at=clock.now + timedelta(hours=1))
    start = admin.build_start(area)
    clock.advance(days=3)

    assert admin.push(start)[0]["status"] == "applied"


def test_work_recorded_after_the_trial_waits_for_activation(admin, factory, company, area, clock):
    factory.update(company, activated_at=None)
    start = admin.build_start(area)
    results = admin.push(start)

    factory.update(company, activated_at=clock.now)

    assert get_outcomes(results + admin.push(start)) == ["trial_expired", "applied"]


def test_foreman_cannot_inspect(foreman, area):
    assert foreman.push(foreman.build_start(area))[0]["code"] == "forbidden"


def test_unassigned_site_manager_cannot_start(unassigned_site_manager, area):
    start = unassigned_site_manager.build_start(area)

    assert unassigned_site_manager.push(start)[0]["code"] == "not_found"


def test_other_company_cannot_change_an_inspection(admin, other_company_admin, area):
    start = admin.build_start(area)
    admin.push(start)

    results = other_company_admin.push(
        other_company_admin.build_rating(start, 0),
        other_company_admin.build_completion(start),
        other_company_admin.build_change("discardInspection", inspectionId=start["inspectionId"]),
    )

    assert get_outcomes(results) == ["not_found"] * 3
