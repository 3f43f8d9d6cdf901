"""Fails when the models differ from the schema that the migrations create."""

import os
from pathlib import Path

from alembic import command
from alembic.config import Config

import app
from dev.application import prepare_database
from dev.databases import drop_database


def check_migrations() -> None:
    database_name = f"reinblick_check_{os.getpid()}"
    config = Config(attributes={"database_url": prepare_database(database_name)})
    config.set_main_option("script_location", str(Path(app.__file__).parent / "migrations"))
    try:
        command.check(config)
    finally:
        drop_database(database_name)


if __name__ == "__main__":
    check_migrations()
