from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from tillsight.auth.permissions import PermissionCode, Role
from tillsight.core.models import Base, BusinessId, CreatedAt, PrimaryKey


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    password_hash: Mapped[str]
    created_at: Mapped[CreatedAt]


class Membership(Base):
    __tablename__ = "memberships"

    business_id: Mapped[BusinessId] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role]


class MembershipRecord(Base):
    """A row that is deleted with its membership."""

    __abstract__ = True

    business_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    user_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[ForeignKeyConstraint]:
        membership_key = [Membership.business_id, Membership.user_id]
        return (
            ForeignKeyConstraint(["business_id", "user_id"], membership_key, ondelete="CASCADE"),
        )


class PermissionGrant(MembershipRecord):
    __tablename__ = "permission_grants"

    code: Mapped[PermissionCode] = mapped_column(primary_key=True)
    # NULL grants all branches.
    branch_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))


class UserSession(Base):
    """One signed-in device."""

    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    device_name: Mapped[str | None]
    current_token_hash: Mapped[str | None]
    previous_token_hash: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    refreshed_at: Mapped[CreatedAt]
    revoked_at: Mapped[datetime | None]


class RefreshToken(Base):
    """Every refresh token issued for a session. Superseded rows remain for reuse detection."""

    __tablename__ = "refresh_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True
    )
    business_id: Mapped[UUID | None] = mapped_column(ForeignKey("businesses.id"))
    created_at: Mapped[CreatedAt]


class AttemptCounter(Base):
    """A fixed-window rate limit counter."""

    __tablename__ = "attempt_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
