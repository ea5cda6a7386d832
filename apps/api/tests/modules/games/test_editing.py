from datetime import timedelta

import pytest

from tests.support.games import GAME_DRAFT, GAME_START, GamesApi, format_time
from tests.support.responses import get_refusal, list_field_errors


async def test_edit_changes_only_the_sent_fields(games, organizer):
    game_id = await games.create(organizer)

    game = (await games.update(game_id, organizer, notes="", format="triples", pitchName=None)).json()

    assert (game["notes"], game["format"], game["pitchName"]) == ("", "triples", "Place Bellecour")


async def test_moving_the_pitch_updates_its_geohash_and_time_zone(games, organizer):
    game_id = await games.create(organizer)

    game = (await games.update(game_id, organizer, lat=45.5272, lng=-73.5694)).json()

    assert (game["geohash"][:4], game["timeZone"]) == ("f25d", "America/Toronto")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [("totalPlayers", 2, "below_taken_seats"), ("startAt", format_time(minutes=5), "start_too_soon")],
)
async def test_edit_returns_422_naming_the_invalid_field(games, organizer, field, value, expected_code):
    game_id = await games.create(organizer, guestCount=2)

    response = await games.update(game_id, organizer, **{field: value})

    assert list_field_errors(response) == [(field, expected_code)]


async def test_total_players_can_drop_to_the_taken_seats(games, organizer, user):
    game_id = await games.create(organizer, players=[user])

    response = await games.update(game_id, organizer, totalPlayers=2)

    assert response.json()["status"] == "full"


async def test_game_stays_editable_in_its_last_minutes(games, organizer, clock):
    game_id = await games.create(organizer)
    clock.move_to(GAME_START - timedelta(minutes=5))

    response = await games.update(game_id, organizer, **GAME_DRAFT | {"notes": "By the fountain"})

    assert response.json()["notes"] == "By the fountain"


@pytest.mark.parametrize("send_request", [GamesApi.update, GamesApi.cancel])
async def test_only_the_organizer_edits_or_cancels(games, organizer, user, send_request):
    game_id = await games.create(organizer, players=[user])

    response = await send_request(games, game_id, user)

    assert get_refusal(response) == (403, "not_organizer")


async def test_cancelled_game_cannot_be_edited(games, organizer):
    game_id = await games.create(organizer)
    await games.cancel(game_id, organizer)

    response = await games.update(game_id, organizer, notes="Back on")

    assert get_refusal(response) == (409, "game_cancelled")


@pytest.mark.parametrize(
    ("fields", "expected_push_count"),
    [
        ({"startAt": format_time(days=3)}, 1),
        ({"lat": 45.77}, 1),
        ({"pitchName": "Clos Jouve", "startAt": format_time(days=3)}, 1),
        ({"notes": "By the fountain", "totalPlayers": 6}, 0),
        (GAME_DRAFT, 0),
    ],
)
async def test_only_a_new_time_or_pitch_sends_a_push(
    games, organizer, user, register_device, list_queued_pushes, fields, expected_push_count
):
    game_id = await games.create(organizer, players=[user])
    await register_device(user)

    await games.update(game_id, organizer, **fields)

    assert len(await list_queued_pushes()) == expected_push_count


@pytest.mark.parametrize(
    ("fields", "expected_reason"), [({}, None), ({"reason": " "}, None), ({"reason": "Storm"}, "Storm")]
)
async def test_cancel_takes_an_optional_reason(games, organizer, fields, expected_reason):
    game_id = await games.create(organizer)

    game = (await games.cancel(game_id, organizer, **fields)).json()

    assert (game["status"], game["cancelReason"]) == ("cancelled", expected_reason)


async def test_cancel_notifies_players_and_waiting_users_but_not_the_organizer(
    games, organizer, user, other_user, register_device, list_queued_pushes
):
    game_id = await games.create(organizer, totalPlayers=2, players=[user], waiting=[other_user])
    await register_device(organizer)
    expected_tokens = {await register_device(user), await register_device(other_user)}

    await games.cancel(game_id, organizer)

    assert {push["token"] for push in await list_queued_pushes()} == expected_tokens


async def test_retried_cancel_notifies_once(games, organizer, user, register_device, list_queued_pushes):
    game_id = await games.create(organizer, players=[user])
    await register_device(user, locale="fr")
    await games.cancel(game_id, organizer, reason="Orage")

    response = await games.cancel(game_id, organizer, reason="Orage")

    [push] = await list_queued_pushes()
    assert response.status_code == 200
    assert (push["title"], push["body"]) == ("Partie annulée", "Place Bellecour, mardi 2 mars à 18:00\nOrage")
