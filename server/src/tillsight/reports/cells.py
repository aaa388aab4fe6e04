"""Conversion of query values to the JSON cells of a result."""

from collections.abc import Sequence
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
    match column.type:
        case ColumnType.MONEY:
            return f"{round_half_up(Decimal(value), minor_unit):f}"
        case ColumnType.INTEGER | ColumnType.DURATION:
            return int(round_half_up(Decimal(value), Decimal(1)))
        case ColumnType.QUANTITY:
            return f"{Decimal(value).normalize():f}"
        case ColumnType.PERCENT:
            return f"{value:f}"
        case ColumnType.UNIT_PRICE:
            rounded_price = round_half_up(value, minor_unit)
            return f"{rounded_price if rounded_price == value else value.normalize():f}"
        case ColumnType.DATETIME:
            return f"{value.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}"
        case _:
            return str(value)
