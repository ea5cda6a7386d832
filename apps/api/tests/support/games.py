from datetime import timedelta

import pytest
from sqlalchemy import update

from cochonnet.modules.games.models import Game
from cochonnet.modules.games.posting import build_game
from cochonnet.modules.games.schemas import GameCreate
from tests.support.settings import FROZEN_TIME

GAME_START = FROZEN_TIME + timedelta(days=1, hours=8)
# In the cell u05km.
GAME_DRAFT = {
    "pitchName": "Place Bellecour",
    "address": "69002 Lyon",
    "lat": 45.7573,
    "lng": 4.8318,
    "startAt": GAME_START.isoformat(),
    "format": "doubles",
    "totalPlayers": 4,
    "notes": "Bring your boules",
}


def format_time(**offset):
    """Return the timestamp at a timedelta's keyword arguments from FROZEN_TIME."""
    return (FROZEN_TIME + timedelta(**offset)).isoformat()


def list_player_names(game):
    return [player["displayName"] for player in game["players"]]


class GamesApi:
    """The game routes. Methods named after a route return its response."""

    def __init__(self, client):
        self.client = client

    async def post(self, user, *, headers=None, **fields):
        return await self.client.post(
            "/games", json=GAME_DRAFT | fields, headers=user.headers | (headers or {})
        )

    async def create(self, organizer, *, players=(), waiting=(), **fields):
        """Post a game, add the players and the waiting users in order, and return its id."""
        game_id = (await self.post(organizer, **fields)).raise_for_status().json()["id"]
        for player in players:
            (await self.join(game_id, player)).raise_for_status()
        for waiting_user in waiting:
            (await self.join_waitlist(game_id, waiting_user)).raise_for_status()
        return game_id

    async def get_detail(self, game_id, viewer=None):
        response = await self.client.get(f"/games/{game_id}", headers=viewer.headers if viewer else None)
        return response.raise_for_status().json()

    async def update(self, game_id, user, **fields):
        return await self.client.patch(f"/games/{game_id}", json=fields, headers=user.headers)

    async def cancel(self, game_id, user, **fields):
        return await self.client.post(f"/games/{game_id}/cancel", json=fields or None, headers=user.headers)

    async def join(self, game_id, user):
        return await self.client.post(f"/games/{game_id}/join", headers=user.headers)

    async def join_waitlist(self, game_id, user):
        return await self.client.post(f"/games/{game_id}/waitlist", headers=user.headers)

    async def leave(self, game_id, user):
        return await self.client.post(f"/games/{game_id}/leave", headers=user.headers)

    async def set_guests(self, game_id, user, guest_count):
        body = {"guestCount": guest_count}
        return await self.client.put(f"/games/{game_id}/guests", json=body, headers=user.headers)

    async def remove_player(self, game_id, user, player):
        return await self.client.delete(f"/games/{game_id}/players/{player.id}", headers=user.headers)


@pytest.fixture
def games(client):
    return GamesApi(client)


@pytest.fixture
async def organizer(create_user):
    return await create_user("César")


@pytest.fixture
def create_users(create_user):
    async def create(count):
        return [await create_user(f"Player {index}") for index in range(count)]

    return create


@pytest.fixture
def insert_games(database):
    """Insert many games at once, past ones too, and return their ids. Fields override GAME_DRAFT."""

    async def insert(organizer, count=1, **fields):
        draft = GameCreate.model_validate(GAME_DRAFT | fields)
        rows = [build_game(draft, organizer_id=organizer.id, start_at=draft.start_at) for _ in range(count)]
        async with database.session_factory.begin() as session:
            session.add_all(rows)
        return [game.id for game in rows]

    return insert


@pytest.fixture
def hide_game(db_session):
    return lambda game_id: db_session.execute(update(Game).where(Game.id == game_id).values(is_hidden=True))


@pytest.fixture
def list_agenda_items(client):
    async def list_items(user, **query):
        response = await client.get("/me/agenda", params=query, headers=user.headers)
        return response.raise_for_status().json()["items"]

    return list_items
