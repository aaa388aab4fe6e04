"""Product lookups by id, barcode and name."""

from typing import Annotated
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, false, or_, select, tuple_
from sqlalchemy.orm import Session

from tillsight.businesses.models import Business
from tillsight.core.errors import NotFoundError
from tillsight.core.pagination import decode_cursor, split_page
from tillsight.core.schemas import STORABLE_TEXT
from tillsight.products.barcodes import list_scale_label_gtins, normalize_barcode
from tillsight.products.models import Product
from tillsight.products.schemas import ProductItem

SORT_KEY_ADAPTER = TypeAdapter(tuple[Annotated[str, STORABLE_TEXT], UUID])


def build_product_item(product: Product, *, business: Business, include_cost: bool) -> ProductItem:
    return ProductItem(
        id=product.id,
        sku=product.sku,
        barcode=product.barcode or None,
        name=product.name,
        category=product.category,
        price=product.price,
        cost=product.cost if include_cost else None,
        tax_rate=product.tax_rate,
        currency=business.currency,
    )


def get_product(
    db: Session, *, business: Business, product_id: UUID, for_update: bool = False
) -> Product:
    statement = select(Product).filter_by(id=product_id, business_id=business.id)
    product = db.scalar(statement.with_for_update(key_share=True) if for_update else statement)
    if product is None:
        raise NotFoundError(f"product not found (id={product_id})")
    return product


def list_products(
    db: Session,
    *,
    business: Business,
    barcode: str | None,
    search: str,
    cursor: str | None,
    limit: int,
) -> tuple[list[Product], str | None]:
    """Return a page of products in name order, and the next cursor."""
    statement = select(Product).filter_by(business_id=business.id)
    statement = statement.where(*map(_build_search_filter, search.split()))
    if barcode is not None:
        statement = statement.where(_select_barcode_filter(db, business=business, barcode=barcode))
    if cursor:
        sort_key = decode_cursor(cursor, key_adapter=SORT_KEY_ADAPTER)
        statement = statement.where(tuple_(Product.name, Product.id) > sort_key)
    products = db.scalars(statement.order_by(Product.name, Product.id).limit(limit + 1)).all()
    return split_page(products, limit=limit, get_sort_key=lambda row: (row.name, row.id))


def _build_search_filter(term: str) -> ColumnElement[bool]:
    return or_(
        Product.name.icontains(term, autoescape=True),
        Product.sku.istartswith(term, autoescape=True),
        Product.normalized_barcode == normalize_barcode(term),
    )


def _select_barcode_filter(db: Session, *, business: Business, barcode: str) -> ColumnElement[bool]:
    """Return the first condition with a match: the barcode, the SKU, then the scale label."""
    normalized_barcode = normalize_barcode(barcode)
    conditions = [
        Product.normalized_barcode == normalized_barcode,
        (Product.sku == barcode) & Product.normalized_barcode.is_(None),
        Product.normalized_barcode.in_(list_scale_label_gtins(normalized_barcode)),
    ]
    statement = select(Product.id).filter_by(business_id=business.id).limit(1)
    for condition in conditions:
        if db.scalar(statement.where(condition)):
            return condition
    return false()
