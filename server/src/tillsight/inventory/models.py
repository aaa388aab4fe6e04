from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from tillsight.core.models import Base, BusinessId, PrimaryKey


class StockMovementType(StrEnum):
    DELIVERY = "delivery"
    WASTE = "waste"
    COUNT = "count"
    ADJUSTMENT = "adjustment"


class StockMovement(Base):
    __tablename__ = "stock_movements"
    __table_args__ = (
        UniqueConstraint("external_id", "business_id"),
        Index("ix_stock_movements_by_date", "business_id", "business_date"),
        Index("ix_stock_movements_by_product", "product_id", "branch_id", "at"),
        Index(
            "ix_stock_movements_counts",
            "business_id",
            "product_id",
            "branch_id",
            "at",
            "id",
            postgresql_include=["business_date", "quantity"],
            postgresql_where=text("type = 'count'"),
        ),
    )

    id: Mapped[PrimaryKey]
    business_id: Mapped[BusinessId]
    external_id: Mapped[str]
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"))
    type: Mapped[StockMovementType]
    at: Mapped[datetime]
    business_date: Mapped[date]
    # The stock level for a count. Otherwise the change of the level, so waste is negative.
    quantity: Mapped[Decimal]
    # Before tax, at the time of the movement. NULL when unknown.
    unit_cost: Mapped[Decimal | None]
    reason: Mapped[str | None]


class StockLevel(Base):
    """A rollup with one row per counted product and branch. `stock_levels.py` defines it."""

    __tablename__ = "stock_levels"

    product_id: Mapped[UUID] = mapped_column(primary_key=True)
    branch_id: Mapped[UUID] = mapped_column(primary_key=True)
    business_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    counted_at: Mapped[datetime]
    count_date: Mapped[date]
    on_hand: Mapped[Decimal]
