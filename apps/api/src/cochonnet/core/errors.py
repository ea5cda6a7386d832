"""The error envelope and the exceptions that produce it."""

from collections.abc import Mapping, Sequence
from itertools import groupby
from operator import attrgetter
from typing import Any, ClassVar

from cochonnet.core.schemas import Schema


class FieldError(Schema):
    field: str
    code: str
    message: str


class ErrorResponse(Schema):
    code: str
    message: str
    field_errors: list[FieldError]


# Explicit, because FastAPI would document a `model` under the route's own media type, such as image/jpeg.
ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}}


class ApiError(Exception):
    """A refusal. Subclasses set status_code, a stable code that clients translate, and a default message."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    message: str
    field_errors: Sequence[FieldError] = ()
    headers: Mapping[str, str] | None = None

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.message
        super().__init__(self.message)


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    message = "The session token is missing, expired or revoked"

    def __init__(self) -> None:
        super().__init__()
        self.headers = {"WWW-Authenticate": "Bearer"}


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "The resource does not exist"


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"
    message = "The request body exceeds the size limit"


class InvalidRequestError(ApiError):
    status_code = 422
    code = "validation_failed"
    message = "The request is invalid"

    def __init__(self, field_errors: Sequence[FieldError]) -> None:
        super().__init__("; ".join(f"{error.field}: {error.message}" for error in field_errors))
        self.field_errors = field_errors


class InvalidFieldError(InvalidRequestError):
    """A rule on one field that a schema cannot check. field is the camelCase name."""

    def __init__(self, *, field: str, code: str, message: str) -> None:
        super().__init__([FieldError(field=field, code=code, message=message)])


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    message = "The request rate exceeds the limit"

    def __init__(self, *, limit: int, retry_after_seconds: int) -> None:
        super().__init__(f"The request rate exceeds limit={limit} per minute")
        self.headers = {"Retry-After": str(retry_after_seconds)}


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = "The service is temporarily unavailable"


def describe_errors(*error_classes: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build the OpenAPI `responses` argument of a route from the errors that it raises."""
    get_status_code = attrgetter("status_code")
    return {
        status_code: {
            "content": ERROR_CONTENT,
            "description": "\n\n".join(f"`{error.code}`: {error.message}" for error in errors),
        }
        for status_code, errors in groupby(sorted(error_classes, key=get_status_code), get_status_code)
    }
