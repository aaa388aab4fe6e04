from sqlalchemy import select
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Business
from tillsight.core.errors import NotFoundError
from tillsight.integration.batches import RecordStatus
from tillsight.integration.records import upsert_row
from tillsight.inventory.models import StockMovement, StockMovementType
from tillsight.inventory.schemas import StockMovementInput
from tillsight.products.models import Product


def store_stock_movement(
    db: Session, *, business: Business, record: StockMovementInput
) -> RecordStatus:
    """Create or replace a movement. A resent one keeps its cost unless it states another."""
    BranchScope(business).narrow_to_branch(db, record.branch_id)
    product = db.scalar(select(Product).filter_by(business_id=business.id, sku=record.sku))
    if product is None:
        raise NotFoundError(f"product not found (sku={record.sku})")
    key = {"business_id": business.id, "external_id": record.external_id}
    unit_cost = record.unit_cost
    if unit_cost is None:
        stored = db.scalar(select(StockMovement).filter_by(**key, product_id=product.id))
        unit_cost = stored.unit_cost if stored else product.cost
    values = {
        **record.model_dump(include={"branch_id", "type", "at", "reason"}),
        "product_id": product.id,
        "business_date": business.calendar.get_business_date(record.at),
        "quantity": -record.quantity if record.type is StockMovementType.WASTE else record.quantity,
        "unit_cost": unit_cost,
    }
    _, status = upsert_row(db, model=StockMovement, key=key, values=values)
    return status
