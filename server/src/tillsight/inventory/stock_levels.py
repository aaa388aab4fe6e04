"""Stock on hand: the last count, plus movements since, less quantities sold since.

These statements define `stock_levels`. `rollups/service.py` runs them under the rollup lock.
"""

from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    FromClause,
    SQLColumnExpression,
    Uuid,
    and_,
    func,
    literal,
    or_,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY, Insert, distinct_on, insert

from tillsight.core.sql import AnySelect
from tillsight.inventory.models import StockLevel, StockMovement, StockMovementType
from tillsight.sales.models import Receipt, ReceiptLine

KEY_NAMES = ("product_id", "branch_id", "business_id")


class StockKey(NamedTuple):
    product_id: UUID
    branch_id: UUID


def build_key_filter(
    model: type[StockLevel | StockMovement], business_id: UUID, keys: Collection[StockKey] | None
) -> ColumnElement[bool]:
    """Select the rows of `keys`. None means all rows of the business."""
    business_filter = model.business_id == business_id
    if keys is None:
        return business_filter
    # PostgreSQL would plan a list of row values as one OR condition per key.
    key_rows = select(
        func.unnest(literal([key.product_id for key in keys], ARRAY(Uuid()))),
        func.unnest(literal([key.branch_id for key in keys], ARRAY(Uuid()))),
    )
    return and_(business_filter, tuple_(model.product_id, model.branch_id).in_(key_rows))


def select_calculated_levels(
    business_id: UUID, keys: Collection[StockKey] | None = None
) -> AnySelect:
    """Select the columns of `stock_levels` from movements and receipt lines."""
    group_keys = (StockMovement.product_id, StockMovement.branch_id)
    counts = (
        select(
            *group_keys,
            StockMovement.business_id,
            StockMovement.at.label("counted_at"),
            StockMovement.business_date.label("count_date"),
            StockMovement.quantity.label("on_hand"),
        )
        .where(
            build_key_filter(StockMovement, business_id, keys),
            StockMovement.type == StockMovementType.COUNT,
        )
        .ext(distinct_on(*group_keys))
        .order_by(*(column.desc() for column in (*group_keys, StockMovement.at, StockMovement.id)))
        .subquery()
    )
    moved_quantity = select(func.coalesce(func.sum(StockMovement.quantity), 0)).where(
        StockMovement.product_id == counts.c.product_id,
        StockMovement.branch_id == counts.c.branch_id,
        StockMovement.at > counts.c.counted_at,
    )
    sold_quantity = select(func.coalesce(func.sum(ReceiptLine.quantity), 0)).where(
        _build_later_line_filter(counts), ReceiptLine.is_counted
    )
    on_hand = counts.c.on_hand + moved_quantity.scalar_subquery() - sold_quantity.scalar_subquery()
    return select(*_list_count_columns(counts), on_hand.label("on_hand"))


def build_sales_deduction(
    line_filter: ColumnElement[bool], *, sign: SQLColumnExpression[int]
) -> Insert:
    """Return the statement that subtracts `sign` times each selected line from its stock level."""
    levels = StockLevel.__table__
    keys = [levels.c[name] for name in KEY_NAMES]
    change = -func.sum(ReceiptLine.quantity * sign)
    changes = (
        select(*_list_count_columns(levels), change.label("on_hand"))
        .where(line_filter, _build_later_line_filter(levels))
        .group_by(*keys)
        .order_by(*keys)
    )
    # Every row conflicts. Unlike UPDATE, an upsert acquires its row locks in the selected order.
    statement = insert(StockLevel).from_select(changes.selected_columns.keys(), changes)
    return statement.on_conflict_do_update(
        index_elements=KEY_NAMES, set_={"on_hand": StockLevel.on_hand + statement.excluded.on_hand}
    )


def _list_count_columns(levels: FromClause) -> list[ColumnElement[object]]:
    return [levels.c[name] for name in (*KEY_NAMES, "counted_at", "count_date")]


def _build_later_line_filter(levels: FromClause) -> ColumnElement[bool]:
    """Select the lines sold after each count. Only the count's day needs receipt times."""
    closed_at = select(Receipt.closed_at).where(Receipt.id == ReceiptLine.receipt_id)
    return and_(
        ReceiptLine.product_id == levels.c.product_id,
        ReceiptLine.branch_id == levels.c.branch_id,
        ReceiptLine.business_date >= levels.c.count_date,
        or_(
            ReceiptLine.business_date > levels.c.count_date,
            closed_at.scalar_subquery() > levels.c.counted_at,
        ),
    )
