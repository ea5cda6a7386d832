"""Clients that post, join and cancel games, and retry each request until it is acknowledged."""

import asyncio
import time
from collections import Counter
from datetime import timedelta
from http import HTTPStatus
from itertools import cycle
from typing import Any
from uuid import uuid4

import httpx2

from cochonnet.core.clock import get_current_time
from cochonnet.core.database import Database
from cochonnet.core.settings import DatabaseSettings
from cochonnet.modules.users.models import Provider
from cochonnet.modules.users.service import create_session_token, register_user
from reliability.deployment import Deployment
from reliability.processes import WAIT_TIMEOUT_SECONDS

CLIENT_COUNT = 8
MAX_GAMES_PER_CLIENT = 2000
RETRY_DELAY_SECONDS = 0.1
PITCH_CELL = "u05km"
GAME_FIELDS = {"lat": 45.7573, "lng": 4.8318, "format": "doubles", "totalPlayers": 4}

Headers = dict[str, str]


class Workload:
    def __init__(self, deployment: Deployment, client: httpx2.AsyncClient) -> None:
        self._deployment = deployment
        self._client = client
        self._api_urls = cycle(api.url for api in deployment.apis)
        self.is_stopping = False
        # The pitch name is unique to a game, and appears in the notice of its cancellation.
        self.cancelled_pitch_names: list[str] = []
        self.unavailable_durations: list[float] = []
        self.transport_errors: Counter[str] = Counter()

    async def run_client(self) -> None:
        """Post, join and cancel at least one game, and go on until is_stopping is set."""
        organizer, player = await self._create_user(), await self._create_user()
        await self._send("POST", "/devices", player, {"token": uuid4().hex, "platform": "ios"})
        start_at = (get_current_time() + timedelta(days=1)).isoformat()
        for _ in range(MAX_GAMES_PER_CLIENT):
            pitch_name = uuid4().hex
            draft = {**GAME_FIELDS, "pitchName": pitch_name, "startAt": start_at}
            response = await self._send("POST", "/games", {**organizer, "Idempotency-Key": pitch_name}, draft)
            game_path = f"/games/{response.json()['id']}"
            await self._send("GET", f"/games?bounds={PITCH_CELL}", {})
            await self._send("POST", f"{game_path}/join", player)
            await self._send("POST", f"{game_path}/cancel", organizer)
            self.cancelled_pitch_names.append(pitch_name)
            if self.is_stopping:
                return

    async def _send(self, method: str, path: str, headers: Headers, body: Any = None) -> httpx2.Response:
        """Retry on the next API process after a 503 or a lost connection. Any other failure raises."""
        async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
            while True:
                url = next(self._api_urls) + path
                start_time = time.monotonic()
                try:
                    response = await self._client.request(method, url, headers=headers, json=body)
                except httpx2.TransportError as error:
                    self.transport_errors[type(error).__name__] += 1
                else:
                    if response.status_code != HTTPStatus.SERVICE_UNAVAILABLE:
                        return response.raise_for_status()
                    self.unavailable_durations.append(time.monotonic() - start_time)
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def _create_user(self) -> Headers:
        """Write the session directly, since the production API accepts only Apple's and Google's tokens."""
        database = Database(DatabaseSettings(database_url=self._deployment.postgresql.url))
        async with database.session_factory.begin() as session:
            user = await register_user(
                session, provider=Provider.GOOGLE, subject=uuid4().hex, suggested_name=None
            )
            token = await create_session_token(
                session, user_id=user.id, secret_key=self._deployment.secret_key
            )
        await database.close()
        return {"Authorization": f"Bearer {token}"}
