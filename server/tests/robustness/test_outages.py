"""A failing backing service gives a 503, acknowledges nothing, and needs no restart."""

from uuid import uuid4

import pytest
from sqlalchemy import event

from app.errors import UpstreamError
from app.models.inspection import Inspection
from app.models.media import Media
from dev.databases import connect_to_maintenance_database
from tests.support.images import create_image_bytes


def terminate_connections(engine):
    with connect_to_maintenance_database() as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s",
            [engine.url.database],
        )


def lose_database_at_next_commit(engine):
    event.listen(engine, "commit", lambda _: terminate_connections(engine), once=True)


@pytest.fixture
def store_failing_once(media_store, monkeypatch):
    """The second object that is written fails, so an upload stops between its renditions."""
    put_object, object_keys = media_store.put_object, []

    def put_or_fail(object_key, *arguments):
        object_keys.append(object_key)
        if len(object_keys) == 2:
            raise UpstreamError("the object store is down")
        put_object(object_key, *arguments)

    monkeypatch.setattr(media_store, "put_object", put_or_fail)


def test_push_whose_commit_fails_is_not_acknowledged(admin, resources, factory, area):
    start = admin.build_start(area)
    lose_database_at_next_commit(resources.engine)

    response = admin.post("/sync", {"changes": [start]})

    assert (response.status_code, factory.load_all(Inspection)) == (503, [])


def test_push_succeeds_when_retried_after_a_failed_commit(admin, resources, area):
    start = admin.build_start(area)
    lose_database_at_next_commit(resources.engine)
    admin.post("/sync", {"changes": [start]})

    assert admin.push(start)[0]["status"] == "applied"


def test_first_request_after_a_database_restart_succeeds(admin, resources):
    terminate_connections(resources.engine)

    assert admin.get("/sync").status_code == 200


def test_live_updates_resume_after_a_database_restart(client, admin, resources, factory, area):
    with client.websocket_connect("/live") as socket:
        socket.send_text(admin.token)
        revision = socket.receive_json()["revision"]
        terminate_connections(resources.engine)

        factory.update(area, name="Lobby")

        assert socket.receive_json()["revision"] == revision + 1


@pytest.mark.usefixtures("store_failing_once")
def test_upload_that_the_store_refuses_is_not_acknowledged(admin, factory):
    response = admin.post_media(create_image_bytes())

    assert (response.status_code, factory.load_all(Media)) == (503, [])


@pytest.mark.usefixtures("store_failing_once")
def test_retried_upload_stores_the_missing_renditions(admin, client):
    key = str(uuid4())
    admin.post_media(create_image_bytes(), key=key)

    admin.upload(key=key)

    url = admin.get(f"/media/{key}", rendition="thumbnail").json()["url"]
    assert client.get(url).status_code == 200


def test_sign_in_code_is_sent_again_once_smtp_is_back(client, mailer):
    body = {"email": "anna@example.com"}
    mailer.is_down = True
    during_outage = client.post("/auth/request-code", json=body)
    mailer.is_down = False

    after_outage = client.post("/auth/request-code", json=body)

    assert (during_outage.status_code, after_outage.status_code) == (503, 204)
