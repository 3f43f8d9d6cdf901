from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from app.main import create_app
from app.models.enums import Role
from app.models.member import Member
from app.services.live import RevisionListener


@contextmanager
def connect_socket(client, phone):
    with client.websocket_connect("/live") as socket:
        socket.send_text(phone.token)
        socket.receive_json()
        yield socket


def receive_until_revision(socket, revision):
    while (received := socket.receive_json()["revision"]) < revision:
        continue
    return received


def receive_until_close(socket):
    with pytest.raises(WebSocketDisconnect) as closed:
        receive_until_revision(socket, float("inf"))
    return closed.value.code


def test_new_task_is_announced_through_another_api_process(
    admin, foreman, area, settings, mailer, media_store, clock
):
    with (
        TestClient(create_app(settings, mailer, media_store, clock)) as other_client,
        connect_socket(other_client, foreman) as socket,
    ):
        admin.inspect(area, deficient_count=1)
        revision = admin.pull()["revision"]

        assert receive_until_revision(socket, revision) == revision


def test_invalid_token_closes_the_socket(client):
    with client.websocket_connect("/live") as socket:
        socket.send_text("not a token")

        assert receive_until_close(socket) == 4401


def test_deactivation_closes_the_socket(client, factory, foreman):
    with connect_socket(client, foreman) as socket:
        factory.update(foreman.member, active=False)

        assert receive_until_close(socket) == 4401


def test_member_outside_the_audience_is_not_notified(company):
    listener = RevisionListener("unused")
    member = Member(company_id=company.id, role=Role.FOREMAN)

    with listener.subscribe(member) as subscription:
        listener.notify_subscribers(str(company.id), 1, [])

    assert not subscription.changed.is_set()
