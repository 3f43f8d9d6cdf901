"""The description of a worksheet: its columns, and the query that fills them."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlmodel import col

from app.models.base import CompanyRecord


@dataclass(frozen=True)
class Column:
    title_key: str
    expression: Any
    width: int = 24
    convert: Callable[[Any], object] | None = None


@dataclass(frozen=True)
class Sheet:
    title_key: str
    model: type[CompanyRecord]
    columns: tuple[Column, ...]
    order: tuple[Any, ...]
    # Outer joins, each a model and its condition.
    joins: tuple[tuple[Any, Any], ...] = ()

    def build_statement(self, company_id: UUID) -> Select[Any]:
        statement = select(*(column.expression for column in self.columns)).select_from(self.model)
        for model, condition in self.joins:
            statement = statement.outerjoin(model, condition)
        return statement.where(col(self.model.company_id) == company_id).order_by(*self.order)
