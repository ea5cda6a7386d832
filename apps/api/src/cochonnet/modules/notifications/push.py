from http import HTTPStatus
from typing import Protocol
from uuid import UUID

import httpx2
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.settings import Settings
from cochonnet.modules.notifications import repository
from cochonnet.modules.notifications.models import Payload

GATEWAY_TIMEOUT_SECONDS = 10


class InvalidPushTokenError(Exception):
    """The device token will never be valid again."""


class PushSender(Protocol):
    async def send(self, token: str, title: str, body: str) -> None:
        """Raise InvalidPushTokenError to drop the token; any other exception causes a retry."""


class GatewayPushSender:
    """Posts each message to the operator's own gateway, which forwards it to APNs or FCM."""

    def __init__(self, *, url: str, secret: str, transport: httpx2.AsyncBaseTransport | None = None) -> None:
        self._url = url
        self._headers = {"Authorization": f"Bearer {secret}"}
        self._transport = transport

    async def send(self, token: str, title: str, body: str) -> None:
        async with httpx2.AsyncClient(timeout=GATEWAY_TIMEOUT_SECONDS, transport=self._transport) as client:
            response = await client.post(
                self._url, json={"token": token, "title": title, "body": body}, headers=self._headers
            )
        if response.status_code == HTTPStatus.GONE:
            raise InvalidPushTokenError
        response.raise_for_status()


def create_push_sender(settings: Settings) -> PushSender | None:
    if not (settings.push_gateway_url and settings.push_gateway_secret):
        return None
    return GatewayPushSender(
        url=settings.push_gateway_url, secret=settings.push_gateway_secret.get_secret_value()
    )


async def deliver_push(sender: PushSender, session: AsyncSession, payload: Payload) -> None:
    token = payload["token"]
    # The device may have signed out, or changed accounts, since the push was queued.
    if not await repository.has_device(session, token=token, session_id=UUID(payload["session_id"])):
        return
    try:
        await sender.send(token, payload["title"], payload["body"])
    except InvalidPushTokenError:
        await repository.delete_device(session, token)
