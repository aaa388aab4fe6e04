from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Business
from tillsight.businesses.periods import ONE_DAY
from tillsight.core.errors import NotFoundError
from tillsight.events.models import AuditEvent
from tillsight.events.schemas import AuditEventDetail, EventRate
from tillsight.events.service import select_event_items
from tillsight.events.staff_activity import list_staff_activity
from tillsight.sales.models import Receipt
from tillsight.sales.receipt_detail import get_receipt_detail

MAX_RECEIPT_OFFSET = timedelta(hours=12)


def get_event_detail(
    db: Session, *, scope: BranchScope, user_id: UUID, event_id: UUID
) -> AuditEventDetail:
    event = db.scalar(select(AuditEvent).filter_by(id=event_id, business_id=scope.business.id))
    if event is None:
        raise NotFoundError(f"event not found (id={event_id})")
    scope.require_branch(event.branch_id)
    item_statement = select_event_items(user_id=user_id).where(AuditEvent.id == event_id)
    receipt_id = _find_receipt_id(db, scope.business, event)
    receipt = get_receipt_detail(db, scope=scope, receipt_id=receipt_id) if receipt_id else None
    return AuditEventDetail.model_validate(
        {
            **db.execute(item_statement).mappings().one(),
            "receipt": receipt,
            "staff_comparison": _find_staff_rate(db, scope.business, event),
        }
    )


def _find_receipt_id(db: Session, business: Business, event: AuditEvent) -> UUID | None:
    if event.receipt_external_id:
        return db.scalar(
            select(Receipt.id).filter_by(
                source_id=event.till_id, external_id=event.receipt_external_id
            )
        )
    # Tills reuse receipt numbers, so the receipt must also be close to the event in time.
    day = business.calendar.get_business_date(event.at)
    receipt_time = func.coalesce(Receipt.closed_at, Receipt.opened_at)
    return db.scalar(
        select(Receipt.id)
        .filter_by(business_id=business.id, branch_id=event.branch_id, source_id=event.till_id)
        .where(
            Receipt.number == event.receipt_no,
            Receipt.business_date.between(day - ONE_DAY, day + ONE_DAY),
            receipt_time.between(event.at - MAX_RECEIPT_OFFSET, event.at + MAX_RECEIPT_OFFSET),
        )
        .order_by(func.abs(func.extract("epoch", receipt_time - event.at)))
        .limit(1)
    )


def _find_staff_rate(db: Session, business: Business, event: AuditEvent) -> EventRate | None:
    activities = list_staff_activity(db, scope=BranchScope(business, frozenset([event.branch_id])))
    rates = {
        (activity.staff_id, rate.type): rate for activity in activities for rate in activity.rates
    }
    return rates.get((event.staff_id, event.type))
