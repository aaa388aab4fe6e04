"""Size limits of request bodies. FastAPI's `max_body_size` cannot answer `{code, detail}`."""

from collections.abc import Mapping
from dataclasses import dataclass

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tillsight.core.error_handlers import build_error_response
from tillsight.core.errors import PayloadTooLargeError

MEGABYTE = 1024 * 1024


@dataclass(frozen=True)
class BodyLimit:
    max_bytes: int
    error_code: str = PayloadTooLargeError.code


@dataclass(frozen=True)
class BodyLimitMiddleware:
    """Answers 413 before reading a declared oversized body, and mid-stream for a chunked one."""

    app: ASGIApp
    default_limit: BodyLimit
    limits_by_path_prefix: Mapping[str, BodyLimit]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        limit = self._get_limit(scope["path"].removeprefix(scope.get("root_path", "")))
        is_oversized = int(Headers(scope=scope).get("content-length", 0)) > limit.max_bytes
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes, is_oversized
            message = await receive()
            received_bytes += len(message.get("body", b""))
            is_oversized = received_bytes > limit.max_bytes
            # A disconnect makes the application abandon the request.
            return {"type": "http.disconnect"} if is_oversized else message

        async def send_unless_oversized(message: Message) -> None:
            if not is_oversized:
                await send(message)

        if not is_oversized:
            await self.app(scope, receive_within_limit, send_unless_oversized)
        if is_oversized:
            response = build_error_response(
                status_code=PayloadTooLargeError.status_code,
                code=limit.error_code,
                detail=f"request body exceeds the size limit of {limit.max_bytes // MEGABYTE} MB",
            )
            await response(scope, receive, send)

    def _get_limit(self, path: str) -> BodyLimit:
        for prefix, limit in self.limits_by_path_prefix.items():
            if path.startswith(prefix):
                return limit
        return self.default_limit
