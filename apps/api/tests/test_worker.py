from datetime import UTC, datetime

import pytest
from sqlalchemy import text

from cochonnet.jobs import purge_consumed_broker_messages
from tests.support.servers import wait_for_item
from tests.support.worker import interrupt_broker, kill_process, wait_for_log


@pytest.fixture(autouse=True)
def past_clock(clock):
    """The worker process reads the real clock, so messages must be queued before the real time."""
    clock.move_to(datetime(2020, 1, 1, tzinfo=UTC))


async def test_worker_delivers_queued_mail(start_worker, queue_mail, smtp_inbox):
    await queue_mail(subject="Open de Lyon")

    await start_worker()

    assert (await wait_for_item(smtp_inbox.messages))["Subject"] == "Open de Lyon"


async def test_push_survives_a_worker_killed_while_sending_it(
    start_worker, push_gateway, user, register_device, queue_notice
):
    await register_device(user)
    await queue_notice(user)
    first_worker = await start_worker()
    unacknowledged_message = await wait_for_item(push_gateway.messages)

    await kill_process(first_worker)
    await start_worker()

    assert await wait_for_item(push_gateway.messages) == unacknowledged_message


async def test_worker_resumes_after_a_database_outage(start_worker, database_url, queue_mail, smtp_inbox):
    await queue_mail(subject="Before the outage")
    worker = await start_worker()
    await wait_for_item(smtp_inbox.messages)
    with interrupt_broker(database_url):
        await wait_for_log(worker, "Couldn't apply scheduled task")

    await queue_mail(subject="After the outage")

    assert (await wait_for_item(smtp_inbox.messages))["Subject"] == "After the outage"


async def test_purge_deletes_the_consumed_broker_messages(start_worker, queue_mail, smtp_inbox, db_session):
    count_consumed_messages = text("SELECT count(*) FROM kombu_message WHERE NOT visible")
    await queue_mail()
    worker = await start_worker()
    await wait_for_item(smtp_inbox.messages)
    await kill_process(worker)
    count_before_purge = await db_session.scalar(count_consumed_messages)

    await purge_consumed_broker_messages(db_session)

    assert count_before_purge > 0
    assert await db_session.scalar(count_consumed_messages) == 0
