"""The LISTEN connection that feeds the hub, and its reconnection."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import structlog

from cochonnet.core.database import Database
from cochonnet.modules.live_events.hub import EventHub
from cochonnet.modules.live_events.repository import CHANNEL

RECONNECT_DELAY_SECONDS = 1
HEARTBEAT_INTERVAL_SECONDS = 15
HEARTBEAT_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


class EventListener:
    def __init__(self, database: Database, hub: EventHub) -> None:
        self._database = database
        self._hub = hub
        self._first_attempt_finished = asyncio.Event()

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_forever())
        try:
            await self._first_attempt_finished.wait()
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                logger.warning("live_events_interrupted", error_type=type(error).__name__)
            self._hub.set_listening(False)
            self._first_attempt_finished.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await self._database.connect_driver()
        terminated = asyncio.Event()
        connection.add_termination_listener(lambda _: terminated.set())
        try:
            await connection.add_listener(CHANNEL, self._handle_notification)
            self._hub.set_listening(True)
            self._first_attempt_finished.set()
            while True:
                with suppress(TimeoutError):
                    await asyncio.wait_for(terminated.wait(), HEARTBEAT_INTERVAL_SECONDS)
                # Raises on a closed connection, and detects one that died silently.
                await connection.execute("SELECT 1", timeout=HEARTBEAT_TIMEOUT_SECONDS)
        finally:
            connection.terminate()

    def _handle_notification(self, _connection: object, _pid: int, _channel: str, payload: object) -> None:
        self._hub.dispatch_event(str(payload))
