import pytest

from cochonnet.modules.geocoding.service import get_pitch_country
from tests.support.places import LYON_CELL


async def test_reverse_lists_the_nearby_towns_nearest_first(client, world_places):
    response = await client.get("/geocode/reverse", params={"geohash": LYON_CELL})

    assert [town["lat"] for town in response.json()["towns"]] == [45.768, 45.749, 45.525]


async def test_reverse_names_a_numbered_district_after_its_city(client, world_places):
    response = await client.get("/geocode/reverse", params={"geohash": LYON_CELL})

    assert response.json()["towns"][0].items() >= {"name": "Lyon", "address": "Lyon", "lat": 45.768}.items()


@pytest.mark.parametrize(
    ("geohash", "expected_facts"),
    [
        (LYON_CELL, ("Europe/Paris", "FR", "EUR")),
        ("w4rqn", ("Asia/Bangkok", "TH", "THB")),
        ("f25dv", ("America/Toronto", "CA", "CAD")),
        ("e", ("Etc/GMT+1", None, "EUR")),
    ],
)
async def test_reverse_gives_time_zone_country_and_currency(client, world_places, geohash, expected_facts):
    cell = (await client.get("/geocode/reverse", params={"geohash": geohash})).json()

    assert (cell["timeZone"], cell["countryCode"], cell["currency"]) == expected_facts


@pytest.mark.parametrize("path", ["/geocode/reverse?geohash=u05kq1", "/geocode?q=lyon&geohash=u05kq1"])
async def test_geohash_over_five_characters_is_refused(client, path):
    assert (await client.get(path)).status_code == 422


@pytest.mark.parametrize(
    ("lat", "lng", "expected_country"),
    [
        pytest.param(46.2, 6.196, "CH", id="Swiss side, nearer to a French town"),
        pytest.param(21.03, 105.85, "VN", id="Vietnam, in the time zone of Bangkok"),
    ],
)
async def test_pitch_country_respects_borders(db_session, world_places, lat, lng, expected_country):
    assert await get_pitch_country(db_session, lat=lat, lng=lng) == expected_country
