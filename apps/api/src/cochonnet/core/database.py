import asyncio
from collections.abc import Awaitable, Callable
from typing import Any, TypeVar

import asyncpg
from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine

from cochonnet.core.settings import DatabaseSettings

ResultT = TypeVar("ResultT")


def replace_url_driver(database_url: str, driver_name: str) -> str:
    return make_url(database_url).set(drivername=driver_name).render_as_string(hide_password=False)


class Database:
    """Two lazily connected pools: one for transactions, one for single statements."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self._settings = settings
        self.engine = self._create_engine()
        self.autocommit_engine = self._create_engine(isolation_level="AUTOCOMMIT", pool_reset_on_return=None)
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)

    async def connect_driver(self) -> "asyncpg.Connection[asyncpg.Record]":
        """Open a connection outside the pools. asyncpg parses the URL, so libpq options like sslmode work."""
        return await asyncpg.connect(
            replace_url_driver(self._settings.database_url, "postgresql"),
            timeout=self._settings.database_timeout_seconds,
            # JIT compilation costs more than it saves on queries of a few milliseconds.
            server_settings={"jit": "off", "timezone": "UTC"},
        )

    async def close(self) -> None:
        await self.engine.dispose()
        await self.autocommit_engine.dispose()

    def _create_engine(self, **options: Any) -> AsyncEngine:
        return create_async_engine(
            "postgresql+asyncpg://",
            async_creator=self.connect_driver,
            pool_size=self._settings.database_pool_size,
            max_overflow=0,
            pool_timeout=self._settings.database_timeout_seconds,
            hide_parameters=True,
            **options,
        )


def run_in_transaction(
    operation: Callable[[AsyncSession], Awaitable[ResultT]], settings: DatabaseSettings | None = None
) -> ResultT:
    """Run operation in one transaction from synchronous code, such as a command or a job."""

    async def run_operation() -> ResultT:
        database = Database(settings or DatabaseSettings())
        try:
            async with database.session_factory.begin() as session:
                return await operation(session)
        finally:
            await database.close()

    return asyncio.run(run_operation())
