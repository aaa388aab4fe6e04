"""Incremental updates, rebuilds and consistency checks of the rollups."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Label, SQLColumnExpression, case, delete, func, select, union_all
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import Session

from tillsight.core.database import acquire_advisory_lock
from tillsight.core.sql import AnySelect, build_any_filter
from tillsight.rollups.definitions import ROLLUPS, RollupDefinition


def update_rollups(
    db: Session, *, business_id: UUID, added_ids: Collection[UUID], removed_ids: Collection[UUID]
) -> None:
    """Add the stored receipts `added_ids` to every rollup and subtract `removed_ids`."""
    if not added_ids and not removed_ids:
        return
    _lock_rollups(db, business_id=business_id, shared=True)
    for rollup in ROLLUPS:
        sign = case((build_any_filter(rollup.receipt_id, removed_ids), -1), else_=1)
        deltas = _build_aggregate(rollup, sign=sign).where(
            build_any_filter(rollup.receipt_id, [*added_ids, *removed_ids]), rollup.is_eligible
        )
        upsert = _build_upsert(rollup, deltas)
        if not removed_ids:
            db.execute(upsert)
            continue
        rows = db.execute(upsert.returning(rollup.model.id, rollup.is_empty))
        empty_row_ids = [row_id for row_id, is_empty in rows if is_empty]
        db.execute(delete(rollup.model).where(build_any_filter(rollup.model.id, empty_row_ids)))


def rebuild_rollups(db: Session, *, business_id: UUID) -> None:
    _lock_rollups(db, business_id=business_id, shared=False)
    for rollup in ROLLUPS:
        db.execute(delete(rollup.model).filter_by(business_id=business_id))
        rows = _build_business_aggregate(rollup, business_id=business_id)
        db.execute(_build_upsert(rollup, rows))


def count_rollup_differences(db: Session, *, business_id: UUID) -> int:
    """Count the rows that are in only one of the stored rollups and a fresh aggregation."""
    difference_count = 0
    for rollup in ROLLUPS:
        aggregate = _build_business_aggregate(rollup, business_id=business_id)
        expected = select(aggregate.cte())
        columns = [getattr(rollup.model, name) for name in (*rollup.keys, *rollup.measures)]
        stored = select(*columns).filter_by(business_id=business_id)
        differences = union_all(expected.except_(stored), stored.except_(expected)).subquery()
        difference_count += db.execute(select(func.count()).select_from(differences)).scalar_one()
    return difference_count


def _lock_rollups(db: Session, *, business_id: UUID, shared: bool) -> None:
    """Increments share this lock; a rebuild holds it exclusively, so it loses no increment."""
    acquire_advisory_lock(db, name=f"rollups:{business_id}", shared=shared)


def _build_business_aggregate(rollup: RollupDefinition, *, business_id: UUID) -> AnySelect:
    return _build_aggregate(rollup).where(
        rollup.keys["business_id"] == business_id, rollup.is_counted
    )


def _build_aggregate(
    rollup: RollupDefinition, *, sign: SQLColumnExpression[int] | int = 1
) -> AnySelect:
    keys: list[Label[Any]] = [expression.label(name) for name, expression in rollup.keys.items()]
    sums = [func.sum(expression * sign).label(name) for name, expression in rollup.measures.items()]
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
