import pytest

from cochonnet.modules.geocoding.world_data import read_world_cities
from tests.support.places import LYON_CELL, build_city

pytestmark = pytest.mark.usefixtures("world_places")

VERMONT_CELL = "drgn"


@pytest.mark.parametrize("query", [{}, {"geohash": LYON_CELL}])
@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("l’hay les roses", "L'Haÿ-les-Roses"),
        ("hay les roses", "L'Haÿ-les-Roses"),
        ("st malo", "Saint-Malo"),
        ("st", "Strasbourg"),
        ("ly", "Lyon"),
        ("marseile", "Marseille"),
        ("marseiille", "Marseille"),
        ("narseille", "Marseille"),
        ("lyno", "Lyon"),
        ("strazbou", "Strasbourg"),
        ("Londres", "London"),
        ("กรุงเทพ", "Bangkok"),
        ("lyon 6", "Lyon 06"),
    ],
)
async def test_search_ranks_the_intended_town_first(search_places, text, expected_name, query):
    results = await search_places(text, **query)

    assert results[0]["name"] == expected_name


@pytest.mark.parametrize(
    ("text", "geohash", "expected_name"),
    [
        ("montpelier", "u0", "Montpellier"),
        ("montpelier", VERMONT_CELL, "Montpelier"),
        ("vienne", LYON_CELL, "Vienne"),
        ("vienne", "u2ed", "Vienna"),
    ],
)
async def test_search_favours_the_area_of_the_map(search_places, text, geohash, expected_name):
    results = await search_places(text, geohash=geohash)

    assert results[0]["name"] == expected_name


async def test_homonyms_carry_their_region_and_country(search_places):
    results = await search_places("paris")

    assert [(result["region"], result["country"], result["timeZone"]) for result in results] == [
        ("Île-de-France", "France", "Europe/Paris"),
        ("Texas", "United States", "America/Chicago"),
    ]


@pytest.mark.parametrize("text", ["Paris, Texas", "paris texas", "Paris, États-Unis", "Paris, US"])
async def test_region_or_country_selects_a_homonym(search_places, text):
    assert [result["countryCode"] for result in await search_places(text)] == ["US"]


async def test_country_is_named_in_the_requested_language(client):
    response = await client.get("/geocode?q=geneve", headers={"Accept-Language": "de,fr-CH;q=0.9,en;q=0.8"})

    assert response.json()["results"][0]["country"] == "Suisse"


async def test_nearby_village_is_found_among_many_names_with_its_prefix(load_cities, search_places):
    distant_towns = [build_city(f"Saba {index}", "BR.23", -29, index, 2_000) for index in range(100)]
    await load_cities([*distant_towns, build_city("Sauzet", "FR.84", 45.8, 4.9, 600)])

    results = await search_places("sa", geohash=LYON_CELL)

    assert (len(results), results[0]["name"]) == (10, "Sauzet")


@pytest.mark.parametrize("text", ["l", "%%", ",,", "zzzzqq", "' OR 1=1 --", "\U0010ffff" * 2])
async def test_search_returns_nothing_for_text_that_names_no_place(search_places, text):
    assert await search_places(text) == []


@pytest.mark.parametrize("text", ["", "ly\x00on", "x" * 201])
async def test_search_returns_422_for_invalid_text(client, text):
    assert (await client.get("/geocode", params={"q": text})).status_code == 422


async def test_bundled_data_has_aliases_in_other_scripts_and_region_names(load_cities, search_places):
    await load_cities([city for city in read_world_cities(15000) if city["countrycode"] == "TH"])

    results = await search_places("กรุงเทพ")

    assert (results[0]["name"], results[0]["region"]) == ("Bangkok", "Bangkok")
