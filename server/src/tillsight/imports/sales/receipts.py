"""Assembly of staged rows into receipt drafts."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from datetime import UTC, datetime
from decimal import Decimal
from functools import lru_cache, reduce
from itertools import groupby, islice

from tillsight.businesses.models import Business
from tillsight.businesses.schemas import ExternalReference
from tillsight.core.errors import InvalidInputError
from tillsight.imports.sales.keywords import RowStatus, classify_service
from tillsight.imports.sales.rows import SaleRow, Tenders
from tillsight.imports.sales.totals import apply_receipt_total, calculate_shares, sum_tips
from tillsight.imports.spreadsheets.cells import CACHE_SIZE
from tillsight.sales.drafts import LineDraft, ReceiptDraft
from tillsight.sales.enums import LineStatus, ReceiptStatus, ReceiptType

MAX_RECEIPT_ROW_COUNT = 20_000
COUNTED_STATUSES = (RowStatus.SALE, RowStatus.REFUND)


@dataclass(slots=True)
class ImportedReceipt:
    branch_name: str
    draft: ReceiptDraft
    row_count: int
    has_payment_type: bool
    duplicate_totals: list[Decimal] = field(default_factory=list)
    """The receipt's total in each further table that contains it."""


def iterate_receipts(
    groups: Iterator[Iterator[SaleRow]], *, business: Business, table_labels: Sequence[str]
) -> Iterator[ImportedReceipt]:
    """Yield one receipt per group of rows with the same key.

    The first table that contains a receipt gives its amounts, and any table can cancel it.
    """
    for group in groups:
        versions = (
            _build_receipt(table_rows, business, table_label=table_labels[table_index])
            for table_index, table_rows in groupby(group, key=lambda row: row.table_index)
        )
        yield reduce(_merge_duplicate, versions)


def _merge_duplicate(receipt: ImportedReceipt, duplicate: ImportedReceipt) -> ImportedReceipt:
    if receipt.draft.status is ReceiptStatus.OPEN:
        receipt, duplicate = duplicate, receipt
    if duplicate.draft.status is ReceiptStatus.CANCELLED:
        receipt.draft.status, receipt.draft.version = (
            duplicate.draft.status,
            duplicate.draft.version,
        )
    receipt.row_count += duplicate.row_count
    receipt.duplicate_totals.append(duplicate.draft.total_amount)
    return receipt


def _build_receipt(
    row_iterator: Iterator[SaleRow], business: Business, *, table_label: str
) -> ImportedReceipt:
    rows = list(islice(row_iterator, MAX_RECEIPT_ROW_COUNT + 1))
    try:
        draft = _build_draft(rows, business)
    except InvalidInputError as error:
        location = f"{table_label}, row {rows[0].row_number}, receipt {rows[0].receipt_number!r}"
        raise InvalidInputError(f"{location}: {error.detail}") from None
    has_payment_type = any(row.payment or row.tenders for row in rows)
    return ImportedReceipt(rows[0].branch_name, draft, len(rows), has_payment_type)


def _build_draft(rows: list[SaleRow], business: Business) -> ReceiptDraft:
    if len(rows) > MAX_RECEIPT_ROW_COUNT:
        raise InvalidInputError(f"exceeds the limit of {MAX_RECEIPT_ROW_COUNT:,} rows per receipt")
    status = _select_status(rows)
    sold_rows = [row for row in rows if row.status in COUNTED_STATUSES]
    for row in rows if sold_rows else []:
        if row.line and row.status not in COUNTED_STATUSES:
            _mark_line_deleted(row.line, business)
    # A cancelled receipt keeps its amounts, so that reverting the cancellation can restore it.
    sold_rows = _negate_unsigned_refunds(sold_rows or rows)
    apply_receipt_total(sold_rows, minor_unit=business.minor_unit)

    lines = [row.line for row in rows if row.line]
    total = sum((line.total_amount for line in lines), business.zero_amount)
    last_row, calendar = rows[-1], business.calendar
    if last_row.local_time is None:
        business_date, closed_at = last_row.local_date, calendar.get_day_start(last_row.local_date)
    else:
        timestamp = datetime.combine(last_row.local_date, last_row.local_time, calendar.time_zone)
        business_date, closed_at = calendar.get_business_date(timestamp), timestamp.astimezone(UTC)
    return ReceiptDraft(
        external_id=last_row.external_id,
        # The higher version lets a cancellation supersede the stored receipt.
        version=2 if status is ReceiptStatus.CANCELLED else 1,
        number=last_row.receipt_number or f"Row {last_row.row_number}",
        type=ReceiptType.REFUND if total < 0 else ReceiptType.SALE,
        status=status,
        service_type=classify_service(last_row.service),
        opened_at=closed_at,
        closed_at=closed_at,
        business_date=business_date,
        hour=last_row.local_time.hour if last_row.local_time else None,
        staff=_build_reference(last_row.staff),
        customer=_build_reference(last_row.customer),
        lines=lines,
        total_amount=total,
        shares=calculate_shares(sold_rows, total=total),
        tip_amount=sum_tips(sold_rows),
    )


def _select_status(rows: Sequence[SaleRow]) -> ReceiptStatus:
    statuses = {row.status for row in rows}
    if statuses.isdisjoint(COUNTED_STATUSES):
        return ReceiptStatus.OPEN if RowStatus.SKIPPED in statuses else ReceiptStatus.CANCELLED
    if rows[-1].status is RowStatus.CANCELLED:
        # Later rows that repeat every sold line cancel the receipt; fewer cancel only themselves.
        lines = [(row.status, row.line) for row in rows if row.line]
        sold_lines = [line for status, line in lines if status in COUNTED_STATUSES]
        if sold_lines == [line for status, line in lines if status is RowStatus.CANCELLED]:
            return ReceiptStatus.CANCELLED
    return ReceiptStatus.CLOSED


def _mark_line_deleted(line: LineDraft, business: Business) -> None:
    line.status = LineStatus.DELETED
    line.total_amount = line.discount_amount = line.tax_amount = business.zero_amount


def _negate_unsigned_refunds(rows: list[SaleRow]) -> list[SaleRow]:
    """Some exports mark a refund only by its type, and write its amounts without a sign."""
    lines = [row.line for row in rows if row.line and row.status is RowStatus.REFUND]
    if not lines or any(line.total_amount < 0 for line in lines):
        return rows
    return [_negate_row(row) if row.status is RowStatus.REFUND else row for row in rows]


def _negate_row(row: SaleRow) -> SaleRow:
    if line := row.line:
        line.quantity = -abs(line.quantity)
        line.total_amount = -line.total_amount
        line.discount_amount = -abs(line.discount_amount)
        line.tax_amount = -abs(line.tax_amount)
        line.cost_amount = line.cost_amount and -abs(line.cost_amount)
    return row._replace(
        receipt_total=row.receipt_total and -abs(row.receipt_total),
        tenders=row.tenders and Tenders(-abs(row.tenders.cash), -abs(row.tenders.card)),
    )


@lru_cache(CACHE_SIZE)
def _build_reference(name: str) -> ExternalReference | None:
    return ExternalReference(external_id=name, name=name) if name else None
