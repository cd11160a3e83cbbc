"""Renders every failure as an `ErrorResponse`, or as a page when a browser asks for one."""

from http import HTTPStatus

import asyncpg
import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_snake
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from setlight.core.errors import ApiError, ConflictError, ServiceUnavailableError
from setlight.core.schemas import ErrorResponse
from setlight.core.templates import render_page

_DATA_EXCEPTION_CLASS = "22"
_DEFECT_CLASSES = {"23", "42"}  # integrity violations, syntax and access errors
_CONFLICT_STATES = {"23503", "23505"}  # foreign_key_violation, unique_violation

logger = structlog.get_logger()


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        api_error = error if isinstance(error, ApiError) else _convert_http_error(error)
        return _render_error(request, api_error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        return _render_error(request, _convert_validation_error(error))

    @app.exception_handler(database_errors.DBAPIError)
    async def handle_query_error(request: Request, error: database_errors.DBAPIError) -> Response:
        sql_state = getattr(error.orig, "sqlstate", None)
        return _render_error(request, _convert_query_error(error, sql_state))

    @app.exception_handler(asyncpg.PostgresError)
    async def handle_driver_error(request: Request, error: asyncpg.PostgresError) -> Response:
        sql_state = getattr(error, "sqlstate", None)
        return _render_error(request, _convert_query_error(error, sql_state))

    @app.exception_handler(OSError)
    @app.exception_handler(asyncpg.InterfaceError)
    @app.exception_handler(asyncpg.InternalClientError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_outage(request: Request, error: Exception) -> Response:
        logger.error("dependency_unavailable", exc_info=error)
        return _render_error(request, ServiceUnavailableError())

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _: Exception) -> Response:
        # This handler runs outside `RequestLogMiddleware`. uvicorn logs the exception.
        response = _render_error(request, _create_internal_error())
        response.headers["X-Request-ID"] = structlog.contextvars.get_contextvars()["request_id"]
        return response


def _render_error(request: Request, error: ApiError) -> Response:
    if request.headers.get("accept", "").startswith("text/html"):
        settings = request.app.state.resources.settings
        is_outage = error.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR
        page = render_page(settings, "error_page.html", error.status_code, is_outage=is_outage)
        page.headers.update(error.headers or {})
        return page
    body = ErrorResponse(code=error.code, message=error.message, field_errors=error.field_errors)
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


def _create_internal_error() -> ApiError:
    return ApiError(500, "internal_error", "Something went wrong on our side. Please try again.")


def _convert_http_error(error: HTTPException) -> ApiError:
    code = HTTPStatus(error.status_code).name.lower()
    return ApiError(error.status_code, code, error.detail, headers=dict(error.headers or {}))


def _convert_validation_error(error: RequestValidationError) -> ApiError:
    field_errors: dict[str, str] = {}
    for detail in error.errors():
        source, *path = detail["loc"]
        names_field = path and detail["type"] != "json_invalid"
        field_name = ".".join(map(str, path)) if names_field else source
        field_errors.setdefault(field_name, detail["msg"].removeprefix("Value error, "))
    field_name, message = next(iter(field_errors.items()))
    label = to_snake(field_name).replace("_", " ").replace(".", " ").capitalize()
    return ApiError(422, "invalid_input", f"{label}: {message}", field_errors=field_errors)


def _convert_query_error(error: Exception, sql_state: str | None) -> ApiError:
    error_class = (sql_state or "")[:2]
    if error_class == _DATA_EXCEPTION_CLASS:
        return ApiError(422, "invalid_input", "That contains a character or value we can’t use.")
    if sql_state in _CONFLICT_STATES:
        return ConflictError("Someone changed this at the same time. Please try again.")
    logger.error("query_failed", sql_state=sql_state, exc_info=error)
    return _create_internal_error() if error_class in _DEFECT_CLASSES else ServiceUnavailableError()
