from typing import Any

from sqlalchemy import ColumnElement, Uuid, any_, bindparam
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col


def filter_any(column: Any, parameter_name: str) -> ColumnElement[bool]:
    """Like IN, but with one array parameter, so that the statement is built only once."""
    return col(column) == any_(bindparam(parameter_name, type_=ARRAY(Uuid)))
