"""Conversion of every exception to the error envelope."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any, get_args

import structlog
from fastapi.exceptions import RequestValidationError
from pydantic_core.core_schema import ErrorType
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import HTTPConnection
from starlette.responses import Response

from cochonnet.core.errors import (
    ApiError,
    BodyTooLargeError,
    ErrorResponse,
    FieldError,
    InvalidRequestError,
    ServiceUnavailableError,
)

MAX_FIELD_ERRORS = 20
PYDANTIC_ERROR_TYPES = frozenset(get_args(ErrorType))
FIELD_ERROR_CODES = {
    "missing": "required",
    "string_too_short": "too_short",
    "too_short": "too_short",
    "string_too_long": "too_long",
    "too_long": "too_long",
    "greater_than": "too_small",
    "greater_than_equal": "too_small",
    "less_than": "too_large",
    "less_than_equal": "too_large",
}
# Connection exception, transaction rollback, insufficient resources, operator intervention.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")

logger = structlog.get_logger()


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    message = "The request failed unexpectedly"


def render_error(error: ApiError) -> Response:
    body = ErrorResponse(code=error.code, message=error.message, field_errors=list(error.field_errors))
    return _render_envelope(body, error.status_code, error.headers)


def convert_validation_error(error: Mapping[str, Any]) -> FieldError:
    """Reduce Pydantic's error types to a few codes. The type of a PydanticCustomError is kept."""
    names = [part for part in error["loc"] if isinstance(part, str)]
    default_code = "invalid" if error["type"] in PYDANTIC_ERROR_TYPES else error["type"]
    return FieldError(
        field=".".join(names[1:] or names),
        code=FIELD_ERROR_CODES.get(error["type"], default_code),
        message=error["msg"],
    )


def render_unhandled_exception(exception: Exception) -> Response:
    if _is_transient_failure(exception):
        logger.warning("database_unavailable", error_type=type(exception).__name__)
        return render_error(ServiceUnavailableError())
    logger.error("request_failed", exc_info=exception)
    return render_error(InternalError())


async def handle_api_error(_: HTTPConnection, error: ApiError) -> Response:
    return render_error(error)


async def handle_validation_error(_: HTTPConnection, error: RequestValidationError) -> Response:
    field_errors = [convert_validation_error(item) for item in error.errors()[:MAX_FIELD_ERRORS]]
    return render_error(InvalidRequestError(field_errors))


async def handle_http_exception(_: HTTPConnection, error: HTTPException) -> Response:
    if error.status_code == BodyTooLargeError.status_code:
        return render_error(BodyTooLargeError(error.detail))
    body = ErrorResponse(
        code=HTTPStatus(error.status_code).name.lower(), message=error.detail, field_errors=[]
    )
    return _render_envelope(body, error.status_code, error.headers)


EXCEPTION_HANDLERS: dict[Any, Any] = {
    ApiError: handle_api_error,
    RequestValidationError: handle_validation_error,
    HTTPException: handle_http_exception,
}


def _render_envelope(body: ErrorResponse, status_code: int, headers: Mapping[str, str] | None) -> Response:
    return Response(body.model_dump_json(by_alias=True), status_code, headers, "application/json")


def _is_transient_failure(exception: BaseException | None) -> bool:
    if isinstance(exception, DBAPIError):
        return exception.connection_invalidated or _is_transient_failure(exception.orig)
    sqlstate = getattr(exception, "sqlstate", None) or ""
    return sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES) or isinstance(
        exception, ConnectionError | TimeoutError | PoolTimeoutError
    )
