from datetime import timedelta

import pytest
from icalendar import Calendar

from tests.support.games import GAME_START, format_time


@pytest.fixture
def export_event(client):
    async def export(item_path):
        response = (await client.get(f"{item_path}/calendar.ics")).raise_for_status()
        [event] = Calendar.from_ical(response.content).walk("VEVENT")
        return event

    return export


async def test_export_is_a_calendar_download(client, games, organizer):
    response = await client.get(f"/games/{await games.create(organizer)}/calendar.ics")

    assert response.headers["content-type"] == "text/calendar; charset=utf-8"
    assert response.headers["content-disposition"] == 'attachment; filename="cochonnet.ics"'


async def test_game_event_says_what_when_and_where(games, organizer, export_event):
    game_id = await games.create(organizer)

    event = await export_event(f"/games/{game_id}")

    assert (event["summary"], event["location"]) == (
        "Pétanque · Place Bellecour",
        "Place Bellecour, 69002 Lyon",
    )
    assert (event.start, event.end) == (GAME_START, GAME_START + timedelta(hours=2))
    assert (event["status"], event["url"]) == ("CONFIRMED", f"https://cochonnet.example/game/{game_id}")


async def test_each_game_has_its_own_uid(games, organizer, export_event):
    first_event = await export_event(f"/games/{await games.create(organizer)}")

    second_event = await export_event(f"/games/{await games.create(organizer)}")

    assert first_event["uid"] != second_event["uid"]


async def test_sequence_counts_edits_and_cancellation_but_not_joins(games, organizer, user, export_event):
    game_id = await games.create(organizer)
    original = await export_event(f"/games/{game_id}")
    await games.join(game_id, user)
    await games.update(game_id, organizer, startAt=format_time(days=3))
    await games.cancel(game_id, organizer)

    event = await export_event(f"/games/{game_id}")

    assert (event["uid"], event["status"], event["sequence"]) == (original["uid"], "CANCELLED", 2)


async def test_notes_stay_text(games, organizer, export_event):
    notes = "a;b,c\nEND:VEVENT\nBEGIN:VEVENT"
    game_id = await games.create(organizer, notes=notes)

    event = await export_event(f"/games/{game_id}")

    assert event["description"] == f"{notes}\n\nhttps://cochonnet.example/game/{game_id}"


async def test_cancelled_tournament_exports_a_cancelled_event(tournaments, organizer, export_event):
    tournament_id = await tournaments.create(organizer)
    await tournaments.cancel(tournament_id, organizer)

    event = await export_event(f"/tournaments/{tournament_id}")

    assert (event["summary"], event["status"], event["sequence"]) == ("Open de Lyon", "CANCELLED", 1)


@pytest.mark.parametrize("collection", ["games", "tournaments"])
async def test_export_returns_404_for_an_unknown_item(client, collection):
    response = await client.get(f"/{collection}/unknown/calendar.ics")

    assert response.status_code == 404
