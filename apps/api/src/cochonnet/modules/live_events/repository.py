from collections.abc import Sequence

from sqlalchemy import ARRAY, Text, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL = "live_events"


async def notify_listeners(session: AsyncSession, payloads: Sequence[str]) -> None:
    await session.execute(select(func.pg_notify(CHANNEL, func.unnest(literal(payloads, ARRAY(Text))))))
