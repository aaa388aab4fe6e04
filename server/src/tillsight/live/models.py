from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tillsight.businesses.models import TillRecord


class Shift(TillRecord):
    """Covers the till's receipts with `opened_at <= Receipt.closed_at < closed_at`."""

    __tablename__ = "shifts"
    __table_args__ = (
        UniqueConstraint("till_id", "external_id", "business_id"),
        Index(None, "till_id", "opened_at"),
        Index(None, "staff_id", "branch_id"),
    )

    version: Mapped[int]
    staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff_members.id"))
    opened_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]
    # NULL until the till states it.
    opening_float: Mapped[Decimal | None]
    counted_cash: Mapped[Decimal | None]
