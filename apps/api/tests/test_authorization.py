"""The status of every write route for each kind of caller."""

from typing import NamedTuple

import pytest
from sqlalchemy import update

from cochonnet.modules.users.models import User
from tests.support.games import GAME_DRAFT
from tests.support.tournaments import HOST_FIELDS, TOURNAMENT_DRAFT, build_multipart

SEASON_FILE = ("season.csv", b"Date,Time,Name,Format,Category,Fee\n2027-06-05,14:00,Open,doubles,open,10\n")
SEASON_BODY = {"files": build_multipart(HOST_FIELDS, None) | {"file": SEASON_FILE}}


class Statuses(NamedTuple):
    owner: int
    other_user: int
    suspended_owner: int


EXPECTED_STATUSES = {
    "POST /games": Statuses(201, 201, 403),
    "PATCH /games/{game_id}": Statuses(200, 403, 403),
    "POST /games/{game_id}/cancel": Statuses(200, 403, 403),
    "POST /games/{game_id}/join": Statuses(200, 200, 403),
    "POST /games/{game_id}/waitlist": Statuses(200, 200, 403),
    "POST /games/{game_id}/leave": Statuses(409, 200, 403),
    "PUT /games/{game_id}/guests": Statuses(200, 409, 403),
    "DELETE /games/{game_id}/players/{player_id}": Statuses(200, 403, 403),
    "POST /tournaments": Statuses(201, 201, 403),
    "PATCH /tournaments/{tournament_id}": Statuses(200, 403, 403),
    "POST /tournaments/{tournament_id}/cancel": Statuses(200, 403, 403),
    "POST /tournaments/{tournament_id}/follow": Statuses(200, 200, 403),
    "POST /tournaments/{tournament_id}/unfollow": Statuses(200, 200, 403),
    "POST /season-imports/preview": Statuses(200, 200, 403),
    "POST /season-imports": Statuses(200, 200, 403),
    "POST /reports": Statuses(204, 204, 403),
    "PUT /me/blocks/{user_id}": Statuses(200, 200, 403),
    "DELETE /me/blocks/{user_id}": Statuses(200, 200, 403),
    "POST /me/agenda/seen": Statuses(204, 204, 204),
    "PATCH /me": Statuses(200, 200, 403),
    "DELETE /me": Statuses(204, 204, 204),
    "POST /devices": Statuses(204, 204, 204),
    "DELETE /auth/session": Statuses(204, 204, 204),
}
SIGN_IN_ROUTES = {"POST /auth/nonce", "POST /auth/session", "POST /auth/apple/callback"}


@pytest.fixture
async def send_request(client, games, tournaments, user, create_user):
    """Call a route with a valid body, on a game and a tournament that user owns, and return the status."""
    player = await create_user("Panisse")
    path_values = {
        "game_id": await games.create(user, players=[player]),
        "tournament_id": await tournaments.create(user),
        "player_id": player.id,
        "user_id": player.id,
    }
    bodies = {
        "POST /games": {"json": GAME_DRAFT},
        "PATCH /games/{game_id}": {"json": {"notes": "Changed"}},
        "PUT /games/{game_id}/guests": {"json": {"guestCount": 1}},
        "POST /tournaments": {"files": build_multipart(TOURNAMENT_DRAFT, None)},
        "PATCH /tournaments/{tournament_id}": {"files": build_multipart({"name": "Changed"}, None)},
        "POST /season-imports/preview": SEASON_BODY,
        "POST /season-imports": SEASON_BODY,
        "POST /reports": {"json": {"targetType": "user", "targetId": str(player.id), "reason": "spam"}},
        "POST /me/agenda/seen": {"json": {"items": []}},
        "PATCH /me": {"json": {"displayName": "Changed"}},
        "POST /devices": {"json": {"token": "token-1", "platform": "ios"}},
    }

    async def send(route, headers):
        method, path = route.split()
        response = await client.request(
            method, path.format(**path_values), headers=headers, **bodies.get(route, {})
        )
        return response.status_code

    return send


def test_table_covers_every_write_route(app):
    write_routes = {
        f"{method.upper()} {path}"
        for path, operations in app.openapi()["paths"].items()
        for method in operations.keys() - {"get", "head"}
    }

    assert write_routes == EXPECTED_STATUSES.keys() | SIGN_IN_ROUTES


@pytest.mark.parametrize("route", EXPECTED_STATUSES)
async def test_visitor_gets_401(send_request, route):
    assert await send_request(route, {}) == 401


@pytest.mark.parametrize("route", EXPECTED_STATUSES)
async def test_deleted_user_gets_401(send_request, client, user, route):
    await client.delete("/me", headers=user.headers)

    assert await send_request(route, user.headers) == 401


@pytest.mark.parametrize("route", EXPECTED_STATUSES)
async def test_owner_gets_the_expected_status(send_request, user, route):
    assert await send_request(route, user.headers) == EXPECTED_STATUSES[route].owner


@pytest.mark.parametrize("route", EXPECTED_STATUSES)
async def test_other_user_gets_the_expected_status(send_request, other_user, route):
    assert await send_request(route, other_user.headers) == EXPECTED_STATUSES[route].other_user


@pytest.mark.parametrize("route", EXPECTED_STATUSES)
async def test_suspended_owner_gets_the_expected_status(send_request, db_session, user, route):
    await db_session.execute(update(User).where(User.id == user.id).values(is_suspended=True))

    assert await send_request(route, user.headers) == EXPECTED_STATUSES[route].suspended_owner
