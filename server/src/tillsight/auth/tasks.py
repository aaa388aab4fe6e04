from datetime import timedelta

from sqlalchemy import delete, select

from tillsight.auth.models import AttemptCounter, RefreshToken, UserSession
from tillsight.auth.sessions import SESSION_IDLE_TIMEOUT, build_active_session_filter
from tillsight.core.clock import get_current_time
from tillsight.core.database import open_transaction
from tillsight.core.jobs import schedule_task


def delete_expired_credentials() -> None:
    """Delete expired attempt counters, revoked and idle sessions, and old refresh tokens."""
    now = get_current_time()
    retryable_session = select(UserSession.id).where(
        UserSession.id == RefreshToken.session_id,
        UserSession.previous_token_hash == RefreshToken.token_hash,
    )
    with open_transaction() as db:
        db.execute(delete(AttemptCounter).where(AttemptCounter.expires_at <= now))
        db.execute(delete(UserSession).where(~build_active_session_filter()))
        db.execute(
            delete(RefreshToken).where(
                RefreshToken.created_at < now - SESSION_IDLE_TIMEOUT, ~retryable_session.exists()
            )
        )


schedule_task(delete_expired_credentials, interval=timedelta(hours=1))
