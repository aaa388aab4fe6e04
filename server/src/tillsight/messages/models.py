from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tillsight.core.models import Base, BusinessId, CreatedAt, PrimaryKey


class MessageLevel(StrEnum):
    INFO = "info"
    WARNING = "warning"
    CRITICAL = "critical"


class MessageTargetType(StrEnum):
    ALL = "all"
    BRANCH = "branch"
    USER = "user"


class MessageStatus(StrEnum):
    PENDING = "pending"
    DELIVERED = "delivered"
    FAILED = "failed"


class StaffMessage(Base):
    __tablename__ = "staff_messages"
    __table_args__ = (
        UniqueConstraint("business_id", "sender_id", "idempotency_key"),
        Index(None, "business_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    business_id: Mapped[BusinessId]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    idempotency_key: Mapped[str | None]
    level: Mapped[MessageLevel]
    target_type: Mapped[MessageTargetType]
    # A branch id or a staff member id, depending on `target_type`.
    target_id: Mapped[UUID | None]
    # The branches whose tills receive the message, resolved when it is sent.
    branch_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    text: Mapped[str]
    status: Mapped[MessageStatus] = mapped_column(default=MessageStatus.PENDING, index=True)
    created_at: Mapped[CreatedAt]
    delivered_at: Mapped[datetime | None]


class MessageAcknowledgement(Base):
    __tablename__ = "message_acknowledgements"

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("staff_messages.id", ondelete="CASCADE"), primary_key=True
    )
    till_id: Mapped[UUID] = mapped_column(ForeignKey("tills.id"), primary_key=True)
