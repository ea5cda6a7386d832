import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import select, update

from cochonnet.modules.notifications.models import OutboxMessage
from cochonnet.modules.notifications.outbox import MAX_ATTEMPT_COUNT
from cochonnet.modules.notifications.push import InvalidPushTokenError
from dev.fakes import FakeMailSender, FakePushSender
from tests.support.settings import FROZEN_TIME


def create_failing_sender(error):
    return AsyncMock(**{"send.side_effect": error})


@pytest.fixture(autouse=True)
async def queued_push(user, register_device, queue_notice):
    await register_device(user, token="token-1")
    await queue_notice(user)


async def test_push_is_delivered_once(deliver_outbox):
    sender = FakePushSender()

    await deliver_outbox(push_sender=sender)
    await deliver_outbox(push_sender=sender)

    assert sender.messages == [
        {"token": "token-1", "title": "Game cancelled", "body": "Place Bellecour, Monday 1 March at 10:00"}
    ]


async def test_concurrent_workers_deliver_each_message_once(user, queue_notice, deliver_outbox):
    await asyncio.gather(*(queue_notice(user) for _ in range(19)))
    sender = FakePushSender()

    await asyncio.gather(deliver_outbox(push_sender=sender), deliver_outbox(push_sender=sender))

    assert len(sender.messages) == 20


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(9, 0), (10, 1)])
async def test_failed_push_is_retried_after_the_delay(deliver_outbox, clock, elapsed_seconds, expected_count):
    await deliver_outbox(push_sender=create_failing_sender(ConnectionError))
    clock.shift(elapsed_seconds)
    sender = FakePushSender()

    await deliver_outbox(push_sender=sender)

    assert len(sender.messages) == expected_count


@pytest.mark.parametrize(("attempt_count", "expected_delay_seconds"), [(1, 20), (4, 160), (50, 3600)])
async def test_retry_delay_doubles_up_to_one_hour(
    deliver_outbox, db_session, attempt_count, expected_delay_seconds
):
    await db_session.execute(update(OutboxMessage).values(attempt_count=attempt_count))

    await deliver_outbox(push_sender=create_failing_sender(ConnectionError))

    next_attempt_at = await db_session.scalar(select(OutboxMessage.next_attempt_at))
    assert next_attempt_at == FROZEN_TIME + timedelta(seconds=expected_delay_seconds)


async def test_message_is_abandoned_after_the_last_attempt(deliver_outbox, db_session, list_queued_pushes):
    await db_session.execute(update(OutboxMessage).values(attempt_count=MAX_ATTEMPT_COUNT - 1))

    await deliver_outbox(push_sender=create_failing_sender(ConnectionError))

    assert await list_queued_pushes() == []


async def test_failed_push_does_not_block_later_messages(queue_mail, deliver_outbox):
    await queue_mail()
    mail_sender = FakeMailSender()

    await deliver_outbox(push_sender=create_failing_sender(ConnectionError), mail_sender=mail_sender)

    assert len(mail_sender.messages) == 1


async def test_invalid_token_is_removed(user, deliver_outbox, queue_notice, list_queued_pushes):
    await deliver_outbox(push_sender=create_failing_sender(InvalidPushTokenError))

    await queue_notice(user)

    assert await list_queued_pushes() == []


async def test_push_is_not_sent_to_a_device_that_changed_accounts(
    other_user, register_device, deliver_outbox
):
    await register_device(other_user, token="token-1")
    sender = FakePushSender()

    await deliver_outbox(push_sender=sender)

    assert sender.messages == []


async def test_push_is_discarded_when_push_is_off(deliver_outbox, list_queued_pushes):
    await deliver_outbox(push_sender=None)

    assert await list_queued_pushes() == []
