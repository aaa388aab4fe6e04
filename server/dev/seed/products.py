"""Barcodes for the retail products, and the price changes that led to the current prices."""

from datetime import time, timedelta
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.seed.businesses import DemoBusiness
from dev.seed.menus import DELI_MENU, KISSATEN_MENU
from tillsight.auth.models import Membership
from tillsight.auth.permissions import Role
from tillsight.businesses.models import Business
from tillsight.products.barcodes import calculate_check_digit
from tillsight.products.models import PriceChange, PriceChangeSource, Product

RETAIL_ITEMS = [*DELI_MENU, *(item for item in KISSATEN_MENU if item.category == "Retail")]
# Prefix 20 is reserved for in-store use, so no real product has these codes.
FIRST_ITEM_NUMBER = 200123456789
BARCODES_BY_SKU = {
    item.sku: f"{number}{calculate_check_digit(str(number))}"
    for number, item in enumerate(RETAIL_ITEMS, start=FIRST_ITEM_NUMBER)
}

# Values: previous price, age in days, local time, source.
PRICE_CHANGES_BY_NAME = {
    "Fig jam": ("5.60", 1, time(7, 42), PriceChangeSource.APP),
    "Sourdough loaf": ("4.20", 2, time(7, 36), PriceChangeSource.APP),
    "Espresso beans 250 g": ("8.40", 2, time(7, 34), PriceChangeSource.APP),
    "Catch of the day": ("27.50", 4, time(10, 51), PriceChangeSource.APP),
    "Flat white": ("3.60", 8, time(6, 0), PriceChangeSource.BACK_OFFICE),
    "Oat latte": ("4.10", 8, time(6, 0), PriceChangeSource.BACK_OFFICE),
    "Ribeye 250 g": ("27.00", 17, time(11, 8), PriceChangeSource.APP),
    "Olive oil 500 ml": ("9.40", 26, time(8, 15), PriceChangeSource.APP),
    "Rioja Crianza": ("12.90", 63, time(6, 0), PriceChangeSource.BACK_OFFICE),
    "House white, bottle": ("32.00", 63, time(6, 0), PriceChangeSource.BACK_OFFICE),
    "Matcha latte": ("580", 3, time(7, 20), PriceChangeSource.APP),
    "House blend beans 200 g": ("1480", 21, time(6, 0), PriceChangeSource.BACK_OFFICE),
}


def seed_products(db: Session, demo: DemoBusiness, *, history_days: int) -> None:
    business = demo.business
    has_price_changes = db.scalar(
        select(PriceChange.id).filter_by(business_id=business.id).limit(1)
    )
    for product in db.scalars(select(Product).filter_by(business_id=business.id)).all():
        product.barcode = product.barcode or BARCODES_BY_SKU.get(product.sku)
        if not has_price_changes and product.name in PRICE_CHANGES_BY_NAME:
            _seed_price_change(db, business, product, history_days=history_days)


def _seed_price_change(
    db: Session, business: Business, product: Product, *, history_days: int
) -> None:
    old_price, age_days, local_time, source = PRICE_CHANGES_BY_NAME[product.name]
    if age_days > history_days:
        return
    owner_id = db.scalar(
        select(Membership.user_id).filter_by(business_id=business.id, role=Role.OWNER)
    )
    change_date = business.calendar.get_current_date() - timedelta(days=age_days)
    db.add(
        PriceChange(
            business_id=business.id,
            product_id=product.id,
            old_price=Decimal(old_price),
            new_price=product.price,
            source=source,
            user_id=owner_id if source is PriceChangeSource.APP else None,
            changed_at=business.calendar.get_instant(change_date, local_time),
        )
    )
