import pytest

from tests.support.games import format_time
from tests.support.responses import list_field_errors


async def test_post_counts_the_organizer_as_a_player(games, organizer):
    response = await games.post(organizer)

    assert response.status_code == 201
    assert response.json() == {
        "id": response.json()["id"],
        "pitchName": "Place Bellecour",
        "address": "69002 Lyon",
        "lat": 45.7573,
        "lng": 4.8318,
        "geohash": "u05kmcy7t",
        "startAt": "2027-03-02T17:00:00Z",
        "timeZone": "Europe/Paris",
        "format": "doubles",
        "notes": "Bring your boules",
        "status": "open",
        "cancelReason": None,
        "totalPlayers": 4,
        "takenSeats": 1,
        "freeSeats": 3,
        "organizerId": str(organizer.id),
        "playerIds": [str(organizer.id)],
        "players": [{"id": str(organizer.id), "displayName": "César", "guestCount": 0}],
        "waitlistCount": 0,
        "role": "organizing",
        "waitlistPosition": None,
        "revision": 0,
        "createdAt": "2027-03-01T09:00:00Z",
        "updatedAt": "2027-03-01T09:00:00Z",
    }


async def test_post_derives_the_time_zone_from_the_pitch(games, organizer):
    response = await games.post(organizer, lat=13.7314, lng=100.5414, startAt="2027-06-12T18:00:00+07:00")

    assert (response.json()["startAt"], response.json()["timeZone"]) == (
        "2027-06-12T11:00:00Z",
        "Asia/Bangkok",
    )


@pytest.mark.parametrize("start_at", [format_time(minutes=15), "2028-03-01T09:00:00Z"])
async def test_post_accepts_the_limits_of_the_start_window(games, organizer, start_at):
    response = await games.post(organizer, startAt=start_at)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("startAt", format_time(minutes=14, seconds=59), "start_too_soon"),
        ("startAt", "2028-03-01T09:00:01Z", "start_too_far"),
        ("startAt", "2027-03-02T18:00:00", "invalid"),
        ("startAt", "9999-12-31T23:59:59-12:00", "invalid"),
        ("pitchName", "  ", "too_short"),
        ("pitchName", "x" * 61, "too_long"),
        ("pitchName", "Place\x00", "invalid_characters"),
        ("notes", "x" * 301, "too_long"),
        ("lat", 90.1, "too_large"),
        ("lng", "NaN", "invalid"),
        ("format", "quadruples", "invalid"),
        ("totalPlayers", 1, "too_small"),
        ("totalPlayers", 25, "too_large"),
        ("guestCount", 4, "too_many_guests"),
        ("weekCount", 13, "too_large"),
    ],
)
async def test_post_returns_422_naming_the_invalid_field(games, organizer, field, value, expected_code):
    response = await games.post(organizer, **{field: value})

    assert response.status_code == 422
    assert list_field_errors(response) == [(field, expected_code)]


async def test_weekly_games_keep_their_local_time_across_daylight_saving(games, organizer, list_agenda_items):
    await games.post(organizer, startAt="2027-03-23T14:00:00+01:00", weekCount=2)

    items = await list_agenda_items(organizer)

    assert [item["game"]["startAt"] for item in items] == [
        "2027-03-23T13:00:00+00:00",
        "2027-03-30T12:00:00+00:00",
    ]


async def test_weekly_games_are_independent(games, organizer, list_agenda_items):
    first_id = await games.create(organizer, weekCount=3)

    await games.cancel(first_id, organizer)

    assert [item["game"]["status"] for item in await list_agenda_items(organizer)] == [
        "cancelled",
        "open",
        "open",
    ]


async def test_weekly_games_must_all_start_within_a_year(games, organizer):
    response = await games.post(organizer, startAt=format_time(days=360), weekCount=2)

    assert list_field_errors(response) == [("weekCount", "start_too_far")]
