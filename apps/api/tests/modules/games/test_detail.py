import pytest

from tests.support.games import GAME_START, list_player_names
from tests.support.responses import get_refusal


async def test_visitor_sees_the_players_in_joining_order(games, organizer, user, other_user):
    game_id = await games.create(organizer, players=[user, other_user])

    game = await games.get_detail(game_id)

    assert list_player_names(game) == ["César", "Marius", "Fanny"]
    assert game["role"] is None


async def test_game_is_past_from_its_start(games, organizer, clock):
    game_id = await games.create(organizer)
    clock.move_to(GAME_START)

    game = await games.get_detail(game_id)

    assert game["status"] == "past"


@pytest.mark.parametrize(
    ("game_id", "expected_refusal"),
    [("unknown", (404, "game_not_found")), ("a%00", (422, "validation_failed"))],
)
async def test_detail_refuses_an_id_of_no_game(client, game_id, expected_refusal):
    response = await client.get(f"/games/{game_id}")

    assert get_refusal(response) == expected_refusal


async def test_hidden_game_has_no_detail(client, games, organizer, hide_game):
    game_id = await games.create(organizer)
    await hide_game(game_id)

    response = await client.get(f"/games/{game_id}", headers=organizer.headers)

    assert get_refusal(response) == (404, "game_not_found")


async def test_detail_takes_one_statement(games, organizer, create_users, executed_statements):
    game_id = await games.create(organizer, players=await create_users(3), waiting=await create_users(2))
    executed_statements.clear()

    await games.get_detail(game_id)

    assert len(executed_statements) == 1
