"""Races between real transactions, through two applications with their own connection pools."""

import asyncio
from collections import Counter
from itertools import cycle

import pytest

from tests.support.games import GamesApi


@pytest.fixture
async def apis(games, create_client):
    return cycle([games, GamesApi(await create_client())])


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


async def test_last_seat_goes_to_one_of_200_concurrent_joins(games, apis, organizer, create_users):
    game_id = await games.create(organizer, guestCount=2)
    users = await create_users(200)

    responses = await asyncio.gather(*(next(apis).join(game_id, user) for user in users))

    assert count_statuses(responses) == {200: 1, 409: 199}
    assert len((await games.get_detail(game_id))["players"]) == 2


async def test_concurrent_joins_of_one_user_take_one_seat(games, apis, organizer, user):
    game_id = await games.create(organizer)

    responses = await asyncio.gather(*(next(apis).join(game_id, user) for _ in range(10)))

    assert count_statuses(responses) == {200: 10}
    assert (await games.get_detail(game_id))["takenSeats"] == 2


async def test_last_seat_goes_to_the_guest_of_one_host(games, apis, organizer, create_users):
    hosts = await create_users(10)
    game_id = await games.create(organizer, totalPlayers=12, players=hosts)

    responses = await asyncio.gather(*(next(apis).set_guests(game_id, host, 1) for host in hosts))

    assert count_statuses(responses) == {200: 1, 409: 9}


async def test_concurrent_leaves_and_joins_skip_nobody_in_line(games, apis, organizer, create_users):
    players, waiting, outsiders = await create_users(5), await create_users(8), await create_users(5)
    game_id = await games.create(organizer, totalPlayers=6, players=players, waiting=waiting)

    await asyncio.gather(
        *(next(apis).leave(game_id, player) for player in players),
        *(next(apis).join(game_id, outsider) for outsider in outsiders),
    )

    game = await games.get_detail(game_id)
    assert game["playerIds"] == [str(user.id) for user in [organizer, *waiting[:5]]]


async def test_users_who_share_games_can_all_delete_their_accounts_at_once(games, apis, create_users):
    users = await create_users(8)
    await asyncio.gather(*(games.create(user, totalPlayers=4, waiting=users) for user in users))

    responses = await asyncio.gather(
        *(next(apis).client.delete("/me", headers=user.headers) for user in users)
    )

    assert count_statuses(responses) == {204: 8}
