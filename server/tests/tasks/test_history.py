from app.services import history


def test_inspection_pages_run_from_newest_to_oldest(admin, area, clock, monkeypatch):
    monkeypatch.setattr(history, "PAGE_SIZE", 2)
    inspection_ids = []
    for _ in range(3):
        inspection_ids.insert(0, admin.inspect(area))
        clock.advance(days=40)
    path = f"/properties/{area.property_id}/inspections"

    first = admin.get(path).json()
    second = admin.get(path, cursor=first["nextCursor"]).json()

    assert [item["id"] for item in first["items"] + second["items"]] == inspection_ids
    assert second["nextCursor"] is None


def test_inspection_detail_holds_its_ratings_and_tasks(admin, area):
    detail = admin.get(f"/inspections/{admin.inspect(area, deficient_count=1)}").json()

    assert (len(detail["ratings"]), len(detail["tasks"])) == (4, 1)


def test_foreman_finds_a_task_approved_months_ago(admin, foreman, task_id, clock):
    foreman.report_done(task_id)
    admin.approve_task(task_id)
    clock.advance(days=100)

    assert [item["id"] for item in foreman.get("/tasks").json()["items"]] == [task_id]


def test_approved_tasks_are_limited_to_assigned_properties(
    admin, foreman, unassigned_site_manager, task_id
):
    foreman.report_done(task_id)
    admin.approve_task(task_id)

    assert unassigned_site_manager.get("/tasks").json()["items"] == []
