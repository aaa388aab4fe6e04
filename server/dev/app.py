"""The API's development entry point. It allows the browser preview's origin."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from tillsight.main import create_app

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app() -> FastAPI:
    app = create_app(socket_origin_pattern=PREVIEW_ORIGIN_PATTERN)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
