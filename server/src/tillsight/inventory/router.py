from fastapi import APIRouter

from tillsight.core.dependencies import Database
from tillsight.integration.batches import BatchResponse
from tillsight.integration.dependencies import BackOfficeBusiness
from tillsight.integration.records import process_records
from tillsight.inventory.schemas import StockMovementBatch, StockMovementInput
from tillsight.inventory.service import store_stock_movement

back_office_router = APIRouter()


@back_office_router.post("/stock-movements")
def ingest_stock_movements(
    db: Database, business: BackOfficeBusiness, body: StockMovementBatch
) -> BatchResponse:
    """Create or replace stock movements, idempotently on `externalId`."""
    return process_records(
        db,
        raw_records=body.stock_movements,
        schema=StockMovementInput,
        source_id=business.id,
        store_record=lambda record: store_stock_movement(db, business=business, record=record),
    )
