"""Receipts from a till: stored like any others, then published to the live views."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import case, select
from sqlalchemy.orm import Session

from tillsight.businesses.models import Business, Till
from tillsight.integration.batches import RecordResult, RecordStatus
from tillsight.live import updates
from tillsight.live.takeaway import build_listed_order_filter
from tillsight.sales.drafts import ReceiptDraft, ReceiptSource
from tillsight.sales.enums import OPEN_STATUSES, ServiceType
from tillsight.sales.ingestion import build_draft_filter, store_receipts
from tillsight.sales.models import Receipt


class LiveReference(NamedTuple):
    """Where a receipt is shown: the table that it occupies, and its takeaway order."""

    external_id: str
    table_id: UUID | None
    order_id: UUID | None


def store_till_receipts(
    db: Session, *, business: Business, till: Till, drafts: Sequence[ReceiptDraft]
) -> list[RecordResult]:
    source = ReceiptSource(business=business, branch_id=till.branch_id, till_id=till.id)
    # A new version can move a receipt, so its previous table needs an update too.
    previous_references = _load_references(db, source, drafts)
    results = store_receipts(db, source=source, drafts=drafts)
    changed_drafts = {
        draft.external_id: draft
        for draft, result in zip(drafts, results, strict=True)
        if result.status in (RecordStatus.CREATED, RecordStatus.UPDATED)
    }
    references = [item for item in previous_references if item.external_id in changed_drafts]
    live_drafts = [
        draft
        for draft in changed_drafts.values()
        if draft.status in OPEN_STATUSES or draft.service_type is ServiceType.TAKEAWAY
    ]
    if live_drafts:
        references += _load_references(db, source, live_drafts)

    table_ids = [reference.table_id for reference in references]
    order_ids = {reference.order_id for reference in references if reference.order_id}
    updates.publish_tables(db, business=business, branch_id=till.branch_id, table_ids=table_ids)
    updates.publish_takeaway_orders(
        db, business=business, branch_id=till.branch_id, receipt_ids=order_ids
    )
    if any(draft.status not in OPEN_STATUSES for draft in changed_drafts.values()):
        updates.publish_sales(db, business_id=business.id, branch_id=till.branch_id)
        updates.publish_till(db, business=business, till=till)
    return results


def _load_references(
    db: Session, source: ReceiptSource, drafts: Sequence[ReceiptDraft]
) -> list[LiveReference]:
    statement = select(
        Receipt.external_id,
        case((Receipt.status.in_(OPEN_STATUSES), Receipt.table_id)),
        case((build_listed_order_filter(), Receipt.id)),
    ).where(build_draft_filter(source, drafts))
    return [LiveReference(*row) for row in db.execute(statement)]
