"""Signed access tokens and random secrets."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from tillsight.core.errors import UnauthorizedError
from tillsight.core.settings import get_settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
JWT_ALGORITHM = "HS256"
SECRET_BYTE_COUNT = 32


@dataclass(frozen=True)
class AccessClaims:
    session_id: UUID
    business_id: UUID | None
    expires_at: datetime


def encode_access_token(claims: AccessClaims) -> str:
    payload = {
        "sid": str(claims.session_id),
        "bid": str(claims.business_id) if claims.business_id else None,
        "exp": claims.expires_at,
    }
    return jwt.encode(payload, _load_signing_key(), JWT_ALGORITHM)


def decode_access_token(token: str) -> AccessClaims:
    try:
        payload = jwt.decode(
            token, _load_signing_key(), [JWT_ALGORITHM], {"require": ["exp", "sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("access token is invalid or expired") from error
    return AccessClaims(
        session_id=UUID(payload["sid"]),
        business_id=UUID(payload["bid"]) if payload["bid"] else None,
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )


def generate_secret() -> str:
    return secrets.token_urlsafe(SECRET_BYTE_COUNT)


def hash_secret(secret: str) -> str:
    """Hash a high-entropy value for storage and lookup. Passwords use bcrypt instead."""
    return hashlib.sha256(secret.encode()).hexdigest()


def _load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), JWT_ALGORITHM)
