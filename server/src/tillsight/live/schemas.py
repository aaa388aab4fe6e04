from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from tillsight.businesses.schemas import ExternalReference
from tillsight.core.pagination import Page
from tillsight.core.schemas import (
    DecimalString,
    NonNegativeDecimalInput,
    Schema,
    ShortText,
    TimestampInput,
)
from tillsight.integration.batches import BatchRecord, BatchRecords, VersionedRecord
from tillsight.sales.enums import TakeawayStatus


class TableStatus(StrEnum):
    FREE = "free"
    OPEN = "open"
    BILL_REQUESTED = "bill_requested"
    RESERVED = "reserved"


class TableInput(BatchRecord):
    branch_id: UUID
    name: ShortText
    is_active: bool = Field(default=True, description="False hides the table while it is free.")


class TableBatch(Schema):
    tables: BatchRecords[TableInput]


class ShiftInput(VersionedRecord):
    staff: ExternalReference | None = None
    opened_at: TimestampInput
    closed_at: TimestampInput | None = None
    opening_float: NonNegativeDecimalInput | None = None
    counted_cash: NonNegativeDecimalInput | None = None


class ShiftBatch(Schema):
    shifts: BatchRecords[ShiftInput]


class TableReservation(Schema):
    at: datetime
    party_size: int


class TableState(Schema):
    id: UUID
    branch_id: UUID
    branch_name: str
    name: str
    state: TableStatus
    amount: DecimalString = Field(description="The sum of the table's open receipts.")
    opened_at: datetime | None
    receipt_ids: list[UUID] = Field(description="Open receipts, oldest first.")
    reservation: TableReservation | None = Field(description="The next upcoming reservation.")


class TableTotals(Schema):
    open_amount: DecimalString
    occupied_count: int
    table_count: int
    earliest_opened_at: datetime | None


class BranchTableTotals(TableTotals):
    branch_id: UUID
    branch_name: str


class TablePage(Page[TableState]):
    totals: TableTotals
    branch_totals: list[BranchTableTotals]


class TableUpdate(TableState):
    is_removed: bool = Field(description="True when `GET /tables` no longer lists the table.")
    branch_totals: BranchTableTotals


class TakeawayOrder(Schema):
    id: UUID = Field(description="The id of the order's receipt.")
    branch_id: UUID
    branch_name: str
    number: str
    status: TakeawayStatus
    amount: DecimalString
    is_paid: bool
    created_at: datetime


class TakeawayPage(Page[TakeawayOrder]):
    pass


class TillContact(Schema):
    id: UUID
    branch_id: UUID
    branch_name: str
    name: str
    last_seen_at: datetime | None


class TillItem(TillContact):
    """A till with its latest shift, which can be closed."""

    open: bool
    is_silent: bool
    cashier: str | None
    cashier_id: UUID | None
    opened_at: datetime | None
    closed_at: datetime | None
    total: DecimalString
    receipt_count: int
    cash: DecimalString
    card: DecimalString
    other: DecimalString
    opening_float: DecimalString | None
    expected_cash: DecimalString | None = Field(description="Float, cash sales and cash tips.")
    counted_cash: DecimalString | None
    cash_difference: DecimalString | None = Field(description="countedCash − expectedCash.")


class TillPage(Page[TillItem]):
    pass


class SalesUpdate(Schema):
    branch_id: UUID
