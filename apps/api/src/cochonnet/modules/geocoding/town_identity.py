"""Decides when two data sets describe the same town."""

import re
from collections import defaultdict

from cochonnet.modules.geocoding.distance import calculate_distance_km
from cochonnet.modules.geocoding.normalization import build_search_key, split_words
from cochonnet.modules.geocoding.records import PlaceRecord

# Data sets locate a town at its centre or at the centroid of its territory, which can be this far apart.
_SAME_TOWN_DISTANCE_KM = 20

_DISTRICT_NUMBER = re.compile(r"0?(\d{1,2})(?:e|er|eme)?")


def build_district_name(name: str) -> str | None:
    """Return "lyon 6" for both "Lyon 06" and "Lyon 6e Arrondissement", and None for an unnumbered name."""
    words = split_words(name)
    number = _DISTRICT_NUMBER.fullmatch(words[1]) if len(words) > 1 else None
    return f"{words[0]} {number[1]}" if number else None


def build_identity_key(name: str) -> str:
    return build_search_key(build_district_name(name) or name)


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
