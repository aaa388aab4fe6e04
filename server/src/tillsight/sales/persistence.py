"""Row-level writes for receipts. Callers are responsible for the rollups."""

from collections.abc import Collection, Iterator, Mapping
from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from tillsight.businesses.models import Customer, DiningTable, StaffMember
from tillsight.businesses.references import resolve_references
from tillsight.core.bulk_insert import copy_rows
from tillsight.core.clock import get_current_time
from tillsight.core.money import ZERO, round_half_up
from tillsight.core.sql import build_any_filter
from tillsight.sales.drafts import ReceiptDraft, ReceiptSource
from tillsight.sales.enums import LineStatus, ReceiptStatus
from tillsight.sales.line_products import resolve_line_products
from tillsight.sales.models import Receipt, ReceiptLine

DraftsById = Mapping[UUID, ReceiptDraft]


def delete_receipts(db: Session, *, receipt_ids: Collection[UUID]) -> None:
    if receipt_ids:
        db.execute(delete(ReceiptLine).where(build_any_filter(ReceiptLine.receipt_id, receipt_ids)))
        db.execute(delete(Receipt).where(build_any_filter(Receipt.id, receipt_ids)))


def insert_receipts(db: Session, *, source: ReceiptSource, drafts_by_id: DraftsById) -> None:
    if drafts_by_id:
        copy_rows(db, model=Receipt, rows=list(_build_receipt_rows(db, source, drafts_by_id)))
        copy_rows(db, model=ReceiptLine, rows=list(_build_line_rows(db, source, drafts_by_id)))


def update_statuses(db: Session, *, drafts_by_id: DraftsById) -> None:
    for receipt_id, draft in drafts_by_id.items():
        db.execute(
            update(Receipt)
            .filter_by(id=receipt_id)
            .values(
                version=draft.version,
                status=draft.status,
                takeaway_status=draft.takeaway_status,
                updated_at=get_current_time(),
            )
        )
        if draft.status is ReceiptStatus.CANCELLED:
            db.execute(
                update(ReceiptLine).filter_by(receipt_id=receipt_id).values(is_counted=False)
            )


def revert_cancellations(db: Session, *, receipt_ids: Collection[UUID]) -> None:
    db.execute(
        update(Receipt)
        .where(build_any_filter(Receipt.id, receipt_ids))
        .values(
            version=Receipt.version - 1, status=ReceiptStatus.CLOSED, updated_at=get_current_time()
        )
    )
    db.execute(
        update(ReceiptLine)
        .where(build_any_filter(ReceiptLine.receipt_id, receipt_ids))
        .values(is_counted=ReceiptLine.status != LineStatus.DELETED)
    )


def _build_receipt_rows(
    db: Session, source: ReceiptSource, drafts_by_id: DraftsById
) -> Iterator[dict[str, object]]:
    drafts = drafts_by_id.values()
    business_owner = {"business_id": source.business.id}
    branch_owner = {**business_owner, "branch_id": source.branch_id}
    staff_ids = resolve_references(
        db, model=StaffMember, owner=business_owner, references=(draft.staff for draft in drafts)
    )
    customer_ids = resolve_references(
        db, model=Customer, owner=business_owner, references=(draft.customer for draft in drafts)
    )
    table_ids = resolve_references(
        db, model=DiningTable, owner=branch_owner, references=(draft.table for draft in drafts)
    )
    updated_at, minor_unit = get_current_time(), source.business.minor_unit
    for receipt_id, draft in drafts_by_id.items():
        yield {
            **branch_owner,
            "id": receipt_id,
            "till_id": source.till_id,
            "source_id": source.id,
            "external_id": draft.external_id,
            "is_imported": source.is_imported,
            "version": draft.version,
            "number": draft.number,
            "type": draft.type.value,
            "status": draft.status.value,
            "service_type": draft.service_type.value,
            "takeaway_status": draft.takeaway_status.value if draft.takeaway_status else None,
            "opened_at": draft.opened_at,
            "closed_at": draft.closed_at,
            "updated_at": updated_at,
            "business_date": draft.business_date,
            "hour": draft.hour,
            "staff_id": staff_ids[draft.staff.external_id] if draft.staff else None,
            "customer_id": customer_ids[draft.customer.external_id] if draft.customer else None,
            "table_id": table_ids[draft.table.external_id] if draft.table else None,
            "guest_count": draft.guest_count,
            **_calculate_amount_columns(draft, minor_unit),
        }


def _calculate_amount_columns(draft: ReceiptDraft, minor_unit: Decimal) -> dict[str, Decimal]:
    complimentary_amounts = (
        round_half_up(line.quantity * line.unit_price, minor_unit)
        for line in draft.lines
        if line.status is LineStatus.COMPLIMENTARY
    )
    amounts = {
        "total_amount": draft.total_amount,
        "discount_amount": sum((line.discount_amount for line in draft.lines), ZERO),
        "complimentary_amount": sum(complimentary_amounts, ZERO),
        "tax_amount": sum((line.tax_amount for line in draft.lines), ZERO),
        "cash_amount": draft.shares.cash,
        "card_amount": draft.shares.card,
        "other_amount": draft.shares.other,
        "tip_amount": draft.tip_amount,
        "cash_tip_amount": draft.cash_tip_amount,
    }
    return {name: round_half_up(amount, minor_unit) for name, amount in amounts.items()}


def _build_line_rows(
    db: Session, source: ReceiptSource, drafts_by_id: DraftsById
) -> Iterator[dict[str, object]]:
    lines = [line for draft in drafts_by_id.values() for line in draft.lines]
    products = resolve_line_products(db, business=source.business, lines=lines)
    business_id, minor_unit = source.business.id, source.business.minor_unit
    for receipt_id, draft in drafts_by_id.items():
        is_closed = draft.status is ReceiptStatus.CLOSED
        for line_index, line in enumerate(draft.lines):
            product = products[line.sku]
            cost_amount = line.cost_amount
            # The product's current cost is not the cost at the time of an imported sale.
            if cost_amount is None and product.unit_cost is not None and not source.is_imported:
                cost_amount = round_half_up(product.unit_cost * line.quantity, minor_unit)
            yield {
                "business_id": business_id,
                "receipt_id": receipt_id,
                "line_index": line_index,
                "branch_id": source.branch_id,
                "business_date": draft.business_date,
                "product_id": product.id,
                "name": line.name,
                "status": line.status.value,
                "is_counted": is_closed and line.status is not LineStatus.DELETED,
                "quantity": line.quantity,
                "unit_price": line.unit_price,
                "total_amount": line.total_amount,
                "discount_amount": line.discount_amount,
                "tax_rate": line.tax_rate,
                "tax_amount": line.tax_amount,
                "cost_amount": cost_amount,
            }
