"""Parsing of a spreadsheet row into its part of a receipt."""

import re
from collections.abc import Mapping
from datetime import date, datetime, time
from decimal import Decimal
from typing import NamedTuple

from babel.numbers import is_currency

from tillsight.businesses.models import Business
from tillsight.core.money import ZERO, round_half_up
from tillsight.imports.sales import keywords
from tillsight.imports.sales.branches import BranchResolver
from tillsight.imports.sales.column_checks import validate_columns
from tillsight.imports.sales.keywords import RowStatus
from tillsight.imports.sales.lines import read_line, read_tip
from tillsight.imports.spreadsheets.cells import MAX_TEXT_LENGTH, fold_text
from tillsight.imports.spreadsheets.data_rows import CellsByField
from tillsight.imports.spreadsheets.dates import split_timestamp
from tillsight.imports.spreadsheets.rows import Row
from tillsight.sales.drafts import LineDraft
from tillsight.sales.enums import PaymentType

RECEIPT_FIELDS = ("date", "time", "branch", "till", "staff", "customer", "payment_type")
FORMATTED_INTEGER = re.compile(r"[0-9]+|[0-9]{1,3}([,. ][0-9]{3})+")


class Tenders(NamedTuple):
    cash: Decimal
    card: Decimal


class SaleRow(NamedTuple):
    table_index: int
    row_number: int
    branch_name: str
    external_id: str
    receipt_number: str
    """Empty when the table has no receipt numbers."""
    local_date: date
    local_time: time | None
    status: RowStatus
    staff: str
    customer: str
    service: str
    payment: str
    tenders: Tenders | None
    line: LineDraft | None
    """None for a row that only states a payment."""
    receipt_total: Decimal | None
    tip: Decimal | None
    may_repeat_total: bool
    """True when the line's total could be the total of the receipt, repeated on each row."""


class SaleRowParser:
    """Parses rows in file order, because a row can continue the receipt of the previous one."""

    def __init__(
        self,
        *,
        business: Business,
        branches: BranchResolver,
        status_overrides: Mapping[str, RowStatus],
    ) -> None:
        self._currency = business.currency
        self._minor_unit = business.minor_unit
        self._time_zone = business.calendar.time_zone
        self._branches = branches
        self._status_overrides = status_overrides
        self._previous_row: Row | None = None

    def parse_row(self, row: Row) -> SaleRow:
        previous_row, self._previous_row = self._previous_row, row
        if previous_row is None or previous_row.context is not row.context:
            validate_columns(row.context)
        elif _is_same_receipt(row.cells, previous_row.cells):
            _inherit_receipt_cells(row, previous_row.cells)
        self._validate_currency(row)
        local_date, local_time = self._read_local_timestamp(row)
        is_line = fold_text(row.get_text("line_type")) in ("", "sale line")
        line = read_line(row, minor_unit=self._minor_unit) if is_line else None
        receipt_number = row.get_identifier("receipt_number")
        if not receipt_number and row.has_column("receipt_number"):
            raise row.build_error("receipt_number", "is not a receipt number")
        number_key = _build_number_key(receipt_number, local_time, line)
        # `fold_text` removes slashes, so distinct keys give distinct external ids.
        till_key = fold_text(row.get_identifier("till"))[:MAX_TEXT_LENGTH]
        return SaleRow(
            table_index=row.context.index,
            row_number=row.number,
            branch_name=self._branches.resolve_name(row),
            external_id=f"{local_date}/{till_key}/{number_key}",
            receipt_number=receipt_number,
            local_date=local_date,
            local_time=local_time,
            status=self._read_status(row, line),
            staff=row.get_identifier("staff"),
            customer=row.get_identifier("customer"),
            service=row.get_text("service_type"),
            payment=row.get_text("payment_type"),
            tenders=self._read_tenders(row),
            line=line,
            receipt_total=self._read_receipt_total(row),
            tip=round_half_up(read_tip(row), self._minor_unit) or None,
            may_repeat_total=row.has_value("total")
            and row.has_value("unit_price")
            and "total" not in row.context.explicit_fields,
        )

    def _validate_currency(self, row: Row) -> None:
        currency = row.get_text("currency").upper()
        if currency not in ("", self._currency) and is_currency(currency):
            raise row.build_error(
                "currency",
                f"is not the business's currency {self._currency}; "
                "pass --column currency= if the amounts are already converted",
            )

    def _read_local_timestamp(self, row: Row) -> tuple[date, time | None]:
        day, clock_time = row.require_timestamp()
        if clock_time is None or clock_time.tzinfo is None:
            return day, clock_time
        local_timestamp = datetime.combine(day, clock_time).astimezone(self._time_zone)
        return local_timestamp.date(), local_timestamp.time()

    def _read_status(self, row: Row, line: LineDraft | None) -> RowStatus:
        if _is_voided(row):
            return RowStatus.VOIDED
        key = fold_text(row.get_text("status"))
        status = self._status_overrides.get(key) or keywords.classify_status(key)
        if status is None:
            # With a positive amount, "Refunded" is either a refund or the sale that it reverses.
            is_net_of_refund = row.has_column("refunded_total") or (line and line.total_amount <= 0)
            if not (is_net_of_refund and keywords.REFUNDED_STATUS.fullmatch(key)):
                option = f"--status '{row.get_text('status')}={'|'.join(RowStatus)}'"
                raise row.build_error("status", f"has no certain meaning; pass {option}")
            status = RowStatus.SALE
        if status is RowStatus.SALE:
            return keywords.classify_status(row.get_text("type")) or status
        return status

    def _read_tenders(self, row: Row) -> Tenders | None:
        if fold_text(row.get_text("line_type")) == "payment":
            payment_type = keywords.classify_payment(row.get_text("product_name"))
            amounts = {payment_type: row.get_number("paid_amount") or ZERO}
            cash, card = amounts.get(PaymentType.CASH, ZERO), amounts.get(PaymentType.CARD, ZERO)
        elif row.has_value("cash_amount") or row.has_value("card_amount"):
            cash = row.get_number("cash_amount") or ZERO
            card = row.get_number("card_amount") or ZERO
        else:
            return None
        return Tenders(round_half_up(cash, self._minor_unit), round_half_up(card, self._minor_unit))

    def _read_receipt_total(self, row: Row) -> Decimal | None:
        if not row.has_column("receipt_total"):
            return None
        refunded_total = abs(row.get_number("refunded_total") or ZERO)
        return round_half_up(row.require_number("receipt_total") - refunded_total, self._minor_unit)


def _is_voided(row: Row) -> bool:
    """Read the `voided` column, which holds either a flag or the time of the cancellation."""
    key = fold_text(row.get_text("voided"))
    if keywords.FALSE_FLAG.fullmatch(key):
        return False
    if keywords.TRUE_FLAG.fullmatch(key) or split_timestamp(row.cells["voided"])[0]:
        return True
    raise row.build_error("voided", "is not yes, no or a date; pass --column voided= to ignore it")


def _is_same_receipt(cells: CellsByField, previous_cells: CellsByField) -> bool:
    if cells.get("receipt_number", "") != previous_cells.get("receipt_number"):
        return False
    if any(
        cells.get(field) not in (None, previous_cells.get(field)) for field in ("branch", "till")
    ):
        return False
    previous_date = previous_cells.get("date", "")
    return split_timestamp(cells.get("date", previous_date))[0] == split_timestamp(previous_date)[0]


def _inherit_receipt_cells(row: Row, previous_cells: CellsByField) -> None:
    """Fill the cells that an export writes only on the first row of a receipt."""
    fields: tuple[str, ...] = RECEIPT_FIELDS
    is_continuation = "receipt_total" in previous_cells and "receipt_total" not in row.cells
    # In other layouts an empty status means that this line, unlike the previous one, is sold.
    if is_continuation or row.has_column("line_type"):
        fields += ("status", "voided", "receipt_total", "refunded_total")
    for field in fields:
        if field in previous_cells:
            row.cells.setdefault(field, previous_cells[field])


def _build_number_key(receipt_number: str, local_time: time | None, line: LineDraft | None) -> str:
    """Return a key that survives a spreadsheet's reformatting: 001042 and 1,042 are 1042."""
    if FORMATTED_INTEGER.fullmatch(receipt_number):
        return str(int(re.sub(r"\D", "", receipt_number)))
    if receipt_number or line is None:
        return receipt_number
    clock_text = f"{local_time:%H:%M}" if local_time else ""
    return f"{clock_text} {line.total_amount} {line.sku}"
