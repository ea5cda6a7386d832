from collections.abc import Sequence

from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL = "live_events"
NOTIFY_EACH = select(func.pg_notify(CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text)))))


async def notify_listeners(session: AsyncSession, payloads: Sequence[str]) -> None:
    await session.execute(NOTIFY_EACH, {"payloads": payloads})
