from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillsight.auth.tokens import generate_secret, hash_secret
from tillsight.core.clock import get_current_time
from tillsight.core.errors import NotFoundError, UnauthorizedError
from tillsight.integration.models import IntegrationKey

KEY_PREFIX = "tsk_"


def create_key(db: Session, *, business_id: UUID, name: str, till_id: UUID | None = None) -> str:
    """Return a new key. Only its hash is stored."""
    secret = KEY_PREFIX + generate_secret()
    key_hash = hash_secret(secret)
    db.add(IntegrationKey(business_id=business_id, till_id=till_id, name=name, key_hash=key_hash))
    db.flush()
    return secret


def authenticate_key(db: Session, *, secret: str) -> IntegrationKey:
    key = db.scalar(select(IntegrationKey).filter_by(key_hash=hash_secret(secret), revoked_at=None))
    if key is None:
        raise UnauthorizedError("integration key is invalid or revoked")
    return key


def list_keys(db: Session, *, business_id: UUID) -> Sequence[IntegrationKey]:
    statement = select(IntegrationKey).filter_by(business_id=business_id)
    return db.scalars(statement.order_by(IntegrationKey.created_at)).all()


def revoke_key(db: Session, *, key_id: UUID) -> None:
    key = db.get(IntegrationKey, key_id)
    if key is None:
        raise NotFoundError(f"integration key not found (id={key_id})")
    key.revoked_at = key.revoked_at or get_current_time()
