"""Validated receipts with final amounts: the input of `store_receipts` for every source."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from tillsight.businesses.models import Business
from tillsight.businesses.schemas import ExternalReference
from tillsight.core.money import ZERO
from tillsight.sales.enums import (
    LineStatus,
    ReceiptStatus,
    ReceiptType,
    ServiceType,
    TakeawayStatus,
)


@dataclass(frozen=True, kw_only=True)
class ReceiptSource:
    business: Business
    branch_id: UUID
    till_id: UUID | None
    is_imported: bool = False

    @property
    def id(self) -> UUID:
        """The namespace in which external ids are unique."""
        return self.branch_id if self.is_imported or self.till_id is None else self.till_id


@dataclass(slots=True, kw_only=True)
class LineDraft:
    sku: str
    name: str
    quantity: Decimal
    unit_price: Decimal
    total_amount: Decimal
    discount_amount: Decimal
    tax_rate: Decimal | None
    tax_amount: Decimal
    cost_amount: Decimal | None
    status: LineStatus = LineStatus.SOLD
    category: str | None = None


@dataclass(slots=True, kw_only=True)
class PaymentShares:
    cash: Decimal = ZERO
    card: Decimal = ZERO
    other: Decimal = ZERO


@dataclass(slots=True, kw_only=True)
class ReceiptDraft:
    external_id: str
    version: int
    number: str
    type: ReceiptType
    status: ReceiptStatus
    service_type: ServiceType
    opened_at: datetime
    closed_at: datetime | None
    business_date: date
    hour: int | None
    lines: list[LineDraft]
    total_amount: Decimal
    shares: PaymentShares
    tip_amount: Decimal = ZERO
    cash_tip_amount: Decimal = ZERO
    takeaway_status: TakeawayStatus | None = None
    staff: ExternalReference | None = None
    customer: ExternalReference | None = None
    table: ExternalReference | None = None
    guest_count: int | None = None
