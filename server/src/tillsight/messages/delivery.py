"""Delivery of messages to tills, and their expiry."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tillsight.auth.models import User
from tillsight.businesses.models import StaffMember, Till
from tillsight.businesses.schemas import ExternalReference
from tillsight.core.clock import get_current_time
from tillsight.core.errors import ConflictError, ForbiddenError
from tillsight.messages.models import MessageAcknowledgement, MessageStatus, StaffMessage
from tillsight.messages.schemas import TillMessage
from tillsight.messages.service import get_message_item, lock_message
from tillsight.realtime.publisher import EventName, RealtimeEvent, publish_after_commit
from tillsight.realtime.rooms import format_sender_room

DELIVERY_TIMEOUT = timedelta(hours=24)


def list_till_messages(db: Session, *, till: Till) -> list[TillMessage]:
    """List the unexpired messages that `till` has not acknowledged, oldest first."""
    acknowledgement = select(MessageAcknowledgement).filter_by(
        message_id=StaffMessage.id, till_id=till.id
    )
    rows = db.execute(
        select(StaffMessage, User.name, StaffMember)
        .join(User, User.id == StaffMessage.sender_id)
        .outerjoin(StaffMember, StaffMember.id == StaffMessage.target_id)
        .where(
            StaffMessage.business_id == till.business_id,
            StaffMessage.created_at > _get_expiry_threshold(),
            StaffMessage.branch_ids.contains([till.branch_id]),
            ~acknowledgement.exists(),
        )
        .order_by(StaffMessage.created_at, StaffMessage.id)
    )
    return [
        TillMessage(
            id=message.id,
            level=message.level,
            target_type=message.target_type,
            text=message.text,
            created_at=message.created_at,
            sender_name=sender_name,
            staff=ExternalReference.model_validate(staff, from_attributes=True) if staff else None,
        )
        for message, sender_name, staff in rows
    ]


def acknowledge_message(db: Session, *, till: Till, message_id: UUID) -> None:
    """Record that `till` has the message. The first acknowledgement makes it delivered."""
    message = lock_message(db, business_id=till.business_id, message_id=message_id)
    if till.branch_id not in message.branch_ids:
        raise ForbiddenError(f"message {message_id} is not addressed to the till's branch")
    if message.status is not MessageStatus.DELIVERED:
        if message.created_at <= _get_expiry_threshold():
            raise ConflictError(f"message {message_id} has expired", code="message_expired")
        message.status = MessageStatus.DELIVERED
        message.delivered_at = get_current_time()
    key = {"message_id": message.id, "till_id": till.id}
    if db.get(MessageAcknowledgement, key) is None:
        db.add(MessageAcknowledgement(**key))
        _publish_status(db, message)


def fail_expired_messages(db: Session) -> None:
    messages = db.scalars(
        update(StaffMessage)
        .where(
            StaffMessage.status == MessageStatus.PENDING,
            StaffMessage.created_at <= _get_expiry_threshold(),
        )
        .values(status=MessageStatus.FAILED)
        .returning(StaffMessage)
    )
    for message in messages:
        _publish_status(db, message)


def _get_expiry_threshold() -> datetime:
    return get_current_time() - DELIVERY_TIMEOUT


def _publish_status(db: Session, message: StaffMessage) -> None:
    def load_events(publisher_db: Session) -> list[RealtimeEvent]:
        item = get_message_item(publisher_db, message_id=message.id)
        room = format_sender_room(message.business_id, message.sender_id)
        return [RealtimeEvent(EventName.MESSAGE_STATUS, item, [room])]

    publish_after_commit(db, business_id=message.business_id, load_events=load_events)
