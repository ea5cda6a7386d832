import asyncio
import json

import pytest
from sqlalchemy import text
from websockets.asyncio.client import connect

from cochonnet.app import create_app
from cochonnet.modules.live_events.schemas import MAX_SUBSCRIBED_CELLS, MAX_SUBSCRIBED_IDS
from cochonnet.modules.live_events.service import ItemChange, publish_changes
from tests.support.servers import WAIT_TIMEOUT_SECONDS, serve_asgi_app

LYON_GAME = ItemChange(kind="game", item_id="lyon", geohashes=["u05kq3b2x"])
PARIS_GAME = ItemChange(kind="game", item_id="paris", geohashes=["u09tvw0f6"])


@pytest.fixture
async def websocket(settings, identity_services, database):
    """A socket on an application of its own, so that events reach it only through PostgreSQL."""
    app = create_app(settings, identity_services)
    async with (
        app.router.lifespan_context(app),
        serve_asgi_app(app) as address,
        connect(f"ws://{address}/events", proxy=None) as connection,
    ):
        yield connection


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), WAIT_TIMEOUT_SECONDS))


async def receive_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), WAIT_TIMEOUT_SECONDS)
    return websocket.close_code


async def send_subscription(websocket, subscription):
    await websocket.send(json.dumps(subscription))
    assert await receive_message(websocket) == {"type": "subscribed"}


@pytest.mark.parametrize(
    "subscription",
    [
        {"cells": ["u05kq"]},
        {"cells": ["u05"]},
        {"gameIds": ["lyon"]},
        {"gameIds": ["lyon"], "tournamentIds": ["paris"]},
    ],
)
async def test_socket_receives_only_the_subscribed_changes(websocket, db_session, subscription):
    await send_subscription(websocket, subscription)

    await publish_changes(db_session, [PARIS_GAME, LYON_GAME])

    assert await receive_message(websocket) == {"type": "game", "id": "lyon", "cells": ["u05kq"]}


async def test_change_that_matches_several_topics_is_sent_once(websocket, db_session):
    await send_subscription(websocket, {"cells": ["u", "u05kq"], "gameIds": ["lyon"]})

    await publish_changes(db_session, [LYON_GAME, PARIS_GAME])

    assert [(await receive_message(websocket))["id"] for _ in range(2)] == ["lyon", "paris"]


async def test_moved_item_reaches_the_subscribers_of_its_previous_cell(websocket, db_session):
    await send_subscription(websocket, {"cells": ["u05kq"]})

    await publish_changes(
        db_session, [ItemChange(kind="tournament", item_id="t", geohashes=["u09tv", "u05kq"])]
    )

    assert await receive_message(websocket) == {"type": "tournament", "id": "t", "cells": ["u05kq", "u09tv"]}


async def test_subscription_replaces_the_previous_one(websocket, db_session):
    await send_subscription(websocket, {"gameIds": ["paris"]})
    await send_subscription(websocket, {"gameIds": ["lyon"]})

    await publish_changes(db_session, [PARIS_GAME, LYON_GAME])

    assert (await receive_message(websocket))["id"] == "lyon"


async def test_rolled_back_change_is_not_sent(websocket, database, db_session):
    await send_subscription(websocket, {"cells": ["u"]})
    async with database.session_factory() as uncommitted_session:
        await publish_changes(uncommitted_session, [PARIS_GAME])

    await publish_changes(db_session, [LYON_GAME])

    assert (await receive_message(websocket))["id"] == "lyon"


@pytest.mark.parametrize(
    "message",
    [
        pytest.param(json.dumps({"cells": ["u05kq3"]}), id="6-character cell"),
        pytest.param(json.dumps({"cells": ["u"] * (MAX_SUBSCRIBED_CELLS + 1)}), id="too many cells"),
        pytest.param(json.dumps({"gameIds": ["id"] * (MAX_SUBSCRIBED_IDS + 1)}), id="too many ids"),
        pytest.param("not json", id="not json"),
        pytest.param(b"\x00", id="binary"),
    ],
)
async def test_invalid_subscription_closes_the_socket_with_1008(websocket, message):
    await websocket.send(message)

    assert await receive_close_code(websocket) == 1008


async def test_lost_listener_connection_closes_the_socket_with_1013(websocket, db_session):
    await send_subscription(websocket, {"cells": ["u"]})

    await db_session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND query LIKE 'LISTEN%'"
        )
    )

    assert await receive_close_code(websocket) == 1013
