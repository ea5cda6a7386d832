"""A live event client that reconnects, as the app does."""

import asyncio
import json
from contextlib import suppress

from websockets.asyncio.client import connect
from websockets.exceptions import WebSocketException

from reliability.workload import PITCH_CELL, RETRY_DELAY_SECONDS


class Subscriber:
    def __init__(self, api_url: str) -> None:
        self._socket_url = api_url.replace("http://", "ws://") + "/events"
        self.game_ids: list[str] = []

    async def receive_events(self) -> None:
        """Record the game events until the task is cancelled."""
        while True:
            with suppress(OSError, WebSocketException):
                async with connect(self._socket_url, proxy=None) as websocket:
                    await websocket.send(json.dumps({"cells": [PITCH_CELL]}))
                    async for message in websocket:
                        if (event := json.loads(message))["type"] == "game":
                            self.game_ids.append(event["id"])
            await asyncio.sleep(RETRY_DELAY_SECONDS)
