import pytest

from tests.reports.support import Worker


@pytest.fixture
def worker(resources, factory):
    return Worker(resources, factory)


@pytest.fixture
def recipient(factory, property_):
    return factory.create_recipient(property_, "client@example.com")


@pytest.fixture
def logo_key(admin):
    key = admin.upload("logo")
    admin.patch("/company", {"logoKey": key}).raise_for_status()
    return key
