"""These tests run the installed wheel with PostgreSQL, Garage and SMTP. They need GARAGE_BINARY.

The shared fixtures arrange data here too: `client` is the first API process.
"""

from contextlib import contextmanager
from datetime import timedelta
from types import SimpleNamespace
from uuid import uuid4

import pytest
from psycopg import sql
from pydantic import SecretStr

from app.clock import get_system_time
from app.database import create_database_engine
from app.resources import Resources
from dev.databases import connect_to_maintenance_database, drop_database, get_database_url
from dev.smtp_sink import run_smtp_sink
from tests.deployment.installation import Installation, build_environment, install_wheel
from tests.support.fakes import FakeClock


@pytest.fixture(scope="package")
def command(s3_settings, tmp_path_factory):
    return install_wheel(tmp_path_factory.mktemp("wheel"))


@pytest.fixture
def database_url(command):
    """Empty, so that the wheel has to migrate it."""
    name = f"reinblick_test_{uuid4().hex[:12]}"
    with connect_to_maintenance_database() as connection:
        connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    yield get_database_url(name)
    drop_database(name)


@pytest.fixture
def inbox():
    return []


@pytest.fixture
def installation(command, database_url, s3_settings, inbox, tmp_path):
    with run_smtp_sink(inbox.append) as smtp_settings:
        environment = build_environment(database_url, smtp_settings, s3_settings)
        installation = Installation(command, environment, tmp_path)
        installation.run_command("migrate")
        yield installation


@pytest.fixture
def clock():
    """Stamps the phones' work in a month whose report is due."""
    return FakeClock(get_system_time() - timedelta(days=35))


@pytest.fixture
def resources(installation, settings, clock):
    settings.secret_key = SecretStr(installation.environment["SECRET_KEY"])
    engine = create_database_engine(settings.database_url)
    yield Resources(settings, engine, mailer=None, media_store=None, clock=clock)
    engine.dispose()


@pytest.fixture
def start_api(installation, resources):
    """Yields an HTTP client that a `Phone` can use in place of the test client."""

    @contextmanager
    def start():
        with installation.start_api() as http_client:
            http_client.app = SimpleNamespace(state=SimpleNamespace(resources=resources))
            yield http_client

    return start


@pytest.fixture
def client(start_api):
    with start_api() as http_client:
        yield http_client


@pytest.fixture
def second_client(start_api):
    with start_api() as http_client:
        yield http_client
