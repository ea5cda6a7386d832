"""Values that PostgreSQL or JSON cannot represent, in paths, queries and bodies."""

import json

import pytest

from tests.support.games import GAME_DRAFT
from tests.support.responses import get_refusal

REFUSAL = (422, "validation_failed")


@pytest.mark.parametrize(
    "path",
    [
        "/games/a%00b",
        "/games/a%00b/calendar.ics",
        "/tournaments/a%00b",
        "/tournaments/a%00b/calendar.ics",
        "/game/a%00b",
        "/tournament/a%00b",
        "/posters/a%00b/1/full.jpg",
        "/games?bounds=u%00",
        "/games?bounds=u&to=NaN",
        "/games?bounds=u&to=1e400",
        "/tournaments?bounds=u&to=2027-06-12T09:00:00",
        "/geocode/reverse?geohash=u%00",
        "/geocode/pitches?bounds=u05k%00",
        "/geocode/ip?countryCode=F%00",
        "/me/agenda?cursor=1.%00",
        f"/me/agenda?cursor={10**30}.a",
    ],
)
async def test_invalid_url_value_returns_422(client, user, path):
    response = await client.get(path, headers=user.headers)

    assert get_refusal(response) == REFUSAL


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("notes", "a\x00b"),
        ("lat", float("nan")),
        ("lng", float("inf")),
        ("lat", 10**400),
        ("totalPlayers", 2**63),
        ("startAt", 10**30),
        ("startAt", "2027-03-02T18:00:00"),
    ],
    ids=["NUL", "NaN", "infinity", "beyond float", "beyond bigint", "huge timestamp", "no offset"],
)
@pytest.mark.parametrize(("method", "path"), [("POST", "/games"), ("PATCH", "/games/{game_id}")])
async def test_invalid_body_value_returns_422(client, games, user, method, path, field, value):
    game_id = await games.create(user)

    response = await client.request(
        method,
        path.format(game_id=game_id),
        content=json.dumps(GAME_DRAFT | {field: value}),
        headers=user.headers | {"Content-Type": "application/json"},
    )

    assert get_refusal(response) == REFUSAL
