import pytest

from tests.support.games import GAME_START, GamesApi, list_player_names
from tests.support.responses import get_refusal


async def test_join_takes_a_seat(games, organizer, user):
    game_id = await games.create(organizer)

    game = (await games.join(game_id, user)).json()

    assert (game["role"], game["takenSeats"], game["status"]) == ("joined", 2, "open")
    assert list_player_names(game) == ["César", "Marius"]


async def test_taking_the_last_seat_fills_the_game(games, organizer, user):
    game_id = await games.create(organizer, totalPlayers=2)

    game = (await games.join(game_id, user)).json()

    assert (game["status"], game["freeSeats"]) == ("full", 0)


async def test_join_returns_409_when_game_is_full(games, organizer, user, other_user):
    game_id = await games.create(organizer, totalPlayers=2, players=[user])

    response = await games.join(game_id, other_user)

    assert get_refusal(response) == (409, "game_full")
    assert response.json()["message"] == "Game just filled up."


async def test_retried_join_of_the_last_seat_succeeds(games, organizer, user):
    game_id = await games.create(organizer, totalPlayers=2, players=[user])

    response = await games.join(game_id, user)

    assert (response.status_code, response.json()["takenSeats"]) == (200, 2)


@pytest.mark.parametrize("send_request", [GamesApi.join, GamesApi.join_waitlist])
async def test_cancelled_game_cannot_be_joined(games, organizer, user, send_request):
    game_id = await games.create(organizer)
    await games.cancel(game_id, organizer)

    response = await send_request(games, game_id, user)

    assert get_refusal(response) == (409, "game_cancelled")


async def test_hidden_game_cannot_be_joined(games, organizer, user, hide_game):
    game_id = await games.create(organizer)
    await hide_game(game_id)

    response = await games.join(game_id, user)

    assert get_refusal(response) == (404, "game_not_found")


@pytest.mark.parametrize(
    "send_request", [GamesApi.join, GamesApi.join_waitlist, GamesApi.leave, GamesApi.update, GamesApi.cancel]
)
async def test_past_game_cannot_change(games, organizer, clock, send_request):
    game_id = await games.create(organizer)
    clock.move_to(GAME_START)

    response = await send_request(games, game_id, organizer)

    assert get_refusal(response) == (409, "game_past")


async def test_leaving_reopens_a_full_game(games, organizer, user):
    game_id = await games.create(organizer, totalPlayers=2, players=[user])

    game = (await games.leave(game_id, user)).json()

    assert (game["status"], game["freeSeats"], game["role"]) == ("open", 1, None)


async def test_retried_leave_succeeds(games, organizer, user):
    game_id = await games.create(organizer, players=[user])
    await games.leave(game_id, user)

    response = await games.leave(game_id, user)

    assert (response.status_code, response.json()["takenSeats"]) == (200, 1)


async def test_organizer_cannot_leave(games, organizer):
    game_id = await games.create(organizer)

    response = await games.leave(game_id, organizer)

    assert get_refusal(response) == (409, "organizer_cannot_leave")


async def test_join_statement_count_is_independent_of_player_count(
    games, organizer, user, create_users, executed_statements
):
    small_id = await games.create(organizer)
    large_id = await games.create(organizer, totalPlayers=24, players=await create_users(10))
    executed_statements.clear()
    await games.join(small_id, user)
    expected_count = len(executed_statements)
    executed_statements.clear()

    await games.join(large_id, user)

    assert len(executed_statements) == expected_count
