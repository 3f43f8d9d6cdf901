from concurrent.futures import ThreadPoolExecutor

import pytest

from app.models.enums import Role
from app.schemas.pull import PullResponse
from app.services.sync import pull
from tests.support.phone import Phone


def pull_all_pages(phone, since=None):
    pages = [phone.pull(since)]
    while pages[-1]["hasMore"]:
        pages.append(phone.pull(pages[-1]["cursor"]))
    return pages


def get_ids(pages, entity):
    return [row["id"] for page in pages for row in page["rows"][entity]]


def get_filled_entities(page):
    return {name for name, rows in page["rows"].items() if rows}


def test_response_matches_its_published_schema(admin, foreman, task_id):
    foreman.report_done(task_id)

    page = PullResponse.model_validate(admin.pull())

    assert [event.kind for event in page.rows.tasks[0].events] == ["assigned", "reported"]


def test_pull_without_changes_is_empty(admin, area):
    page = admin.pull(admin.pull()["cursor"])

    assert get_filled_entities(page) == set()
    assert page["reset"] is False


def test_pull_returns_only_rows_changed_since_the_cursor(admin, factory, area):
    cursor = admin.pull()["cursor"]
    factory.update(area, name="Lobby")

    page = admin.pull(cursor)

    assert get_filled_entities(page) == {"areas"}


def test_pages_hold_every_row_once(admin, factory, property_, monkeypatch):
    area = factory.create_area(property_, point_count=11)
    monkeypatch.setattr(pull, "PAGE_SIZE", 4)

    point_ids = get_ids(pull_all_pages(admin), "points")

    assert sorted(point_ids) == sorted(str(point.id) for point in factory.load_points(area))


def test_row_changed_between_pages_arrives_with_the_next_pull(admin, factory, area, monkeypatch):
    monkeypatch.setattr(pull, "PAGE_SIZE", 2)
    first_page = admin.pull()
    factory.update(area, name="Lobby")
    last_page = pull_all_pages(admin, first_page["cursor"])[-1]

    page = admin.pull(last_page["cursor"])

    assert [row["name"] for row in page["rows"]["areas"]] == ["Lobby"]


def test_pulls_during_concurrent_writes_miss_no_row(admin, factory, property_):
    pages = [admin.pull()]
    with ThreadPoolExecutor(6) as executor:
        writes = [executor.submit(factory.create_area, property_, 1) for _ in range(90)]
        while not all(write.done() for write in writes):
            pages.append(admin.pull(pages[-1]["cursor"]))
    pages.append(admin.pull(pages[-1]["cursor"]))

    assert set(get_ids(pages, "areas")) == {str(write.result().id) for write in writes}


def test_erased_row_leaves_a_tombstone(admin, area):
    start = admin.build_start(area)
    admin.push(start)
    cursor = admin.pull()["cursor"]
    admin.push(admin.build_change("discardInspection", inspectionId=start["inspectionId"]))

    tombstones = admin.pull(cursor)["rows"]["tombstones"]

    assert tombstones == [{"entity": "inspections", "rowId": start["inspectionId"]}]


def test_other_company_receives_only_its_own_member(other_company_admin, task_id):
    page = other_company_admin.pull()

    assert get_filled_entities(page) == {"members"}
    assert get_ids([page], "members") == [str(other_company_admin.member.id)]


def test_unassigned_site_manager_receives_no_property_data(unassigned_site_manager, task_id):
    assert get_filled_entities(unassigned_site_manager.pull()) == {"members"}


def test_foreman_receives_own_tasks_and_own_member_row(foreman, task_id):
    page = foreman.pull()

    assert get_filled_entities(page) == {"members", "tasks"}
    assert get_ids([page], "members") == [str(foreman.member.id)]


def test_foreman_receives_no_task_of_a_colleague(client, factory, company, task_id):
    colleague = Phone(client, factory.create_member(company, Role.FOREMAN))

    assert colleague.pull()["rows"]["tasks"] == []


def test_newly_assigned_site_manager_receives_existing_rows(
    unassigned_site_manager, factory, property_, task_id
):
    member = unassigned_site_manager.member
    cursor = unassigned_site_manager.pull()["cursor"]
    factory.update(property_, site_manager_ids=[member.id])
    factory.update(member, access_version=1)

    page = unassigned_site_manager.pull(cursor)

    assert page["reset"] is True
    assert get_ids([page], "tasks") == [task_id]


@pytest.mark.parametrize("since", ["2027-01-13T09:00:00Z", "äöü", "e30="])
def test_unreadable_cursor_starts_a_full_load(admin, since):
    assert admin.pull(since)["reset"] is True


def test_cursor_ahead_of_the_database_starts_a_full_load(admin, factory, company, area):
    cursor = admin.pull()["cursor"]
    factory.update(company, revision=1)

    assert admin.pull(cursor)["reset"] is True


def test_full_load_keeps_only_the_latest_inspection_of_earlier_months(admin, area, clock):
    admin.inspect(area)
    clock.advance(days=1)
    latest_id = admin.inspect(area)
    clock.advance(days=60)

    page = admin.pull()

    assert get_ids([page], "inspections") == [latest_id]
    assert {rating["inspectionId"] for rating in page["rows"]["ratings"]} == {latest_id}


def test_full_load_keeps_old_unfinished_tasks(foreman, task_id, clock):
    clock.advance(days=90)

    assert get_ids([foreman.pull()], "tasks") == [task_id]


def test_full_load_omits_tasks_approved_in_earlier_months(admin, foreman, task_id, clock):
    foreman.report_done(task_id)
    admin.approve_task(task_id)
    clock.advance(days=30)

    assert foreman.pull()["rows"]["tasks"] == []
