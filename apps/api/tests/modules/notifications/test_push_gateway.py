import json
from unittest.mock import Mock

import httpx2
import pytest

from cochonnet.modules.notifications.push import GatewayPushSender, InvalidPushTokenError


def create_sender(handle_request):
    transport = httpx2.MockTransport(handle_request)
    return GatewayPushSender(url="https://push.example/send", secret="gateway-secret", transport=transport)


async def test_sender_posts_the_message_with_the_bearer_secret():
    handle_request = Mock(return_value=httpx2.Response(202))

    await create_sender(handle_request).send("token-1", "Partie annulée", "Place Bellecour")

    [request] = handle_request.call_args.args
    assert (request.method, request.url) == ("POST", "https://push.example/send")
    assert request.headers["Authorization"] == "Bearer gateway-secret"
    assert json.loads(request.content) == {
        "token": "token-1",
        "title": "Partie annulée",
        "body": "Place Bellecour",
    }


@pytest.mark.parametrize(
    ("status_code", "expected_error"),
    [
        (410, InvalidPushTokenError),
        (401, httpx2.HTTPStatusError),
        (404, httpx2.HTTPStatusError),
        (503, httpx2.HTTPStatusError),
    ],
)
async def test_only_410_marks_the_token_invalid(status_code, expected_error):
    sender = create_sender(lambda _: httpx2.Response(status_code))

    with pytest.raises(expected_error):
        await sender.send("token-1", "Title", "Body")
