"""Seeded random operations on games, and the invariants that must survive them."""

from datetime import timedelta
from random import Random

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from cochonnet.modules.games.models import Game
from tests.support.games import format_time
from tests.support.settings import FROZEN_TIME

USER_COUNT = 12
GAME_COUNT = 4
OPERATION_WEIGHTS = {
    "join": 20,
    "join_waitlist": 24,
    "leave": 18,
    "set_guests": 12,
    "resize": 8,
    "reschedule": 6,
    "remove_player": 6,
    "mark_seen": 4,
    "block": 3,
    "delete_account": 2,
    "cancel": 0.5,
}


class GameSimulation:
    def __init__(self, games, session_factory, seed):
        self._games = games
        self._session_factory = session_factory
        self._random = Random(seed)
        self._users = []
        self._organizers = {}

    async def post_games(self, users):
        self._users = users
        for organizer in users[:GAME_COUNT]:
            self._organizers[await self._games.create(organizer, totalPlayers=3)] = organizer

    def send_random_request(self):
        random, games, client = self._random, self._games, self._games.client
        game_id, organizer = random.choice(list(self._organizers.items()))
        user, other_user = random.sample(self._users, 2)
        seen = {"items": [{"kind": "game", "id": seen_id} for seen_id in self._organizers]}
        operations = {
            "join": lambda: games.join(game_id, user),
            "join_waitlist": lambda: games.join_waitlist(game_id, user),
            "leave": lambda: games.leave(game_id, user),
            "set_guests": lambda: games.set_guests(game_id, user, random.randint(0, 2)),
            "resize": lambda: games.update(game_id, organizer, totalPlayers=random.randint(2, 6)),
            "reschedule": lambda: games.update(
                game_id, organizer, startAt=format_time(hours=random.randint(1, 6))
            ),
            "remove_player": lambda: games.remove_player(game_id, organizer, user),
            "mark_seen": lambda: client.post("/me/agenda/seen", json=seen, headers=user.headers),
            "block": lambda: client.put(f"/me/blocks/{other_user.id}", headers=user.headers),
            "delete_account": lambda: client.delete("/me", headers=user.headers),
            "cancel": lambda: games.cancel(game_id, organizer),
        }
        [name] = random.choices(list(OPERATION_WEIGHTS), list(OPERATION_WEIGHTS.values()))
        return operations[name]()

    async def run_sequence(self, request_count):
        """Send requests one by one, and return every violation seen after any of them."""
        violations = []
        for _ in range(request_count):
            violations += await self.list_violations([await self.send_random_request()])
        return violations

    async def list_violations(self, responses):
        async with self._session_factory() as session:
            games = (await session.scalars(select(Game).options(selectinload(Game.participants)))).all()
        failures = [f"{response.url}: {response.text}" for response in responses if response.is_server_error]
        return failures + [
            name for game in games for name, holds in check_invariants(game).items() if not holds
        ]


def check_invariants(game):
    players = [participant for participant in game.participants if not participant.is_waiting]
    waiting = [participant for participant in game.participants if participant.is_waiting]
    is_promoting = not game.is_cancelled and game.start_at > FROZEN_TIME + timedelta(hours=2)
    has_free_seat = game.taken_seats < game.total_players
    return {
        "taken_seats counts players and guests": game.taken_seats
        == sum(1 + row.guest_count for row in players),
        "seats are not overbooked": game.taken_seats <= game.total_players,
        "nobody waits beside a free seat": not (is_promoting and waiting and has_free_seat),
        "waiting users have no guests": not any(row.guest_count for row in waiting),
        "a scheduled game has its organizer": game.is_cancelled or game.organizer_id == players[0].user_id,
    }
