from datetime import timedelta

import pytest

from cochonnet.modules.games.seating import MAX_WAITLIST_LENGTH
from tests.support.games import GAME_START, format_time, list_player_names
from tests.support.responses import get_refusal


@pytest.fixture
async def player(create_user):
    return await create_user("Panisse")


@pytest.fixture
async def game_id(games, organizer, player, user, other_user):
    """A full game: César with a guest, and Panisse. Marius is first in line, and Fanny second."""
    return await games.create(
        organizer, totalPlayers=3, guestCount=1, players=[player], waiting=[user, other_user]
    )


async def test_waiting_user_sees_their_position(games, game_id, other_user):
    game = await games.get_detail(game_id, other_user)

    assert (game["role"], game["waitlistPosition"], game["waitlistCount"]) == ("waiting", 2, 2)
    assert list_player_names(game) == ["César", "Panisse"]


async def test_retried_request_keeps_the_position(games, game_id, user):
    response = await games.join_waitlist(game_id, user)

    assert response.json()["waitlistPosition"] == 1


async def test_waiting_user_cannot_join_a_full_game(games, game_id, user):
    response = await games.join(game_id, user)

    assert get_refusal(response) == (409, "game_full")


async def test_leaving_the_waitlist_advances_those_behind(games, game_id, user, other_user):
    await games.leave(game_id, user)

    assert (await games.get_detail(game_id, other_user))["waitlistPosition"] == 1


async def test_waitlist_request_takes_a_free_seat(games, organizer, user):
    open_game_id = await games.create(organizer)

    response = await games.join_waitlist(open_game_id, user)

    assert response.json()["role"] == "joined"


async def test_waitlist_length_is_limited(games, organizer, user, create_users):
    full_game_id = await games.create(
        organizer, guestCount=3, waiting=await create_users(MAX_WAITLIST_LENGTH)
    )

    response = await games.join_waitlist(full_game_id, user)

    assert get_refusal(response) == (409, "waitlist_full")


@pytest.mark.parametrize(
    "free_seat",
    [
        lambda games, game_id, organizer, player: games.leave(game_id, player),
        lambda games, game_id, organizer, player: games.remove_player(game_id, organizer, player),
        lambda games, game_id, organizer, player: games.set_guests(game_id, organizer, 0),
        lambda games, game_id, organizer, player: games.update(game_id, organizer, totalPlayers=4),
        lambda games, game_id, organizer, player: games.client.delete("/me", headers=player.headers),
    ],
    ids=["leave", "removal", "fewer_guests", "more_seats", "account_deletion"],
)
async def test_first_in_line_takes_a_freed_seat(games, game_id, organizer, player, user, free_seat):
    await free_seat(games, game_id, organizer, player)

    game = await games.get_detail(game_id, user)

    assert (game["role"], game["status"], game["waitlistCount"]) == ("joined", "full", 1)


async def test_several_freed_seats_promote_several_users(games, game_id, organizer):
    game = (await games.update(game_id, organizer, totalPlayers=6)).json()

    assert list_player_names(game) == ["César", "Panisse", "Marius", "Fanny"]
    assert game["freeSeats"] == 1


async def test_only_the_promoted_user_gets_a_push(
    games, game_id, player, user, other_user, register_device, list_queued_pushes
):
    token = await register_device(user)
    await register_device(other_user)

    await games.leave(game_id, player)

    [push] = await list_queued_pushes()
    assert (push["token"], push["title"]) == (token, "A seat opened up and it’s yours")


async def test_nobody_is_promoted_into_a_cancelled_game(games, game_id, organizer, player):
    await games.cancel(game_id, organizer)

    game = (await games.leave(game_id, player)).json()

    assert game["waitlistCount"] == 2


@pytest.mark.parametrize(
    ("time_left", "expected_status"), [(timedelta(hours=2, seconds=1), "full"), (timedelta(hours=2), "open")]
)
async def test_seat_reopens_to_all_in_the_last_two_hours(
    games, game_id, player, clock, time_left, expected_status
):
    clock.move_to(GAME_START - time_left)

    game = (await games.leave(game_id, player)).json()

    assert game["status"] == expected_status


async def test_everyone_waiting_is_told_of_a_reopened_seat(
    games, game_id, player, user, other_user, clock, register_device, list_queued_pushes
):
    tokens = {await register_device(user), await register_device(other_user)}
    clock.move_to(GAME_START - timedelta(hours=1))

    await games.leave(game_id, player)

    pushes = {(push["token"], push["title"]) for push in await list_queued_pushes()}
    assert pushes == {(token, "A seat is free: join to take it") for token in tokens}


async def test_second_in_line_can_take_a_reopened_seat(games, game_id, player, other_user, clock):
    clock.move_to(GAME_START - timedelta(hours=1))
    await games.leave(game_id, player)

    game = (await games.join(game_id, other_user)).json()

    assert (game["role"], game["waitlistCount"]) == ("joined", 1)


async def test_postponing_gives_a_reopened_seat_to_the_first_in_line(
    games, game_id, organizer, player, clock
):
    clock.move_to(GAME_START - timedelta(hours=1))
    await games.leave(game_id, player)

    game = (await games.update(game_id, organizer, startAt=format_time(days=5))).json()

    assert list_player_names(game) == ["César", "Marius"]
