from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from sqlalchemy import Engine
from sqlmodel import Session

from app.adapters.mailer import Mailer
from app.adapters.media_store import MediaStore
from app.clock import Clock
from app.settings import Settings


@dataclass(frozen=True)
class Resources:
    """The collaborators of one process, chosen by its entry point."""

    settings: Settings
    engine: Engine
    mailer: Mailer
    media_store: MediaStore
    clock: Clock

    @contextmanager
    def begin_transaction(self) -> Iterator[Session]:
        """Commit when the block ends and roll back when it raises. Services never commit."""
        with Session(self.engine, expire_on_commit=False) as session, session.begin():
            yield session
