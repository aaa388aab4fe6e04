from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from tillsight.auth.dependencies import require_scope
from tillsight.auth.permissions import PermissionCode
from tillsight.auth.scope import BranchScope
from tillsight.core.dependencies import Database
from tillsight.integration.batches import BatchResponse, process_batch
from tillsight.integration.dependencies import CurrentTill
from tillsight.live.till_receipts import store_till_receipts
from tillsight.sales.calculation import build_receipt_draft
from tillsight.sales.receipt_detail import get_receipt_detail
from tillsight.sales.schemas import ReceiptBatch, ReceiptDetail, ReceiptInput

router = APIRouter(tags=["receipts"])
till_router = APIRouter()


@router.get("/receipts/{id}")
def get_receipt(
    db: Database,
    scope: Annotated[BranchScope, require_scope(PermissionCode.LIVE_VIEW)],
    receipt_id: Annotated[UUID, Path(alias="id")],
) -> ReceiptDetail:
    """Return a receipt with its lines."""
    return get_receipt_detail(db, scope=scope, receipt_id=receipt_id)


@till_router.post("/receipts")
def ingest_receipts(db: Database, caller: CurrentTill, body: ReceiptBatch) -> BatchResponse:
    """Store receipts, idempotently on `externalId` and `version`."""
    business, till = caller.business, caller.till
    return process_batch(
        body.receipts,
        parse_record=lambda record: build_receipt_draft(
            ReceiptInput.model_validate(record), business=business
        ),
        store_records=lambda drafts: store_till_receipts(
            db, business=business, till=till, drafts=drafts
        ),
    )
