import asyncio
from uuid import uuid4

from tests.support.games import list_player_names
from tests.support.responses import get_refusal

EMPTY_LIST = {"users": [], "hiddenGameIds": []}


async def test_blocking_twice_lists_the_user_once_with_their_upcoming_games(
    games, user, organizer, block_user
):
    game_id = await games.create(organizer)
    await games.cancel(await games.create(organizer), organizer)
    await block_user(user, organizer.id)

    response = await block_user(user, organizer.id)

    expected_users = [{"id": str(organizer.id), "displayName": "César"}]
    assert response.json() == {"users": expected_users, "hiddenGameIds": [game_id]}


async def test_blocked_user_is_not_shown_the_block(client, user, organizer, block_user):
    await block_user(user, organizer.id)

    assert (await client.get("/me/blocks", headers=organizer.headers)).json() == EMPTY_LIST


async def test_block_takes_each_user_out_of_the_games_of_the_other(games, user, organizer, block_user):
    own_id = await games.create(user, players=[organizer])
    joined_id = await games.create(organizer, players=[user])

    await block_user(user, organizer.id)

    assert list_player_names(await games.get_detail(own_id)) == ["Marius"]
    assert list_player_names(await games.get_detail(joined_id)) == ["César"]


async def test_unblock_lets_the_user_join_again(client, games, user, organizer, block_user):
    game_id = await games.create(organizer)
    await block_user(organizer, user.id)

    response = await client.delete(f"/me/blocks/{user.id}", headers=organizer.headers)

    assert response.json() == EMPTY_LIST
    assert (await games.join(game_id, user)).status_code == 200


async def test_concurrent_mutual_blocks_both_succeed(games, user, organizer, block_user):
    await games.create(user, players=[organizer])
    await games.create(organizer, players=[user])

    responses = await asyncio.gather(block_user(user, organizer.id), block_user(organizer, user.id))

    assert [response.status_code for response in responses] == [200, 200]


async def test_blocking_oneself_is_refused(user, block_user):
    assert get_refusal(await block_user(user, user.id)) == (409, "cannot_block_self")


async def test_blocking_an_unknown_user_returns_404(user, block_user):
    assert get_refusal(await block_user(user, uuid4())) == (404, "user_not_found")


async def test_deleted_account_leaves_the_block_list(client, user, organizer, block_user):
    await block_user(user, organizer.id)

    await client.delete("/me", headers=organizer.headers)

    assert (await client.get("/me/blocks", headers=user.headers)).json() == EMPTY_LIST
