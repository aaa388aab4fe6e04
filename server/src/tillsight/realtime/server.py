"""The Socket.IO server: authentication, room membership and connection lifetime."""

import asyncio
import re
from collections.abc import Mapping
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime

import socketio
from fastapi.concurrency import run_in_threadpool
from redis import RedisError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy.exc import SQLAlchemyError

from tillsight.auth.callers import load_caller
from tillsight.auth.tokens import decode_access_token
from tillsight.core.clock import get_current_time
from tillsight.core.database import open_transaction
from tillsight.core.errors import UnauthorizedError
from tillsight.core.settings import get_settings
from tillsight.realtime.connections import get_channel_name, register_socket
from tillsight.realtime.rooms import list_member_rooms
from tillsight.realtime.subscription import SubscriptionManager

# Detects an unresponsive Redis, and a revocation whose disconnect request was lost.
REAUTHORIZATION_INTERVAL_SECONDS = 15
SUBSCRIPTION_TIMEOUT_SECONDS = 3
MAX_CLIENT_PACKET_BYTES = 10_000


@dataclass(frozen=True)
class SocketAccess:
    rooms: set[str]
    expires_at: datetime


def authorize_socket(socket_id: str, token: str) -> SocketAccess:
    """Return what `token` grants, or raise SocketRefusedError with an error code."""
    try:
        claims = decode_access_token(token)
        # Register before loading the grants, so a concurrent revocation finds this socket.
        register_socket(session_id=claims.session_id, socket_id=socket_id)
        with open_transaction() as db:
            member = load_caller(db, claims=claims).member
    except UnauthorizedError as error:
        raise SocketRefusedError(error.code) from error
    except (RedisError, SQLAlchemyError) as error:
        raise SocketRefusedError("service_unavailable") from error
    if member is None:
        raise SocketRefusedError("business_not_selected")
    return SocketAccess(list_member_rooms(member), claims.expires_at)


async def wait_until_access_ends(socket_id: str, token: str, access: SocketAccess) -> None:
    """Return when `token` expires, is refused or no longer grants `access`."""
    with suppress(SocketRefusedError):
        while (remaining_seconds := (access.expires_at - get_current_time()).total_seconds()) > 0:
            await asyncio.sleep(min(remaining_seconds, REAUTHORIZATION_INTERVAL_SECONDS))
            if await run_in_threadpool(authorize_socket, socket_id, token) != access:
                return


async def wait_until_subscribed(manager: SubscriptionManager) -> None:
    try:
        await asyncio.wait_for(manager.is_subscribed.wait(), SUBSCRIPTION_TIMEOUT_SECONDS)
    except TimeoutError as error:
        raise SocketRefusedError("service_unavailable") from error


def is_origin_allowed(
    origin: str | None, environ: Mapping[str, str], origin_pattern: str | None
) -> bool:
    """Accept the server's own host, which React Native sends as Origin, and `origin_pattern`."""
    if origin is None or (origin_pattern and re.fullmatch(origin_pattern, origin)):
        return True
    # The scheme is ignored: a proxy that terminates TLS changes it.
    _, _, host = origin.partition("://")
    return host in (environ.get("HTTP_HOST"), environ.get("HTTP_X_FORWARDED_HOST"))


def create_socket_app(*, origin_pattern: str | None) -> socketio.ASGIApp:
    manager = SubscriptionManager(get_settings().redis_url, channel=get_channel_name())
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=manager,
        max_http_buffer_size=MAX_CLIENT_PACKET_BYTES,
        cors_allowed_origins=lambda origin, environ: is_origin_allowed(
            origin, environ, origin_pattern
        ),
    )
    expiry_tasks: dict[str, asyncio.Task[None]] = {}

    async def disconnect_when_access_ends(socket_id: str, token: str, access: SocketAccess) -> None:
        await wait_until_access_ends(socket_id, token, access)
        del expiry_tasks[socket_id]
        await server.disconnect(socket_id, ignore_queue=True)

    async def handle_connect(socket_id: str, _environ: object, auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        if not isinstance(token, str) or not token.isascii():
            raise SocketRefusedError(UnauthorizedError.code)
        access = await run_in_threadpool(authorize_socket, socket_id, token)
        await wait_until_subscribed(manager)
        for room in access.rooms:
            await server.enter_room(socket_id, room)
        expiry_tasks[socket_id] = asyncio.create_task(
            disconnect_when_access_ends(socket_id, token, access)
        )

    async def handle_disconnect(socket_id: str, _reason: str) -> None:
        if task := expiry_tasks.pop(socket_id, None):
            task.cancel()

    server.on("connect", handle_connect)
    server.on("disconnect", handle_disconnect)
    return socketio.ASGIApp(server)
