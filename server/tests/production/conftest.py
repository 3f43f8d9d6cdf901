import pytest

from app import production

ENVIRONMENT = {
    "SECRET_KEY": "9f86d081884c7d659a2feaa0c55ad015a3bf4f1b2b0b822cd15d6c15b0f00a08",
    "PUBLIC_URL": "https://api.reinblick.example",
    "MAIL_FROM": "Reinblick <noreply@reinblick.example>",
    "OPERATOR_EMAIL": "kontakt@reinblick.example",
    "SMTP_HOST": "127.0.0.1",
    "S3_ENDPOINT_URL": "http://127.0.0.1:1",
    "S3_REGION": "eu-central-1",
    "S3_BUCKET": "reinblick",
    "S3_ACCESS_KEY_ID": "unused",
    "S3_SECRET_ACCESS_KEY": "unused",
}


@pytest.fixture
def production_environment(monkeypatch, database_url):
    """Valid settings. The tests that use them contact neither SMTP nor S3."""
    for name, value in (ENVIRONMENT | {"DATABASE_URL": database_url}).items():
        monkeypatch.setenv(name, value)
    # A command leaves its connections to the end of its process, which here is the test run's.
    engine = production.create_database_engine(database_url)
    monkeypatch.setattr(production, "create_database_engine", lambda _: engine)
    yield
    engine.dispose()
