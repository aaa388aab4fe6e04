"""The feed from which tills read product changes.

A number taken by a writer could become visible after a higher one, and a till would skip it.
Writers therefore only reset `change_number` to NULL. Readers number the committed rows under a
lock, so numbers become visible in ascending order, and no reader waits for a writer.
"""

from typing import Annotated

from pydantic import Field, TypeAdapter
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tillsight.businesses.models import Business
from tillsight.core.database import acquire_advisory_lock
from tillsight.core.pagination import decode_cursor, encode_cursor
from tillsight.core.sql import build_any_filter
from tillsight.products.models import Product, change_number_sequence
from tillsight.products.queries import build_product_item
from tillsight.products.schemas import ProductChangePage

CHANGE_NUMBER_ADAPTER: TypeAdapter[int] = TypeAdapter(Annotated[int, Field(ge=0, lt=2**63)])


def list_product_changes(
    db: Session, *, business: Business, cursor: str | None, limit: int
) -> ProductChangePage:
    """Return the current state of the products changed since `cursor`; without it, of all."""
    last_number = decode_cursor(cursor, key_adapter=CHANGE_NUMBER_ADAPTER) if cursor else 0
    _assign_change_numbers(db, business=business, limit=limit + 1)
    products = db.scalars(
        select(Product)
        .where(Product.business_id == business.id, Product.change_number > last_number)
        .order_by(Product.change_number)
        .limit(limit + 1)
    ).all()
    page = products[:limit]
    return ProductChangePage(
        items=[build_product_item(row, business=business, include_cost=False) for row in page],
        next_cursor=encode_cursor(page[-1].change_number if page else last_number),
        has_more=len(products) > limit,
    )


def _assign_change_numbers(db: Session, *, business: Business, limit: int) -> None:
    acquire_advisory_lock(db, name=f"product-change-feed:{business.id}")
    product_ids = db.scalars(
        select(Product.id)
        .filter_by(business_id=business.id, change_number=None)
        .limit(limit)
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
    if product_ids:
        db.execute(
            update(Product)
            .where(build_any_filter(Product.id, product_ids))
            .values(change_number=change_number_sequence.next_value())
        )
