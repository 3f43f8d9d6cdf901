import pytest

from app.services.administration.recipients import MAX_RECIPIENTS_PER_PROPERTY
from tests.administration.support import build_creation, pull_row, pull_rows
from tests.support.responses import get_error


def test_new_property_takes_the_company_language(admin):
    admin.post("/properties", build_creation(name="  Clinic "))

    [row] = pull_rows(admin, "properties")
    assert (row["name"], row["reportLocale"], row["addressText"]) == ("Clinic", "en", "")


def test_retried_creation_adds_one_property(admin):
    creation = build_creation(name="Clinic")

    assert [admin.post("/properties", creation).status_code for _ in range(2)] == [204, 204]
    assert len(pull_rows(admin, "properties")) == 1


@pytest.mark.parametrize(
    ("body", "expected"),
    [({"name": "Renamed"}, 95.5), ({"targetRate": None}, None)],
    ids=["omitted", "null"],
)
def test_only_null_clears_the_target_rate(admin, property_, body, expected):
    admin.patch(f"/properties/{property_.id}", {"targetRate": 95.5})

    admin.patch(f"/properties/{property_.id}", body)

    assert pull_row(admin, "properties", property_.id)["targetRate"] == expected


@pytest.mark.parametrize(
    "body", [{"name": " "}, {"name": "x" * 121}, {"targetRate": 100.1}, {"reportLocale": "fr"}]
)
def test_invalid_field_is_named(admin, property_, body):
    assert admin.patch(f"/properties/{property_.id}", body).json()["fields"] == list(body)


def test_assigned_members_must_have_the_fitting_role(admin, property_, foreman, site_manager):
    path = f"/properties/{property_.id}"

    assert admin.patch(path, {"siteManagerIds": [str(foreman.member.id)]}).status_code == 422
    assert admin.patch(path, {"defaultForemanId": str(site_manager.member.id)}).status_code == 422


def test_new_site_manager_gets_the_existing_data(admin, unassigned_site_manager, area):
    cursor = unassigned_site_manager.pull()["cursor"]
    body = {"siteManagerIds": [str(unassigned_site_manager.member.id)]}

    admin.patch(f"/properties/{area.property_id}", body)

    assert len(unassigned_site_manager.pull(cursor)["rows"]["points"]) == 4


def test_default_foreman_receives_the_unassigned_tasks(admin, foreman, area):
    path = f"/properties/{area.property_id}"
    admin.patch(path, {"defaultForemanId": None})
    admin.inspect(area, deficient_count=2)
    cursor = foreman.pull()["cursor"]

    admin.patch(path, {"defaultForemanId": str(foreman.member.id)})

    assert len(foreman.pull(cursor)["rows"]["tasks"]) == 2


def test_deleted_property_keeps_its_history(admin, property_, task_id):
    admin.delete(f"/properties/{property_.id}")

    assert not pull_row(admin, "properties", property_.id)["active"]
    assert pull_row(admin, "tasks", task_id)["propertyName"] == "Hansa Tower"
    assert admin.patch(f"/properties/{property_.id}", {"name": "New"}).status_code == 404


def test_recipient_is_added_in_lower_case(admin, property_):
    admin.post(f"/properties/{property_.id}/recipients", build_creation(email="Client@Example.com"))

    assert pull_rows(admin, "recipients")[0]["email"] == "client@example.com"


def test_recipient_is_edited(admin, factory, property_):
    recipient = factory.create_recipient(property_, "client@example.com")

    admin.put(f"/recipients/{recipient.id}", {"email": "client@example.com", "name": "Ms Weber"})

    assert pull_rows(admin, "recipients")[0]["name"] == "Ms Weber"


def test_recipient_is_removed(admin, factory, property_):
    recipient = factory.create_recipient(property_, "client@example.com")

    admin.delete(f"/recipients/{recipient.id}")

    assert pull_rows(admin, "recipients") == []


@pytest.mark.parametrize(
    ("email", "expected"),
    [("CLIENT@example.com", (409, "duplicate")), ("client@", (422, "invalid_input"))],
)
def test_recipient_must_be_a_new_valid_address(admin, factory, property_, email, expected):
    factory.create_recipient(property_, "client@example.com")

    response = admin.post(f"/properties/{property_.id}/recipients", build_creation(email=email))

    assert get_error(response) == expected


def test_number_of_recipients_is_limited(admin, factory, property_):
    for index in range(MAX_RECIPIENTS_PER_PROPERTY):
        factory.create_recipient(property_, f"client{index}@example.com")
    creation = build_creation(email="last@example.com")

    response = admin.post(f"/properties/{property_.id}/recipients", creation)

    assert get_error(response) == (409, "limit_exceeded")


def test_logo_upload_becomes_the_company_logo(admin):
    key = admin.upload("logo")

    admin.patch("/company", {"logoKey": key, "name": "Blitz"})

    company = admin.pull()["company"]
    assert (company["logoKey"], company["name"]) == (key, "Blitz")


def test_defect_photo_cannot_become_the_logo(admin):
    assert admin.patch("/company", {"logoKey": admin.upload("photo")}).status_code == 422


def test_other_company_ids_in_a_body_are_not_found(
    other_company_admin, admin, property_, site_manager, foreman
):
    phone = other_company_admin
    assignment = {"propertyIds": [str(property_.id)]}

    responses = [
        phone.post("/properties", {"id": str(property_.id), "name": "Taken"}),
        phone.post("/properties", build_creation(name="A", siteManagerIds=[str(admin.member.id)])),
        phone.post(
            "/properties", build_creation(name="A", defaultForemanId=str(foreman.member.id))
        ),
        phone.post("/members/foremen", {"id": str(foreman.member.id), "name": "A", "pin": "1234"}),
        phone.put(f"/members/{phone.member.id}/properties", assignment),
        phone.patch("/company", {"logoKey": admin.upload("logo")}),
    ]

    assert [response.status_code for response in responses] == [404] * len(responses)
    assert pull_rows(phone, "properties") == []


def test_new_company_language_becomes_the_report_language(admin, property_):
    cursor = admin.pull()["cursor"]

    admin.patch("/company", {"locale": "de"})

    assert admin.pull(cursor)["rows"]["properties"][0]["reportLocale"] == "de"


def test_unchanged_company_language_keeps_the_report_language(admin, property_):
    admin.patch(f"/properties/{property_.id}", {"reportLocale": "de"})

    admin.patch("/company", {"locale": "en"})

    assert pull_row(admin, "properties", property_.id)["reportLocale"] == "de"
