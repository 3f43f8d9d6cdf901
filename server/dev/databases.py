"""Creates, empties and drops databases on the PostgreSQL server that DATABASE_URL names."""

import os

import psycopg
from psycopg import sql
from sqlalchemy import Engine, make_url
from sqlmodel import SQLModel

from app.database import migrate_database

DEFAULT_DATABASE_URL = "postgresql://localhost:5432/reinblick_dev"


def get_database_url(database_name: str | None = None) -> str:
    """DATABASE_URL or its default, optionally pointed at another database of the same server."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=database_name or url.database).render_as_string(hide_password=False)


def connect_to_maintenance_database() -> psycopg.Connection:
    return psycopg.connect(get_database_url("postgres"), autocommit=True, connect_timeout=5)


def create_migrated_database(database_name: str | None = None) -> str:
    """Create the database unless it exists, migrate it and return its URL."""
    database_url = get_database_url(database_name)
    name = str(make_url(database_url).database)
    with connect_to_maintenance_database() as connection:
        query = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name])
        if query.fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    migrate_database(database_url)
    return database_url


def drop_database(database_name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_to_maintenance_database() as connection:
        connection.execute(statement.format(sql.Identifier(database_name)))


def delete_all_rows(engine: Engine) -> None:
    with engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())
