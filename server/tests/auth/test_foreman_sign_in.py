from datetime import datetime, timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest

from app.models.member import Member
from app.services.hashing import PIN_HASHER
from tests.support.responses import get_error, send_in_parallel


def pull_with_token(client, token):
    return client.get("/sync", headers={"Authorization": f"Bearer {token}"})


def trigger_locks(access, clock, lock_count):
    for _ in range(lock_count):
        access.send_wrong_pins(5)
        clock.advance(minutes=15)


def test_link_and_pin_give_a_session(client, access):
    session = access.sign_in().json()

    assert (session["member"]["name"], session["member"]["role"]) == ("Ahmet", "foreman")
    assert pull_with_token(client, session["token"]).is_success


def test_only_hashes_of_link_and_pin_are_stored(access, factory):
    [member] = factory.load_all(Member, Member.name == "Ahmet")

    assert member.pin_hash.startswith("$argon2")
    assert access.link_token not in member.model_dump_json()


def test_wrong_pin_counts_down(access):
    assert [response.json()["attemptsLeft"] for response in access.send_wrong_pins(4)] == [
        4,
        3,
        2,
        1,
    ]


def test_fifth_wrong_pin_locks_for_15_minutes(access, clock):
    response = access.send_wrong_pins(5)[-1]

    assert get_error(response) == (423, "account_locked")
    locked_until = datetime.fromisoformat(response.json()["lockedUntil"])
    assert locked_until == clock.now + timedelta(minutes=15)


def test_right_pin_works_only_after_the_lock(access, clock):
    access.send_wrong_pins(5)

    clock.advance(minutes=14, seconds=59)
    assert access.sign_in().status_code == 423
    clock.advance(seconds=1)
    assert access.sign_in().status_code == 200


def test_right_pin_as_fifth_attempt_clears_the_count(access):
    access.send_wrong_pins(4)

    assert access.sign_in().json()["member"]["lockedUntil"] is None
    assert access.send_wrong_pins(1)[0].json()["attemptsLeft"] == 4


def test_fifty_parallel_wrong_pins_get_five_tries(access):
    with patch.object(PIN_HASHER, "verify", wraps=PIN_HASHER.verify) as verify_pin:
        responses = send_in_parallel(lambda: access.sign_in("0000"), 50)

    assert verify_pin.call_count == 5
    assert sorted(response.status_code for response in responses) == [400] * 4 + [423] * 46


def test_four_locks_in_a_row_need_a_reset(access, admin, clock):
    trigger_locks(access, clock, 4)

    assert get_error(access.sign_in()) == (423, "pin_reset_required")
    admin.put(f"/members/{access.member_id}/pin", {"pin": "123456"})
    assert access.sign_in("123456").status_code == 200


def test_sign_in_restarts_the_count_of_locks(access, clock):
    trigger_locks(access, clock, 3)
    access.sign_in()
    trigger_locks(access, clock, 1)

    assert access.sign_in().status_code == 200


def test_administrator_sees_the_lock(access, admin):
    cursor = admin.pull()["cursor"]
    access.send_wrong_pins(5)

    [member] = admin.pull(cursor)["rows"]["members"]

    assert member["lockedUntil"] is not None


def test_pin_reset_ends_sessions_and_the_old_pin(client, access, admin):
    token = access.sign_in().json()["token"]

    admin.put(f"/members/{access.member_id}/pin", {"pin": "9999"})

    assert pull_with_token(client, token).status_code == 401
    assert get_error(access.sign_in()) == (400, "pin_invalid")


def test_new_link_replaces_the_old_one_and_keeps_sessions(client, access, admin):
    token = access.sign_in().json()["token"]

    url = admin.post(f"/members/{access.member_id}/link").json()["url"]

    assert get_error(access.sign_in()) == (404, "link_invalid")
    assert pull_with_token(client, token).is_success
    access.link_token = url.rpartition("/")[2]
    assert access.sign_in().is_success


def test_deactivated_foreman_link_is_refused(access, admin):
    admin.post(f"/members/{access.member_id}/deactivate")

    assert get_error(access.sign_in()) == (404, "link_invalid")


def test_greeting_names_the_foreman_and_forgets_a_finished_lock(client, access, clock):
    trigger_locks(access, clock, 1)

    greeting = client.post("/auth/foreman-link", json={"linkToken": access.link_token}).json()

    assert (greeting["memberName"], greeting["lockedUntil"]) == ("Ahmet", None)


@pytest.mark.parametrize("pin", ["123", "1234567", "12a4", "١٢٣٤", "1234\n"])
def test_pin_must_have_four_to_six_digits(admin, pin):
    response = admin.post("/members/foremen", {"id": str(uuid4()), "name": "Ahmet", "pin": pin})

    assert response.json()["fields"] == ["pin"]
