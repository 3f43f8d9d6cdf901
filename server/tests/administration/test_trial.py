from uuid import uuid4

import pytest

from app.services.operations import activate_company
from tests.administration.support import build_creation
from tests.support.responses import get_error


@pytest.fixture(autouse=True)
def expire_trial(factory, company, clock):
    factory.update(company, activated_at=None, trial_ends_at=clock.now)


def test_data_is_read_only(admin, area, mailer):
    responses = [
        admin.post("/properties", build_creation(name="Clinic")),
        admin.patch("/company", {"name": "Blitz"}),
        admin.delete(f"/areas/{area.id}"),
        admin.post("/members/invitations", build_creation(name="S", email="s@example.com")),
        admin.post(f"/members/{admin.member.id}/invitation"),
        admin.put(f"/templates/{uuid4()}", {"name": "Ward", "kind": "other", "items": []}),
        admin.put("/company/holiday-region", {"region": "AT"}),
    ]

    assert {get_error(response) for response in responses} == {(402, "trial_expired")}
    assert mailer.messages == []


def test_access_can_still_be_restored_and_revoked(admin, foreman):
    path = f"/members/{foreman.member.id}"

    assert admin.post(f"{path}/link").is_success
    assert admin.put(f"{path}/pin", {"pin": "1234"}).is_success
    assert admin.post(f"{path}/deactivate").is_success
    assert admin.post(f"{path}/reactivate").is_success


def test_profile_export_and_deletion_still_work(client, admin, site_manager):
    assert site_manager.patch("/me", {"locale": "de"}).is_success
    assert site_manager.delete("/me").is_success
    assert client.get(admin.post("/company/export").json()["url"]).is_success
    assert admin.post("/company/delete", {"confirmation": "Glanz GmbH"}).is_success


def test_subscription_names_the_operator(foreman, settings):
    subscription = foreman.get("/company/subscription").json()

    assert subscription["status"] == "expired"
    assert subscription["operatorEmail"] == settings.operator_email


def test_phone_cannot_activate_its_company(admin, clock):
    clock.advance(seconds=-1)

    admin.patch("/company", {"status": "active", "activatedAt": clock.now.isoformat()})

    assert admin.pull()["company"]["status"] == "trial"


def test_activation_lifts_the_restriction(admin, resources, company):
    activate_company(resources, company.id)

    assert admin.post("/properties", build_creation(name="Clinic")).is_success
