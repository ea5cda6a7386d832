from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.geohash import decode_geohash
from cochonnet.core.time_zones import find_time_zone
from cochonnet.modules.geocoding import repository
from cochonnet.modules.geocoding.countries import get_currency, get_time_zone_country
from cochonnet.modules.geocoding.distance import Located, calculate_distance_km
from cochonnet.modules.geocoding.ip_location import IpRecord, find_ip_record
from cochonnet.modules.geocoding.records import PlaceRecord, Point
from cochonnet.modules.geocoding.schemas import CallerArea, NearbyTown, ReverseGeocodeResponse
from cochonnet.modules.geocoding.town_identity import get_postal_name

_NEARBY_TOWN_COUNT = 20
_MAX_TOWN_DISTANCE_KM = 100


async def find_pitch_town(session: AsyncSession, point: Point) -> PlaceRecord | None:
    """Return the nearest town in the time zone of `point`, which keeps it on the same side of a border."""
    time_zone = find_time_zone(*point)
    towns = await _list_nearby_towns(session, point)
    return next((town for town in towns if find_time_zone(town.lat, town.lng) == time_zone), None)


async def get_pitch_country(session: AsyncSession, *, lat: float, lng: float) -> str | None:
    """Return the ISO 3166 code of the country at the coordinates, or None at sea.

    The nearest town decides, because some time zones span countries: Hanoi is in Asia/Bangkok.
    """
    town = await find_pitch_town(session, Point(lat, lng))
    return town.country_code if town else get_time_zone_country(find_time_zone(lat, lng))


async def describe_cell(session: AsyncSession, geohash: str) -> ReverseGeocodeResponse:
    center = Point(*decode_geohash(geohash))
    country_code = await get_pitch_country(session, lat=center.lat, lng=center.lng)
    return ReverseGeocodeResponse(
        time_zone=find_time_zone(*center),
        country_code=country_code,
        currency=get_currency(country_code),
        towns=[_build_nearby_town(town) for town in await _list_nearby_towns(session, center)],
    )


async def find_caller_area(
    session: AsyncSession, *, database_path: Path | None, ip_address: str, fallback_country_code: str | None
) -> CallerArea | None:
    """Return the area of `ip_address`. Where only a country is known, its largest town stands for it."""
    record = find_ip_record(database_path, ip_address) if database_path else IpRecord(None, None)
    country_code = record.country_code or fallback_country_code
    location: Located | None = record.point
    if location is None and country_code:
        location = await repository.find_largest_town(session, country_code)
    return CallerArea(lat=location.lat, lng=location.lng, country_code=country_code) if location else None


def format_address(place: PlaceRecord) -> str:
    """Return the address as posted, else the postcode and the town."""
    town_name = get_postal_name(place.locality or place.name)
    return place.address or " ".join(filter(None, [place.postcode, town_name]))


async def _list_nearby_towns(session: AsyncSession, point: Point) -> list[PlaceRecord]:
    towns = await repository.list_nearest_towns(session, point, limit=_NEARBY_TOWN_COUNT)
    return [town for town in towns if calculate_distance_km(point, town) <= _MAX_TOWN_DISTANCE_KM]


def _build_nearby_town(town: PlaceRecord) -> NearbyTown:
    return NearbyTown(
        name=get_postal_name(town.name),
        address=format_address(town),
        region=town.region,
        country_code=town.country_code,
        currency=get_currency(town.country_code),
        time_zone=find_time_zone(town.lat, town.lng),
        lat=town.lat,
        lng=town.lng,
    )
