import pytest

from cochonnet.modules.games.schemas import GameMapResult, GamePin
from tests.support.games import GAME_START, format_time
from tests.support.responses import list_field_errors


@pytest.fixture
def list_pin_names(client):
    async def list_names(**query):
        response = await client.get("/games", params={"bounds": "u05k", **query})
        return sorted(pin["pitchName"] for pin in response.raise_for_status().json()["games"])

    return list_names


async def test_map_response_matches_its_schema(client, games, organizer):
    game_id = await games.create(organizer)

    response = await client.get("/games?bounds=u05km")

    result = GameMapResult.model_validate_json(response.text, strict=True, extra="forbid", by_name=False)
    expected_pin = GamePin.model_validate(await games.get_detail(game_id))
    assert result == GameMapResult(games=[expected_pin], clusters=[], next_cursor=None)


@pytest.mark.parametrize(
    ("bounds", "expected_names"),
    [
        ("u05km", ["Lyon"]),
        ("u05kq", []),
        ("u", ["Lyon", "Paris"]),
        ("u05,u09", ["Lyon", "Paris"]),
        ("u05km,u05,u05", ["Lyon"]),
    ],
)
async def test_map_returns_each_game_in_bounds_once(games, organizer, list_pin_names, bounds, expected_names):
    await games.create(organizer, pitchName="Lyon")
    await games.create(organizer, pitchName="Paris", lat=48.8451, lng=2.3528)

    assert await list_pin_names(bounds=bounds) == expected_names


async def test_map_spans_the_antimeridian(games, organizer, list_pin_names):
    await games.create(organizer, pitchName="East", lat=-16.8, lng=179.9)
    await games.create(organizer, pitchName="West", lat=-16.8, lng=-179.9)

    assert await list_pin_names(bounds="rvp,2j0") == ["East", "West"]


@pytest.mark.parametrize("clustered", [True, False])
@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({}, ["A", "B", "C"]),
        ({"freeSeatsOnly": True}, ["A", "C"]),
        ({"formats": ["triples", "melee"]}, ["B", "C"]),
        ({"from": format_time(days=2)}, ["B", "C"]),
        ({"to": format_time(days=2)}, ["A"]),
        ({"from": format_time(days=2), "to": format_time(days=3)}, ["B"]),
    ],
)
async def test_map_applies_filters(games, organizer, list_pin_names, query, expected_names, clustered):
    await games.create(organizer, pitchName="A", startAt=format_time(days=1))
    await games.create(organizer, pitchName="B", startAt=format_time(days=2), format="triples", guestCount=3)
    await games.create(organizer, pitchName="C", startAt=format_time(days=3), format="melee")

    assert await list_pin_names(**query, clustered=clustered) == expected_names


async def test_map_omits_a_started_game_before_it_is_archived(games, organizer, list_pin_names, clock):
    await games.create(organizer)
    clock.move_to(GAME_START)

    assert await list_pin_names(**{"from": format_time()}) == []


async def test_map_omits_cancelled_and_hidden_games(games, organizer, hide_game, list_pin_names):
    await games.cancel(await games.create(organizer), organizer)
    await hide_game(await games.create(organizer))

    assert await list_pin_names() == []


async def test_visitor_map_query_takes_one_statement(games, organizer, list_pin_names, executed_statements):
    await games.create(organizer, weekCount=3)
    executed_statements.clear()

    await list_pin_names()

    assert len(executed_statements) == 1


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("bounds", "u05kmc"),
        ("bounds", ""),
        ("bounds", "u05a"),
        ("bounds", "u05,"),
        ("bounds", ",".join(["u05"] * 65)),
        ("from", "2027-03-02T00:00:00"),
        ("formats", "quadruples"),
        ("cursor", "1.\x00"),
        ("cursor", "9" * 30 + ".a"),
    ],
)
async def test_map_returns_422_naming_the_invalid_parameter(client, field, value):
    response = await client.get("/games", params={"bounds": "u05", field: value})

    assert list_field_errors(response) == [(field, "invalid")]
