from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.periods import DateRange
from tillsight.dashboard.schemas import TopProduct
from tillsight.products.models import Product
from tillsight.rollups.queries import select_product_sales


def list_top_products(
    db: Session, *, scope: BranchScope, date_range: DateRange, limit: int
) -> list[TopProduct]:
    """List the `limit` products with the highest turnover."""
    sales = select_product_sales(
        scope, date_range, column_names=["product_id", "quantity", "turnover"]
    )
    turnover = func.sum(sales.c.turnover).label("turnover")
    ranking = (
        select(sales.c.product_id, func.sum(sales.c.quantity).label("quantity"), turnover)
        .group_by(sales.c.product_id)
        .order_by(turnover.desc(), sales.c.product_id)
        .limit(limit)
        .subquery()
    )
    rows = db.execute(
        select(ranking, Product.name)
        .join(Product, Product.id == ranking.c.product_id)
        .order_by(ranking.c.turnover.desc(), Product.name)
    )
    return [TopProduct.model_validate(row, from_attributes=True) for row in rows]
