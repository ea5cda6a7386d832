from dataclasses import replace
from uuid import uuid4

import pytest
from sqlalchemy import select

from cochonnet.modules.notifications.models import MessageKind, OutboxMessage
from cochonnet.modules.notifications.notices import Notice, NoticeKind
from cochonnet.modules.notifications.outbox import drain_outbox
from cochonnet.modules.notifications.service import enqueue_moderator_mail, enqueue_notice
from cochonnet.worker import DeliveryServices, create_message_handlers
from tests.support.settings import FROZEN_TIME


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


@pytest.fixture
def queue_notice(database):
    """Queue a game cancellation for a user. Keyword arguments override the fields of the Notice."""

    async def queue(user, **overrides):
        notice = Notice(
            kind=NoticeKind.GAME_CANCELLED,
            item_name="Place Bellecour",
            start_at=FROZEN_TIME,
            time_zone="Europe/Paris",
        )
        async with database.session_factory.begin() as session:
            await enqueue_notice(session, user_ids=[user.id], notice=replace(notice, **overrides))

    return queue


@pytest.fixture
def queue_mail(database):
    async def queue(subject="Tournament awaiting approval", body="Open de Lyon"):
        async with database.session_factory.begin() as session:
            await enqueue_moderator_mail(session, subject=subject, body=body)

    return queue


@pytest.fixture
def deliver_outbox(database, settings):
    """Drain the outbox as the worker does. Keyword arguments are the fields of DeliveryServices."""

    async def deliver(**services):
        await drain_outbox(database, create_message_handlers(settings, DeliveryServices(**services)))

    return deliver
