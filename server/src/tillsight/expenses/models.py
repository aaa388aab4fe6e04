import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tillsight.core.models import Base, BusinessId, PrimaryKey


class Expense(Base):
    __tablename__ = "expenses"
    __table_args__ = (
        UniqueConstraint("external_id", "business_id"),
        Index(None, "business_id", "date"),
    )

    id: Mapped[PrimaryKey]
    business_id: Mapped[BusinessId]
    external_id: Mapped[str]
    # NULL for an expense of the whole business.
    branch_id: Mapped[UUID | None] = mapped_column(ForeignKey("branches.id"))
    date: Mapped[datetime.date]
    category: Mapped[str]
    # Before tax, in the business's currency.
    amount: Mapped[Decimal]
