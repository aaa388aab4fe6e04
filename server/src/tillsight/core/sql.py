"""Reusable SQL expressions."""

from collections.abc import Collection
from datetime import date
from typing import Any, TypeVar

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Select,
    SQLColumnExpression,
    any_,
    cast,
    func,
    literal,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute

ValueT = TypeVar("ValueT")

AnySelect = Select[*tuple[Any, ...]]


def build_any_filter(
    column: InstrumentedAttribute[ValueT], values: Collection[ValueT]
) -> ColumnElement[bool]:
    """Return `column = ANY(values)`: like IN, but with one bind parameter for any length."""
    return column == any_(literal(list(values), ARRAY(column.type)))


def truncate_date(
    unit: SQLColumnExpression[str] | str, column: SQLColumnExpression[date]
) -> ColumnElement[date]:
    """Return the first date of the "day", "week" or "month" that contains `column`."""
    # Without the inner cast, PostgreSQL would convert each date to the session's time zone.
    return cast(func.date_trunc(unit, cast(column, DateTime)), Date)
