"""Writes to products. Every price change goes through `set_price`, which records it."""

from collections.abc import Mapping
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillsight.businesses.models import Business
from tillsight.businesses.references import get_or_create_ids
from tillsight.core.clock import get_current_time
from tillsight.core.database import acquire_advisory_lock
from tillsight.core.errors import ConflictError, InvalidInputError
from tillsight.core.money import validate_amount
from tillsight.integration.batches import RecordStatus
from tillsight.products.models import PriceChange, PriceChangeSource, Product
from tillsight.products.queries import get_product
from tillsight.products.schemas import PriceChangeRequest, ProductInput


def lock_catalog(db: Session, *, business_id: UUID) -> None:
    """Serialize the transactions that lock several products, which could otherwise deadlock."""
    acquire_advisory_lock(db, name=f"catalog:{business_id}")


def set_price(
    db: Session,
    *,
    product: Product,
    price: Decimal,
    source: PriceChangeSource,
    user_id: UUID | None = None,
) -> PriceChange:
    """Change the price of `product`, whose row lock the caller holds."""
    change = PriceChange(
        business_id=product.business_id,
        product_id=product.id,
        old_price=product.price,
        new_price=price,
        source=source,
        user_id=user_id,
        changed_at=get_current_time(),
    )
    db.add(change)
    product.price = price
    return change


def update_product(
    db: Session, *, product: Product, values: Mapping[str, Any], source: PriceChangeSource
) -> RecordStatus:
    """Assign `values`, by attribute name, to `product`, whose row lock the caller holds."""
    changes = {name: value for name, value in values.items() if getattr(product, name) != value}
    for name, value in changes.items():
        if name == "price":
            set_price(db, product=product, price=value, source=source)
        else:
            setattr(product, name, value)
    return RecordStatus.UPDATED if changes else RecordStatus.UNCHANGED


def change_price(
    db: Session, *, business: Business, user_id: UUID, request: PriceChangeRequest
) -> PriceChange:
    """Apply `request` if its `old_price` is current. A retry returns the stored change."""
    new_price = validate_amount(request.new_price, name="newPrice", minor_unit=business.minor_unit)
    product = get_product(db, business=business, product_id=request.product_id, for_update=True)
    if product.price != request.old_price:
        if change := _find_retried_change(db, user_id=user_id, request=request):
            return change
        raise ConflictError(
            f"oldPrice is {request.old_price} but the current price is {product.price}",
            code="price_changed",
        )
    if product.price == new_price:
        raise InvalidInputError(f"newPrice {new_price} equals oldPrice", code="price_unchanged")
    change = set_price(
        db, product=product, price=new_price, source=PriceChangeSource.APP, user_id=user_id
    )
    db.flush()
    return change


def store_back_office_product(
    db: Session, *, business: Business, record: ProductInput
) -> RecordStatus:
    """Update the product with the record's `external_id`, else its SKU, else create it."""
    values = record.model_dump(exclude_unset=True, exclude={"sku", "external_id"})
    values["price"] = validate_amount(record.price, name="price", minor_unit=business.minor_unit)
    statement = select(Product).filter_by(business_id=business.id).with_for_update(key_share=True)
    product = db.scalar(statement.filter_by(external_id=record.external_id))
    sku = record.sku or (product.sku if product else record.external_id)
    sku_owner = (
        product if product and product.sku == sku else db.scalar(statement.filter_by(sku=sku))
    )
    if sku_owner and sku_owner is not product and (product or sku_owner.external_id):
        raise ConflictError(f"sku {sku!r} belongs to another product")

    product = product or sku_owner
    is_new = product is None
    if product is None:
        # A till's receipt can create the same SKU concurrently.
        get_or_create_ids(
            db,
            key_column=Product.sku,
            owner={"business_id": business.id},
            values_by_key={sku: {"name": record.name, "price": values["price"]}},
        )
        product = db.scalars(statement.filter_by(sku=sku)).one()
    values |= {"sku": sku, "external_id": record.external_id}
    status = update_product(
        db, product=product, values=values, source=PriceChangeSource.BACK_OFFICE
    )
    return RecordStatus.CREATED if is_new else status


def _find_retried_change(
    db: Session, *, user_id: UUID, request: PriceChangeRequest
) -> PriceChange | None:
    """Return the product's latest change if the same user made it with the same prices."""
    change = db.scalar(
        select(PriceChange)
        .filter_by(product_id=request.product_id)
        .order_by(PriceChange.changed_at.desc(), PriceChange.id.desc())
        .limit(1)
    )
    expected_values = (user_id, request.old_price, request.new_price)
    if change and (change.user_id, change.old_price, change.new_price) == expected_values:
        return change
    return None
