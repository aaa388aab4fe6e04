"""A user's own view of their sessions."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillsight.auth.models import UserSession
from tillsight.auth.sessions import build_active_session_filter, revoke_sessions
from tillsight.core.errors import NotFoundError


def list_active_sessions(db: Session, *, user_id: UUID) -> Sequence[UserSession]:
    return db.scalars(
        select(UserSession)
        .where(UserSession.user_id == user_id, build_active_session_filter())
        .order_by(UserSession.refreshed_at.desc())
    ).all()


def revoke_own_session(db: Session, *, user_id: UUID, session_id: UUID) -> None:
    if not db.scalar(select(UserSession.id).filter_by(id=session_id, user_id=user_id)):
        raise NotFoundError(f"session not found (id={session_id})")
    revoke_sessions(db, session_ids=[session_id])


def revoke_all_sessions(db: Session, *, user_id: UUID, except_id: UUID | None = None) -> None:
    sessions = list_active_sessions(db, user_id=user_id)
    revoke_sessions(db, session_ids=[session.id for session in sessions if session.id != except_id])
