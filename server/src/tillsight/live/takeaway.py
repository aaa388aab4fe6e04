from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Branch
from tillsight.core.clock import get_current_time
from tillsight.live.schemas import TakeawayOrder
from tillsight.sales.enums import (
    OPEN_STATUSES,
    ReceiptStatus,
    ReceiptType,
    ServiceType,
    TakeawayStatus,
)
from tillsight.sales.models import Receipt

WAITING_STATUSES = (TakeawayStatus.NEW, TakeawayStatus.PREPARING, TakeawayStatus.READY)
MAX_PAID_ORDER_AGE = timedelta(hours=24)
MAX_FINISHED_ORDER_AGE = timedelta(hours=2)


def build_listed_order_filter() -> ColumnElement[bool]:
    """Match unpaid orders, paid orders that await collection, and recently finished orders."""
    now = get_current_time()
    return and_(
        Receipt.service_type == ServiceType.TAKEAWAY,
        Receipt.type == ReceiptType.SALE,
        or_(
            Receipt.status.in_(OPEN_STATUSES),
            Receipt.opened_at >= now - MAX_FINISHED_ORDER_AGE,
            and_(
                Receipt.status == ReceiptStatus.CLOSED,
                Receipt.takeaway_status.in_(WAITING_STATUSES),
                Receipt.opened_at >= now - MAX_PAID_ORDER_AGE,
            ),
        ),
    )


def list_takeaway_orders(
    db: Session, *, scope: BranchScope, receipt_ids: Collection[UUID] | None = None
) -> list[TakeawayOrder]:
    """List the current orders, or exactly `receipt_ids`, oldest first."""
    rows = db.execute(
        select(Receipt, Branch.name)
        .join(Branch, Branch.id == Receipt.branch_id)
        .where(
            scope.build_filter(Receipt.business_id, Receipt.branch_id),
            build_listed_order_filter() if receipt_ids is None else Receipt.id.in_(receipt_ids),
        )
        .order_by(Receipt.opened_at, Receipt.id)
    )
    return [
        TakeawayOrder(
            id=receipt.id,
            branch_id=receipt.branch_id,
            branch_name=branch_name,
            number=receipt.number,
            status=_select_status(receipt),
            amount=receipt.total_amount,
            is_paid=receipt.status is ReceiptStatus.CLOSED,
            created_at=receipt.opened_at,
        )
        for receipt, branch_name in rows
    ]


def _select_status(receipt: Receipt) -> TakeawayStatus:
    is_takeaway = receipt.service_type is ServiceType.TAKEAWAY
    if receipt.status is ReceiptStatus.CANCELLED or not is_takeaway:
        return TakeawayStatus.CANCELLED
    if receipt.takeaway_status:
        return receipt.takeaway_status
    return TakeawayStatus.NEW if receipt.status in OPEN_STATUSES else TakeawayStatus.DELIVERED
