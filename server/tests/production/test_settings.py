import pytest

from app.production import create_resources
from app.settings import S3Settings, SmtpSettings, load_settings

pytestmark = pytest.mark.usefixtures("production_environment")


def test_complete_environment_is_accepted():
    assert create_resources().settings.public_url == "https://api.reinblick.example"


def test_smtp_uses_tls_by_default():
    assert load_settings(SmtpSettings).security == "starttls"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "0123456789abcdef"),
        ("SECRET_KEY", "a" * 64),
        ("SECRET_KEY", "please-change-this-before-going-live"),
        ("PUBLIC_URL", "http://api.reinblick.example"),
        ("DATABASE_URL", "sqlite:///reinblick.db"),
        ("MAIL_FROM", "Reinblick"),
        ("SMTP_HOST", ""),
        ("S3_REGION", "us-east-1"),
        ("S3_REGION", "eu-west-2"),
        ("S3_REGION", "eu-central-2"),
    ],
)
def test_missing_or_unsafe_setting_is_refused_by_name(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        create_resources()


def test_development_secret_is_refused_without_being_printed(monkeypatch, settings):
    secret = settings.secret_key.get_secret_value()
    monkeypatch.setenv("SECRET_KEY", secret)

    with pytest.raises(SystemExit, match="SECRET_KEY") as refusal:
        create_resources()

    assert secret not in str(refusal.value)


@pytest.mark.parametrize("url", ["http://s3.reinblick.example", "https://s3.amazonaws.com"])
def test_endpoint_must_be_encrypted_and_in_the_region(monkeypatch, url):
    monkeypatch.setenv("S3_ENDPOINT_URL", url)

    with pytest.raises(SystemExit, match="S3_ENDPOINT_URL"):
        load_settings(S3Settings)
