"""The ASGI application: `uvicorn tillsight.main:create_app --factory`."""

from importlib.metadata import version

import anyio
from fastapi import FastAPI

from tillsight.api import build_api_router
from tillsight.core.body_limits import MEGABYTE, BodyLimit, BodyLimitMiddleware
from tillsight.core.error_handlers import register_error_handlers
from tillsight.core.request_logging import RequestIdMiddleware, configure_logging
from tillsight.core.settings import get_settings
from tillsight.documents.readers.errors import MAX_FILE_BYTES, FileTooLargeError
from tillsight.realtime import webhooks
from tillsight.realtime.server import create_socket_app

MULTIPART_OVERHEAD_BYTES = 64 * 1024
DEFAULT_BODY_LIMIT = BodyLimit(MEGABYTE)
BODY_LIMITS_BY_PATH_PREFIX = {
    "/integration/": BodyLimit(10 * MEGABYTE),
    "/documents/upload": BodyLimit(
        MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES, FileTooLargeError.code
    ),
}


def build_api() -> FastAPI:
    """Return the routes and their schema. Needs no settings, so `export-openapi` can call it."""
    app = FastAPI(
        title="Tillsight",
        version=version("tillsight"),
        generate_unique_id_function=lambda route: route.name,
        webhooks=webhooks.router,
    )
    app.include_router(build_api_router())
    register_error_handlers(app)
    return app


def create_app(*, socket_origin_pattern: str | None = None) -> FastAPI:
    """`socket_origin_pattern` is a regular expression for foreign origins that may connect."""
    configure_logging()
    app = build_api()
    app.add_middleware(BodyLimitMiddleware, DEFAULT_BODY_LIMIT, BODY_LIMITS_BY_PATH_PREFIX)
    app.add_middleware(RequestIdMiddleware)
    app.state.connection_semaphore = anyio.Semaphore(get_settings().database_pool_size)
    app.mount("/socket.io", create_socket_app(origin_pattern=socket_origin_pattern))
    return app
