from datetime import datetime
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey, UniqueConstraint, true
from sqlalchemy.orm import Mapped, mapped_column

from tillsight.businesses.business_calendar import BusinessCalendar
from tillsight.core.models import Base, BusinessId, CreatedAt, PrimaryKey
from tillsight.core.money import get_minor_unit


class Business(Base):
    __tablename__ = "businesses"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    currency: Mapped[str]
    time_zone: Mapped[str]
    day_start_hour: Mapped[int]
    created_at: Mapped[CreatedAt]

    @property
    def minor_unit(self) -> Decimal:
        return get_minor_unit(self.currency)

    @property
    def zero_amount(self) -> Decimal:
        """Zero with the currency's scale: 0.00 for EUR, 0 for JPY."""
        return 0 * self.minor_unit

    @property
    def calendar(self) -> BusinessCalendar:
        return BusinessCalendar(ZoneInfo(self.time_zone), self.day_start_hour)


class Branch(Base):
    __tablename__ = "branches"
    __table_args__ = (UniqueConstraint("business_id", "name"),)

    id: Mapped[PrimaryKey]
    business_id: Mapped[BusinessId]
    name: Mapped[str]


class Till(Base):
    __tablename__ = "tills"
    __table_args__ = (UniqueConstraint("business_id", "branch_id", "name"),)

    id: Mapped[PrimaryKey]
    business_id: Mapped[BusinessId]
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    name: Mapped[str]
    last_seen_at: Mapped[datetime | None]

    def build_record_key(self, external_id: str) -> dict[str, object]:
        """Return the column values that identify a TillRecord of this till."""
        return {
            "business_id": self.business_id,
            "branch_id": self.branch_id,
            "till_id": self.id,
            "external_id": external_id,
        }


class TillRecord(Base):
    """A record whose `external_id` is unique per till."""

    __abstract__ = True

    id: Mapped[PrimaryKey]
    business_id: Mapped[BusinessId]
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    till_id: Mapped[UUID] = mapped_column(ForeignKey("tills.id"))
    external_id: Mapped[str]


class ExternalRecord(Base):
    """A named record that tills identify by their own `external_id`."""

    __abstract__ = True

    id: Mapped[PrimaryKey]
    business_id: Mapped[BusinessId]
    external_id: Mapped[str]
    name: Mapped[str]


class StaffMember(ExternalRecord):
    __tablename__ = "staff_members"
    __table_args__ = (UniqueConstraint("business_id", "external_id"),)


class Customer(ExternalRecord):
    __tablename__ = "customers"
    __table_args__ = (UniqueConstraint("business_id", "external_id"),)


class DiningTable(ExternalRecord):
    __tablename__ = "dining_tables"
    __table_args__ = (UniqueConstraint("business_id", "branch_id", "external_id"),)

    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    is_active: Mapped[bool] = mapped_column(server_default=true())
