"""The event list and its per-user read state."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Branch, StaffMember, Till
from tillsight.core.clock import get_current_time
from tillsight.core.sql import AnySelect
from tillsight.core.time_pagination import fetch_page_by_time
from tillsight.events.models import AuditEvent, AuditEventType, EventRead
from tillsight.events.schemas import AuditEventItem, AuditEventPage, MarkReadRequest

EVENT_WINDOW = timedelta(days=7)


def get_window_start() -> datetime:
    return get_current_time() - EVENT_WINDOW


def build_event_filter(
    scope: BranchScope, *, event_type: AuditEventType | None = None, staff_id: UUID | None = None
) -> ColumnElement[bool]:
    """Match the events in `scope` that are within EVENT_WINDOW."""
    conditions = [
        scope.build_filter(AuditEvent.business_id, AuditEvent.branch_id),
        AuditEvent.at >= get_window_start(),
    ]
    if event_type:
        conditions.append(AuditEvent.type == event_type)
    if staff_id:
        conditions.append(AuditEvent.staff_id == staff_id)
    return and_(*conditions)


def select_event_items(*, user_id: UUID | None) -> AnySelect:
    """Select the fields of AuditEventItem. Without `user_id`, every event is unread."""
    return (
        select(
            AuditEvent.__table__,
            Branch.name.label("branch_name"),
            Till.name.label("till_name"),
            StaffMember.name.label("actor"),
            (_build_read_filter(user_id) if user_id else false()).label("read"),
        )
        .join(Branch, Branch.id == AuditEvent.branch_id)
        .join(Till, Till.id == AuditEvent.till_id)
        .join(StaffMember, StaffMember.id == AuditEvent.staff_id)
    )


def list_events(
    db: Session,
    *,
    scope: BranchScope,
    user_id: UUID,
    event_type: AuditEventType | None,
    staff_id: UUID | None,
    since: datetime | None,
    after_sequence: int,
    cursor: str | None,
    limit: int,
) -> AuditEventPage:
    latest_sequence = (
        db.scalar(select(func.max(AuditEvent.sequence)).where(build_event_filter(scope))) or 0
    )
    statement = select_event_items(user_id=user_id).where(
        build_event_filter(scope, event_type=event_type, staff_id=staff_id),
        AuditEvent.sequence > after_sequence,
        AuditEvent.sequence <= latest_sequence,
    )
    if since:
        statement = statement.where(AuditEvent.at >= since)
    rows, next_cursor = fetch_page_by_time(
        db,
        statement,
        time_column=AuditEvent.at,
        id_column=AuditEvent.id,
        cursor=cursor,
        limit=limit,
    )
    items = [AuditEventItem.model_validate(row) for row in rows]
    return AuditEventPage(items=items, next_cursor=next_cursor, latest_sequence=latest_sequence)


def count_unread_events(db: Session, *, scope: BranchScope, user_id: UUID) -> int:
    statement = select(func.count(AuditEvent.id)).where(
        build_event_filter(scope), ~_build_read_filter(user_id)
    )
    return db.execute(statement).scalar_one()


def mark_events_read(
    db: Session, *, scope: BranchScope, user_id: UUID, request: MarkReadRequest
) -> None:
    scope = scope.narrow_to_branch(db, request.branch_id)
    unread_events = select(literal(user_id), AuditEvent.id).where(
        build_event_filter(scope, event_type=request.type, staff_id=request.staff_id),
        ~_build_read_filter(user_id),
    )
    if request.up_to_sequence is not None:
        unread_events = unread_events.where(AuditEvent.sequence <= request.up_to_sequence)
    if request.event_ids is not None:
        unread_events = unread_events.where(AuditEvent.id.in_(request.event_ids))
    # Sort by id so concurrent requests acquire unique-index locks in the same order.
    db.execute(
        insert(EventRead)
        .from_select(["user_id", "event_id"], unread_events.order_by(AuditEvent.id))
        .on_conflict_do_nothing()
    )


def _build_read_filter(user_id: UUID) -> ColumnElement[bool]:
    return (
        select(EventRead.event_id)
        .where(EventRead.user_id == user_id, EventRead.event_id == AuditEvent.id)
        .exists()
    )
