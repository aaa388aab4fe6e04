"""Demo audit events, derived from the stored receipts so that both agree."""

from datetime import datetime
from random import Random

from sqlalchemy import case, literal, null, select, union_all
from sqlalchemy.orm import Session

from tillsight.businesses.models import StaffMember, Till
from tillsight.businesses.schemas import ExternalReference
from tillsight.events.models import AuditEventType
from tillsight.events.schemas import AuditEventInput
from tillsight.sales.enums import LineStatus, ReceiptStatus
from tillsight.sales.models import Receipt, ReceiptLine

REASONS = {
    AuditEventType.RECEIPT_CANCEL: ("Guest left", "Rung up twice", "Card declined", "Wrong order"),
    AuditEventType.LINE_DELETE: ("Wrong item", "Guest changed their mind", "Sold out"),
    AuditEventType.COMPLIMENTARY: ("Long wait", "Birthday", "Regular guest"),
    AuditEventType.DISCOUNT: ("Loyalty card", "Staff discount", "Voucher"),
}


def generate_events(db: Session, till: Till, *, since: datetime) -> list[AuditEventInput]:
    """Return the events of the receipts that `till` closed or cancelled from `since` on."""
    receipts = (
        select(
            Receipt.external_id,
            Receipt.number,
            Receipt.closed_at,
            StaffMember.external_id.label("staff_external_id"),
            StaffMember.name.label("staff_name"),
        )
        .join(StaffMember, StaffMember.id == Receipt.staff_id)
        .where(Receipt.till_id == till.id, Receipt.closed_at >= since)
    )
    unsold_lines = (
        receipts.join(ReceiptLine, ReceiptLine.receipt_id == Receipt.id)
        .where(ReceiptLine.status != LineStatus.SOLD)
        .add_columns(
            case(
                (ReceiptLine.status == LineStatus.DELETED, AuditEventType.LINE_DELETE.value),
                else_=AuditEventType.COMPLIMENTARY.value,
            ).label("type"),
            (ReceiptLine.quantity * ReceiptLine.unit_price).label("amount"),
            ReceiptLine.name.label("product_name"),
            ReceiptLine.line_index,
        )
    )
    cancellations = receipts.where(Receipt.status == ReceiptStatus.CANCELLED).add_columns(
        literal(AuditEventType.RECEIPT_CANCEL.value), Receipt.total_amount, null(), literal(0)
    )
    discounts = receipts.where(
        Receipt.status == ReceiptStatus.CLOSED, Receipt.discount_amount > 0
    ).add_columns(
        literal(AuditEventType.DISCOUNT.value), Receipt.discount_amount, null(), literal(0)
    )
    rows = db.execute(union_all(unsold_lines, cancellations, discounts).order_by("closed_at"))
    return [
        AuditEventInput(
            external_id=f"{row.external_id}/{row.type}/{row.line_index}",
            type=row.type,
            at=row.closed_at,
            staff=ExternalReference(external_id=row.staff_external_id, name=row.staff_name),
            receipt_no=row.number,
            receipt_external_id=row.external_id,
            amount=row.amount,
            product_name=row.product_name,
            reason=Random(row.number).choice(REASONS[row.type]),
        )
        for row in rows
    ]
