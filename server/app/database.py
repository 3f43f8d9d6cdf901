from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine, create_engine, make_url

POOL_SIZE = 10


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        # Bound values include hashes and users' text, which must not reach a log.
        hide_parameters=True,
        connect_args={
            "options": "-c timezone=UTC -c jit=off",
            "connect_timeout": 5,
            # Milliseconds. Ends a connection whose server has vanished, as in a failover.
            "tcp_user_timeout": 30_000,
        },
    )


def migrate_database(database_url: str) -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(Path(__file__).parent / "migrations"))
    command.upgrade(config, "head")
