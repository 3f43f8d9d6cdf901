"""The production entry point: real adapters, configured from the environment."""

import gc
import sys

from fastapi import FastAPI

from app.adapters.mailer import SmtpMailer
from app.adapters.s3_media_store import S3MediaStore
from app.clock import get_system_time
from app.database import create_database_engine
from app.logs import configure_logging
from app.main import create_app
from app.resources import Resources
from app.settings import ProductionSettings, S3Settings, SmtpSettings, load_settings


def tune_interpreter() -> None:
    """Shorten the pauses of an API process. Call it once the application is loaded."""
    # While one thread renders a PDF or a workbook, other requests wait this long for the
    # interpreter after each of their queries. Python's default is 5 ms.
    sys.setswitchinterval(0.001)
    # A full collection would otherwise traverse every loaded module, for over 100 ms.
    gc.freeze()
    gc.set_threshold(20_000)


def create_resources() -> Resources:
    """Exits when a setting is missing or unsafe. Opens no connection."""
    settings = load_settings(ProductionSettings)
    return Resources(
        settings=settings,
        engine=create_database_engine(settings.database_url),
        mailer=SmtpMailer(load_settings(SmtpSettings)),
        media_store=S3MediaStore(load_settings(S3Settings)),
        clock=get_system_time,
    )


def create_production_app() -> FastAPI:
    """Uvicorn calls this once in each API process."""
    configure_logging()
    resources = create_resources()
    app = create_app(resources.settings, resources.mailer, resources.media_store, resources.clock)
    tune_interpreter()
    return app
