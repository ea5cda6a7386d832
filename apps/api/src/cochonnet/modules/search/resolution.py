"""Interprets a query as a name, a name and where it is, or a street address."""

from typing import NamedTuple

from cochonnet.modules.geocoding.countries import get_country_name
from cochonnet.modules.geocoding.normalization import build_search_key
from cochonnet.modules.geocoding.records import PlaceKind, PlaceRecord
from cochonnet.modules.geocoding.town_identity import get_postal_name
from cochonnet.modules.search.name_search import NameSearch
from cochonnet.modules.search.query_parsing import (
    QueryParts,
    is_street_address,
    list_trailing_splits,
    split_query,
)
from cochonnet.modules.search.ranking import Candidate, is_nearby

_MAX_ADDRESS_COUNT = 3
_MAX_QUALIFIER_COUNT = 4
_WORLD_CITY_POPULATION = 500_000


class Match(NamedTuple):
    """A place or, with `address`, a typed street address in that town."""

    place: PlaceRecord
    address: str | None = None


async def resolve_query(search: NameSearch, text: str) -> list[Match]:
    parts = split_query(text)
    if parts.qualifiers:
        return await _resolve_qualified(search, parts)
    if is_street_address(parts.subject):
        return await _resolve_street(search, parts.subject)
    return await _resolve_name(search, parts.subject)


async def _resolve_name(search: NameSearch, text: str) -> list[Match]:
    """Read `text` as one name; failing that, read its end as where the rest is: "paris texas"."""
    if candidates := await search.find(text):
        return _build_matches(candidates)
    for parts in reversed(list_trailing_splits(text)):
        if matches := _filter_qualified(await search.find_literal(parts.subject), parts.qualifiers):
            return matches
    return await _find_trailing_addresses(search, text)


async def _resolve_street(search: NameSearch, text: str) -> list[Match]:
    """Offer known places of that name, then the street in the town that ends `text` or in the map's town."""
    addresses = await _find_trailing_addresses(search, text)
    return _build_matches(await search.find(text)) + (
        addresses or _build_addresses(text, await search.list_central_towns())
    )


async def _resolve_qualified(search: NameSearch, parts: QueryParts) -> list[Match]:
    candidates = await search.find(parts.subject)
    if matches := _filter_qualified(candidates, parts.qualifiers):
        return matches
    addresses, is_town_certain = await _find_addresses(search, parts)
    if is_street_address(parts.subject):
        # A name can hold a street type: "69470 Cours-la-Ville".
        return (
            addresses
            or _build_matches([candidate for candidate in candidates if candidate.is_exact])
            or _build_addresses(", ".join(parts.segments), await search.list_central_towns())
        )
    # "Toulouse 31500" names one town twice, and "Boulodrome, Ruoms" is the key of a pitch in its locality.
    subject_key = build_search_key(parts.subject)
    towns = [
        Match(town) for town, _ in addresses if build_search_key(get_postal_name(town.name)) == subject_key
    ]
    if matches := towns or _build_matches(await search.find_literal(" ".join(parts.segments))):
        return matches
    return (
        addresses + _build_matches(candidates) if is_town_certain else _build_matches(candidates) + addresses
    )


async def _find_addresses(search: NameSearch, parts: QueryParts) -> tuple[list[Match], bool]:
    """Find the qualifier that names a town; a postcode or an unfinished last one serves when none does."""
    qualifiers = parts.qualifiers[:_MAX_QUALIFIER_COUNT]
    towns_by_name = await search.find_exact_towns(qualifiers)
    for index, qualifier in sorted(enumerate(qualifiers), key=lambda item: item[1].isdigit()):
        if towns := towns_by_name[qualifier]:
            others = qualifiers[:index] + qualifiers[index + 1 :]
            towns = [town for town in towns if any(_is_in(town, other) for other in others)] or towns
            street = ", ".join(parts.segments[: index + 1 + qualifier.isdigit()])
            return _build_addresses(street, towns), is_nearby(towns[0], search.center)
    candidates = await search.find(qualifiers[-1])
    towns = [candidate.place for candidate in candidates if candidate.place.kind == PlaceKind.TOWN]
    return _build_addresses(", ".join(parts.segments[: len(qualifiers)]), towns), False


async def _find_trailing_addresses(search: NameSearch, text: str) -> list[Match]:
    """Without a comma the last word may belong to the street, so its town must be nearby or world-famous."""
    splits = list_trailing_splits(text)
    towns_by_name = await search.find_exact_towns([parts.qualifiers[0] for parts in splits])
    for parts in splits:
        towns = [
            town
            for town in towns_by_name[parts.qualifiers[0]]
            if town.population >= _WORLD_CITY_POPULATION or (search.center and is_nearby(town, search.center))
        ]
        if towns:
            return _build_addresses(parts.subject, towns)
    return []


def _build_addresses(street: str, towns: list[PlaceRecord]) -> list[Match]:
    separator = " " if street.rpartition(", ")[2].isdigit() else ", "
    postal_towns = [town._replace(name=get_postal_name(town.name)) for town in towns[:_MAX_ADDRESS_COUNT]]
    return [Match(town, f"{street}{separator}{town.name}") for town in postal_towns]


def _filter_qualified(candidates: list[Candidate], qualifiers: list[str]) -> list[Match]:
    return _build_matches([candidate for candidate in candidates if _is_in(candidate.place, qualifiers[0])])


def _is_in(place: PlaceRecord, qualifier: str) -> bool:
    """Tell whether `qualifier` starts the postcode, locality, region or country of `place`."""
    countries = [get_country_name(place.country_code, language) for language in ("en", "fr")]
    areas = [place.postcode, place.locality, place.region, place.country_code, *countries]
    key = build_search_key(qualifier)
    return any(build_search_key(area).startswith(key) for area in areas if area)


def _build_matches(candidates: list[Candidate]) -> list[Match]:
    return [Match(candidate.place) for candidate in candidates]
