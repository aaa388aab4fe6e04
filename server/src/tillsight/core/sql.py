"""Reusable SQL expressions."""

from collections.abc import Collection
from typing import Any, TypeVar

from sqlalchemy import ColumnElement, Select, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute

ValueT = TypeVar("ValueT")

AnySelect = Select[*tuple[Any, ...]]


def build_any_filter(
    column: InstrumentedAttribute[ValueT], values: Collection[ValueT]
) -> ColumnElement[bool]:
    """Return `column = ANY(values)`: like IN, but with one bind parameter for any length."""
    return column == any_(literal(list(values), ARRAY(column.type)))
