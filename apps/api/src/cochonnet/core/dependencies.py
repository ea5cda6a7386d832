from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession
from starlette.requests import HTTPConnection

from cochonnet.core.database import Database
from cochonnet.core.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


async def open_db_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with get_database(connection).session_factory.begin() as session:
        yield session


async def open_read_connection(connection: HTTPConnection) -> AsyncIterator[AsyncConnection]:
    async with get_database(connection).autocommit_engine.connect() as db_connection:
        yield db_connection


AppSettings = Annotated[Settings, Depends(get_settings)]

# scope="function" commits the transaction before the response is sent.
DbSession = Annotated[AsyncSession, Depends(open_db_session, scope="function")]

# For hot read-only routes: no ORM session and no BEGIN or COMMIT round trip. Never combine with DbSession.
ReadConnection = Annotated[AsyncConnection, Depends(open_read_connection, scope="function")]
