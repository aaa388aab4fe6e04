"""Declares each Socket.IO event as an OpenAPI webhook, so clients can generate its payload type."""

from fastapi import APIRouter

from tillsight.events.schemas import AuditEventItem
from tillsight.live.schemas import SalesUpdate, TableUpdate, TakeawayOrder, TillItem
from tillsight.messages.schemas import StaffMessageItem
from tillsight.realtime.publisher import EventName

router = APIRouter(tags=["realtime"])


@router.post(EventName.TABLE_UPDATE.value)
def receive_table_update(body: TableUpdate) -> None:
    """A table's state, amount or reservation changed. Requires `live.view`."""


@router.post(EventName.TAKEAWAY_UPDATE.value)
def receive_takeaway_update(body: TakeawayOrder) -> None:
    """A takeaway order was created or changed. Requires `live.view`."""


@router.post(EventName.TILL_UPDATE.value)
def receive_till_update(body: TillItem) -> None:
    """A till's shift, total or connectivity changed. Requires `live.view`."""


@router.post(EventName.AUDIT_NEW.value)
def receive_audit_event(body: AuditEventItem) -> None:
    """A till reported an audit event. Requires `event.view`."""


@router.post(EventName.MESSAGE_STATUS.value)
def receive_message_status(body: StaffMessageItem) -> None:
    """A message was acknowledged or expired. Only its sender receives this event."""


@router.post(EventName.SALES_UPDATE.value)
def receive_sales_update(body: SalesUpdate) -> None:
    """A branch's sales figures or silent tills changed. Requires `sales.view`."""
