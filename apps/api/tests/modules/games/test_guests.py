import pytest

from tests.support.responses import get_refusal


async def test_organizer_guests_take_seats_when_posting(games, organizer):
    game = (await games.post(organizer, guestCount=2)).json()

    assert (game["takenSeats"], game["freeSeats"], game["players"][0]["guestCount"]) == (3, 1, 2)


async def test_guests_show_beside_their_host(games, organizer, user):
    game_id = await games.create(organizer, players=[user])

    game = (await games.set_guests(game_id, user, 2)).json()

    assert [player["guestCount"] for player in game["players"]] == [0, 2]
    assert game["status"] == "full"


@pytest.mark.parametrize(("guest_count", "expected_free_seats"), [(3, 0), (1, 2)])
async def test_host_of_a_full_game_can_keep_or_reduce_guests(
    games, organizer, guest_count, expected_free_seats
):
    game_id = await games.create(organizer, guestCount=3)

    game = (await games.set_guests(game_id, organizer, guest_count)).json()

    assert game["freeSeats"] == expected_free_seats


@pytest.mark.parametrize(("total_players", "expected_code"), [(2, "game_full"), (3, "not_enough_seats")])
async def test_guests_cannot_overbook(games, organizer, user, total_players, expected_code):
    game_id = await games.create(organizer, totalPlayers=total_players, players=[user])

    response = await games.set_guests(game_id, user, 2)

    assert get_refusal(response) == (409, expected_code)


async def test_guests_leave_with_their_host(games, organizer, user):
    game_id = await games.create(organizer, players=[user])
    await games.set_guests(game_id, user, 2)

    game = (await games.leave(game_id, user)).json()

    assert game["takenSeats"] == 1


async def test_user_outside_the_game_cannot_bring_guests(games, organizer, user):
    game_id = await games.create(organizer)

    response = await games.set_guests(game_id, user, 1)

    assert get_refusal(response) == (409, "not_a_player")


async def test_waiting_user_cannot_bring_guests(games, organizer, user):
    game_id = await games.create(organizer, guestCount=3, waiting=[user])

    response = await games.set_guests(game_id, user, 1)

    assert get_refusal(response) == (409, "not_a_player")
