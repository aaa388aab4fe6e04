from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from tillsight.auth.dependencies import CurrentMember, require_filtered_scope, require_scope
from tillsight.auth.permissions import PermissionCode
from tillsight.auth.scope import BranchScope
from tillsight.core.dependencies import Database
from tillsight.core.pagination import DEFAULT_PAGE_SIZE, CursorQuery, LimitQuery
from tillsight.core.schemas import TimestampInput
from tillsight.events import service, staff_activity
from tillsight.events.detail import get_event_detail
from tillsight.events.ingestion import store_events
from tillsight.events.models import AuditEventType
from tillsight.events.rates import MIN_RECEIPT_COUNT
from tillsight.events.schemas import (
    AuditEventBatch,
    AuditEventDetail,
    AuditEventPage,
    MarkReadRequest,
    SequenceInput,
    StaffActivityPage,
    UnreadCount,
)
from tillsight.integration.batches import BatchResponse
from tillsight.integration.dependencies import CurrentTill

router = APIRouter(tags=["events"])
till_router = APIRouter()

EventScope = Annotated[BranchScope, require_scope(PermissionCode.EVENT_VIEW)]
FilteredEventScope = Annotated[BranchScope, require_filtered_scope(PermissionCode.EVENT_VIEW)]


@router.get("/events")
def list_events(
    db: Database,
    member: CurrentMember,
    scope: FilteredEventScope,
    since: TimestampInput | None = None,
    event_type: Annotated[AuditEventType | None, Query(alias="type")] = None,
    staff_id: Annotated[UUID | None, Query(alias="staffId")] = None,
    after_sequence: Annotated[SequenceInput, Query(alias="afterSequence")] = 0,
    cursor: CursorQuery = None,
    limit: LimitQuery = DEFAULT_PAGE_SIZE,
) -> AuditEventPage:
    """List the events of the last 7 days, newest first. `since` can only shorten that period."""
    return service.list_events(
        db,
        scope=scope,
        user_id=member.user.id,
        event_type=event_type,
        staff_id=staff_id,
        since=since,
        after_sequence=after_sequence,
        cursor=cursor,
        limit=limit,
    )


@router.get("/events/unread-count")
def get_unread_count(db: Database, member: CurrentMember, scope: EventScope) -> UnreadCount:
    """Count the listed events that the user has not read."""
    return UnreadCount(count=service.count_unread_events(db, scope=scope, user_id=member.user.id))


@router.post("/events/read")
def mark_events_read(
    db: Database, member: CurrentMember, scope: EventScope, body: MarkReadRequest
) -> UnreadCount:
    """Mark events as read for the user, and return the remaining unread count."""
    service.mark_events_read(db, scope=scope, user_id=member.user.id, request=body)
    return get_unread_count(db, member, scope)


@router.get("/events/by-staff")
def list_staff_activity(db: Database, scope: FilteredEventScope) -> StaffActivityPage:
    """Compare each person's event rates of the last 7 days with their branch colleagues'."""
    items = staff_activity.list_staff_activity(db, scope=scope)
    return StaffActivityPage(items=items, next_cursor=None, min_receipt_count=MIN_RECEIPT_COUNT)


@router.get("/events/{id}")
def get_event(
    db: Database,
    member: CurrentMember,
    scope: EventScope,
    event_id: Annotated[UUID, Path(alias="id")],
) -> AuditEventDetail:
    """Return an event with its receipt and the staff member's rate for its type."""
    return get_event_detail(db, scope=scope, user_id=member.user.id, event_id=event_id)


@till_router.post("/events")
def ingest_events(db: Database, caller: CurrentTill, body: AuditEventBatch) -> BatchResponse:
    """Store audit events, idempotently on `externalId`. A stored event never changes."""
    return store_events(db, business=caller.business, till=caller.till, raw_records=body.events)
