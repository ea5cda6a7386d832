import pytest

from tests.support.seasons import HEADER, build_row, encode_csv
from tests.support.tournaments import TournamentsApi


@pytest.fixture
async def tournament_id(tournaments, organizer):
    return await tournaments.create(organizer)


@pytest.fixture
async def receive_event(listen_to_events, tournament_id):
    return await listen_to_events()


async def test_announce_publishes_the_tournament(tournaments, organizer, receive_event):
    announced_id = await tournaments.create(organizer)

    assert await receive_event() == {"type": "tournament", "id": announced_id, "cells": ["u05km"]}


async def test_cancel_publishes_the_tournament(tournaments, tournament_id, organizer, receive_event):
    await tournaments.cancel(tournament_id, organizer)

    assert await receive_event() == {"type": "tournament", "id": tournament_id, "cells": ["u05km"]}


async def test_moved_tournament_names_both_cells(tournaments, tournament_id, organizer, receive_event):
    await tournaments.update(tournament_id, organizer, lat=48.8451, lng=2.3528)

    assert (await receive_event())["cells"] == ["u05km", "u09tv"]


@pytest.mark.parametrize("send_request", [TournamentsApi.follow, TournamentsApi.unfollow])
async def test_follower_change_names_no_cell(tournaments, tournament_id, user, receive_event, send_request):
    await send_request(tournaments, tournament_id, user)

    assert await receive_event() == {"type": "tournament", "id": tournament_id, "cells": []}


async def test_edit_with_the_same_values_publishes_nothing(
    tournaments, tournament_id, organizer, receive_event
):
    await tournaments.update(tournament_id, organizer, name="Open de Lyon")
    later_id = await tournaments.create(organizer)

    assert (await receive_event())["id"] == later_id


async def test_deleting_the_announcer_publishes_the_tournament(
    client, tournament_id, organizer, receive_event
):
    await client.delete("/me", headers=organizer.headers)

    assert await receive_event() == {"type": "tournament", "id": tournament_id, "cells": ["u05km"]}


async def test_season_import_publishes_each_tournament(seasons, tournaments, tournament_id, receive_event):
    await seasons.post(encode_csv([HEADER, build_row(), build_row(Date="26/06/2027")]))

    published_ids = {(await receive_event())["id"], (await receive_event())["id"]}

    assert published_ids == {pin["id"] for pin in await tournaments.list_pins()} - {tournament_id}
