"""Messages as their sender sees them."""

from uuid import UUID

from sqlalchemy import any_, func, select
from sqlalchemy.orm import Session

from tillsight.auth.scope import BranchScope
from tillsight.businesses.models import Branch, StaffMember, Till
from tillsight.core.database import acquire_advisory_lock
from tillsight.core.errors import ConflictError, ForbiddenError, NotFoundError
from tillsight.core.sql import AnySelect
from tillsight.core.time_pagination import fetch_page_by_time
from tillsight.integration.models import IntegrationKey
from tillsight.messages.models import MessageAcknowledgement, MessageStatus, StaffMessage
from tillsight.messages.recipients import resolve_branch_ids
from tillsight.messages.schemas import MessageRequest, StaffMessageItem, StaffMessagePage


def send_message(
    db: Session, *, scope: BranchScope, sender_id: UUID, request: MessageRequest
) -> StaffMessageItem:
    """Create a pending message, or return the one that has `request.idempotency_key`."""
    branch_ids = resolve_branch_ids(db, scope=scope, request=request)
    message = _find_retried_message(db, scope.business.id, sender_id, request)
    if message is None:
        message = StaffMessage(
            business_id=scope.business.id,
            sender_id=sender_id,
            branch_ids=branch_ids,
            **request.model_dump(),
        )
        db.add(message)
        db.flush()
    return get_message_item(db, message_id=message.id)


def get_message_item(db: Session, *, message_id: UUID) -> StaffMessageItem:
    statement = _select_message_items().where(StaffMessage.id == message_id)
    return StaffMessageItem.model_validate(db.execute(statement).mappings().one())


def list_sent_messages(
    db: Session, *, business_id: UUID, sender_id: UUID, cursor: str | None, limit: int
) -> StaffMessagePage:
    statement = _select_message_items().where(
        StaffMessage.business_id == business_id, StaffMessage.sender_id == sender_id
    )
    rows, next_cursor = fetch_page_by_time(
        db,
        statement,
        time_column=StaffMessage.created_at,
        id_column=StaffMessage.id,
        cursor=cursor,
        limit=limit,
    )
    items = [StaffMessageItem.model_validate(row) for row in rows]
    return StaffMessagePage(items=items, next_cursor=next_cursor)


def lock_message(db: Session, *, business_id: UUID, message_id: UUID) -> StaffMessage:
    """Lock the row, which serializes its deletion, acknowledgement and expiry."""
    message = db.scalar(
        select(StaffMessage).filter_by(id=message_id, business_id=business_id).with_for_update()
    )
    if message is None:
        raise NotFoundError(f"message not found (id={message_id})")
    return message


def delete_message(db: Session, *, business_id: UUID, sender_id: UUID, message_id: UUID) -> None:
    message = lock_message(db, business_id=business_id, message_id=message_id)
    if message.sender_id != sender_id:
        raise ForbiddenError(f"only its sender can delete message {message_id}")
    if message.status is not MessageStatus.PENDING:
        raise ConflictError(
            f"message {message_id} is {message.status}, not pending", code="message_not_pending"
        )
    db.delete(message)


def _find_retried_message(
    db: Session, business_id: UUID, sender_id: UUID, request: MessageRequest
) -> StaffMessage | None:
    key = request.idempotency_key
    if key is None:
        return None
    acquire_advisory_lock(db, name=f"message:{sender_id}:{key}")
    message = db.scalar(
        select(StaffMessage).filter_by(
            business_id=business_id, sender_id=sender_id, idempotency_key=key
        )
    )
    if message and any(getattr(message, name) != value for name, value in request):
        raise ConflictError(
            f"idempotencyKey {key!r} belongs to a different message", code="idempotency_key_reused"
        )
    return message


def _select_message_items() -> AnySelect:
    acknowledged_count = (
        select(func.count())
        .where(MessageAcknowledgement.message_id == StaffMessage.id)
        .scalar_subquery()
    )
    connected_count = (
        select(func.count(Till.id.distinct()))
        .join_from(Till, IntegrationKey)
        .where(Till.branch_id == any_(StaffMessage.branch_ids), IntegrationKey.revoked_at.is_(None))
        .scalar_subquery()
    )
    return (
        select(
            StaffMessage.__table__,
            func.coalesce(Branch.name, StaffMember.name).label("target_name"),
            acknowledged_count.label("acknowledged_till_count"),
            # A till's key can be revoked after its acknowledgement.
            func.greatest(connected_count, acknowledged_count).label("till_count"),
        )
        .select_from(StaffMessage)
        .outerjoin(Branch, Branch.id == StaffMessage.target_id)
        .outerjoin(StaffMember, StaffMember.id == StaffMessage.target_id)
    )
