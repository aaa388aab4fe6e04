"""Conversion of query values to the JSON cells of a result."""

from collections.abc import Callable, Sequence
from datetime import UTC
from decimal import Decimal
from typing import Any

from tillsight.core.money import get_minor_unit, round_half_up
from tillsight.reports.columns import CURRENCY
from tillsight.reports.definitions import Column, Row
from tillsight.reports.schemas import Cell, ColumnType


def format_row(row: Row, *, columns: Sequence[Column], sums: Row, currency: str) -> list[Cell]:
    minor_unit = get_minor_unit(row.get(CURRENCY.key, currency))
    return [_format_cell(column, row, sums, minor_unit) for column in columns]


def format_totals(sums: Row, *, columns: Sequence[Column], currency: str) -> list[Cell]:
    minor_unit = get_minor_unit(currency)
    cells = [
        _format_cell(column, sums, sums, minor_unit) if column.has_total else None
        for column in columns
    ]
    if CURRENCY in columns:
        cells[columns.index(CURRENCY)] = currency
    return cells


def _format_cell(column: Column, row: Row, sums: Row, minor_unit: Decimal) -> Cell:
    value: Any = column.formula(row, sums) if column.formula else row[column.key]
    if value is None:
        return None
    format_value = FORMATTERS.get(column.type)
    return format_value(value, minor_unit) if format_value else str(value)


def _format_integer(value: Decimal | int, _: Decimal) -> int:
    return int(round_half_up(Decimal(value), Decimal(1)))


def _format_unit_price(price: Decimal, minor_unit: Decimal) -> str:
    rounded_price = round_half_up(price, minor_unit)
    return f"{rounded_price if rounded_price == price else price.normalize():f}"


FORMATTERS: dict[ColumnType, Callable[[Any, Decimal], Cell]] = {
    ColumnType.MONEY: lambda value, minor_unit: f"{round_half_up(Decimal(value), minor_unit):f}",
    ColumnType.INTEGER: _format_integer,
    ColumnType.DURATION: _format_integer,
    ColumnType.QUANTITY: lambda value, _: f"{Decimal(value).normalize():f}",
    ColumnType.PERCENT: lambda value, _: f"{value:f}",
    ColumnType.UNIT_PRICE: _format_unit_price,
    ColumnType.DATETIME: lambda value, _: f"{value.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}",
}
