"""Access to the sockets of all server processes from synchronous code, through Redis."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

import redis
import socketio
from sqlalchemy.orm import Session

from tillsight.auth.tokens import ACCESS_TOKEN_LIFETIME
from tillsight.core.database import run_after_commit
from tillsight.core.settings import get_settings

REDIS_OPTIONS = {"socket_connect_timeout": 1, "socket_timeout": 1}


def get_channel_name() -> str:
    return f"{get_settings().redis_namespace}:socketio"


@cache
def get_emitter() -> socketio.Server:
    manager = socketio.RedisManager(
        get_settings().redis_url,
        channel=get_channel_name(),
        write_only=True,
        redis_options=REDIS_OPTIONS,
    )
    return socketio.Server(client_manager=manager, async_mode="threading")


def register_socket(*, session_id: UUID, socket_id: str) -> None:
    """Record `socket_id` for revocation. No socket outlives its token, so the key can expire."""
    key = _format_session_key(session_id)
    with _get_redis_client().pipeline() as pipeline:
        pipeline.sadd(key, socket_id)
        pipeline.expire(key, ACCESS_TOKEN_LIFETIME)
        pipeline.execute()


def disconnect_after_commit(db: Session, *, session_ids: Sequence[UUID]) -> None:
    """Close the sockets of `session_ids` once the transaction of `db` commits."""

    def disconnect_sockets() -> None:
        keys = [_format_session_key(session_id) for session_id in session_ids]
        with _get_redis_client().pipeline() as pipeline:
            pipeline.sunion(keys)
            pipeline.delete(*keys)
            socket_ids, _ = pipeline.execute()
        for socket_id in socket_ids:
            get_emitter().disconnect(socket_id)

    if session_ids:
        run_after_commit(db, disconnect_sockets)


@cache
def _get_redis_client() -> redis.Redis:
    return redis.Redis.from_url(get_settings().redis_url, decode_responses=True, **REDIS_OPTIONS)


def _format_session_key(session_id: UUID) -> str:
    return f"{get_settings().redis_namespace}:sockets:{session_id}"
