"""Incremental updates, rebuilds and consistency checks of the rollups."""

from collections.abc import Collection
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Label,
    SQLColumnExpression,
    Uuid,
    and_,
    any_,
    bindparam,
    case,
    delete,
    func,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert
from sqlalchemy.orm import Session

from tillsight.core.database import acquire_advisory_lock
from tillsight.core.models import Base
from tillsight.core.sql import AnySelect, build_any_filter
from tillsight.inventory import stock_levels
from tillsight.inventory.models import StockLevel
from tillsight.rollups.definitions import MONTHLY_PRODUCT_SALES, ROLLUPS, RollupDefinition


def update_rollups(
    db: Session, *, business_id: UUID, added_ids: Collection[UUID], removed_ids: Collection[UUID]
) -> None:
    """Add the stored receipts `added_ids` to every rollup and subtract `removed_ids`."""
    if not added_ids and not removed_ids:
        return
    _lock_rollups(db, business_id=business_id, shared=True)
    connection = db.connection()
    parameters = {"receipt_ids": [*added_ids, *removed_ids], "removed_ids": list(removed_ids)}
    connection.execute(_build_stock_increment(), parameters)
    for rollup in ROLLUPS:
        upsert = _build_increment(rollup, has_removals=bool(removed_ids))
        if not removed_ids:
            connection.execute(upsert, parameters)
            continue
        rows = connection.execute(upsert.returning(rollup.model.id, rollup.is_empty), parameters)
        empty_row_ids = [row_id for row_id, is_empty in rows if is_empty]
        db.execute(delete(rollup.model).where(build_any_filter(rollup.model.id, empty_row_ids)))


def rebuild_rollups(db: Session, *, business_id: UUID) -> None:
    _lock_rollups(db, business_id=business_id, shared=False)
    for rollup in ROLLUPS:
        db.execute(delete(rollup.model).filter_by(business_id=business_id))
        _insert_rows(db, rollup.model, _build_business_aggregate(rollup, business_id=business_id))
    rebuild_stock_levels(db, business_id=business_id)


def rebuild_stock_levels(
    db: Session, *, business_id: UUID, keys: Collection[stock_levels.StockKey] | None = None
) -> None:
    """Recalculate the stock levels of `keys`, or all of them. Call it after writing movements."""
    _lock_rollups(db, business_id=business_id, shared=False)
    db.execute(
        delete(StockLevel).where(stock_levels.build_key_filter(StockLevel, business_id, keys))
    )
    _insert_rows(db, StockLevel, stock_levels.select_calculated_levels(business_id, keys))


def count_rollup_differences(db: Session, *, business_id: UUID) -> int:
    """Count the rows that are in only one of the stored rollups and a fresh aggregation."""
    selects: dict[type[Base], AnySelect] = {
        rollup.model: _build_business_aggregate(rollup, business_id=business_id)
        for rollup in ROLLUPS
    }
    selects[StockLevel] = stock_levels.select_calculated_levels(business_id)
    difference_count = 0
    for model, calculated_rows in selects.items():
        expected = select(calculated_rows.cte())
        columns = [getattr(model, column.name) for column in expected.selected_columns]
        stored = select(*columns).filter_by(business_id=business_id)
        differences = union_all(expected.except_(stored), stored.except_(expected)).subquery()
        difference_count += db.execute(select(func.count()).select_from(differences)).scalar_one()
    return difference_count


def _lock_rollups(db: Session, *, business_id: UUID, shared: bool) -> None:
    """Increments share this lock; a rebuild holds it exclusively, so it loses no increment."""
    acquire_advisory_lock(db, name=f"rollups:{business_id}", shared=shared)


def _insert_rows(db: Session, model: type[Base], rows: AnySelect) -> None:
    db.execute(insert(model).from_select(rows.selected_columns.keys(), rows))


# Building these statements takes longer than running them for a single receipt.
@cache
def _build_increment(rollup: RollupDefinition, *, has_removals: bool) -> Insert:
    deltas = _build_aggregate(rollup, sign=_build_sign(rollup) if has_removals else None)
    return _build_upsert(rollup, deltas.where(_build_change_filter(rollup)))


@cache
def _build_stock_increment() -> Insert:
    return stock_levels.build_sales_deduction(
        _build_change_filter(MONTHLY_PRODUCT_SALES), sign=_build_sign(MONTHLY_PRODUCT_SALES)
    )


def _build_change_filter(rollup: RollupDefinition) -> ColumnElement[bool]:
    receipt_ids = bindparam("receipt_ids", type_=ARRAY(Uuid()))
    return and_(rollup.receipt_id == any_(receipt_ids), rollup.is_eligible)


def _build_sign(rollup: RollupDefinition) -> ColumnElement[int]:
    removed_ids = bindparam("removed_ids", type_=ARRAY(Uuid()))
    return case((rollup.receipt_id == any_(removed_ids), -1), else_=1)


def _build_business_aggregate(rollup: RollupDefinition, *, business_id: UUID) -> AnySelect:
    return _build_aggregate(rollup).where(
        rollup.keys["business_id"] == business_id, rollup.is_counted
    )


def _build_aggregate(
    rollup: RollupDefinition, *, sign: SQLColumnExpression[int] | None = None
) -> AnySelect:
    keys: list[Label[Any]] = [expression.label(name) for name, expression in rollup.keys.items()]
    sums = [
        func.sum(expression if sign is None else expression * sign).label(name)
        for name, expression in rollup.measures.items()
    ]
    return (
        select(*keys, *sums)
        .group_by(*keys)
        # A fixed order makes concurrent upserts acquire row locks without deadlocks.
        .order_by(*keys)
    )


def _build_upsert(rollup: RollupDefinition, deltas: AnySelect) -> Insert:
    statement = insert(rollup.model).from_select([*rollup.keys, *rollup.measures], deltas)
    sums = {
        name: getattr(rollup.model, name) + statement.excluded[name] for name in rollup.measures
    }
    return statement.on_conflict_do_update(index_elements=list(rollup.keys), set_=sums)
