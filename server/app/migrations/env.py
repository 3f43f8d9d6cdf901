import os

from alembic import context
from sqlmodel import SQLModel

import app.models  # noqa: F401  (registers the tables)
from app.database import create_database_engine

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_database_engine(database_url)
with engine.begin() as connection:
    # Processes that start together migrate one after the other.
    connection.exec_driver_sql("SELECT pg_advisory_xact_lock(hashtext('reinblick_migration'))")
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    context.run_migrations()
engine.dispose()
