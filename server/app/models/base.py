"""Base classes and column factories shared by all tables."""

from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Column, Enum, ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


class CompanyRecord(SQLModel):
    """A row that belongs to one company and is erased with it."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    company_id: UUID = Field(foreign_key="company.id", ondelete="CASCADE")


class SyncedRecord(CompanyRecord):
    """A row that phones pull. `app.services.revisions` sets `revision` on every flush."""

    revision: int = Field(default=0, sa_type=BigInteger)


def create_pull_index(table_name: str) -> Index:
    return Index(f"ix_{table_name}_pull", "company_id", "revision", "id")


def create_enum_field(enum_type: type[StrEnum], **options: Any) -> Any:
    """Store the enum's API values as text, so that PostgreSQL can emit them as JSON."""
    column_type = Enum(
        enum_type,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
    return Field(sa_type=column_type, **options)


def create_reference_field(table_name: str, *, nullable: bool = False, index: bool = True) -> Any:
    """A foreign key checked at commit, so the order of inserts within a transaction is free."""
    foreign_key = ForeignKey(f"{table_name}.id", deferrable=True, initially="DEFERRED")
    column = Column(Uuid, foreign_key, nullable=nullable, index=index)
    return Field(default=None, sa_column=column) if nullable else Field(sa_column=column)


def create_uuid_list_field() -> Any:
    return Field(default_factory=list, sa_column=Column(ARRAY(Uuid), nullable=False))


def create_json_field(default_factory: type) -> Any:
    """In-place mutation is not tracked: assign a new value to change the column."""
    return Field(default_factory=default_factory, sa_column=Column(JSONB, nullable=False))
