"""A local SMTP server that hands each message to a callback and delivers nothing."""

import socket
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from app.settings import SmtpSettings

LOOPBACK_HOST = "127.0.0.1"


class SinkHandler:
    def __init__(self, on_message: Callable[[EmailMessage], None]) -> None:
        self._on_message = on_message

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self._on_message(message_from_bytes(content, policy=policy.default))
        return "250 OK"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def get_body(message: EmailMessage, subtype: str = "plain") -> str:
    """Return the text/`subtype` body, or "" when the message has none."""
    body = message.get_body((subtype,))
    return str(body.get_content()) if body else ""


@contextmanager
def run_smtp_sink(on_message: Callable[[EmailMessage], None]) -> Iterator[SmtpSettings]:
    """Yield the settings with which a mailer reaches the sink."""
    port = find_free_port()
    controller = Controller(
        SinkHandler(on_message), LOOPBACK_HOST, port, server_hostname="localhost"
    )
    controller.start()
    try:
        yield SmtpSettings(
            host=LOOPBACK_HOST, port=port, username=None, password=None, security="none"
        )
    finally:
        controller.stop()
