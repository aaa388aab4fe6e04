"""What whole columns reveal about the spelling of their dates and numbers."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime, time
from decimal import Decimal
from typing import TypeVar

from tillsight.core.errors import InvalidInputError
from tillsight.imports.spreadsheets.cells import Cell
from tillsight.imports.spreadsheets.data_rows import CellsByField
from tillsight.imports.spreadsheets.dates import DateOrder, split_timestamp
from tillsight.imports.spreadsheets.numbers import DecimalSeparator, list_number_readings
from tillsight.imports.spreadsheets.tables import ReadOptions, Table

ValueT = TypeVar("ValueT")

MONTHS_PER_YEAR = 12


@dataclass
class TableProfile:
    table: Table
    row_count: int = 0
    skipped_row_count: int = 0
    filled_fields: set[str] = field(default_factory=set)
    """The fields whose column has at least one value."""
    separators: dict[str, set[DecimalSeparator]] = field(default_factory=lambda: defaultdict(set))
    max_magnitudes: dict[str, Decimal] = field(default_factory=lambda: defaultdict(Decimal))
    date_order_examples: dict[DateOrder, Cell] = field(default_factory=dict)
    """Per order, a date that is valid only in that order."""
    typed_dates: set[date] = field(default_factory=set)
    """The dates that a workbook stores as dates instead of text."""
    has_times: bool = False
    """False when the date column has no time other than midnight."""

    def add_rows(self, rows: Sequence[CellsByField], *, number_fields: frozenset[str]) -> None:
        self.row_count += len(rows)
        self.filled_fields.update(*rows)
        for name in number_fields & self.filled_fields:
            for cell in {cells[name] for cells in rows if name in cells}:
                self._add_number(name, cell)
        for cell in dict.fromkeys(cells["date"] for cells in rows if "date" in cells):
            self._add_date(cell)

    def _add_number(self, name: str, cell: Cell) -> None:
        readings = list_number_readings(cell) if isinstance(cell, str) else {}
        if len(readings) == 1:
            self.separators[name].update(readings)
        if values := [cell] if isinstance(cell, Decimal) else readings.values():
            magnitude = min(abs(value) for value in values)
            self.max_magnitudes[name] = max(self.max_magnitudes[name], magnitude)

    def _add_date(self, cell: Cell) -> None:
        readings, clock_time = split_timestamp(cell)
        if len(readings) == 1:
            self.date_order_examples.setdefault(next(iter(readings)), cell)
        if isinstance(cell, datetime):
            self.typed_dates.add(cell.date())
        if clock_time and clock_time.replace(tzinfo=None) != time.min:
            self.has_times = True


def select_date_order(
    profile: TableProfile, *, peers: Sequence[TableProfile], options: ReadOptions
) -> DateOrder | None:
    """Return the order from the option, else the table's dates, else those of its `peers`."""
    examples = profile.date_order_examples
    if options.date_order or not examples:
        peer_orders = {order for peer in peers for order in peer.date_order_examples}
        return options.date_order or _get_only_value(peer_orders)
    location = f"{profile.table.sheet.label}, column {profile.table.get_header('date')!r}"
    if len(examples) > 1:
        raise InvalidInputError(
            f"{location}: {examples[DateOrder.DMY]!r} has the day first but "
            f"{examples[DateOrder.MDY]!r} has the month first; "
            "pass --date-order dmy or --date-order mdy to list the rows to correct"
        )
    if _has_only_swappable_dates(profile.typed_dates):
        raise InvalidInputError(
            f"{location}: days up to 12 are date cells but later days are text, so a spreadsheet "
            "may have swapped day and month; import the original export, or pass --date-order "
            "to accept the date cells as they are"
        )
    return _get_only_value(examples)


def select_separators(
    profile: TableProfile, *, peers: Sequence[TableProfile], options: ReadOptions
) -> dict[str, DecimalSeparator | None]:
    """Return each field's separator from the option, else its column, table or `peers`."""
    fallback_separators = _collect_separators([profile]) or _collect_separators(peers)
    return {
        name: options.decimal_separator
        or _get_only_value(profile.separators.get(name) or fallback_separators)
        for name in profile.filled_fields
    }


def _collect_separators(profiles: Iterable[TableProfile]) -> set[DecimalSeparator]:
    return {
        separator
        for profile in profiles
        for separators in profile.separators.values()
        for separator in separators
    }


def _get_only_value(values: Collection[ValueT]) -> ValueT | None:
    return next(iter(values)) if len(values) == 1 else None


def _has_only_swappable_dates(dates: Collection[date]) -> bool:
    is_affected_by_swap = any(value.day != value.month for value in dates)
    return is_affected_by_swap and all(value.day <= MONTHS_PER_YEAR for value in dates)
