from datetime import timedelta

import pytest
from sqlalchemy import select

from cochonnet.modules.geocoding.models import Place
from cochonnet.modules.search.jobs import sync_posted_pitches

pytestmark = pytest.mark.usefixtures("world_places")


@pytest.fixture
def list_pitch_names(client):
    async def list_names(bounds):
        response = await client.get("/geocode/pitches", params={"bounds": bounds})
        return [pitch["name"] for pitch in response.raise_for_status().json()["pitches"]]

    return list_names


@pytest.mark.parametrize("text", ["place bel", "bellecour", "belecour", "Place Bellecour, Lyon"])
async def test_pitch_of_an_upcoming_game_is_found(games, user, search_places, text):
    await games.create(user)

    [result] = await search_places(text)

    assert (result["kind"], result["name"], result["address"]) == ("pitch", "Place Bellecour", "69002 Lyon")


async def test_pitch_of_an_upcoming_tournament_is_found(tournaments, user, search_places):
    await tournaments.create(user)

    assert [result["name"] for result in await search_places("bellecour")] == ["Boulodrome Bellecour"]


async def test_pitch_of_several_games_is_one_result(games, user, search_places):
    await games.create(user)
    await games.create(user, address="Lyon 2e")

    assert len(await search_places("bellecour")) == 1


async def test_pitch_of_a_cancelled_game_is_not_found(games, user, search_places):
    await games.cancel(await games.create(user), user)

    assert await search_places("bellecour") == []


async def test_pitch_of_a_hidden_game_is_not_found(games, user, hide_game, search_places):
    await hide_game(await games.create(user))

    assert await search_places("bellecour") == []


async def test_pitch_of_a_past_game_is_not_found(games, user, clock, search_places):
    await games.create(user)

    clock.shift(timedelta(days=2))

    assert await search_places("bellecour") == []


async def test_sync_indexes_the_pitches_of_games_inserted_in_bulk(
    insert_games, user, db_session, search_places
):
    await insert_games(user, 2)

    await sync_posted_pitches(db_session)

    assert [result["name"] for result in await search_places("bellecour")] == ["Place Bellecour"]


async def test_sync_deletes_only_the_pitches_that_no_upcoming_game_uses(games, user, db_session):
    await games.create(user)
    await games.cancel(await games.create(user, pitchName="Clos Jouve"), user)

    await sync_posted_pitches(db_session)

    assert list(await db_session.scalars(select(Place.name).where(Place.kind == "pitch"))) == [
        "Place Bellecour"
    ]


async def test_known_pitches_are_the_imported_and_posted_ones_in_the_cells(
    games, user, import_places, list_pitch_names
):
    await games.create(user)
    await import_places(
        "pitch,Clos Jouve,Lyon,,FR,45.7745,4.8225,",
        "pitch,Place Bellecour,Lyon,,FR,45.7573,4.8318,",
        "pitch,Boulodrome,Ruoms,,FR,44.45,4.34,",
        "campsite,Camping de Lyon,Lyon,,FR,45.76,4.83,",
    )

    assert sorted(await list_pitch_names("u05k,u05km")) == ["Clos Jouve", "Place Bellecour"]


@pytest.mark.parametrize("bounds", ["u05", "u05kq1", "u05k,", ",".join(["u05k"] * 33)])
async def test_known_pitches_returns_422_for_invalid_bounds(client, bounds):
    assert (await client.get("/geocode/pitches", params={"bounds": bounds})).status_code == 422
