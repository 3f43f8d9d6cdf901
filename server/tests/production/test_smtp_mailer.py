from email.message import EmailMessage

import pytest

from app.adapters.mailer import SmtpMailer
from app.errors import UpstreamError
from dev.smtp_sink import run_smtp_sink


@pytest.fixture
def message():
    message = EmailMessage()
    message["From"], message["To"] = "noreply@example.com", "anna@example.com"
    return message


def test_message_reaches_the_server(message):
    inbox = []
    with run_smtp_sink(inbox.append) as settings:
        SmtpMailer(settings).send_message(message)

    assert [received["To"] for received in inbox] == ["anna@example.com"]


def test_server_without_starttls_gets_no_plain_text(message):
    inbox = []
    with run_smtp_sink(inbox.append) as settings, pytest.raises(UpstreamError):
        SmtpMailer(settings.model_copy(update={"security": "starttls"})).send_message(message)

    assert inbox == []
