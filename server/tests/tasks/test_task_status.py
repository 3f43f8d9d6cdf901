from datetime import date

import pytest

from app.models.enums import Role
from app.models.task import Task
from tests.support.phone import Phone


@pytest.fixture
def other_foreman(client, factory, company):
    return Phone(client, factory.create_member(company, Role.FOREMAN))


def pull_task(phone):
    return phone.pull()["rows"]["tasks"][0]


def reassign_task(phone, task_id, member):
    return phone.put(f"/tasks/{task_id}/foreman", {"foremanId": str(member.id)})


def test_report_with_a_photo_moves_the_task_to_review(foreman, task_id):
    foreman.report_done(task_id)

    assert pull_task(foreman)["status"] == "inReview"


def test_report_without_a_photo_is_rejected(foreman, task_id):
    change = foreman.build_change("reportTaskDone", taskId=task_id, photoKeys=[], note=None)

    assert foreman.push(change)[0]["code"] == "invalid_input"


def test_returned_task_shows_the_reason_and_keeps_its_due_date(
    site_manager, foreman, factory, task_id, clock
):
    foreman.report_done(task_id)
    clock.advance(days=2)

    site_manager.return_task(task_id, "Rim still dirty")

    [task] = factory.load_all(Task)
    assert (task.status, task.return_reason) == ("returned", "Rim still dirty")
    assert task.due_date == date(2027, 1, 14)


def test_return_with_a_blank_reason_is_rejected(site_manager, foreman, task_id):
    foreman.report_done(task_id)

    assert site_manager.return_task(task_id, "  ")["code"] == "invalid_input"


def test_history_keeps_every_attempt(site_manager, foreman, task_id):
    foreman.report_done(task_id)
    site_manager.return_task(task_id)
    foreman.report_done(task_id)
    site_manager.approve_task(task_id, attempt_count=2)

    events = [(event["kind"], len(event["photoKeys"])) for event in pull_task(foreman)["events"]]

    assert events == [
        ("assigned", 0),
        ("reported", 1),
        ("returned", 0),
        ("reported", 1),
        ("approved", 0),
    ]


def test_command_from_an_outdated_status_is_rejected_with_the_current_one(
    admin, site_manager, foreman, task_id
):
    foreman.report_done(task_id)
    admin.return_task(task_id)

    result = site_manager.approve_task(task_id)

    assert (result["code"], result["taskStatus"]) == ("task_status_changed", "returned")


def test_approval_of_an_earlier_attempt_is_rejected(admin, site_manager, foreman, task_id):
    foreman.report_done(task_id)
    admin.return_task(task_id)
    foreman.report_done(task_id)

    assert site_manager.approve_task(task_id, attempt_count=1)["code"] == "task_status_changed"


def test_foreman_cannot_approve(foreman, task_id):
    foreman.report_done(task_id)

    assert foreman.approve_task(task_id)["code"] == "forbidden"


def test_foreman_cannot_report_the_task_of_a_colleague(other_foreman, task_id):
    assert other_foreman.report_done(task_id)["code"] == "not_found"


def test_reassigned_task_reaches_the_new_foreman(site_manager, other_foreman, task_id):
    cursor = other_foreman.pull()["cursor"]

    reassign_task(site_manager, task_id, other_foreman.member)

    assert other_foreman.pull(cursor)["rows"]["tasks"][0]["id"] == task_id


def test_reassigned_task_leaves_the_previous_foreman(site_manager, foreman, other_foreman, task_id):
    cursor = foreman.pull()["cursor"]

    reassign_task(site_manager, task_id, other_foreman.member)

    page = foreman.pull(cursor)
    assert (page["reset"], page["rows"]["tasks"]) == (True, [])


def test_task_cannot_be_assigned_to_a_site_manager(admin, site_manager, task_id):
    assert reassign_task(admin, task_id, site_manager.member).status_code == 422
