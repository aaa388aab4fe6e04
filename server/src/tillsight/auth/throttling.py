"""Rate limits for credential checks. Counters are in PostgreSQL, so they hold without Redis."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tillsight.auth.models import AttemptCounter
from tillsight.auth.tokens import hash_secret
from tillsight.core.clock import get_current_time
from tillsight.core.errors import TooManyAttemptsError

ATTEMPT_WINDOW = timedelta(minutes=15)


@dataclass(frozen=True)
class AttemptLimit:
    key: str
    max_attempts: int


def build_login_limits(*, email: str, client_address: str) -> list[AttemptLimit]:
    """The lowest limit is per account and address, so one client cannot lock out the owner."""
    return [
        AttemptLimit(f"login:{email}:{client_address}", max_attempts=10),
        AttemptLimit(f"login-account:{email}", max_attempts=50),
        AttemptLimit(f"login-address:{client_address}", max_attempts=100),
    ]


def record_attempt(db: Session, *, limits: Sequence[AttemptLimit]) -> None:
    """Count one attempt against each limit, or raise 429 if one is exhausted."""
    now = get_current_time()
    window_end = now + ATTEMPT_WINDOW
    is_expired = AttemptCounter.expires_at <= now
    for limit in limits:
        statement = (
            insert(AttemptCounter)
            .values(key_hash=hash_secret(limit.key), attempt_count=1, expires_at=window_end)
            .on_conflict_do_update(
                index_elements=[AttemptCounter.key_hash],
                set_={
                    "attempt_count": case((is_expired, 1), else_=AttemptCounter.attempt_count + 1),
                    "expires_at": case((is_expired, window_end), else_=AttemptCounter.expires_at),
                },
            )
            .returning(AttemptCounter.attempt_count)
        )
        if db.execute(statement).scalar_one() > limit.max_attempts:
            raise TooManyAttemptsError(
                f"more than {limit.max_attempts} attempts within {ATTEMPT_WINDOW}; retry later"
            )


@contextmanager
def limit_failed_attempts(db: Session, *, limits: Sequence[AttemptLimit]) -> Iterator[None]:
    """Count the block as an attempt unless it succeeds. Commits, so only routes call it."""
    record_attempt(db, limits=limits)
    # Persist the attempt first: an exception in the block rolls the request back.
    db.commit()
    yield
    for limit in limits:
        db.execute(
            update(AttemptCounter)
            .where(AttemptCounter.key_hash == hash_secret(limit.key))
            .values(attempt_count=AttemptCounter.attempt_count - 1)
        )
