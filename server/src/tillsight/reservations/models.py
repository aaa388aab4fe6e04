from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tillsight.core.models import Base, BusinessId, PrimaryKey


class ReservationStatus(StrEnum):
    BOOKED = "booked"
    SEATED = "seated"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"


class Reservation(Base):
    __tablename__ = "reservations"
    __table_args__ = (
        UniqueConstraint("business_id", "external_id"),
        Index(None, "business_id", "at", "id"),
    )

    id: Mapped[PrimaryKey]
    business_id: Mapped[BusinessId]
    external_id: Mapped[str]
    version: Mapped[int]
    branch_id: Mapped[UUID] = mapped_column(ForeignKey("branches.id"))
    table_id: Mapped[UUID | None] = mapped_column(ForeignKey("dining_tables.id"))
    guest_name: Mapped[str]
    party_size: Mapped[int]
    at: Mapped[datetime]
    status: Mapped[ReservationStatus]
