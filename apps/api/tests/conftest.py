"""Tests run over HTTP against a migrated PostgreSQL database, with real commits and a frozen clock."""

import os
from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
import time_machine
from httpx import ASGITransport, AsyncClient
from sqlalchemy import event
from sqlalchemy.engine import Engine
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.app import create_app
from cochonnet.core.models import Base
from dev.database import drop_database, prepare_database, replace_database_name
from dev.settings import DEFAULT_DATABASE_URL
from tests.support.settings import FROZEN_TIME, build_settings

pytest_plugins = [
    "tests.support.identity",
    "tests.support.servers",
    "tests.support.users",
    "tests.support.outbox",
    "tests.support.worker",
    "tests.support.live_events",
    "tests.support.games",
    "tests.support.tournaments",
    "tests.support.seasons",
    "tests.support.places",
]


@pytest.fixture(scope="session")
def database_url():
    server_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    url = replace_database_name(server_url, f"cochonnet_test_{uuid4().hex}")
    try:
        prepare_database(url)
        yield url
    finally:
        drop_database(url)


@pytest.fixture(scope="session")
def settings(database_url):
    return build_settings(database_url=database_url)


@pytest.fixture(scope="session")
async def app(settings, identity_services):
    application = create_app(settings, identity_services)
    async with application.router.lifespan_context(application):
        yield application


@pytest.fixture
async def database(app):
    """The application's pools. Every table is emptied after the test."""
    yield app.state.database
    async with app.state.database.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(table.delete())


@pytest.fixture
async def db_session(database):
    """An autocommit session: whatever it flushes is visible to requests at once."""
    async with AsyncSession(database.autocommit_engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
async def client(app, database):
    async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as http_client:
        yield http_client


@pytest.fixture
async def create_client(database_url, database, identity_services):
    """Start another application with different settings on the same database, and return its client."""
    async with AsyncExitStack() as stack:

        async def create(*, services=identity_services, **overrides):
            application = create_app(build_settings(**{"database_url": database_url, **overrides}), services)
            await stack.enter_async_context(application.router.lifespan_context(application))
            http_client = AsyncClient(transport=ASGITransport(application), base_url="http://test")
            return await stack.enter_async_context(http_client)

        yield create


@pytest.fixture(autouse=True)
def clock():
    """Freeze the time at FROZEN_TIME. Tests advance it with clock.shift() or clock.move_to()."""
    with time_machine.travel(FROZEN_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture
def executed_statements():
    """The SQL statements executed so far; clear the list before the request under test."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(Engine, "before_cursor_execute", record_statement)
