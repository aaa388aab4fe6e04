from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import StaffMember
from tillsight.core.errors import NotFoundError
from tillsight.core.money import round_half_up
from tillsight.sales.enums import LineStatus
from tillsight.sales.models import Receipt, ReceiptLine
from tillsight.sales.schemas import ReceiptDetail, ReceiptLineItem


def get_receipt_detail(db: Session, *, scope: BranchScope, receipt_id: UUID) -> ReceiptDetail:
    receipt = db.get(Receipt, {"business_id": scope.business.id, "id": receipt_id})
    if receipt is None:
        raise NotFoundError(f"receipt not found (id={receipt_id})")
    scope.require_branch(receipt.branch_id)
    lines = db.scalars(
        select(ReceiptLine)
        .filter_by(business_id=receipt.business_id, receipt_id=receipt.id)
        .order_by(ReceiptLine.line_index)
    )
    return ReceiptDetail(
        id=receipt.id,
        branch_id=receipt.branch_id,
        number=receipt.number,
        type=receipt.type,
        status=receipt.status,
        opened_at=receipt.opened_at,
        closed_at=receipt.closed_at,
        staff_name=db.get_one(StaffMember, receipt.staff_id).name if receipt.staff_id else None,
        guest_count=receipt.guest_count,
        lines=[_build_line_item(line, scope.business.minor_unit) for line in lines],
        discount_amount=receipt.discount_amount,
        tax_amount=receipt.tax_amount,
        total_amount=receipt.total_amount,
    )


def _build_line_item(line: ReceiptLine, minor_unit: Decimal) -> ReceiptLineItem:
    gross_amount = (
        line.total_amount + line.discount_amount
        if line.status is LineStatus.SOLD
        else round_half_up(line.quantity * line.unit_price, minor_unit)
    )
    return ReceiptLineItem(
        name=line.name,
        status=line.status,
        quantity=line.quantity,
        unit_price=line.unit_price,
        gross_amount=gross_amount,
        total_amount=line.total_amount,
    )
