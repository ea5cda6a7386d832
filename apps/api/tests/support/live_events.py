import asyncio
import json

import pytest

from cochonnet.modules.live_events.repository import CHANNEL
from tests.support.servers import wait_for_item


@pytest.fixture
async def listen_to_events(database):
    """Start listening, and return a function that awaits the next published event."""
    payloads = asyncio.Queue()
    connection = await database.connect_driver()

    async def receive_event():
        return json.loads(await wait_for_item(payloads))

    async def start_listening():
        await connection.add_listener(CHANNEL, lambda *arguments: payloads.put_nowait(arguments[-1]))
        return receive_event

    yield start_listening
    await connection.close()
