"""Plain rows of the place tables. Loads handle a million of them, so they are tuples, not ORM objects."""

from collections.abc import Iterable
from enum import StrEnum
from hashlib import blake2b
from typing import NamedTuple

from cochonnet.modules.geocoding.normalization import build_inner_word_keys, build_search_key

WORLD_SOURCE = "geonames"
POSTED_SOURCE = "posted"
KEY_CELL_LENGTH = 3
_FIRST_DERIVED_ID = 1 << 56


class PlaceKind(StrEnum):
    TOWN = "town"
    PITCH = "pitch"
    CAMPSITE = "campsite"


class KeyKind(StrEnum):
    NAME = "name"
    ALIAS = "alias"
    INNER_WORD = "inner_word"
    POSTCODE = "postcode"


class Point(NamedTuple):
    lat: float
    lng: float


class PlaceRecord(NamedTuple):
    id: int
    source: str
    kind: str
    name: str
    lat: float
    lng: float
    geohash: str
    country_code: str | None
    region: str | None = None
    population: int = 0
    locality: str | None = None
    postcode: str | None = None
    address: str | None = None


class KeyRecord(NamedTuple):
    key: str
    place_id: int
    source: str
    kind: str
    population: int
    cell: str
    lat: float
    lng: float


def derive_place_id(*, kind: PlaceKind, name: str, location: str) -> int:
    """Return an id that is stable across loads and above every GeoNames id."""
    digest = blake2b(f"{kind}|{name}|{location}".encode(), digest_size=7).digest()
    return _FIRST_DERIVED_ID + int.from_bytes(digest)


def build_key_records(
    place: PlaceRecord, *, aliases: Iterable[str] = (), postcodes: Iterable[str] = ()
) -> list[KeyRecord]:
    """Return the search keys of `place`. A key that arises twice keeps its strongest kind."""
    if place.locality:
        aliases = [*aliases, f"{place.name} {place.locality}"]
    kinds = dict.fromkeys(map(build_search_key, aliases), KeyKind.ALIAS)
    kinds |= dict.fromkeys(build_inner_word_keys(place.name), KeyKind.INNER_WORD)
    kinds |= dict.fromkeys(map(build_search_key, postcodes), KeyKind.POSTCODE)
    kinds[build_search_key(place.name)] = KeyKind.NAME
    cell = place.geohash[:KEY_CELL_LENGTH]
    return [
        KeyRecord(key, place.id, place.source, kind, place.population, cell, place.lat, place.lng)
        for key, kind in kinds.items()
        if key
    ]
