import asyncio
from email.message import EmailMessage
from typing import Protocol

import aiosmtplib

from app.errors import UpstreamError
from app.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 30


class Mailer(Protocol):
    def send_message(self, message: EmailMessage) -> None:
        """Block until the mail server has accepted `message`, or raise `UpstreamError`."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        delivery = aiosmtplib.send(
            message,
            hostname=settings.host,
            port=settings.port,
            username=settings.username,
            password=settings.password.get_secret_value() if settings.password else None,
            use_tls=settings.security == "tls",
            start_tls=settings.security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
        try:
            asyncio.run(delivery)
        except (aiosmtplib.SMTPException, OSError) as error:
            raise UpstreamError(f"SMTP delivery failed: {type(error).__name__}") from error
