"""The demo's stock: counts, deliveries and waste that follow the seeded sales.

All movements of a day happen when it starts, before its first sale.
"""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from datetime import date, timedelta
from decimal import Decimal
from math import ceil
from random import Random
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dev.seed.businesses import DemoBusiness
from dev.seed.deliveries import EXTERNAL_ID_PREFIX
from dev.seed.history import list_unseeded_dates
from tillsight.core.bulk_insert import copy_rows
from tillsight.core.models import generate_id
from tillsight.core.money import ZERO
from tillsight.inventory.models import StockLevel, StockMovement, StockMovementType
from tillsight.products.models import Product
from tillsight.rollups.service import rebuild_stock_levels
from tillsight.sales.models import ReceiptLine

# Products of other categories are made to order, and stay uncounted.
PERISHABLE_CATEGORIES = {"Bakery", "Cheese and meat", "Desserts"}
STOCKED_CATEGORIES = PERISHABLE_CATEGORIES | {"Pantry", "Wine and beer", "Soft drinks", "Retail"}
COUNT_INTERVAL_DAYS = 28
# Each delivery fills up to TARGET_COVER_DAYS, so a product is low shortly before the next one.
DELIVERY_INTERVAL_DAYS = 7
TARGET_COVER_DAYS = 13
WASTE_PROBABILITY = 0.02
PERISHABLE_WASTE_PROBABILITY = 0.25
WASTE_REASONS = ("Past its date", "Dropped", "Damaged packaging")


class Movement(NamedTuple):
    business_date: date
    type: StockMovementType
    quantity: Decimal
    reason: str | None = None


def seed_inventory(db: Session, demo: DemoBusiness, *, history_days: int) -> None:
    """Store the movements of each day after the latest seeded one."""
    business = demo.business
    days = list_unseeded_dates(
        db, business, date_column=StockMovement.business_date, history_days=history_days
    )
    levels = {
        (row.branch_id, row.product_id): row.on_hand
        for row in db.scalars(select(StockLevel).filter_by(business_id=business.id))
    }
    rows = []
    for index, ((branch_id, product), sales) in enumerate(_load_daily_sales(db, demo).items()):
        level = levels.get((branch_id, product.id))
        for movement in _generate_movements(
            product, days, sales, current_level=level, delivery_offset=index
        ):
            day = movement.business_date
            key = f"{day}:{branch_id}:{product.sku}:{movement.type}"
            # A count includes the movements at its own time, so the others follow it.
            delay = timedelta(seconds=movement.type is not StockMovementType.COUNT)
            rows.append(
                {
                    **movement._asdict(),
                    "id": generate_id(),
                    "business_id": business.id,
                    "external_id": EXTERNAL_ID_PREFIX + key,
                    "branch_id": branch_id,
                    "product_id": product.id,
                    "type": movement.type.value,
                    "at": business.calendar.get_day_start(day) + delay,
                    "unit_cost": product.cost,
                }
            )
    copy_rows(db, model=StockMovement, rows=rows)
    rebuild_stock_levels(db, business_id=business.id)


def _load_daily_sales(
    db: Session, demo: DemoBusiness
) -> dict[tuple[UUID, Product], dict[date, Decimal]]:
    """Return the quantity sold per day for each branch id and stocked product."""
    keys = (ReceiptLine.branch_id, ReceiptLine.business_date)
    statement = (
        select(Product, *keys, func.sum(ReceiptLine.quantity))
        .join(ReceiptLine, ReceiptLine.product_id == Product.id)
        .where(
            Product.business_id == demo.business.id,
            Product.category.in_(STOCKED_CATEGORIES),
            ReceiptLine.is_counted,
        )
        .group_by(Product.id, *keys)
        .order_by(Product.sku, *keys)
    )
    sales: dict[tuple[UUID, Product], dict[date, Decimal]] = defaultdict(dict)
    for product, branch_id, day, quantity in db.execute(statement):
        sales[branch_id, product][day] = quantity
    return sales


def _generate_movements(
    product: Product,
    days: Sequence[date],
    sales: Mapping[date, Decimal],
    *,
    current_level: Decimal | None,
    delivery_offset: int,
) -> Iterator[Movement]:
    """`current_level` is already net of the sales on `days`. None means never counted."""
    sales_day_count = (max(sales) - min(sales)).days + 1
    target_level = Decimal(ceil(sum(sales.values()) * TARGET_COVER_DAYS / sales_day_count))
    level = target_level
    if current_level is not None:
        level = current_level + sum(sales.get(day, ZERO) for day in days)
    is_perishable = product.category in PERISHABLE_CATEGORIES
    waste_probability = PERISHABLE_WASTE_PROBABILITY if is_perishable else WASTE_PROBABILITY
    for day in days:
        random = Random(f"{product.sku}:{delivery_offset}:{day}")
        if day.toordinal() % COUNT_INTERVAL_DAYS == 0 or (current_level is None and day == days[0]):
            level = max(level - random.randint(0, 1), ZERO)
            yield Movement(day, StockMovementType.COUNT, level)
        wasted = Decimal(random.randint(1, 3) if random.random() < waste_probability else 0)
        if wasted:
            yield Movement(day, StockMovementType.WASTE, -wasted, random.choice(WASTE_REASONS))
        consumed = wasted + sales.get(day, ZERO)
        is_delivery_day = (day.toordinal() + delivery_offset) % DELIVERY_INTERVAL_DAYS == 0
        if level < consumed or (is_delivery_day and level < target_level):
            delivered = max(target_level, consumed) - level
            yield Movement(day, StockMovementType.DELIVERY, delivered)
            level += delivered
        level -= consumed
