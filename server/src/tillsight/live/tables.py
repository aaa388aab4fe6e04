"""Table states, derived from open receipts and upcoming reservations."""

import re
from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import timedelta
from itertools import groupby
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Branch, Business, DiningTable
from tillsight.core.clock import get_current_time
from tillsight.live.schemas import (
    BranchTableTotals,
    TablePage,
    TableReservation,
    TableState,
    TableStatus,
    TableTotals,
    TableUpdate,
)
from tillsight.reservations.models import Reservation, ReservationStatus
from tillsight.sales.enums import OPEN_STATUSES, ReceiptStatus
from tillsight.sales.models import Receipt

RESERVATION_LEAD_TIME = timedelta(hours=2)
RESERVATION_GRACE_PERIOD = timedelta(minutes=30)


def list_tables(db: Session, *, scope: BranchScope) -> TablePage:
    tables, _ = _load_tables(db, scope)
    branch_totals = [
        _calculate_branch_totals(scope.business, list(branch_tables), *branch)
        for branch, branch_tables in groupby(
            tables, lambda item: (item.branch_id, item.branch_name)
        )
    ]
    totals = _calculate_totals(scope.business, tables)
    return TablePage(items=tables, next_cursor=None, totals=totals, branch_totals=branch_totals)


def list_table_updates(
    db: Session, *, business: Business, branch_id: UUID, table_ids: Collection[UUID]
) -> list[TableUpdate]:
    tables, removed_tables = _load_tables(db, BranchScope(business, frozenset([branch_id])))
    return [
        TableUpdate(
            **dict(table),
            is_removed=table in removed_tables,
            branch_totals=_calculate_branch_totals(business, tables, branch_id, table.branch_name),
        )
        for table in tables + removed_tables
        if table.id in table_ids
    ]


def _load_tables(db: Session, scope: BranchScope) -> tuple[list[TableState], list[TableState]]:
    """Return the listed tables in display order, and the inactive tables that are free."""
    receipts_by_table = _load_open_receipts(db, scope)
    reservations = _load_next_reservations(db, scope)
    rows = db.execute(
        select(DiningTable, Branch.name)
        .join(Branch)
        .where(scope.build_filter(DiningTable.business_id, DiningTable.branch_id))
    )
    listed_tables, removed_tables = [], []
    for table, branch_name in rows:
        receipts, reservation = receipts_by_table[table.id], reservations.get(table.id)
        item = TableState(
            id=table.id,
            branch_id=table.branch_id,
            branch_name=branch_name,
            name=table.name,
            state=_select_status(receipts, reservation),
            amount=sum((receipt.total_amount for receipt in receipts), scope.business.zero_amount),
            opened_at=receipts[0].opened_at if receipts else None,
            receipt_ids=[receipt.id for receipt in receipts],
            reservation=reservation,
        )
        if table.is_active or item.state is not TableStatus.FREE:
            listed_tables.append(item)
        else:
            removed_tables.append(item)
    return sorted(listed_tables, key=_get_sort_key), removed_tables


def _load_open_receipts(db: Session, scope: BranchScope) -> dict[UUID | None, list[Receipt]]:
    statement = select(Receipt).where(
        scope.build_filter(Receipt.business_id, Receipt.branch_id),
        Receipt.status.in_(OPEN_STATUSES),
        Receipt.table_id.is_not(None),
    )
    receipts_by_table = defaultdict(list)
    for receipt in db.scalars(statement.order_by(Receipt.opened_at, Receipt.id)):
        receipts_by_table[receipt.table_id].append(receipt)
    return receipts_by_table


def _load_next_reservations(db: Session, scope: BranchScope) -> dict[UUID | None, TableReservation]:
    now = get_current_time()
    statement = select(Reservation.table_id, Reservation.at, Reservation.party_size).where(
        scope.build_filter(Reservation.business_id, Reservation.branch_id),
        Reservation.status == ReservationStatus.BOOKED,
        Reservation.at.between(now - RESERVATION_GRACE_PERIOD, now + RESERVATION_LEAD_TIME),
    )
    # In descending order, a table's earliest reservation overwrites its later ones.
    return {
        table_id: TableReservation(at=at, party_size=party_size)
        for table_id, at, party_size in db.execute(statement.order_by(Reservation.at.desc()))
    }


def _select_status(
    receipts: Sequence[Receipt], reservation: TableReservation | None
) -> TableStatus:
    if any(receipt.status is ReceiptStatus.BILL_REQUESTED for receipt in receipts):
        return TableStatus.BILL_REQUESTED
    if receipts:
        return TableStatus.OPEN
    return TableStatus.RESERVED if reservation else TableStatus.FREE


def _get_sort_key(table: TableState) -> tuple[str, str]:
    """Pad numbers, so that T2 sorts before T10."""
    return table.branch_name, re.sub(r"\d+", lambda match: match[0].zfill(10), table.name.lower())


def _calculate_totals(business: Business, tables: Sequence[TableState]) -> TableTotals:
    opening_times = [table.opened_at for table in tables if table.opened_at]
    return TableTotals(
        open_amount=sum((table.amount for table in tables), business.zero_amount),
        occupied_count=len(opening_times),
        table_count=len(tables),
        earliest_opened_at=min(opening_times, default=None),
    )


def _calculate_branch_totals(
    business: Business, tables: Sequence[TableState], branch_id: UUID, branch_name: str
) -> BranchTableTotals:
    totals = _calculate_totals(business, tables)
    return BranchTableTotals(branch_id=branch_id, branch_name=branch_name, **dict(totals))
