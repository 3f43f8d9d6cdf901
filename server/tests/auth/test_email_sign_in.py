import re
from collections import Counter
from datetime import datetime, timedelta

import pytest

from app.models.auth import LoginCode
from app.models.company import Company
from app.services.auth.login_codes import CLIENT_CODE_LIMIT
from tests.support.responses import get_error, send_in_parallel

EMAIL = "anna@example.com"


@pytest.fixture
def request_code(client, mailer):
    def request(email=EMAIL, **fields):
        client.post("/auth/request-code", json={"email": email, **fields}).raise_for_status()
        return re.search(r"\d{6}", mailer.messages[-1]["Subject"])[0]

    return request


@pytest.fixture
def verify_code(client):
    return lambda code, email=EMAIL: client.post(
        "/auth/verify", json={"email": email, "code": code}
    )


@pytest.fixture
def register_company(client, request_code, verify_code):
    setup_token = verify_code(request_code()).json()["setupToken"]
    body = {"setupToken": setup_token, "companyName": "Blitz", "name": "Anna", "locale": "de"}
    return lambda **fields: client.post("/auth/register", json=body | fields)


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_known_address_signs_in_whatever_its_letter_case(client, admin, request_code, verify_code):
    code = request_code(admin.member.email.upper())

    session = verify_code(code, admin.member.email).json()["session"]

    assert session["member"]["id"] == str(admin.member.id)
    assert client.get("/sync", headers={"Authorization": f"Bearer {session['token']}"}).is_success


def test_known_and_unknown_addresses_get_the_same_answer(client, admin):
    known, unknown = (
        client.post("/auth/request-code", json={"email": email})
        for email in (admin.member.email, EMAIL)
    )

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


@pytest.mark.parametrize(("locale", "expected"), [("de", "Anmeldecode"), ("en", "sign-in code")])
def test_code_mail_uses_the_requested_language(request_code, mailer, locale, expected):
    request_code(locale=locale)

    assert expected in mailer.messages[0]["Subject"]


def test_neither_code_nor_address_is_stored_in_clear(request_code, factory):
    code = request_code()

    [stored] = factory.load_all(LoginCode)

    assert stored.code_hash != code
    assert stored.email_hash != EMAIL
    assert "example" not in stored.model_dump_json()


def test_code_works_once(request_code, verify_code):
    code = request_code()
    verify_code(code).raise_for_status()

    assert get_error(verify_code(code)) == (410, "code_expired")


def test_code_expires_after_ten_minutes(request_code, verify_code, clock):
    code = request_code()
    clock.advance(minutes=10)

    assert get_error(verify_code(code)) == (410, "code_expired")


def test_code_belongs_to_its_address(request_code, verify_code, admin):
    assert get_error(verify_code(request_code(), admin.member.email)) == (410, "code_expired")


def test_five_wrong_attempts_end_the_code(request_code, verify_code):
    code = request_code()

    attempts_left = [verify_code(get_wrong_code(code)).json()["attemptsLeft"] for _ in range(5)]

    assert attempts_left == [4, 3, 2, 1, 0]
    assert get_error(verify_code(code)) == (410, "code_expired")


def test_fifty_parallel_wrong_codes_get_five_tries(request_code, verify_code):
    wrong_code = get_wrong_code(request_code())

    responses = send_in_parallel(lambda: verify_code(wrong_code), 50)

    codes = Counter(response.json()["code"] for response in responses)
    assert codes == {"code_invalid": 5, "code_expired": 45}


def test_sixth_code_for_an_address_must_wait(client, request_code, clock):
    for _ in range(5):
        request_code()

    refusal = client.post("/auth/request-code", json={"email": EMAIL})
    clock.advance(seconds=int(refusal.headers["Retry-After"]))

    assert get_error(refusal) == (429, "rate_limited")
    assert client.post("/auth/request-code", json={"email": EMAIL}).status_code == 204


def test_one_client_cannot_mail_unlimited_addresses(client, request_code):
    for index in range(CLIENT_CODE_LIMIT.max_count):
        request_code(f"person{index}@example.com")

    assert client.post("/auth/request-code", json={"email": EMAIL}).status_code == 429


def test_smtp_outage_is_reported(client, mailer):
    mailer.is_down = True

    assert client.post("/auth/request-code", json={"email": EMAIL}).status_code == 503


@pytest.mark.parametrize(
    "email", ["", "anna", "anna@example.com\r\nBcc: x@example.com", "=?utf-8?q?a=0ab?=@example.com"]
)
def test_invalid_address_is_refused(client, email):
    assert client.post("/auth/request-code", json={"email": email}).json()["fields"] == ["email"]


def test_deactivated_member_gets_no_session(admin, site_manager, request_code, verify_code):
    admin.post(f"/members/{site_manager.member.id}/deactivate")
    email = site_manager.member.email

    result = verify_code(request_code(email), email).json()

    assert (result["session"], result["deactivatedCompanyName"]) == (None, "Glanz GmbH")


def test_registration_starts_a_trial_of_14_days(register_company, clock):
    session = register_company().json()

    assert (session["member"]["role"], session["member"]["email"]) == ("admin", EMAIL)
    assert session["company"]["status"] == "trial"
    trial_end = datetime.fromisoformat(session["company"]["trialEndsAt"])
    assert trial_end == clock.now + timedelta(days=14)


def test_repeated_registration_creates_one_company(register_company, factory):
    responses = send_in_parallel(register_company, 5)

    assert [response.status_code for response in responses] == [200] * 5
    assert len(factory.load_all(Company)) == 1


def test_setup_token_expires(register_company, clock):
    clock.advance(hours=1)

    assert get_error(register_company()) == (410, "code_expired")


def test_session_token_is_no_setup_token(register_company, admin):
    assert get_error(register_company(setupToken=admin.token)) == (410, "code_expired")
