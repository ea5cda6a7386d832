import asyncio

import pytest

from tests.support.tournaments import encode_image

HEADERS = {"Idempotency-Key": "first"}


async def test_concurrent_retries_with_one_idempotency_key_announce_once(tournaments, user):
    first, second = await asyncio.gather(
        tournaments.post(user, headers=HEADERS), tournaments.post(user, headers=HEADERS)
    )

    assert first.json()["id"] == second.json()["id"]
    assert len(await tournaments.list_pins()) == 1


async def test_idempotency_keys_are_scoped_to_the_announcer(tournaments, user, other_user):
    await tournaments.create(user, headers=HEADERS)

    await tournaments.create(other_user, headers=HEADERS)

    assert len(await tournaments.list_pins()) == 2


async def test_identical_retry_changes_nothing(tournaments, user):
    first_response = await tournaments.post(user, headers=HEADERS, poster=encode_image())

    response = await tournaments.post(user, headers=HEADERS, poster=encode_image())

    assert response.json() == first_response.json()


async def test_edited_retry_updates_the_tournament(tournaments, user):
    tournament_id = await tournaments.create(user, headers=HEADERS, description="Buvette")

    response = await tournaments.post(user, headers=HEADERS, entryFee="7,50")

    assert response.json().items() >= {"id": tournament_id, "entryFee": 7.5, "description": ""}.items()


@pytest.mark.parametrize(
    ("first_poster", "poster"), [(None, encode_image()), (encode_image(), None)], ids=["added", "removed"]
)
async def test_edited_retry_applies_the_poster(tournaments, user, first_poster, poster):
    await tournaments.post(user, headers=HEADERS, poster=first_poster)

    response = await tournaments.post(user, headers=HEADERS, poster=poster)

    assert bool(response.json()["posterUrl"]) == bool(poster)
