"""Exception handlers that give every error response the shape `{code, detail}`."""

import logging
from http import HTTPStatus

import psycopg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from tillsight.core.errors import ApplicationError, InvalidInputError
from tillsight.core.schemas import ErrorResponse, format_validation_errors

logger = logging.getLogger(__name__)


def build_error_response(*, status_code: int, code: str, detail: str) -> JSONResponse:
    headers = {"WWW-Authenticate": "Bearer"} if status_code == HTTPStatus.UNAUTHORIZED else None
    return JSONResponse(ErrorResponse(code=code, detail=detail).model_dump(), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApplicationError)
    async def handle_application_error(_: Request, error: ApplicationError) -> JSONResponse:
        return build_error_response(
            status_code=error.status_code, code=error.code, detail=error.detail
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        detail = format_validation_errors(error.errors())
        return await handle_application_error(request, InvalidInputError(detail))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return build_error_response(status_code=error.status_code, code=code, detail=error.detail)

    @app.exception_handler(OperationalError)
    @app.exception_handler(psycopg.OperationalError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("database operation failed: %s", error)
        return build_error_response(
            status_code=HTTPStatus.SERVICE_UNAVAILABLE,
            code="service_unavailable",
            detail="the database is unavailable; retry the request",
        )
