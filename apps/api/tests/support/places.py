from itertools import count

import pytest

from cochonnet.modules.geocoding.csv_reader import read_place_rows
from cochonnet.modules.geocoding.loading import import_place_rows, load_world_places

LYON_CELL = "u05kq"
CSV_HEADER = "kind,name,locality,postcode,country_code,lat,lng,population"

_geoname_ids = count(1)


def build_city(name, region_code, lat, lng, population, *aliases):
    country_code, admin1_code = region_code.split(".")
    return {
        "geonameid": next(_geoname_ids),
        "name": name,
        "latitude": lat,
        "longitude": lng,
        "countrycode": country_code,
        "admin1code": admin1_code,
        "population": population,
        "alternatenames": list(aliases),
    }


CITIES = [
    build_city("Lyon", "FR.84", 45.749, 4.848, 520_000, "Lyons"),
    build_city("Lyon 06", "FR.84", 45.768, 4.851, 52_000),
    build_city("Lyons", "US.GA", 32.204, -82.322, 4_400, "LYO"),
    build_city("Vienne", "FR.84", 45.525, 4.875, 32_000),
    build_city("Vienna", "AT.09", 48.208, 16.372, 1_690_000, "Vienne", "Wien"),
    build_city("Ruoms", "FR.84", 44.453, 4.341, 2_300),
    build_city("L'Haÿ-les-Roses", "FR.11", 48.779, 2.337, 29_000),
    build_city("Paris", "FR.11", 48.853, 2.349, 2_138_000),
    build_city("Paris", "US.TX", 33.661, -95.556, 24_000),
    build_city("Saint-Malo", "FR.53", 48.647, -2.009, 50_000),
    build_city("Strasbourg", "FR.44", 48.584, 7.746, 274_000),
    build_city("Dunkirk", "FR.32", 51.034, 2.377, 86_000, "Dunkerque"),
    build_city("Marseille", "FR.93", 43.297, 5.381, 877_000),
    build_city("Montpellier", "FR.76", 43.611, 3.876, 248_000),
    build_city("Montpelier", "US.VT", 44.260, -72.575, 8_000),
    build_city("Annemasse", "FR.84", 46.194, 6.238, 36_000),
    build_city("Geneva", "CH.GE", 46.202, 6.146, 201_000, "Genève"),
    build_city("London", "GB.ENG", 51.509, -0.126, 8_960_000, "Londres"),
    build_city("Londres", "AR.02", -27.713, -67.136, 3_000),
    build_city("Garibaldi", "BR.23", -29.256, -51.534, 34_000),
    build_city("Bangkok", "TH.40", 13.754, 100.501, 5_100_000, "กรุงเทพ", "กรุงเทพมหานคร"),
    build_city("Hanoi", "VN.01", 21.025, 105.841, 8_050_000),
]


@pytest.fixture
def load_cities(database):
    async def load(cities):
        async with database.session_factory.begin() as session:
            return await load_world_places(session, cities)

    return load


@pytest.fixture
async def world_places(load_cities):
    await load_cities(CITIES)


@pytest.fixture
def write_place_file(tmp_path):
    def write(*lines, header=CSV_HEADER, encoding="utf-8"):
        path = tmp_path / "places.csv"
        path.write_text("\n".join([header, *lines]), encoding=encoding)
        return path

    return write


@pytest.fixture
def import_places(database, write_place_file):
    async def import_lines(*lines, name="places"):
        async with database.session_factory.begin() as session:
            return await import_place_rows(session, read_place_rows(write_place_file(*lines)), name=name)

    return import_lines


@pytest.fixture
def search_places(client):
    async def search(text, **query):
        response = await client.get("/geocode", params={"q": text, **query})
        return response.raise_for_status().json()["results"]

    return search
