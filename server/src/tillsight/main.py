"""The ASGI application: `uvicorn tillsight.main:create_app --factory`."""

from importlib.metadata import version

import anyio
from fastapi import FastAPI

from tillsight.api import build_api_router
from tillsight.core.error_handlers import register_error_handlers
from tillsight.core.settings import get_settings


def build_api() -> FastAPI:
    """Return the routes and their schema. Needs no settings, so `export-openapi` can call it."""
    app = FastAPI(
        title="Tillsight",
        version=version("tillsight"),
        generate_unique_id_function=lambda route: route.name,
    )
    app.include_router(build_api_router())
    register_error_handlers(app)
    return app


def create_app() -> FastAPI:
    app = build_api()
    app.state.connection_semaphore = anyio.Semaphore(get_settings().database_pool_size)
    return app
