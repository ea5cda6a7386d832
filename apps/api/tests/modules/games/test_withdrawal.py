from tests.support.games import GAME_START, list_player_names


async def test_deleting_the_organizer_cancels_and_anonymizes_upcoming_games(client, games, organizer, user):
    game_id = await games.create(
        organizer, guestCount=1, notes="Call César on 06 39 98 12 34", players=[user]
    )

    await client.delete("/me", headers=organizer.headers)

    game = await games.get_detail(game_id)
    assert (game["status"], game["organizerId"], game["notes"]) == ("cancelled", None, "")
    assert (list_player_names(game), game["takenSeats"]) == (["Marius"], 1)


async def test_deleting_the_organizer_notifies_the_players(
    client, games, organizer, user, register_device, list_queued_pushes
):
    await games.create(organizer, players=[user])
    await register_device(user)

    await client.delete("/me", headers=organizer.headers)

    assert [push["title"] for push in await list_queued_pushes()] == ["Game cancelled"]


async def test_deleting_the_organizer_anonymizes_past_games_without_cancelling(
    client, games, organizer, clock
):
    game_id = await games.create(organizer)
    clock.move_to(GAME_START)

    await client.delete("/me", headers=organizer.headers)

    game = await games.get_detail(game_id)
    assert (game["status"], game["players"], game["playerIds"], game["notes"]) == ("past", [], [], "")


async def test_deleting_a_player_frees_their_seats(client, games, organizer, user):
    game_id = await games.create(organizer, players=[user])
    await games.set_guests(game_id, user, 2)

    await client.delete("/me", headers=user.headers)

    game = await games.get_detail(game_id)
    assert (game["status"], game["takenSeats"]) == ("open", 1)


async def test_organizer_of_a_hidden_game_can_delete_their_account(client, games, organizer, hide_game):
    await hide_game(await games.create(organizer))

    response = await client.delete("/me", headers=organizer.headers)

    assert response.status_code == 204


async def test_deletion_sends_no_push_that_names_a_hidden_game(
    client, games, organizer, user, hide_game, register_device, list_queued_pushes
):
    await hide_game(await games.create(organizer, players=[user]))
    await register_device(user)

    await client.delete("/me", headers=organizer.headers)

    assert await list_queued_pushes() == []
