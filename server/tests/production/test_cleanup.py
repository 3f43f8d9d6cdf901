from concurrent.futures import ThreadPoolExecutor, wait
from unittest.mock import patch

from app.errors import UpstreamError
from app.models.auth import LoginCode, RateCounter
from app.models.company import PendingDeletion
from app.models.media import Media
from app.services.cleanup import run_cleanup
from tests.support.images import create_image_bytes


def test_unreferenced_upload_is_erased_after_90_days(admin, resources, factory, clock, tmp_path):
    admin.upload()

    clock.advance(days=91)
    run_cleanup(resources)

    assert (factory.load_all(Media), factory.load_all(PendingDeletion)) == ([], [])
    assert list(tmp_path.rglob("*.jpeg")) == []


def test_phone_that_was_offline_for_two_months_syncs(site_manager, area, resources, clock):
    start = site_manager.build_start(area)
    defect = site_manager.build_rating(start, 0, "deficient", photoKeys=[site_manager.upload()])
    completion = site_manager.build_completion(start, [defect])

    clock.advance(days=62)
    run_cleanup(resources)

    assert [result["status"] for result in site_manager.push(start, completion)] == ["applied"] * 2


def test_referenced_uploads_stay(admin, foreman, area, task_id, resources, factory, clock):
    foreman.report_done(task_id)
    admin.return_task(task_id)
    foreman.report_done(task_id)
    admin.patch("/company", {"logoKey": admin.upload("logo")})
    start = admin.build_start(area)
    contact = {"contactName": "Ms Weber", "contactSignatureKey": admin.upload("signature")}
    admin.push(start, admin.build_completion(start, **contact))
    upload_count = len(factory.load_all(Media))

    clock.advance(days=400)
    run_cleanup(resources)

    assert len(factory.load_all(Media)) == upload_count == 7


def test_uploads_wait_for_the_activation_of_an_expired_trial(
    admin, company, resources, factory, clock
):
    factory.update(company, activated_at=None)
    admin.upload()

    clock.advance(days=400)
    run_cleanup(resources)

    assert len(factory.load_all(Media)) == 1


def test_key_that_was_uploaded_again_keeps_its_objects(client, admin, resources, clock):
    key = admin.upload()
    clock.advance(days=91)
    with patch.object(resources.media_store, "delete_prefix", side_effect=UpstreamError("down")):
        run_cleanup(resources)

    admin.post_media(create_image_bytes(), key=key)
    run_cleanup(resources)

    assert client.get(admin.get(f"/media/{key}").json()["url"]).is_success


def test_upload_during_the_erasure_of_its_key_keeps_its_objects(client, admin, resources, clock):
    key = admin.upload()
    clock.advance(days=91)
    store, delete_prefix = resources.media_store, resources.media_store.delete_prefix

    def upload_then_delete(prefix):
        # The upload finishes within the timeout unless the erasure blocks it.
        wait([executor.submit(admin.upload, key=key)], timeout=1)
        delete_prefix(prefix)

    with ThreadPoolExecutor() as executor, patch.object(store, "delete_prefix", upload_then_delete):
        run_cleanup(resources)

    assert client.get(admin.get(f"/media/{key}").json()["url"]).is_success


def test_only_expired_codes_and_counters_are_erased(client, resources, factory, clock):
    client.post("/auth/request-code", json={"email": "anna@example.com"})

    run_cleanup(resources)
    assert len(factory.load_all(LoginCode)) == 1
    clock.advance(days=1)
    run_cleanup(resources)
    assert (factory.load_all(LoginCode), factory.load_all(RateCounter)) == ([], [])
