import asyncio
from datetime import timedelta

import pytest

from tests.support.games import GAME_START, format_time
from tests.support.responses import get_refusal, list_field_errors

HEADERS = {"Idempotency-Key": "key-1"}


async def test_concurrent_retries_with_one_idempotency_key_post_once(games, organizer, list_agenda_items):
    retries = [games.post(organizer, headers=HEADERS, weekCount=2) for _ in range(5)]

    responses = await asyncio.gather(*retries)

    assert len({response.json()["id"] for response in responses}) == 1
    assert len(await list_agenda_items(organizer)) == 2


async def test_idempotency_keys_are_scoped_to_the_user(games, user, other_user):
    await games.post(user, headers=HEADERS)

    response = await games.post(other_user, headers=HEADERS)

    assert response.json()["organizerId"] == str(other_user.id)


async def test_identical_retry_changes_nothing(games, organizer, clock):
    first_response = await games.post(organizer, headers=HEADERS)
    clock.move_to(GAME_START - timedelta(minutes=5))

    response = await games.post(organizer, headers=HEADERS)

    assert response.json() == first_response.json()


async def test_edited_retry_updates_the_game(games, organizer):
    game_id = await games.create(organizer, headers=HEADERS, guestCount=3)

    response = await games.post(organizer, headers=HEADERS, notes="", totalPlayers=2, guestCount=0)

    assert response.json().items() >= {"id": game_id, "notes": "", "totalPlayers": 2, "takenSeats": 1}.items()


async def test_edited_retry_moves_every_weekly_game(games, organizer, list_agenda_items):
    await games.post(organizer, headers=HEADERS, weekCount=2)

    await games.post(organizer, headers=HEADERS, weekCount=2, startAt=format_time(days=3))

    starts = [item["game"]["startAt"] for item in await list_agenda_items(organizer)]
    assert starts == [format_time(days=3), format_time(days=10)]


@pytest.mark.parametrize(
    ("week_count", "expected_statuses"), [(1, ["open", "cancelled"]), (3, ["open", "open", "open"])]
)
async def test_edited_retry_applies_the_week_count(
    games, organizer, list_agenda_items, week_count, expected_statuses
):
    await games.post(organizer, headers=HEADERS, weekCount=2)

    await games.post(organizer, headers=HEADERS, weekCount=week_count)

    assert [item["game"]["status"] for item in await list_agenda_items(organizer)] == expected_statuses


async def test_edited_retry_keeps_the_seats_of_players_who_joined_meanwhile(games, organizer, user):
    await games.create(organizer, headers=HEADERS, players=[user])

    response = await games.post(organizer, headers=HEADERS, guestCount=3)

    assert list_field_errors(response) == [("totalPlayers", "below_taken_seats")]


async def test_retry_for_a_cancelled_game_is_refused(games, organizer):
    await games.cancel(await games.create(organizer, headers=HEADERS), organizer)

    response = await games.post(organizer, headers=HEADERS)

    assert get_refusal(response) == (409, "game_cancelled")
