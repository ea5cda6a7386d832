import pytest

from cochonnet.modules.geocoding.csv_reader import PlaceFileError
from tests.support.places import CITIES

LABEAUME = "town,Labeaume,,07120,FR,44.468,4.307,678"
RUOMS = "town,Ruoms,,07120,FR,44.451,4.347,2284"
CAMPSITE = "campsite,Camping du Bontemps,,,FR,45.428,4.928,"


async def test_import_refuses_to_run_before_the_world_is_loaded(import_places):
    with pytest.raises(PlaceFileError, match="load-world"):
        await import_places(LABEAUME)


@pytest.mark.usefixtures("world_places")
class TestImport:
    @pytest.mark.parametrize(
        ("text", "expected_names"),
        [
            ("07120", ["Ruoms", "Labeaume"]),
            ("07120 labeaume", ["Labeaume"]),
            ("Labeaume", ["Labeaume"]),
            ("camping du bontemps", ["Camping du Bontemps"]),
            ("bontemps", ["Camping du Bontemps"]),
        ],
    )
    async def test_imported_places_are_found(self, import_places, search_places, text, expected_names):
        await import_places(LABEAUME, RUOMS, CAMPSITE)

        assert [result["name"] for result in await search_places(text)] == expected_names

    async def test_place_takes_its_locality_and_region_from_the_nearest_town(
        self, import_places, search_places
    ):
        await import_places(CAMPSITE)

        [result] = await search_places("bontemps")

        assert (result["kind"], result["address"], result["region"]) == (
            "campsite",
            "Vienne",
            "Auvergne-Rhône-Alpes",
        )

    @pytest.mark.parametrize(
        "line",
        [
            RUOMS,
            "town,Dunkerque,,59140,FR,51.03,2.34,",
            "town,Annemase,,74100,FR,46.19,6.24,",
            "town,Lyon 6e Arrondissement,,69006,FR,45.775,4.855,",
        ],
    )
    async def test_known_town_is_not_added_again(self, import_places, line):
        assert await import_places(line) == (0, 1)

    async def test_town_with_several_postcodes_is_added_once(self, import_places):
        assert await import_places(LABEAUME, LABEAUME.replace("07120", "07121")) == (1, 0)

    async def test_distant_homonym_is_a_separate_town(self, import_places):
        assert await import_places("town,Ruoms,,29000,FR,48.0,-4.1,") == (1, 0)

    async def test_repeated_import_replaces_the_previous_one(self, import_places, search_places):
        await import_places(LABEAUME, RUOMS)

        await import_places(LABEAUME)

        assert [result["name"] for result in await search_places("07120")] == ["Labeaume"]

    async def test_same_rows_under_another_import_name_add_nothing(self, import_places):
        await import_places(LABEAUME, CAMPSITE)

        assert await import_places(LABEAUME, CAMPSITE, name="copy") == (0, 2)

    async def test_postcodes_survive_a_reload_of_the_world(self, import_places, load_cities, search_places):
        await import_places(RUOMS)

        await load_cities(CITIES)

        assert [result["address"] for result in await search_places("07120")] == ["07120 Ruoms"]
