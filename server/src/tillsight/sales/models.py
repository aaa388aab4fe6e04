"""Receipts and their lines: the only source of sales figures.

Every key includes `business_id`, so the tables can be sharded on it. Unique keys list it last,
and batch lookups by id do not filter on it: a new business is missing from the planner's
statistics, so with that filter each batch would scan all of its rows through the date index.
For the same reason lines have no foreign key, whose check would run such a scan per row.
"""

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Index, PrimaryKeyConstraint, SmallInteger, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from tillsight.core.models import Base
from tillsight.sales.enums import (
    LineStatus,
    ReceiptStatus,
    ReceiptType,
    ServiceType,
    TakeawayStatus,
)


class Receipt(Base):
    __tablename__ = "receipts"
    __table_args__ = (
        PrimaryKeyConstraint("id", "business_id"),
        UniqueConstraint("source_id", "external_id", "business_id"),
        Index(
            "ix_receipts_by_date",
            "business_id",
            "business_date",
            "branch_id",
            "hour",
            postgresql_include=[
                "status",
                "type",
                "closed_at",
                "total_amount",
                "tip_amount",
                "staff_id",
                "till_id",
                "service_type",
            ],
        ),
        Index("ix_receipts_by_till", "till_id", "closed_at"),
        Index(
            "ix_receipts_imported",
            "branch_id",
            "business_date",
            postgresql_where=text("is_imported"),
        ),
        Index(
            "ix_receipts_with_cash",
            "till_id",
            "closed_at",
            postgresql_include=["cash_amount", "cash_tip_amount"],
            postgresql_where=text(
                "status = 'closed' AND (cash_amount <> 0 OR cash_tip_amount <> 0)"
            ),
        ),
        Index(
            "ix_receipts_by_customer",
            "business_id",
            "customer_id",
            "business_date",
            "closed_at",
            postgresql_include=["branch_id", "type", "total_amount"],
            postgresql_where=text("customer_id IS NOT NULL AND status = 'closed'"),
        ),
        Index(
            "ix_receipts_at_tables",
            "business_id",
            "business_date",
            postgresql_include=[
                "branch_id",
                "table_id",
                "type",
                "total_amount",
                "guest_count",
                "opened_at",
                "closed_at",
            ],
            postgresql_where=text("table_id IS NOT NULL AND status = 'closed'"),
        ),
        Index(
            "ix_receipts_refunds",
            "business_id",
            "business_date",
            postgresql_where=text("type = 'refund'"),
        ),
        Index("ix_receipts_by_staff", "staff_id", "branch_id"),
        Index(
            "ix_receipts_open",
            "business_id",
            "branch_id",
            postgresql_where=text("status IN ('open', 'bill_requested')"),
        ),
        Index(
            "ix_receipts_takeaway",
            "business_id",
            "opened_at",
            postgresql_where=text("service_type = 'takeaway'"),
        ),
    )

    business_id: Mapped[UUID]
    id: Mapped[UUID]
    branch_id: Mapped[UUID]
    till_id: Mapped[UUID | None]
    # The namespace of `external_id`: `till_id`, or `branch_id` for an imported receipt.
    source_id: Mapped[UUID]
    external_id: Mapped[str]
    is_imported: Mapped[bool]
    version: Mapped[int]
    number: Mapped[str]
    type: Mapped[ReceiptType]
    status: Mapped[ReceiptStatus]
    service_type: Mapped[ServiceType]
    takeaway_status: Mapped[TakeawayStatus | None]
    opened_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]
    business_date: Mapped[date]
    # Local hour. NULL for an imported receipt without a time.
    hour: Mapped[int | None] = mapped_column(SmallInteger)
    staff_id: Mapped[UUID | None]
    customer_id: Mapped[UUID | None]
    table_id: Mapped[UUID | None]
    guest_count: Mapped[int | None]
    total_amount: Mapped[Decimal]
    # Line discounts plus the receipt discount.
    discount_amount: Mapped[Decimal]
    complimentary_amount: Mapped[Decimal]
    tax_amount: Mapped[Decimal]
    # The three payment shares sum to `total_amount` on a closed receipt.
    cash_amount: Mapped[Decimal]
    card_amount: Mapped[Decimal]
    other_amount: Mapped[Decimal]
    tip_amount: Mapped[Decimal]
    cash_tip_amount: Mapped[Decimal]


class ReceiptLine(Base):
    __tablename__ = "receipt_lines"
    __table_args__ = (
        PrimaryKeyConstraint("receipt_id", "line_index", "business_id"),
        Index(
            "ix_receipt_lines_counted_by_date",
            "business_id",
            "business_date",
            "branch_id",
            postgresql_include=[
                "product_id",
                "tax_rate",
                "quantity",
                "total_amount",
                "tax_amount",
                "cost_amount",
            ],
            postgresql_where=text("is_counted"),
        ),
        Index(
            "ix_receipt_lines_counted_by_product",
            "product_id",
            "branch_id",
            "business_date",
            postgresql_include=["business_id", "receipt_id", "quantity", "total_amount"],
            postgresql_where=text("is_counted"),
        ),
    )

    business_id: Mapped[UUID]
    receipt_id: Mapped[UUID]
    line_index: Mapped[int]
    branch_id: Mapped[UUID]
    business_date: Mapped[date]
    product_id: Mapped[UUID]
    name: Mapped[str]
    status: Mapped[LineStatus]
    # True when the receipt is closed and the line is not deleted. Saves a join to `receipts`.
    is_counted: Mapped[bool]
    quantity: Mapped[Decimal]
    unit_price: Mapped[Decimal]
    # The line's turnover, after its share of the receipt discount. Zero unless the line is sold.
    total_amount: Mapped[Decimal]
    discount_amount: Mapped[Decimal]
    tax_rate: Mapped[Decimal | None]
    tax_amount: Mapped[Decimal]
    # Cost of `quantity` units at the time of sale. NULL when unknown.
    cost_amount: Mapped[Decimal | None]
