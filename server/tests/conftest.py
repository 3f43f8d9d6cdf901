"""Tests commit to a migrated PostgreSQL database of their own, which is emptied after each."""

from datetime import UTC, datetime
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings

from app.main import create_app
from app.models.enums import Role
from dev.databases import create_migrated_database, delete_all_rows, drop_database
from dev.directory_media_store import DirectoryMediaStore
from dev.settings import create_dev_settings
from tests.support.factory import Factory
from tests.support.fakes import FakeClock, FakeMailer
from tests.support.garage import run_garage
from tests.support.phone import Phone

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
hypothesis_settings.load_profile("seeded")

WEDNESDAY_MORNING = datetime(2027, 1, 13, 9, 0, tzinfo=UTC)


@pytest.fixture(scope="session")
def database_url():
    database_name = f"reinblick_test_{uuid4().hex[:12]}"
    yield create_migrated_database(database_name)
    drop_database(database_name)


@pytest.fixture(scope="session")
def s3_settings(tmp_path_factory):
    with run_garage(tmp_path_factory.mktemp("garage")) as settings:
        yield settings


@pytest.fixture
def settings(database_url):
    return create_dev_settings(database_url, "http://testserver")


@pytest.fixture
def clock():
    return FakeClock(WEDNESDAY_MORNING)


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def media_store(tmp_path, settings):
    return DirectoryMediaStore(tmp_path / "objects", settings)


@pytest.fixture
def client(settings, mailer, media_store, clock):
    app = create_app(settings, mailer, media_store, clock)
    app.include_router(media_store.create_router())
    with TestClient(app) as test_client:
        yield test_client
        delete_all_rows(app.state.resources.engine)


@pytest.fixture
def resources(client):
    return client.app.state.resources


@pytest.fixture
def factory(resources):
    return Factory(resources)


@pytest.fixture
def company(factory):
    return factory.create_company()


@pytest.fixture
def admin(client, factory, company):
    return Phone(client, factory.create_member(company, Role.ADMIN))


@pytest.fixture
def site_manager(client, factory, company):
    """Assigned to `property_`."""
    return Phone(client, factory.create_member(company, Role.SITE_MANAGER))


@pytest.fixture
def unassigned_site_manager(client, factory, company):
    return Phone(client, factory.create_member(company, Role.SITE_MANAGER))


@pytest.fixture
def foreman(client, factory, company):
    """The default foreman of `property_`."""
    return Phone(client, factory.create_member(company, Role.FOREMAN))


@pytest.fixture
def other_company_admin(client, factory):
    return Phone(client, factory.create_member(factory.create_company(name="Rival"), Role.ADMIN))


@pytest.fixture
def property_(factory, company, site_manager, foreman):
    return factory.create_property(
        company, site_manager_ids=[site_manager.member.id], default_foreman_id=foreman.member.id
    )


@pytest.fixture
def area(factory, property_):
    return factory.create_area(property_)


@pytest.fixture
def task_id(site_manager, area):
    """An open task of `foreman`."""
    site_manager.inspect(area, deficient_count=1)
    return site_manager.pull()["rows"]["tasks"][0]["id"]
