from uuid import uuid4

import pytest
from sqlalchemy import select

from cochonnet.modules.notifications.models import MessageKind, OutboxMessage


@pytest.fixture
def register_device(client):
    """Register a push device for a user, and return its token."""

    async def register(user, *, locale="en", token=None):
        device = {"token": token or uuid4().hex, "platform": "android", "locale": locale}
        response = await client.post("/devices", json=device, headers=user.headers)
        response.raise_for_status()
        return device["token"]

    return register


@pytest.fixture
def list_queued_payloads(db_session):
    async def list_payloads(kind):
        statement = select(OutboxMessage.payload).where(OutboxMessage.kind == kind).order_by(OutboxMessage.id)
        return list(await db_session.scalars(statement))

    return list_payloads


@pytest.fixture
def list_queued_pushes(list_queued_payloads):
    """List the pushes in the outbox, as dictionaries with token, title and body."""
    return lambda: list_queued_payloads(MessageKind.PUSH)


@pytest.fixture
def list_queued_mails(list_queued_payloads):
    """List the mails in the outbox, as dictionaries with subject and body."""
    return lambda: list_queued_payloads(MessageKind.MAIL)
