"""Sums of closed receipts. `definitions.py` holds the SELECT behind each table."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, Identity, SmallInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tillsight.businesses.periods import Period
from tillsight.core.models import Base
from tillsight.sales.enums import ServiceType


class RollupRow(Base):
    __abstract__ = True

    # A surrogate key, because a grouping key can have a nullable column.
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    business_id: Mapped[UUID] = mapped_column(primary_key=True)
    turnover: Mapped[Decimal]
    tax_amount: Mapped[Decimal]


class ReceiptRollupRow(RollupRow):
    __abstract__ = True

    branch_id: Mapped[UUID]
    receipt_count: Mapped[int]
    refund_count: Mapped[int]
    # Positive. `turnover` is already net of it.
    refund_amount: Mapped[Decimal]
    discount_amount: Mapped[Decimal]
    complimentary_amount: Mapped[Decimal]
    cash_amount: Mapped[Decimal]
    card_amount: Mapped[Decimal]
    other_amount: Mapped[Decimal]
    tip_amount: Mapped[Decimal]


class LineRollupRow(RollupRow):
    __abstract__ = True

    product_id: Mapped[UUID]
    tax_rate: Mapped[Decimal | None]
    line_count: Mapped[int]
    quantity: Mapped[Decimal]
    # The remaining columns cover only the lines with a known cost.
    costed_line_count: Mapped[int]
    costed_net_amount: Mapped[Decimal]
    cost_amount: Mapped[Decimal]


class HourlySales(ReceiptRollupRow):
    __tablename__ = "hourly_sales"
    __table_args__ = (
        UniqueConstraint(
            "business_id", "business_date", "branch_id", "hour", postgresql_nulls_not_distinct=True
        ),
    )

    business_date: Mapped[date]
    hour: Mapped[int | None] = mapped_column(SmallInteger)


class DailySales(ReceiptRollupRow):
    __tablename__ = "daily_sales"
    __table_args__ = (UniqueConstraint("business_id", "business_date", "branch_id"),)

    business_date: Mapped[date]


class MonthlyTillSales(ReceiptRollupRow):
    __tablename__ = "monthly_till_sales"
    __table_args__ = (
        UniqueConstraint(
            "business_id",
            "month",
            "branch_id",
            "till_id",
            "staff_id",
            "service_type",
            name="uq_monthly_till_sales_key",
            postgresql_nulls_not_distinct=True,
        ),
    )

    # The first day of the month.
    month: Mapped[date]
    till_id: Mapped[UUID | None]
    staff_id: Mapped[UUID | None]
    service_type: Mapped[ServiceType]


class MonthlyProductSales(LineRollupRow):
    __tablename__ = "monthly_product_sales"
    __table_args__ = (
        UniqueConstraint(
            "business_id",
            "month",
            "branch_id",
            "product_id",
            "tax_rate",
            name="uq_monthly_product_sales_key",
            postgresql_nulls_not_distinct=True,
        ),
    )

    branch_id: Mapped[UUID]
    # The first day of the month.
    month: Mapped[date]


class BusinessProductSales(LineRollupRow):
    """The sales of all branches together. Each line counts in its day, its week and its month."""

    __tablename__ = "business_product_sales"
    __table_args__ = (
        UniqueConstraint(
            "business_id",
            "period",
            "start_date",
            "product_id",
            "tax_rate",
            name="uq_business_product_sales_key",
            postgresql_nulls_not_distinct=True,
        ),
    )

    period: Mapped[Period]
    start_date: Mapped[date]
