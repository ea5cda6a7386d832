"""Two `cochonnet serve` processes on one database."""

import asyncio
import json
import os
from collections import Counter
from contextlib import AsyncExitStack
from datetime import UTC, datetime, timedelta
from itertools import cycle

import pytest
from httpx import AsyncClient
from websockets.asyncio.client import connect

from cochonnet.server import MAX_WEBSOCKET_MESSAGE_BYTES
from reliability.servers import build_environment, create_api_server, wait_for_api
from tests.support.games import GamesApi
from tests.support.servers import WAIT_TIMEOUT_SECONDS


@pytest.fixture(autouse=True)
def clock():
    """Leave the clock unfrozen, since the processes check start times and tokens against the real one."""


@pytest.fixture(scope="module")
async def api_urls(settings, tmp_path_factory):
    environment = build_environment(
        settings.database_url,
        SECRET_KEY=settings.secret_key.get_secret_value(),
        # Leaves room under PostgreSQL's max_connections for the tests that run in parallel.
        DATABASE_POOL_SIZE="5",
        DATABASE_TIMEOUT_SECONDS=str(WAIT_TIMEOUT_SECONDS),
        DATABASE_STATEMENT_TIMEOUT_SECONDS=str(WAIT_TIMEOUT_SECONDS),
        **{name: value for name, value in os.environ.items() if name.startswith("PG")},
    )
    directory = tmp_path_factory.mktemp("api")
    async with (
        create_api_server(directory, environment) as first,
        create_api_server(directory, environment) as second,
    ):
        await asyncio.gather(wait_for_api(first), wait_for_api(second))
        yield [first.url, second.url]


@pytest.fixture
async def apis(api_urls):
    async with AsyncExitStack() as stack:
        clients = [
            AsyncClient(base_url=url, timeout=WAIT_TIMEOUT_SECONDS, trust_env=False) for url in api_urls
        ]
        yield [GamesApi(await stack.enter_async_context(client)) for client in clients]


@pytest.fixture
async def game_id(apis, organizer):
    """A game with one free seat, posted through the first process."""
    start_at = datetime.now(UTC) + timedelta(days=1)
    return await apis[0].create(organizer, totalPlayers=2, startAt=start_at.isoformat())


@pytest.fixture
async def websocket(api_urls):
    """A socket on the second process."""
    async with connect(f"{api_urls[1].replace('http', 'ws')}/events", proxy=None) as connection:
        yield connection


async def test_last_seat_goes_to_one_of_200_concurrent_joins(apis, game_id, create_users):
    users = await create_users(200)

    responses = await asyncio.gather(*(api.join(game_id, user) for api, user in zip(cycle(apis), users)))

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 199}
    assert len((await apis[1].get_detail(game_id))["players"]) == 2


async def test_change_reaches_a_socket_of_the_other_process(apis, game_id, user, websocket):
    await websocket.send(json.dumps({"gameIds": [game_id]}))
    await websocket.recv()

    await apis[0].join(game_id, user)

    assert json.loads(await asyncio.wait_for(websocket.recv(), WAIT_TIMEOUT_SECONDS))["id"] == game_id


async def test_oversized_message_closes_the_socket_with_1009(websocket):
    await websocket.send(" " * (MAX_WEBSOCKET_MESSAGE_BYTES + 1))

    await asyncio.wait_for(websocket.wait_closed(), WAIT_TIMEOUT_SECONDS)

    assert websocket.close_code == 1009
