from unittest.mock import ANY

from structlog.contextvars import merge_contextvars
from structlog.testing import capture_logs


async def test_request_log_holds_the_request_id_and_no_url_token_or_address(client, user):
    with capture_logs(processors=[merge_contextvars]) as log_entries:
        response = await client.get("/games?bounds=u05kq", headers=user.headers)

    assert log_entries == [
        {
            "event": "request",
            "log_level": "info",
            "request_id": response.headers["X-Request-Id"],
            "method": "GET",
            "route": "/games",
            "status": 200,
            "duration_ms": ANY,
        }
    ]
