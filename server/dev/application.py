"""The API with the development stand-ins handed in."""

import signal
import sys
from pathlib import Path

import psycopg
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import make_url

from app.adapters.mailer import SmtpMailer
from app.clock import Clock
from app.main import create_app
from app.settings import Settings, SmtpSettings
from dev.databases import create_migrated_database, get_database_url
from dev.directory_media_store import DirectoryMediaStore

DATA_DIRECTORY = Path(__file__).parent.parent / ".data"

POSTGRESQL_ADVICE = """\
Cannot use PostgreSQL at {url}:
{error}

Start PostgreSQL:
  sudo service postgresql start    (macOS: brew services start postgresql)
If it refuses your role, create one that may create databases, and name it in DATABASE_URL:
  sudo -u postgres createuser --createdb --pwprompt reinblick
  export DATABASE_URL=postgresql://reinblick:PASSWORD@localhost:5432/reinblick_dev
"""


def prepare_database(database_name: str | None = None) -> str:
    """Return the URL of the migrated database, or exit with advice when PostgreSQL refuses."""
    try:
        return create_migrated_database(database_name)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        url = make_url(get_database_url(database_name)).render_as_string(hide_password=True)
        sys.exit(POSTGRESQL_ADVICE.format(url=url, error=error))


def exit_on_sigterm() -> None:
    """uvicorn raises SIGTERM again after its shutdown, which by default skips all clean-up."""
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())


def get_media_directory(database_url: str) -> Path:
    return DATA_DIRECTORY / str(make_url(database_url).database)


def create_dev_app(settings: Settings, smtp_settings: SmtpSettings, clock: Clock) -> FastAPI:
    media_store = DirectoryMediaStore(get_media_directory(settings.database_url), settings)
    app = create_app(settings, SmtpMailer(smtp_settings), media_store, clock)
    app.include_router(media_store.create_router())
    # Only the browser preview needs CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
