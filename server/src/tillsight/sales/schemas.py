from datetime import datetime
from uuid import UUID

from pydantic import Field

from tillsight.businesses.schemas import ExternalReference
from tillsight.core.schemas import (
    DecimalInput,
    DecimalString,
    NonNegativeDecimalInput,
    Schema,
    ShortText,
    TaxRateInput,
    TimestampInput,
)
from tillsight.integration.batches import BatchRecord, BatchRecords
from tillsight.sales.enums import (
    LineStatus,
    PaymentType,
    ReceiptStatus,
    ReceiptType,
    ServiceType,
    TakeawayStatus,
)

MAX_LINE_COUNT = 2000
MAX_PAYMENT_COUNT = 100


class LineInput(Schema):
    sku: ShortText
    name: ShortText
    quantity: DecimalInput
    unit_price: DecimalInput
    tax_rate: TaxRateInput
    total_amount: DecimalInput = Field(description="Including tax, after the line's discount.")
    discount_amount: DecimalInput | None = None
    tax_amount: DecimalInput | None = None
    unit_cost: NonNegativeDecimalInput | None = None
    status: LineStatus = LineStatus.SOLD


class PaymentInput(Schema):
    type: PaymentType
    amount: DecimalInput = Field(description="The amount tendered, including `tipAmount`.")
    tip_amount: DecimalInput | None = None


class ReceiptInput(BatchRecord):
    version: int = Field(ge=0, lt=2**31)
    number: ShortText
    type: ReceiptType
    status: ReceiptStatus
    service_type: ServiceType
    opened_at: TimestampInput
    closed_at: TimestampInput | None = None
    staff: ExternalReference | None = None
    customer: ExternalReference | None = None
    table: ExternalReference | None = None
    guest_count: int | None = Field(default=None, ge=0, le=10_000)
    takeaway_status: TakeawayStatus | None = None
    lines: list[LineInput] = Field(max_length=MAX_LINE_COUNT)
    total_amount: DecimalInput
    discount_amount: DecimalInput | None = None
    payments: list[PaymentInput] = Field(default_factory=list, max_length=MAX_PAYMENT_COUNT)
    change_amount: DecimalInput | None = None
    rounding_amount: DecimalInput | None = None


class ReceiptBatch(Schema):
    receipts: BatchRecords[ReceiptInput]


class ReceiptLineItem(Schema):
    name: str
    status: LineStatus
    quantity: DecimalString
    unit_price: DecimalString
    gross_amount: DecimalString = Field(description="Before discounts, whatever the status.")
    total_amount: DecimalString = Field(description="The line's turnover.")


class ReceiptDetail(Schema):
    id: UUID
    branch_id: UUID
    number: str
    type: ReceiptType
    status: ReceiptStatus
    opened_at: datetime
    closed_at: datetime | None
    staff_name: str | None
    guest_count: int | None
    lines: list[ReceiptLineItem]
    discount_amount: DecimalString
    tax_amount: DecimalString
    total_amount: DecimalString
