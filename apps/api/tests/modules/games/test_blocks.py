import pytest

from tests.support.games import GamesApi, list_player_names
from tests.support.responses import get_refusal


@pytest.mark.parametrize("send_request", [GamesApi.join, GamesApi.join_waitlist])
async def test_blocked_user_cannot_join(games, organizer, user, block_user, send_request):
    game_id = await games.create(organizer)
    await block_user(organizer, user.id)

    response = await send_request(games, game_id, user)

    assert get_refusal(response) == (403, "game_unavailable")


async def test_blocker_cannot_join_the_blocked_organizer(games, organizer, user, block_user):
    game_id = await games.create(organizer)
    await block_user(user, organizer.id)

    response = await games.join(game_id, user)

    assert get_refusal(response) == (403, "game_unavailable")


async def test_block_gives_the_blocked_player_seat_to_the_waitlist(
    games, organizer, user, other_user, block_user
):
    game_id = await games.create(organizer, totalPlayers=2, players=[user], waiting=[other_user])

    await block_user(organizer, user.id)

    assert list_player_names(await games.get_detail(game_id)) == ["César", "Fanny"]


async def test_blocker_leaves_the_games_of_the_blocked_organizer(games, organizer, user, block_user):
    game_id = await games.create(organizer, players=[user])

    await block_user(user, organizer.id)

    assert list_player_names(await games.get_detail(game_id)) == ["César"]


async def test_block_keeps_both_in_the_game_of_a_third_user(games, organizer, user, other_user, block_user):
    game_id = await games.create(organizer, players=[user, other_user])

    await block_user(user, other_user.id)

    assert list_player_names(await games.get_detail(game_id)) == ["César", "Marius", "Fanny"]


async def test_blocker_gets_no_detail_of_the_blocked_organizer_game(
    client, games, organizer, user, block_user
):
    game_id = await games.create(organizer)
    await block_user(user, organizer.id)

    response = await client.get(f"/games/{game_id}", headers=user.headers)

    assert get_refusal(response) == (404, "game_not_found")


async def test_blocker_map_omits_the_blocked_organizer(
    client, games, organizer, user, other_user, block_user
):
    await games.create(organizer)
    visible_id = await games.create(other_user)
    await block_user(user, organizer.id)

    response = await client.get("/games?bounds=u05k", headers=user.headers)

    assert [pin["id"] for pin in response.json()["games"]] == [visible_id]
