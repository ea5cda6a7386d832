import pytest

from tests.support.places import LYON_CELL

pytestmark = pytest.mark.usefixtures("world_places")


async def test_street_address_resolves_to_its_town_with_an_approximate_pin(search_places):
    assert await search_places("12 rue Garibaldi, Lyon") == [
        {
            "kind": "address",
            "name": "Lyon",
            "address": "12 rue Garibaldi, Lyon",
            "region": "Auvergne-Rhône-Alpes",
            "country": "France",
            "countryCode": "FR",
            "lat": 45.749,
            "lng": 4.848,
            "timeZone": "Europe/Paris",
            "isApproximate": True,
        }
    ]


@pytest.mark.parametrize(
    ("text", "expected_address"),
    [
        ("12 rue Garibaldi lyon", "12 rue Garibaldi, Lyon"),
        ("12 rue Garibaldi, Lyo", "12 rue Garibaldi, Lyon"),
        ("12, rue Garibaldi, 69006 Lyon, France", "12, rue Garibaldi, 69006 Lyon"),
        ("3 quai du Port, marseile", "3 quai du Port, Marseille"),
        ("8 rue de Paris st malo", "8 rue de Paris, Saint-Malo"),
        ("10905 boulevard Saint-Laurent, London", "10905 boulevard Saint-Laurent, London"),
        ("3819, avenue Calixa-Lavallée, London", "3819, avenue Calixa-Lavallée, London"),
        ("3819 avenue Calixa, London (Ontario) N6A 3K7", "3819 avenue Calixa, London"),
        ("221B Baker Street, London", "221B Baker Street, London"),
        ("Stade, 5 rue Garibaldi, Vienne", "Stade, 5 rue Garibaldi, Vienne"),
        ("stade municipal vienne", "stade municipal, Vienne"),
    ],
)
async def test_address_keeps_the_typed_street(search_places, text, expected_address):
    results = await search_places(text, geohash=LYON_CELL)

    assert results[0]["address"] == expected_address


@pytest.mark.parametrize("text", ["12 rue Garibaldi", "rue Giuseppe Garibaldi", "12 rue de Paris"])
async def test_street_without_a_town_is_in_the_town_of_the_map(search_places, text):
    results = await search_places(text, geohash=LYON_CELL)

    assert [result["address"] for result in results] == [f"{text}, Lyon"]


async def test_street_in_a_numbered_district_is_named_after_its_city(search_places):
    [result] = await search_places("12 rue Garibaldi", geohash=LYON_CELL)

    assert result["name"] == "Lyon"


async def test_street_without_a_town_or_a_map_has_no_result(search_places):
    assert await search_places("12 rue Giuseppe Garibaldi") == []


async def test_postcode_alone_locates_a_street(import_places, search_places):
    await import_places("town,Ruoms,,07120,FR,44.451,4.347,")

    results = await search_places("4 route de Vallon 07120")

    assert results[0]["address"] == "4 route de Vallon, 07120 Ruoms"


@pytest.mark.parametrize("text", ["Marseille 13002", "13002 marseille"])
async def test_town_with_one_of_its_postcodes_is_not_an_address(import_places, search_places, text):
    await import_places("town,Marseille,,13001,FR,43.3,5.38,", "town,Marseille,,13002,FR,43.3,5.38,")

    assert [(result["kind"], result["name"]) for result in await search_places(text)] == [
        ("town", "Marseille")
    ]


async def test_town_selects_one_of_many_pitches_with_the_same_name(import_places, search_places):
    other_pitches = [f"pitch,Boulodrome,Village {index},,FR,45.{index},4.8," for index in range(10, 99)]
    await import_places(*other_pitches, "pitch,Boulodrome,Saint-Malo,,FR,48.65,-2.0,")

    results = await search_places("Boulodrome, St Malo", geohash=LYON_CELL)

    assert [(result["kind"], result["address"]) for result in results] == [("pitch", "Saint-Malo")]


async def test_town_whose_name_holds_a_street_type_is_not_an_address(import_places, search_places):
    await import_places("town,Cours-la-Ville,,,FR,46.1,4.32,")

    results = await search_places("69470 Cours-la-Ville", geohash=LYON_CELL)

    assert [(result["kind"], result["name"]) for result in results] == [("town", "Cours-la-Ville")]
