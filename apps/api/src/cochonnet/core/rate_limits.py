"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from cochonnet.core.clock import get_current_time
from cochonnet.core.database import Database
from cochonnet.core.errors import RateLimitedError
from cochonnet.core.models import Base

WINDOW_SECONDS = 60


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"
    # An unlogged table skips the write-ahead log; a crash only resets the counters.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    key: Mapped[str] = mapped_column(primary_key=True)
    window_start: Mapped[datetime] = mapped_column(primary_key=True)
    request_count: Mapped[int]


COUNT_REQUEST = (
    insert(RateLimitCounter)
    .values(request_count=1)
    .on_conflict_do_update(
        index_elements=["key", "window_start"], set_={"request_count": RateLimitCounter.request_count + 1}
    )
    .returning(RateLimitCounter.request_count)
)


async def enforce_rate_limit(database: Database, *, key: str, limit: int) -> None:
    """Count one request for key, outside the request's transaction so that refused requests count too."""
    now = get_current_time()
    window = {"key": key, "window_start": now.replace(second=0, microsecond=0)}
    async with database.autocommit_engine.connect() as connection:
        request_count = (await connection.execute(COUNT_REQUEST, window)).scalar_one()
    if request_count > limit:
        raise RateLimitedError(limit=limit, retry_after_seconds=WINDOW_SECONDS - now.second)


async def purge_rate_limit_counters(session: AsyncSession) -> None:
    cutoff = get_current_time() - timedelta(seconds=WINDOW_SECONDS)
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.window_start < cutoff))
