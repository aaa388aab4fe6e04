"""The text that the import commands print on standard error."""

from collections.abc import Iterator

from tillsight.businesses.models import Business
from tillsight.imports.products.service import ProductImportSummary
from tillsight.imports.sales.lines import select_amount_field
from tillsight.imports.sales.summary import SalesImportSummary, SalesTotals
from tillsight.imports.spreadsheets.profiles import TableProfile
from tillsight.imports.spreadsheets.reading import ReadResult
from tillsight.integration.batches import RecordStatus

AMOUNT_FORMULAS = {
    "total": "total",
    "net_total": "net_total + tax",
    "subtotal": "subtotal - discount + tax",
    "unit_price": "quantity x unit_price - discount, with tax included in the price",
    "receipt_total": "an equal share of receipt_total",
}


def format_sales_summary(summary: SalesImportSummary, business: Business) -> Iterator[str]:
    yield from _format_files(summary.files)
    contained, zero = summary.contained, business.zero_amount
    if contained.dates:
        yield f"Dates: {min(contained.dates)} to {max(contained.dates)}"
    yield f"In the files: {_format_totals(contained, business)}"
    shares = contained.shares
    yield (
        f"Payments: cash {shares.cash + zero}, card {shares.card + zero}, "
        f"other {shares.other + zero}"
    )
    yield f"New: {_format_totals(summary.added, business)}"
    if summary.new_branch_names:
        yield f"New branches: {', '.join(sorted(summary.new_branch_names))}"
    unnumbered_row_count = sum(
        profile.row_count
        for profile in summary.files.profiles
        if "receipt_number" not in profile.filled_fields
    )
    counts = {
        "Receipts skipped as already stored": summary.duplicate_count,
        "Skipped receipts whose total differs": summary.differing_count,
        "Stored receipts now cancelled": summary.cancellation_count,
        "Receipts skipped as open or not a sale": summary.open_count,
        "Rows skipped from the first till receipt onward": summary.till_overlap_row_count,
        "Rows with no receipt number, each counted as a receipt": unnumbered_row_count,
        "Receipts with no time, counted for the day and for no hour": summary.untimed_count,
        'Receipts with no payment type, counted as "other"': summary.unknown_payment_count,
    }
    yield from (f"{label}: {count}" for label, count in counts.items() if count)


def format_product_summary(summary: ProductImportSummary) -> Iterator[str]:
    yield from _format_files(summary.files)
    statuses = (RecordStatus.CREATED, RecordStatus.UPDATED, RecordStatus.UNCHANGED)
    yield "Products: " + ", ".join(f"{summary.counts[status]} {status}" for status in statuses)


def _format_files(files: ReadResult) -> Iterator[str]:
    previous_mapping: list[str] = []
    for profile in files.profiles:
        skipped_count = profile.skipped_row_count
        skipped_text = f" (totals and notes skipped: {skipped_count})" if skipped_count else ""
        yield f"{profile.table.sheet.label}: {profile.row_count} rows{skipped_text}"
        mapping = list(_format_mapping(profile))
        if mapping != previous_mapping:
            yield from mapping
        previous_mapping = mapping
    for label in files.ignored_sheets:
        yield f"{label}: ignored, because it has other columns or no data rows"


def _format_mapping(profile: TableProfile) -> Iterator[str]:
    table = profile.table
    for field in table.column_indexes:
        yield f"  {field} = {table.get_header(field)}"
    if ignored_headers := table.list_ignored_headers():
        yield f"  Ignored columns: {', '.join(ignored_headers)}"
    if amount_field := select_amount_field(profile.filled_fields):
        yield f"  Amount of a row: {AMOUNT_FORMULAS[amount_field]}"


def _format_totals(totals: SalesTotals, business: Business) -> str:
    return (
        f"turnover {totals.turnover + business.zero_amount} {business.currency}, "
        f"sales {totals.sale_count}, refunds {totals.refund_count}, "
        f"cancelled {totals.cancelled_count}"
    )
