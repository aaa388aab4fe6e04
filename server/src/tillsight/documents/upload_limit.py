"""The size limit of the upload request, enforced before the multipart body is parsed."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.types import Message

from tillsight.documents.readers.errors import MAX_FILE_BYTES, FileTooLargeError

MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_BODY_BYTES = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES


class SizeLimitedRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_limited_request(request: Request) -> Response:
            body = bytearray()
            async for chunk in request.stream():
                body += chunk
                if len(body) > MAX_BODY_BYTES:
                    raise FileTooLargeError

            async def receive_body() -> Message:
                return {"type": "http.request", "body": bytes(body)}

            return await handle_request(Request(request.scope, receive_body))

        return handle_limited_request
