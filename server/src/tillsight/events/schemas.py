from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from tillsight.businesses.schemas import ExternalReference
from tillsight.core.pagination import Page
from tillsight.core.schemas import (
    STORABLE_TEXT,
    DecimalInput,
    DecimalString,
    Schema,
    ShortText,
    TimestampInput,
)
from tillsight.events.models import AuditEventType
from tillsight.integration.batches import BatchRecord, BatchRecords
from tillsight.sales.schemas import ReceiptDetail

SequenceInput = Annotated[int, Field(ge=0, lt=2**53)]
ReasonText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=500), STORABLE_TEXT]


class AuditEventInput(BatchRecord):
    type: AuditEventType
    at: TimestampInput
    staff: ExternalReference
    receipt_no: ShortText
    receipt_external_id: ShortText | None = Field(
        default=None, description="Without it, the receipt is found by `receiptNo`."
    )
    amount: DecimalInput
    product_name: ShortText | None = None
    reason: ReasonText | None = None


class AuditEventBatch(Schema):
    events: BatchRecords[AuditEventInput]


class AuditEventItem(Schema):
    id: UUID
    sequence: int = Field(description="Increases in the order in which events reach the server.")
    type: AuditEventType
    branch_id: UUID
    branch_name: str
    till_name: str
    staff_id: UUID
    actor: str
    receipt_no: str
    amount: DecimalString
    product_name: str | None
    reason: str | None
    at: datetime
    read: bool


class AuditEventPage(Page[AuditEventItem]):
    latest_sequence: int = Field(description="The `upToSequence` that marks this list as read.")


class UnreadCount(Schema):
    count: int


class MarkReadRequest(Schema):
    """Marks the events that match every field given."""

    up_to_sequence: SequenceInput | None = None
    event_ids: list[UUID] | None = Field(default=None, max_length=500)
    type: AuditEventType | None = None
    branch_id: UUID | None = None
    staff_id: UUID | None = None


class EventRate(Schema):
    """One person's events of one type, beside those of the branch's other staff."""

    type: AuditEventType
    event_count: int
    amount: DecimalString
    affected_receipt_count: int
    receipt_count: int
    rate_percent: DecimalString | None
    colleague_affected_receipt_count: int
    colleague_receipt_count: int
    colleague_rate_percent: DecimalString | None
    is_highlighted: bool


class StaffActivity(Schema):
    staff_id: UUID
    name: str
    branch_id: UUID
    branch_name: str
    receipt_count: int
    has_sufficient_sample: bool
    rates: list[EventRate] = Field(description="One entry per event type.")


class StaffActivityPage(Page[StaffActivity]):
    min_receipt_count: int = Field(description="The smallest sample that can be highlighted.")


class AuditEventDetail(AuditEventItem):
    receipt: ReceiptDetail | None = Field(description="Null until the till sends the receipt.")
    staff_comparison: EventRate | None
