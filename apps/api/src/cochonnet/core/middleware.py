"""Pure ASGI middleware. It runs on every map query, so it avoids BaseHTTPMiddleware."""

import secrets
import time

import structlog
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from cochonnet.core.error_handlers import render_unhandled_exception

MAX_BODY_BYTES = 64 * 1024
MAX_MULTIPART_BODY_BYTES = 3 * 1024 * 1024

logger = structlog.get_logger()


class RequestContextMiddleware:
    """Assign a request id, log one line per request, and turn unhandled exceptions into a 500 or a 503."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception as exception:
            if status_code is not None:
                raise
            await render_unhandled_exception(exception)(scope, receive, send_with_headers)
        # The route template is logged instead of the URL, which can hold geohashes and search text.
        logger.info(
            "request",
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status=status_code,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )


class BodyLimitMiddleware:
    """Refuse an oversized body by its Content-Length, or while it streams when it is chunked.

    Starlette's own limit answers in plain text, outside the error envelope.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_multipart = headers.get("content-type", "").startswith("multipart/form-data")
        max_bytes = MAX_MULTIPART_BODY_BYTES if is_multipart else MAX_BODY_BYTES
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                # FastAPI turns any other exception raised while it reads the body into a 400.
                raise HTTPException(413, f"The request body exceeds maxBytes={max_bytes}")

        async def receive_with_limit() -> Message:
            nonlocal received_bytes
            check_size(int(headers.get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_with_limit, send)
