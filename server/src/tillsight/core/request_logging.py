"""Request ids, and the API's log format."""

import logging
from contextvars import ContextVar
from dataclasses import dataclass
from http import HTTPStatus
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tillsight.core.error_handlers import build_error_response

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-ID"
LOG_FORMAT = "%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s"

current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")


@dataclass(frozen=True)
class RequestIdMiddleware:
    """Assigns each request an id, and logs an unexpected exception under that id."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = uuid4().hex
        has_response_started = False

        async def send_with_request_id(message: Message) -> None:
            nonlocal has_response_started
            if message["type"] == "http.response.start":
                has_response_started = True
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        context_token = current_request_id.set(request_id)
        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            logger.exception("unexpected exception")
            if not has_response_started:
                response = build_error_response(
                    status_code=HTTPStatus.INTERNAL_SERVER_ERROR,
                    code="internal_server_error",
                    detail=f"unexpected server error (requestId={request_id})",
                )
                await response(scope, receive, send_with_request_id)
        finally:
            current_request_id.reset(context_token)


def configure_logging() -> None:
    """Give the application's and uvicorn's log lines one format. uvicorn keeps its log level."""
    application_handler = logging.StreamHandler()
    logging.basicConfig(handlers=[application_handler])
    uvicorn_handlers = [
        *logging.getLogger("uvicorn").handlers,
        *logging.getLogger("uvicorn.access").handlers,
    ]
    for handler in (application_handler, *uvicorn_handlers):
        handler.addFilter(_add_request_id)
        handler.setFormatter(logging.Formatter(LOG_FORMAT))
    for handler in uvicorn_handlers:
        handler.addFilter(_remove_query_string)


def _add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = current_request_id.get()
    return True


def _remove_query_string(record: logging.LogRecord) -> bool:
    """A query string holds search text, or a credential that a client sent there by mistake."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            value.partition("?")[0] if isinstance(value, str) else value for value in record.args
        )
    return True
