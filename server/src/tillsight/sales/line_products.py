"""Resolution of receipt lines to products."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillsight.businesses.models import Business
from tillsight.businesses.references import get_or_create_ids
from tillsight.core.money import round_half_up
from tillsight.core.sql import build_any_filter
from tillsight.products.models import Product
from tillsight.sales.drafts import LineDraft


@dataclass(frozen=True, slots=True)
class LineProduct:
    id: UUID
    unit_cost: Decimal | None


def resolve_line_products(
    db: Session, *, business: Business, lines: Sequence[LineDraft]
) -> dict[str, LineProduct]:
    """Map each line's SKU to its product. An unknown SKU is created from its last named line."""
    named_lines = [line for line in lines if line.name != line.sku]
    lines_by_sku = {line.sku: line for line in (*lines, *named_lines)}
    values_by_sku = {
        sku: {
            "name": line.name,
            "category": line.category,
            "price": round_half_up(abs(line.unit_price), business.minor_unit),
            "tax_rate": line.tax_rate,
        }
        for sku, line in lines_by_sku.items()
    }
    product_ids = get_or_create_ids(
        db, key_column=Product.sku, owner={"business_id": business.id}, values_by_key=values_by_sku
    )
    statement = select(Product.sku, Product.id, Product.cost).where(
        build_any_filter(Product.id, product_ids.values())
    )
    return {sku: LineProduct(product_id, cost) for sku, product_id, cost in db.execute(statement)}
