from app.models.member import Member
from tests.administration.support import pull_row, pull_rows


def test_account_is_erased_from_the_server_and_other_phones(
    admin, site_manager, factory, property_
):
    cursor = admin.pull()["cursor"]

    site_manager.delete("/me").raise_for_status()

    rows = admin.pull(cursor)["rows"]
    assert rows["tombstones"] == [{"entity": "members", "rowId": str(site_manager.member.id)}]
    assert rows["properties"][0]["siteManagerIds"] == []
    assert factory.load_all(Member, Member.id == site_manager.member.id) == []
    assert site_manager.get("/sync").status_code == 401


def test_only_signed_inspections_keep_the_name(admin, site_manager, area):
    site_manager.inspect(area)
    site_manager.push(site_manager.build_start(area))

    site_manager.delete("/me").raise_for_status()

    names = {row["status"]: row["inspectorName"] for row in pull_rows(admin, "inspections")}
    assert names == {"completed": site_manager.member.name, "inProgress": "Deleted account"}


def test_foreman_rework_stays_without_their_name(admin, foreman, task_id):
    foreman.report_done(task_id)
    admin.approve_task(task_id)
    cursor = admin.pull()["cursor"]

    foreman.delete("/me").raise_for_status()

    [task] = admin.pull(cursor)["rows"]["tasks"]
    names = [event["memberName"] for event in task["events"]]
    assert names == ["Deleted account", "Deleted account", admin.member.name]
    assert (task["foremanId"], len(task["donePhotoKeys"])) == (None, 1)


def test_open_tasks_of_a_deleted_foreman_become_unassigned(admin, foreman, task_id):
    foreman.delete("/me").raise_for_status()

    assert pull_row(admin, "tasks", task_id)["foremanId"] is None
