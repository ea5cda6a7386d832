import pytest

from tests.support.games import GamesApi


@pytest.fixture
async def game_id(games, organizer, user):
    return await games.create(organizer, players=[user])


@pytest.fixture
async def receive_event(listen_to_events, game_id):
    return await listen_to_events()


async def test_post_publishes_the_game(games, organizer, receive_event):
    posted_id = await games.create(organizer)

    assert await receive_event() == {"type": "game", "id": posted_id, "cells": ["u05km"]}


@pytest.mark.parametrize(
    ("send_request", "actor_index"), [(GamesApi.cancel, 0), (GamesApi.leave, 1), (GamesApi.join, 2)]
)
async def test_change_publishes_the_game(
    games, game_id, organizer, user, other_user, receive_event, send_request, actor_index
):
    await send_request(games, game_id, [organizer, user, other_user][actor_index])

    assert await receive_event() == {"type": "game", "id": game_id, "cells": ["u05km"]}


async def test_moved_game_names_both_cells(games, game_id, organizer, receive_event):
    await games.update(game_id, organizer, lat=48.8451, lng=2.3528)

    assert (await receive_event())["cells"] == ["u05km", "u09tv"]


async def test_retried_join_publishes_nothing(games, game_id, organizer, user, receive_event):
    await games.join(game_id, user)
    later_id = await games.create(organizer)

    assert (await receive_event())["id"] == later_id
