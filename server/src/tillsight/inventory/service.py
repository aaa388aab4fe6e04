from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Business
from tillsight.core.errors import NotFoundError
from tillsight.integration.batches import BatchResponse, RecordStatus
from tillsight.integration.records import process_records, upsert_row
from tillsight.inventory.models import StockMovement, StockMovementType
from tillsight.inventory.schemas import StockMovementInput
from tillsight.inventory.stock_levels import StockKey
from tillsight.products.models import Product
from tillsight.rollups.service import rebuild_stock_levels


def store_stock_movements(
    db: Session, *, business: Business, raw_records: Sequence[object]
) -> BatchResponse:
    """Store a batch of movements, and recalculate the stock levels that they affect."""
    changed_keys: set[StockKey] = set()
    response = process_records(
        db,
        raw_records=raw_records,
        schema=StockMovementInput,
        source_id=business.id,
        store_record=lambda record: _store_movement(db, business, record, changed_keys),
    )
    if changed_keys:
        rebuild_stock_levels(db, business_id=business.id, keys=changed_keys)
    return response


def _store_movement(
    db: Session, business: Business, record: StockMovementInput, changed_keys: set[StockKey]
) -> RecordStatus:
    """Create or replace a movement. A resent one keeps its cost unless it states another."""
    BranchScope(business).narrow_to_branch(db, record.branch_id)
    product = db.scalar(select(Product).filter_by(business_id=business.id, sku=record.sku))
    if product is None:
        raise NotFoundError(f"product not found (sku={record.sku})")
    key = {"business_id": business.id, "external_id": record.external_id}
    stored = db.scalar(select(StockMovement).filter_by(**key))
    affected_keys = {StockKey(product.id, record.branch_id)}
    if stored:
        affected_keys.add(StockKey(stored.product_id, stored.branch_id))
    unit_cost = record.unit_cost
    if unit_cost is None:
        unit_cost = stored.unit_cost if stored and stored.product_id == product.id else product.cost
    values = {
        **record.model_dump(include={"branch_id", "type", "at", "reason"}),
        "product_id": product.id,
        "business_date": business.calendar.get_business_date(record.at),
        "quantity": -record.quantity if record.type is StockMovementType.WASTE else record.quantity,
        "unit_cost": unit_cost,
    }
    _, status = upsert_row(db, model=StockMovement, key=key, values=values)
    if status is not RecordStatus.UNCHANGED:
        changed_keys.update(affected_keys)
    return status
