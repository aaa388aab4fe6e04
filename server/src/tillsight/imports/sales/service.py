"""The sales import.

Everything is validated before the first write. Receipts are then committed in short transactions:
one long transaction would hold product and rollup rows that tills need.
"""

from collections.abc import Iterator, Mapping, Sequence
from pathlib import Path
from uuid import UUID

from pydantic import TypeAdapter
from rich.progress import Progress
from sqlalchemy import text
from sqlalchemy.orm import Session

from tillsight.businesses.models import Branch, Business
from tillsight.businesses.references import get_or_create_ids
from tillsight.core.database import open_transaction
from tillsight.core.models import generate_id
from tillsight.imports.history import complete_import, create_import
from tillsight.imports.models import ImportKind
from tillsight.imports.sales.batches import import_batch, split_by_branch
from tillsight.imports.sales.branches import BranchResolver, load_till_start_times
from tillsight.imports.sales.headers import SALES_SCHEMA
from tillsight.imports.sales.keywords import RowStatus
from tillsight.imports.sales.receipts import ImportedReceipt, iterate_receipts
from tillsight.imports.sales.rows import SaleRow, SaleRowParser
from tillsight.imports.sales.summary import SalesImportSummary
from tillsight.imports.spreadsheets.reading import read_files
from tillsight.imports.spreadsheets.tables import ReadOptions
from tillsight.imports.staging import StagingStore
from tillsight.rollups.definitions import ROLLUPS
from tillsight.sales.drafts import ReceiptSource

MIN_ROWS_FOR_ANALYZE = 10_000
ANALYZED_TABLES = ", ".join(
    ["receipts", "receipt_lines", "products", *(rollup.model.__tablename__ for rollup in ROLLUPS)]
)
# Faster than pickle, which resolves every class again for each row.
ROW_ADAPTER = TypeAdapter(SaleRow)


def import_sales(
    paths: Sequence[Path],
    *,
    business: Business,
    branch_id: UUID | None,
    options: ReadOptions,
    status_overrides: Mapping[str, RowStatus],
    dry_run: bool,
    progress: Progress,
) -> SalesImportSummary:
    with open_transaction() as db:
        branches = BranchResolver(db, business=business, branch_id=branch_id)
    parser = SaleRowParser(business=business, branches=branches, status_overrides=status_overrides)
    with StagingStore(
        serialize=ROW_ADAPTER.dump_json, deserialize=ROW_ADAPTER.validate_json
    ) as rows:
        files = read_files(
            paths,
            schema=SALES_SCHEMA,
            options=options,
            handle_row=lambda row: _stage_row(rows, parser.parse_row(row)),
            progress=progress,
        )
        labels = [profile.table.sheet.label for profile in files.profiles]
        # Only a receipt with several rows can be invalid when each of its rows is valid.
        groups = rows.iterate_groups(min_size=2)
        receipts = iterate_receipts(groups, business=business, table_labels=labels)
        for _ in progress.track(receipts, description="Checking receipts"):
            pass

        summary = SalesImportSummary(files, branches.new_names)
        with open_transaction() as db:
            branch_ids = _resolve_branch_ids(db, business, branches, dry_run=dry_run)
            if not dry_run:
                summary.import_id = create_import(
                    db,
                    business_id=business.id,
                    kind=ImportKind.SALES,
                    paths=paths,
                    row_count=files.row_count,
                )
        receipts = iterate_receipts(rows.iterate_groups(), business=business, table_labels=labels)
        _import_receipts(receipts, business, branch_ids, summary=summary, progress=progress)
    return summary


def _stage_row(rows: StagingStore[SaleRow], row: SaleRow) -> None:
    if not row.receipt_number:
        # Identical rows of one table are separate sales; the nth matches the nth of another table.
        occurrence = rows.increment_counter(f"{row.table_index}\t{_build_sort_key(row)}")
        row = row._replace(external_id=f"{row.external_id}/{occurrence}")
    rows.add_item(_build_sort_key(row), row)


def _build_sort_key(row: SaleRow) -> str:
    return f"{row.branch_name}\t{row.external_id}"


def _resolve_branch_ids(
    db: Session, business: Business, branches: BranchResolver, *, dry_run: bool
) -> dict[str, UUID]:
    if dry_run:
        return branches.stored_ids | {name: generate_id() for name in branches.new_names}
    return branches.stored_ids | get_or_create_ids(
        db,
        key_column=Branch.name,
        owner={"business_id": business.id},
        values_by_key={name: {} for name in branches.new_names},
    )


def _import_receipts(
    receipts: Iterator[ImportedReceipt],
    business: Business,
    branch_ids: Mapping[str, UUID],
    *,
    summary: SalesImportSummary,
    progress: Progress,
) -> None:
    with open_transaction() as db:
        till_start_times = load_till_start_times(db, business=business)
    description = "Importing" if summary.import_id else "Comparing"
    task_id = progress.add_task(description, total=summary.files.row_count)
    for batch in split_by_branch(receipts):
        branch_id = branch_ids[batch[0].branch_name]
        source = ReceiptSource(
            business=business, branch_id=branch_id, till_id=None, is_imported=True
        )
        with open_transaction() as db:
            import_batch(
                db,
                source=source,
                receipts=batch,
                till_start_time=till_start_times.get(branch_id),
                summary=summary,
            )
        progress.advance(task_id, sum(receipt.row_count for receipt in batch))
    if summary.import_id:
        with open_transaction() as db:
            complete_import(db, import_id=summary.import_id)
            if summary.files.row_count >= MIN_ROWS_FOR_ANALYZE:
                # Reports on the new rows need statistics before autovacuum collects them.
                db.execute(text(f"ANALYZE (SKIP_LOCKED) {ANALYZED_TABLES}"))
