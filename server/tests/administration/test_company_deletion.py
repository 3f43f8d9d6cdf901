from unittest.mock import patch

import pytest
from sqlalchemy import select
from sqlmodel import SQLModel

from app.api.administration import company as company_routes
from app.errors import UpstreamError
from app.jobs.monthly_reports import run_month
from app.models.company import Company, PendingDeletion
from app.models.report import MonthlyReport
from app.services.erasure import erase_deleted_data
from tests.administration.support import build_creation
from tests.support.responses import get_error


@pytest.fixture
def list_objects(tmp_path):
    return lambda company_id: list((tmp_path / "objects" / str(company_id)).rglob("*.*"))


@pytest.fixture
def delayed_erasure(monkeypatch):
    """Leaves the erasure to the worker, as when the API process ends after its response."""
    monkeypatch.setattr(company_routes, "erase_deleted_data", lambda resources: None)


def delete_company(admin, confirmation="glanz gmbh "):
    return admin.post("/company/delete", {"confirmation": confirmation})


def test_company_deletion_needs_the_typed_name(admin):
    assert get_error(delete_company(admin, "Glanz")) == (422, "confirmation_mismatch")
    assert admin.get("/sync").is_success


def test_company_deletion_leaves_no_row_or_file(admin, company, resources, task_id, list_objects):
    assert list_objects(company.id) != []

    delete_company(admin).raise_for_status()

    with resources.engine.connect() as connection:
        tables = SQLModel.metadata.tables.values()
        filled = {table.name for table in tables if connection.execute(select(table)).first()}
    assert filled == {"pending_deletion"}
    assert list_objects(company.id) == []


def test_company_deletion_spares_other_companies(admin, other_company_admin, list_objects):
    other_company_admin.upload()

    delete_company(admin).raise_for_status()

    assert other_company_admin.get("/sync").is_success
    assert list_objects(other_company_admin.member.company_id) != []


def test_files_are_erased_once_the_store_is_back(
    admin, company, resources, task_id, list_objects, media_store
):
    with patch.object(media_store, "delete_prefix", side_effect=UpstreamError("down")):
        assert delete_company(admin).status_code == 204
    assert list_objects(company.id) != []

    erase_deleted_data(resources)

    assert list_objects(company.id) == []


def test_final_pass_erases_an_upload_that_finished_late(
    admin, company, resources, factory, clock, list_objects
):
    delete_company(admin)
    resources.media_store.put_object(f"{company.id}/media/late/full.jpeg", b"x", "image/jpeg")

    clock.advance(hours=1)
    erase_deleted_data(resources)

    assert (list_objects(company.id), factory.load_all(PendingDeletion)) == ([], [])


@pytest.mark.usefixtures("delayed_erasure")
def test_sessions_end_before_the_erasure(admin, foreman):
    delete_company(admin).raise_for_status()

    assert [phone.get("/sync").status_code for phone in (admin, foreman)] == [401, 401]


@pytest.mark.usefixtures("delayed_erasure")
def test_viewer_link_ends_before_the_erasure(client, admin, resources, factory, property_):
    run_month(resources, "2026-12", print)
    [report] = factory.load_all(MonthlyReport)

    delete_company(admin).raise_for_status()

    assert client.get(f"/r/{report.viewer_token}").status_code == 404


@pytest.mark.usefixtures("delayed_erasure")
def test_no_report_is_mailed_before_the_erasure(admin, resources, factory, property_, mailer):
    factory.create_recipient(property_, "client@example.com")
    delete_company(admin).raise_for_status()

    run_month(resources, "2026-12", print)

    assert mailer.messages == []


@pytest.mark.usefixtures("delayed_erasure")
def test_address_is_free_before_the_erasure(admin, other_company_admin):
    delete_company(admin).raise_for_status()

    invitation = build_creation(name="Anna", email=admin.member.email)

    assert other_company_admin.post("/members/invitations", invitation).status_code == 204


@pytest.mark.usefixtures("delayed_erasure")
def test_worker_erases_the_rows_and_files(
    admin, company, resources, factory, task_id, list_objects
):
    delete_company(admin).raise_for_status()

    erase_deleted_data(resources)

    assert (factory.load_all(Company), list_objects(company.id)) == ([], [])
