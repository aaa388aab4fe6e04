from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from tillsight.auth.dependencies import CurrentMember, require_filtered_scope, require_scope
from tillsight.auth.permissions import PermissionCode
from tillsight.auth.scope import BranchScope
from tillsight.core.dependencies import Database
from tillsight.core.pagination import DEFAULT_PAGE_SIZE, CursorQuery, LimitQuery
from tillsight.integration.dependencies import CurrentTill
from tillsight.messages import delivery, recipients, service
from tillsight.messages.schemas import (
    MessageRequest,
    StaffMessageItem,
    StaffMessagePage,
    StaffPage,
    TillMessagePage,
)

router = APIRouter(tags=["messages"])
till_router = APIRouter()

MessageScope = Annotated[BranchScope, require_scope(PermissionCode.MESSAGE_SEND)]
MessageId = Annotated[UUID, Path(alias="id")]


@router.get("/messages")
def list_messages(
    db: Database,
    member: CurrentMember,
    scope: MessageScope,
    cursor: CursorQuery = None,
    limit: LimitQuery = DEFAULT_PAGE_SIZE,
) -> StaffMessagePage:
    """List the messages that the user sent, newest first."""
    return service.list_sent_messages(
        db, business_id=scope.business.id, sender_id=member.user.id, cursor=cursor, limit=limit
    )


@router.post("/messages", status_code=201)
def send_message(
    db: Database, member: CurrentMember, scope: MessageScope, body: MessageRequest
) -> StaffMessageItem:
    """Send a message to the tills. `targetType` all means the sender's branches."""
    return service.send_message(db, scope=scope, sender_id=member.user.id, request=body)


@router.delete("/messages/{id}", status_code=204)
def delete_message(
    db: Database, member: CurrentMember, scope: MessageScope, message_id: MessageId
) -> None:
    """Delete a pending message."""
    service.delete_message(
        db, business_id=scope.business.id, sender_id=member.user.id, message_id=message_id
    )


@router.get("/staff")
def list_staff(
    db: Database, scope: Annotated[BranchScope, require_filtered_scope(PermissionCode.MESSAGE_SEND)]
) -> StaffPage:
    """List the staff members whom the user can message."""
    return StaffPage(items=recipients.list_staff(db, scope=scope), next_cursor=None)


@till_router.get("/messages")
def list_till_messages(db: Database, caller: CurrentTill) -> TillMessagePage:
    """List the messages that this till has not acknowledged. Also serves as its heartbeat."""
    items = delivery.list_till_messages(db, till=caller.till)
    return TillMessagePage(items=items, next_cursor=None)


@till_router.post("/messages/{id}/acknowledge", status_code=204)
def acknowledge_message(db: Database, caller: CurrentTill, message_id: MessageId) -> None:
    """Confirm that this till has shown the message."""
    delivery.acknowledge_message(db, till=caller.till, message_id=message_id)
