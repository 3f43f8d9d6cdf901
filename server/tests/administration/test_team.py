from concurrent.futures import ThreadPoolExecutor

from app.models.enums import Role
from app.models.member import Member
from tests.administration.support import build_creation, pull_row, pull_rows
from tests.support.phone import Phone
from tests.support.responses import get_error


def build_invitation(**fields):
    return build_creation(**{"name": "Sabine", "email": "sabine@example.com"} | fields)


def test_invitation_creates_an_assigned_site_manager_and_mails_them(admin, property_, mailer):
    invitation = build_invitation(propertyIds=[str(property_.id)])

    admin.post("/members/invitations", invitation).raise_for_status()

    assert pull_row(admin, "members", invitation["id"])["role"] == "siteManager"
    assert invitation["id"] in pull_row(admin, "properties", property_.id)["siteManagerIds"]
    [message] = mailer.messages
    assert message["To"] == "sabine@example.com"
    assert message["Subject"] == "Glanz GmbH invites you to Reinblick"


def test_invitation_can_be_retried_after_an_smtp_outage(admin, mailer):
    invitation = build_invitation()
    mailer.is_down = True
    assert admin.post("/members/invitations", invitation).status_code == 503

    mailer.is_down = False
    admin.post("/members/invitations", invitation).raise_for_status()

    assert (len(pull_rows(admin, "members")), len(mailer.messages)) == (2, 1)


def test_address_of_an_active_member_cannot_be_invited(admin, other_company_admin):
    invitation = build_invitation(email=other_company_admin.member.email)

    assert get_error(admin.post("/members/invitations", invitation)) == (409, "email_taken")


def test_deactivated_member_can_join_another_company(admin, site_manager, other_company_admin):
    path = f"/members/{site_manager.member.id}"
    admin.post(f"{path}/deactivate")

    invitation = build_invitation(email=site_manager.member.email)

    assert other_company_admin.post("/members/invitations", invitation).status_code == 204
    assert get_error(admin.post(f"{path}/reactivate")) == (409, "email_taken")


def test_retried_foreman_creation_adds_one_member(admin):
    creation = build_creation(name="Ahmet", pin="4711")

    responses = [admin.post("/members/foremen", creation) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert len(pull_rows(admin, "members")) == 2


def test_foreman_creation_cannot_give_a_manager_a_pin(admin):
    creation = {"id": str(admin.member.id), "name": "Ahmet", "pin": "4711"}

    assert admin.post("/members/foremen", creation).status_code == 422


def test_old_token_stays_invalid_after_reactivation(admin, site_manager):
    path = f"/members/{site_manager.member.id}"

    admin.post(f"{path}/deactivate")
    admin.post(f"{path}/reactivate")

    assert pull_row(admin, "members", site_manager.member.id)["active"]
    assert site_manager.get("/sync").status_code == 401


def test_deactivation_unassigns_tasks_and_properties(admin, foreman, property_, task_id):
    admin.post(f"/members/{foreman.member.id}/deactivate")

    assert pull_row(admin, "tasks", task_id)["foremanId"] is None
    assert pull_row(admin, "properties", property_.id)["defaultForemanId"] is None


def test_promoted_site_manager_reloads_the_whole_company(admin, unassigned_site_manager, area):
    cursor = unassigned_site_manager.pull()["cursor"]

    admin.patch(f"/members/{unassigned_site_manager.member.id}", {"role": "admin"})

    page = unassigned_site_manager.pull(cursor)
    assert page["reset"]
    assert [row["id"] for row in page["rows"]["areas"]] == [str(area.id)]


def test_foreman_cannot_become_administrator(admin, foreman):
    assert admin.patch(f"/members/{foreman.member.id}", {"role": "admin"}).status_code == 422


def test_last_administrator_stays(admin):
    path = f"/members/{admin.member.id}"

    assert get_error(admin.patch(path, {"role": "siteManager"})) == (409, "last_admin")
    assert get_error(admin.post(f"{path}/deactivate")) == (409, "last_admin")
    assert get_error(admin.delete("/me")) == (409, "last_admin")


def test_two_administrators_cannot_both_leave_at_once(client, factory, company, admin):
    phones = [admin, Phone(client, factory.create_member(company, Role.ADMIN))]

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda phone: phone.delete("/me"), phones))

    assert len(factory.load_all(Member)) == 1


def test_assignment_replaces_the_site_manager_properties(
    admin, site_manager, factory, company, property_
):
    other = factory.create_property(company, name="Clinic")
    cursor = site_manager.pull()["cursor"]

    admin.put(f"/members/{site_manager.member.id}/properties", {"propertyIds": [str(other.id)]})

    page = site_manager.pull(cursor)
    assert page["reset"]
    assert [row["name"] for row in page["rows"]["properties"]] == ["Clinic"]


def test_member_changes_only_the_given_profile_fields(foreman):
    foreman.patch("/me", {"locale": "de", "morningEmailEnabled": False, "name": None})

    [member] = pull_rows(foreman, "members")
    assert (member["locale"], member["morningEmailEnabled"]) == ("de", False)
    assert member["name"] == foreman.member.name
