"""Prints the API's OpenAPI description. Nothing connects to a database or a mail server."""

import json
from pathlib import Path

from app.adapters.mailer import SmtpMailer
from app.clock import get_system_time
from app.main import create_app
from app.settings import SmtpSettings
from dev.databases import DEFAULT_DATABASE_URL
from dev.directory_media_store import DirectoryMediaStore
from dev.settings import create_dev_settings


def print_openapi() -> None:
    settings = create_dev_settings(DEFAULT_DATABASE_URL, "http://localhost")
    mailer = SmtpMailer(SmtpSettings(host="localhost"))
    app = create_app(settings, mailer, DirectoryMediaStore(Path(), settings), get_system_time)
    print(json.dumps(app.openapi(), indent=2))


if __name__ == "__main__":
    print_openapi()
