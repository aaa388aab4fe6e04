"""Deduplication and storage of imported receipts, one batch of one branch at a time."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import insert, literal, select, text
from sqlalchemy.orm import Session

from tillsight.core.errors import ConflictError
from tillsight.core.sql import build_any_filter
from tillsight.imports.history import begin_batch, get_import
from tillsight.imports.models import ImportReceipt, ImportStatus
from tillsight.imports.sales.receipts import ImportedReceipt
from tillsight.imports.sales.summary import SalesImportSummary
from tillsight.sales.drafts import ReceiptDraft, ReceiptSource
from tillsight.sales.enums import ReceiptStatus
from tillsight.sales.ingestion import build_draft_filter, load_receipt_states, store_receipts
from tillsight.sales.models import Receipt
from tillsight.sales.transitions import ReceiptState

# Bounds the time for which a till can wait on a product or rollup row of the import.
BATCH_ROW_COUNT = 1000


def split_by_branch(receipts: Iterable[ImportedReceipt]) -> Iterator[list[ImportedReceipt]]:
    """Yield batches of about BATCH_ROW_COUNT rows, each of a single branch."""
    batch: list[ImportedReceipt] = []
    row_count = 0
    for receipt in receipts:
        if batch and (row_count >= BATCH_ROW_COUNT or receipt.branch_name != batch[0].branch_name):
            yield batch
            batch, row_count = [], 0
        batch.append(receipt)
        row_count += receipt.row_count
    if batch:
        yield batch


def import_batch(
    db: Session,
    *,
    source: ReceiptSource,
    receipts: Sequence[ImportedReceipt],
    till_start_time: datetime | None,
    summary: SalesImportSummary,
) -> None:
    """Count `receipts` in `summary` and, unless it is a dry run, store the new ones."""
    begin_batch(db, business_id=source.business.id)
    # The synchronous commit that completes the import also makes its batches durable.
    db.execute(text("SET LOCAL synchronous_commit = off"))
    drafts = []
    for receipt in receipts:
        if receipt.draft.status is ReceiptStatus.OPEN:
            summary.open_count += 1
            continue
        summary.add_contained_receipt(receipt)
        if till_start_time and _overlaps_till(receipt.draft, source, till_start_time):
            summary.till_overlap_row_count += receipt.row_count
        else:
            drafts.append(receipt.draft)
    states = load_receipt_states(db, source=source, drafts=drafts)
    changed_drafts = _select_changed_drafts(drafts, states, summary)
    if summary.import_id:
        store_receipts(db, source=source, drafts=changed_drafts)
        _link_receipts(db, import_id=summary.import_id, source=source, drafts=drafts)


def _overlaps_till(draft: ReceiptDraft, source: ReceiptSource, till_start_time: datetime) -> bool:
    if draft.hour is None:
        return draft.business_date >= source.business.calendar.get_business_date(till_start_time)
    return draft.opened_at >= till_start_time


def _select_changed_drafts(
    drafts: Sequence[ReceiptDraft], states: Mapping[str, ReceiptState], summary: SalesImportSummary
) -> list[ReceiptDraft]:
    changed_drafts = []
    for draft in drafts:
        stored = states.get(draft.external_id)
        if stored is None:
            summary.added.add_draft(draft)
            changed_drafts.append(draft)
        elif draft.status is ReceiptStatus.CANCELLED and stored.status is ReceiptStatus.CLOSED:
            summary.cancellation_count += 1
            changed_drafts.append(draft)
        else:
            summary.duplicate_count += 1
            summary.differing_count += stored.total_amount != draft.total_amount
    return changed_drafts


def _link_receipts(
    db: Session, *, import_id: UUID, source: ReceiptSource, drafts: Sequence[ReceiptDraft]
) -> None:
    record = get_import(db, import_id=import_id, business_id=source.business.id)
    if record.status is not ImportStatus.INCOMPLETE:
        raise ConflictError(f"the import was reverted while it was running (id={import_id})")
    cancelled_ids = [
        draft.external_id for draft in drafts if draft.status is ReceiptStatus.CANCELLED
    ]
    is_cancelled = build_any_filter(Receipt.external_id, cancelled_ids)
    links = select(Receipt.business_id, literal(import_id), Receipt.id, is_cancelled).where(
        build_draft_filter(source, drafts)
    )
    column_names = ["business_id", "import_id", "receipt_id", "is_cancelled"]
    db.execute(insert(ImportReceipt).from_select(column_names, links))
