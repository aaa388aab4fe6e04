from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tillsight.businesses.models import TillRecord
from tillsight.core.models import Base


class AuditEventType(StrEnum):
    RECEIPT_CANCEL = "receipt_cancel"
    LINE_DELETE = "line_delete"
    COMPLIMENTARY = "complimentary"
    DISCOUNT = "discount"


class AuditEvent(TillRecord):
    __tablename__ = "audit_events"
    __table_args__ = (
        UniqueConstraint("till_id", "external_id", "business_id"),
        Index(None, "business_id", "at", "id"),
        Index(None, "staff_id", "branch_id"),
    )

    # Arrival order. A business's batches are serialized, so this is also their commit order.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    type: Mapped[AuditEventType]
    at: Mapped[datetime]
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff_members.id"))
    receipt_no: Mapped[str]
    # Not a foreign key: an event can arrive before its receipt.
    receipt_external_id: Mapped[str | None]
    amount: Mapped[Decimal]
    product_name: Mapped[str | None]
    reason: Mapped[str | None]


class EventRead(Base):
    __tablename__ = "event_reads"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("audit_events.id", ondelete="CASCADE"), primary_key=True
    )
