from collections.abc import Sequence

from sqlalchemy.orm import Session

from tillsight.accounts.cancellation_alerts import queue_cancellation_alerts
from tillsight.auth.permissions import PermissionCode
from tillsight.businesses.models import Business, Till
from tillsight.businesses.references import resolve_staff_id
from tillsight.core.errors import ConflictError
from tillsight.core.money import validate_amount
from tillsight.events.models import AuditEvent
from tillsight.events.schemas import AuditEventInput, AuditEventItem
from tillsight.events.service import get_window_start, select_event_items
from tillsight.integration.batches import BatchResponse, RecordStatus
from tillsight.integration.records import process_records, upsert_row
from tillsight.realtime.publisher import EventName, RealtimeEvent, publish_after_commit
from tillsight.realtime.rooms import list_branch_rooms


def store_events(
    db: Session, *, business: Business, till: Till, raw_records: Sequence[object]
) -> BatchResponse:
    """Store a batch and announce its new events."""
    response = process_records(
        db,
        raw_records=raw_records,
        schema=AuditEventInput,
        # Serialize per business, not per till: `sequence` must follow the commit order.
        source_id=business.id,
        store_record=lambda record: _store_event(db, business, till, record),
    )
    created_ids = [
        result.external_id for result in response.results if result.status is RecordStatus.CREATED
    ]
    events = _load_recent_events(db, till, created_ids)
    queue_cancellation_alerts(db, business=business, events=events)
    rooms = list_branch_rooms(business.id, PermissionCode.EVENT_VIEW, till.branch_id)
    realtime_events = [RealtimeEvent(EventName.AUDIT_NEW, event, rooms) for event in events]
    publish_after_commit(db, business_id=business.id, load_events=lambda _: realtime_events)
    return response


def _store_event(
    db: Session, business: Business, till: Till, record: AuditEventInput
) -> RecordStatus:
    values = {
        **record.model_dump(exclude={"external_id", "staff"}),
        "amount": validate_amount(record.amount, name="amount", minor_unit=business.minor_unit),
        "reason": record.reason or None,
        "staff_id": resolve_staff_id(db, business_id=business.id, staff=record.staff),
    }
    key = till.build_record_key(record.external_id)
    _, status = upsert_row(db, model=AuditEvent, key=key, values=values)
    if status is RecordStatus.UPDATED:
        # The error rolls back the record's savepoint, and with it the update.
        raise ConflictError("the event is already stored with different content")
    return status


def _load_recent_events(
    db: Session, till: Till, external_ids: Sequence[str | None]
) -> list[AuditEventItem]:
    statement = select_event_items(user_id=None).where(
        AuditEvent.till_id == till.id,
        AuditEvent.external_id.in_(external_ids),
        AuditEvent.at >= get_window_start(),
    )
    return [
        AuditEventItem.model_validate(row)
        for row in db.execute(statement.order_by(AuditEvent.sequence)).mappings()
    ]
