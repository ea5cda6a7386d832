from datetime import timedelta

import pytest
from sqlalchemy import select

from cochonnet.modules.tournaments.jobs import archive_past_tournaments
from cochonnet.modules.tournaments.models import Tournament
from cochonnet.modules.tournaments.schemas import TournamentPin
from tests.support.games import format_time
from tests.support.seasons import HEADER, build_row, encode_csv
from tests.support.tournaments import encode_image


async def test_pin_has_the_fields_and_values_of_the_detail(tournaments, user):
    detail = await tournaments.get_detail(
        await tournaments.create(user, entryFee="7,50", poster=encode_image())
    )

    (pin,) = await tournaments.list_pins()

    expected = TournamentPin.model_validate(detail)
    assert pin.keys() == expected.model_dump(by_alias=True).keys()
    assert TournamentPin.model_validate(pin) == expected


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({}, {"Approved", "Illustrated", "Later"}),
        ({"approvedOnly": True}, {"Approved"}),
        ({"hasPoster": True}, {"Illustrated"}),
        ({"categories": ["women", "youth"]}, {"Illustrated", "Later"}),
        ({"formats": ["triples"]}, {"Later"}),
        ({"from": format_time(days=6)}, {"Later"}),
        ({"to": format_time(days=6)}, {"Approved", "Illustrated"}),
        ({"bounds": "u09"}, set()),
    ],
)
async def test_map_applies_the_filter(tournaments, user, set_tournament_flags, query, expected_names):
    await set_tournament_flags(await tournaments.create(user, name="Approved"), is_approved=True)
    await tournaments.create(user, name="Illustrated", category="women", poster=encode_image())
    await tournaments.create(
        user, name="Later", category="youth", format="triples", startAt=format_time(days=9)
    )

    pins = await tournaments.list_pins(**query)

    assert {pin["name"] for pin in pins} == expected_names


@pytest.mark.parametrize("flag", ["is_cancelled", "is_hidden"])
async def test_map_omits_a_flagged_tournament(tournaments, user, set_tournament_flags, flag):
    await set_tournament_flags(await tournaments.create(user), **{flag: True})

    assert await tournaments.list_pins() == []


async def test_started_tournament_leaves_the_map_and_keeps_its_detail(tournaments, user, clock):
    tournament_id = await tournaments.create(user)

    clock.shift(timedelta(days=5, seconds=1))

    assert await tournaments.list_pins() == []
    assert (await tournaments.get_detail(tournament_id))["status"] == "past"


async def test_hidden_tournament_has_no_detail(client, tournaments, user, set_tournament_flags):
    tournament_id = await tournaments.create(user)

    await set_tournament_flags(tournament_id, is_hidden=True)

    assert (await client.get(f"/tournaments/{tournament_id}", headers=user.headers)).status_code == 404


async def test_map_clusters_more_than_300_tournaments(create_client, seasons):
    await seasons.post(encode_csv([HEADER, *(build_row(Concours=f"Open {index}") for index in range(301))]))
    uncached_client = await create_client()

    result = (await uncached_client.get("/tournaments", params={"bounds": "u05"})).json()

    assert result["tournaments"] == []
    assert [(cluster["geohash"], cluster["itemCount"]) for cluster in result["clusters"]] == [("u05k", 301)]


async def test_archive_job_flags_only_started_tournaments(tournaments, user, clock, db_session):
    started_id = await tournaments.create(user)
    await tournaments.create(user, startAt=format_time(days=9))
    clock.shift(timedelta(days=6))

    await archive_past_tournaments(db_session)

    assert list(await db_session.scalars(select(Tournament.id).where(Tournament.is_archived))) == [started_id]
