from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tillsight.auth.models import MembershipRecord
from tillsight.core.models import Base


class NotificationPreference(MembershipRecord):
    __tablename__ = "notification_preferences"

    event_types: Mapped[list[str]] = mapped_column(ARRAY(Text))
    daily_summary: Mapped[bool]
    cancellation_alert_amount: Mapped[Decimal | None]
    # The latest business date for which a summary was queued.
    summarized_date: Mapped[date | None]


class PasswordReset(Base):
    __tablename__ = "password_resets"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class DeletionRequest(Base):
    __tablename__ = "deletion_requests"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    erase_at: Mapped[datetime]
