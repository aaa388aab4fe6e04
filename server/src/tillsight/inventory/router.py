from fastapi import APIRouter

from tillsight.core.dependencies import Database
from tillsight.integration.batches import BatchResponse
from tillsight.integration.dependencies import BackOfficeBusiness
from tillsight.inventory.schemas import StockMovementBatch
from tillsight.inventory.service import store_stock_movements

back_office_router = APIRouter()


@back_office_router.post("/stock-movements")
def ingest_stock_movements(
    db: Database, business: BackOfficeBusiness, body: StockMovementBatch
) -> BatchResponse:
    """Create or replace stock movements, idempotently on `externalId`."""
    return store_stock_movements(db, business=business, raw_records=body.stock_movements)
