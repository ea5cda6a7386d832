"""The worker's periodic jobs. Each is idempotent, so a lost or duplicated run does no harm."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from functools import partial

from sqlalchemy import column, delete, false, table
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.database import Database
from cochonnet.core.rate_limits import purge_rate_limit_counters
from cochonnet.core.settings import Settings
from cochonnet.modules.auth.service import purge_expired_nonces
from cochonnet.modules.games.jobs import archive_past_games
from cochonnet.modules.notifications.outbox import MessageHandlers, drain_outbox
from cochonnet.modules.search.jobs import sync_posted_pitches
from cochonnet.modules.tournaments.jobs import archive_past_tournaments
from cochonnet.modules.users.service import purge_expired_sessions

OUTBOX_INTERVAL = timedelta(seconds=2)
MAINTENANCE_INTERVAL = timedelta(minutes=10)

MaintenanceOperation = Callable[[AsyncSession], Awaitable[object]]


@dataclass(frozen=True)
class Job:
    name: str
    interval: timedelta
    run: Callable[[Database], Awaitable[object]]


def list_jobs(settings: Settings, handlers: MessageHandlers) -> Sequence[Job]:
    operations: list[MaintenanceOperation] = [
        archive_past_games,
        archive_past_tournaments,
        sync_posted_pitches,
        purge_expired_nonces,
        purge_expired_sessions,
        purge_rate_limit_counters,
    ]
    if settings.broker_url is None:
        operations.append(purge_consumed_broker_messages)
    return [
        Job("drain_outbox", OUTBOX_INTERVAL, partial(drain_outbox, handlers=handlers)),
        *(
            Job(
                operation.__name__,
                MAINTENANCE_INTERVAL,
                partial(Database.run_transaction, operation=operation),
            )
            for operation in operations
        ),
    ]


async def purge_consumed_broker_messages(session: AsyncSession) -> None:
    """Celery's SQL transport marks a consumed message invisible and never deletes it."""
    messages = table("kombu_message", column("visible"))
    await session.execute(delete(messages).where(messages.c.visible == false()))
