from collections.abc import Callable, Hashable, Iterable

from sqlalchemy.ext.asyncio import AsyncConnection

from cochonnet.core.geohash import decode_geohash
from cochonnet.core.time_zones import find_time_zone
from cochonnet.modules.geocoding.countries import get_country_name
from cochonnet.modules.geocoding.posted_pitches import POSTED_CELL_LENGTH
from cochonnet.modules.geocoding.records import Point
from cochonnet.modules.geocoding.service import format_address
from cochonnet.modules.map_query.cells import parse_cells
from cochonnet.modules.search import repository
from cochonnet.modules.search.name_search import MAX_RESULT_COUNT, NameSearch
from cochonnet.modules.search.resolution import Match, resolve_query
from cochonnet.modules.search.schemas import GeocodeResult, GeocodeResultKind

MAX_PITCH_COUNT = 100


async def search_places(
    connection: AsyncConnection, *, text: str, geohash: str | None, language: str
) -> list[GeocodeResult]:
    matches = await resolve_query(NameSearch(connection, geohash), text)
    # Results that read the same cannot be told apart in a list, so only the best of them stays.
    distinct_matches = _keep_first(
        _keep_first(matches[: 4 * MAX_RESULT_COUNT], _identify_location), _identify_label
    )
    return [_build_result(match, language) for match in distinct_matches[:MAX_RESULT_COUNT]]


async def list_known_pitches(
    connection: AsyncConnection, *, bounds: str, language: str
) -> list[GeocodeResult]:
    cells = parse_cells(bounds)
    latitudes, longitudes = zip(*map(decode_geohash, cells), strict=True)
    middle = Point(sum(latitudes) / len(cells), sum(longitudes) / len(cells))
    pitches = await repository.list_pitches(connection, cells=cells, center=middle, limit=MAX_PITCH_COUNT)
    return [_build_result(match, language) for match in _keep_first(map(Match, pitches), _identify_location)]


def _keep_first(matches: Iterable[Match], identify: Callable[[Match], Hashable]) -> list[Match]:
    matches_by_identity: dict[Hashable, Match] = {}
    for match in matches:
        matches_by_identity.setdefault(identify(match), match)
    return list(matches_by_identity.values())


def _identify_location(match: Match) -> Hashable:
    """Equate an imported pitch and the same pitch as players posted it."""
    return match.place.name, match.place.geohash[:POSTED_CELL_LENGTH], match.address


def _identify_label(match: Match) -> Hashable:
    place = match.place
    return match.address or (place.name, format_address(place)), place.region, place.country_code


def _build_result(match: Match, language: str) -> GeocodeResult:
    place = match.place
    return GeocodeResult(
        kind=GeocodeResultKind.ADDRESS if match.address else GeocodeResultKind(place.kind),
        name=place.name,
        address=match.address or format_address(place),
        region=place.region,
        country=get_country_name(place.country_code, language),
        country_code=place.country_code,
        lat=place.lat,
        lng=place.lng,
        time_zone=find_time_zone(place.lat, place.lng),
        is_approximate=match.address is not None,
    )
