"""Decides when two data sets describe the same town."""

import re
from collections import defaultdict
from difflib import get_close_matches

from cochonnet.modules.geocoding.distance import calculate_distance_km
from cochonnet.modules.geocoding.normalization import build_search_key
from cochonnet.modules.geocoding.records import PlaceRecord

# Data sets locate a town at its centre or at the centroid of its territory, which can be this far apart.
_SAME_TOWN_DISTANCE_KM = 20
_MIN_NAME_SIMILARITY = 0.9

_NUMBERED_DISTRICT = re.compile(r"(Paris|Lyon|Marseille) 0?(\d{1,2})", re.IGNORECASE)


def build_district_name(name: str) -> str | None:
    """Return "Lyon 6" for both "Lyon 06" and "Lyon 6e Arrondissement", and None for any other name."""
    district = _NUMBERED_DISTRICT.match(name)
    return f"{district[1]} {district[2]}" if district else None


def get_postal_name(name: str) -> str:
    """Return the town as an address names it: a numbered district goes by its city."""
    district = _NUMBERED_DISTRICT.match(name)
    return district[1] if district else name


def build_identity_key(name: str) -> str:
    return build_search_key(build_district_name(name) or name)


def list_respellings(
    towns: list[PlaceRecord], nearest_towns: dict[int, PlaceRecord]
) -> list[tuple[str, PlaceRecord]]:
    """Pair the key of each town with its nearest known town where only the spelling differs."""
    pairs = [
        (build_identity_key(town.name), nearest_towns[town.id]) for town in towns if town.id in nearest_towns
    ]
    return [
        (key, nearest_town)
        for key, nearest_town in pairs
        if get_close_matches(key, [build_identity_key(nearest_town.name)], cutoff=_MIN_NAME_SIMILARITY)
    ]


def match_towns(
    towns: list[PlaceRecord], known_towns: list[tuple[str, PlaceRecord]]
) -> dict[int, PlaceRecord]:
    """Return, by id, the known town that each of `towns` duplicates. `known_towns` are (key, town) pairs.

    Pairing is one to one, by name before alias and then by distance, so that close homonyms stay distinct.
    """
    known_by_key = defaultdict(list)
    for key, known_town in known_towns:
        known_by_key[key].append(known_town)

    pairs = []
    for town in towns:
        key = build_identity_key(town.name)
        for known_town in known_by_key[key]:
            distance_km = calculate_distance_km(town, known_town)
            if distance_km <= _SAME_TOWN_DISTANCE_KM:
                pairs.append((build_identity_key(known_town.name) != key, distance_km, town.id, known_town))

    matches: dict[int, PlaceRecord] = {}
    matched_ids = set()
    for *_, town_id, known_town in sorted(pairs):
        if town_id not in matches and known_town.id not in matched_ids:
            matches[town_id] = known_town
            matched_ids.add(known_town.id)
    return matches
