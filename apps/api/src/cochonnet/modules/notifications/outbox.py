"""At-least-once delivery of the outbox.

A message stays locked, and stored, until its handler returns. A worker that dies releases the lock, and
another delivers the message.
"""

import asyncio
from collections.abc import Awaitable, Callable, Mapping
from datetime import timedelta

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.core.database import Database
from cochonnet.modules.notifications import repository
from cochonnet.modules.notifications.models import MessageKind, OutboxMessage, Payload

FIRST_RETRY_DELAY_SECONDS = 10
MAX_RETRY_DELAY_SECONDS = 3600
# About three days of retries.
MAX_ATTEMPT_COUNT = 80
DELIVERY_CONCURRENCY = 4

MessageHandler = Callable[[AsyncSession, Payload], Awaitable[None]]
MessageHandlers = Mapping[MessageKind, MessageHandler]

logger = structlog.get_logger()


async def drain_outbox(database: Database, handlers: MessageHandlers) -> None:
    """Deliver every due message. A message whose kind has no handler is discarded."""
    if await _process_next_message(database, handlers):
        async with asyncio.TaskGroup() as task_group:
            for _ in range(DELIVERY_CONCURRENCY):
                task_group.create_task(_process_due_messages(database, handlers))


async def _process_due_messages(database: Database, handlers: MessageHandlers) -> None:
    while await _process_next_message(database, handlers):
        pass


async def _process_next_message(database: Database, handlers: MessageHandlers) -> bool:
    async with database.session_factory.begin() as session:
        message = await repository.lock_next_due_message(session, get_current_time())
        if message is None:
            return False
        try:
            if handler := handlers.get(message.kind):
                await handler(session, message.payload)
        except Exception as error:
            await _schedule_retry(session, message, error)
        else:
            await repository.delete_message(session, message)
        return True


async def _schedule_retry(session: AsyncSession, message: OutboxMessage, error: Exception) -> None:
    delay_seconds = min(FIRST_RETRY_DELAY_SECONDS * 2**message.attempt_count, MAX_RETRY_DELAY_SECONDS)
    message.next_attempt_at = get_current_time() + timedelta(seconds=delay_seconds)
    message.attempt_count += 1
    message_logger = logger.bind(kind=message.kind, attempt_count=message.attempt_count, error=repr(error))
    if message.attempt_count < MAX_ATTEMPT_COUNT:
        message_logger.warning("delivery_failed")
    else:
        message_logger.error("delivery_abandoned")
        await repository.delete_message(session, message)
