"""Typed access to the cells of a data row, with errors that name the row, column and value."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import date, time
from decimal import Decimal
from typing import TypeVar

from tillsight.core.errors import InvalidInputError
from tillsight.imports.spreadsheets.cells import (
    MAX_TEXT_LENGTH,
    NULL_MARKERS,
    Cell,
    CellError,
    format_cell,
    parse_identifier,
)
from tillsight.imports.spreadsheets.data_rows import CellsByField
from tillsight.imports.spreadsheets.dates import DateOrder, parse_time, parse_timestamp
from tillsight.imports.spreadsheets.numbers import DecimalSeparator, parse_number
from tillsight.imports.spreadsheets.profiles import TableProfile

ValueT = TypeVar("ValueT")

MAX_QUOTED_LENGTH = 60


@dataclass(frozen=True, kw_only=True)
class TableContext:
    index: int
    """The table's position among the tables of the import."""
    profile: TableProfile
    explicit_fields: frozenset[str]
    """The fields that `--column` names."""
    date_order: DateOrder | None
    separators: Mapping[str, DecimalSeparator | None]


@dataclass(slots=True)
class Row:
    context: TableContext
    number: int
    cells: CellsByField

    def has_column(self, field: str) -> bool:
        """Return whether any row of the table has a value for `field`."""
        return field in self.context.profile.filled_fields

    def has_value(self, field: str) -> bool:
        return self.cells.get(field, "") not in NULL_MARKERS

    def get_text(self, field: str) -> str:
        return format_cell(self.cells[field])[:MAX_TEXT_LENGTH] if self.has_value(field) else ""

    def get_identifier(self, field: str) -> str:
        return self._parse_cell(field, parse_identifier) if self.has_value(field) else ""

    def get_number(self, field: str) -> Decimal | None:
        return self.require_number(field) if self.has_value(field) else None

    def require_number(self, field: str) -> Decimal:
        separator = self.context.separators.get(field)
        return self._parse_cell(field, lambda cell: parse_number(cell, separator))

    def get_percentage(self, field: str) -> Decimal | None:
        """Return 20 for `20` and for `20%`."""
        if not self.has_value(field):
            return None
        separator = self.context.separators.get(field)
        percentage = self._parse_cell(
            field,
            lambda cell: parse_number(
                cell.strip("% ") if isinstance(cell, str) else cell, separator
            ),
        )
        if not 0 <= percentage <= 100:
            raise self.build_error(field, "is not a percentage between 0 and 100")
        if 0 < percentage < 1 and "%" not in self.get_text(field):
            raise self.build_error(
                field, "is either a fraction or a percentage; write it with a percent sign"
            )
        return percentage.normalize() + 0

    def require_timestamp(self) -> tuple[date, time | None]:
        """Return the date, and the time from the time column or else the date column."""
        order = self.context.date_order
        day, clock_time = self._parse_cell("date", lambda cell: parse_timestamp(cell, order))
        if self.has_value("time"):
            return day, self._parse_cell("time", parse_time)
        return day, clock_time if self.context.profile.has_times else None

    def build_error(self, field: str, cause: str) -> InvalidInputError:
        table = self.context.profile.table
        value = format_cell(self.cells.get(field, ""))[:MAX_QUOTED_LENGTH]
        location = f"{table.sheet.label}, row {self.number}, column {table.get_header(field)!r}"
        return InvalidInputError(f"{location}: {value!r} {cause}")

    def _parse_cell(self, field: str, parse: Callable[[Cell], ValueT]) -> ValueT:
        try:
            return parse(self.cells.get(field, ""))
        except CellError as error:
            raise self.build_error(field, str(error)) from None
