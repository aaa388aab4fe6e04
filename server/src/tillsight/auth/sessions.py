"""Session lifecycle and refresh token rotation."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, update
from sqlalchemy.orm import Session

from tillsight.auth.memberships import find_membership
from tillsight.auth.models import RefreshToken, UserSession
from tillsight.auth.schemas import SessionTokens
from tillsight.auth.tokens import (
    ACCESS_TOKEN_LIFETIME,
    AccessClaims,
    encode_access_token,
    generate_secret,
    hash_secret,
)
from tillsight.core.clock import get_current_time
from tillsight.core.errors import NotFoundError
from tillsight.realtime.connections import disconnect_after_commit

SESSION_IDLE_TIMEOUT = timedelta(days=60)


def build_active_session_filter() -> ColumnElement[bool]:
    return and_(
        UserSession.revoked_at.is_(None),
        UserSession.refreshed_at > get_current_time() - SESSION_IDLE_TIMEOUT,
    )


def create_session(
    db: Session, *, user_id: UUID, business_id: UUID | None, device_name: str | None = None
) -> SessionTokens:
    session = UserSession(user_id=user_id, device_name=device_name)
    db.add(session)
    db.flush()
    return _issue_tokens(db, session=session, business_id=business_id)


def select_business(db: Session, *, session_id: UUID, business_id: UUID) -> SessionTokens:
    session = db.get_one(UserSession, session_id, with_for_update=True)
    if not find_membership(db, user_id=session.user_id, business_id=business_id):
        raise NotFoundError(f"business not found (id={business_id})")
    session.previous_token_hash = session.current_token_hash
    return _issue_tokens(db, session=session, business_id=business_id)


def refresh_session(db: Session, *, refresh_token: str) -> SessionTokens | None:
    """Rotate `refresh_token`, or return None if it is refused.

    The previous token stays valid until its successor is used, so a client can retry after a
    lost response. Any other superseded token indicates theft and revokes the session.
    """
    token = db.get(RefreshToken, hash_secret(refresh_token))
    if token is None:
        return None
    session = db.scalar(
        select(UserSession)
        .where(UserSession.id == token.session_id, build_active_session_filter())
        .with_for_update()
    )
    if session is None:
        return None
    is_reused = token.token_hash not in (session.current_token_hash, session.previous_token_hash)
    is_access_revoked = token.business_id is not None and not find_membership(
        db, user_id=session.user_id, business_id=token.business_id
    )
    if is_reused or is_access_revoked:
        revoke_sessions(db, session_ids=[session.id])
        return None
    session.previous_token_hash = token.token_hash
    return _issue_tokens(db, session=session, business_id=token.business_id)


def revoke_sessions(db: Session, *, session_ids: Sequence[UUID]) -> None:
    db.execute(
        update(UserSession)
        .where(UserSession.id.in_(session_ids), UserSession.revoked_at.is_(None))
        .values(revoked_at=get_current_time())
    )
    disconnect_after_commit(db, session_ids=session_ids)


def _issue_tokens(db: Session, *, session: UserSession, business_id: UUID | None) -> SessionTokens:
    refresh_token = generate_secret()
    token_hash = hash_secret(refresh_token)
    db.add(RefreshToken(token_hash=token_hash, session_id=session.id, business_id=business_id))
    session.current_token_hash = token_hash
    session.refreshed_at = get_current_time()
    expires_at = session.refreshed_at + ACCESS_TOKEN_LIFETIME
    return SessionTokens(
        token=encode_access_token(AccessClaims(session.id, business_id, expires_at)),
        refresh_token=refresh_token,
        user_id=session.user_id,
        business_id=business_id,
        expires_at=expires_at,
    )
