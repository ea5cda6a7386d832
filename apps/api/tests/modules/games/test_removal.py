import pytest

from tests.support.games import GamesApi, list_player_names
from tests.support.responses import get_refusal


async def test_organizer_removes_a_player_with_their_guests(games, organizer, user):
    game_id = await games.create(organizer, players=[user])
    await games.set_guests(game_id, user, 1)

    game = (await games.remove_player(game_id, organizer, user)).json()

    assert (list_player_names(game), game["takenSeats"]) == (["César"], 1)


async def test_removed_player_is_told_once(games, organizer, user, register_device, list_queued_pushes):
    game_id = await games.create(organizer, players=[user])
    await register_device(user)

    await games.remove_player(game_id, organizer, user)
    await games.remove_player(game_id, organizer, user)

    assert [push["title"] for push in await list_queued_pushes()] == ["The organizer removed you from a game"]


async def test_player_cannot_remove_another(games, organizer, user, other_user):
    game_id = await games.create(organizer, players=[user, other_user])

    response = await games.remove_player(game_id, user, other_user)

    assert get_refusal(response) == (403, "not_organizer")


async def test_organizer_cannot_remove_themselves(games, organizer):
    game_id = await games.create(organizer)

    response = await games.remove_player(game_id, organizer, organizer)

    assert get_refusal(response) == (409, "organizer_cannot_leave")


@pytest.mark.parametrize("send_request", [GamesApi.join, GamesApi.join_waitlist])
async def test_removed_player_cannot_join_again(games, organizer, user, send_request):
    game_id = await games.create(organizer, players=[user])
    await games.remove_player(game_id, organizer, user)

    response = await send_request(games, game_id, user)

    assert get_refusal(response) == (403, "game_unavailable")


async def test_removed_player_can_join_another_game_of_the_organizer(games, organizer, user):
    await games.remove_player(await games.create(organizer, players=[user]), organizer, user)

    response = await games.join(await games.create(organizer), user)

    assert response.json()["role"] == "joined"
