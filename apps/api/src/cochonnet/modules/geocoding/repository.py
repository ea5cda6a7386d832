"""Reads of the place tables."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import BigInteger, Double, Row, Select, Text, any_, bindparam, func, literal, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from cochonnet.modules.geocoding.distance import calculate_distance_km
from cochonnet.modules.geocoding.models import IS_TOWN, Place, PlaceKey
from cochonnet.modules.geocoding.records import KeyKind, PlaceRecord, Point

PLACE_COLUMNS = [Place.__table__.c[field] for field in PlaceRecord._fields]

_NEIGHBOUR_COUNT = 10
_MAX_HOMONYM_COUNT = 200


def _select_towns_by_distance(lat: object, lng: object) -> Select[*tuple[Any, ...]]:
    """Order by distance in degrees, which the GiST index answers and which is close enough at this range."""
    distance = func.point(Place.lng, Place.lat).op("<->")(func.point(lng, lat))
    return select(*PLACE_COLUMNS).where(IS_TOWN).order_by(distance)


def _select_towns_by_keys() -> Select[*tuple[Any, ...]]:
    sought = func.unnest(bindparam("keys", type_=ARRAY(Text))).table_valued("key").render_derived()
    homonyms = (
        select(PlaceKey.key, PlaceKey.place_id)
        .where(PlaceKey.key == sought.c.key, PlaceKey.kind != KeyKind.INNER_WORD)
        .order_by(PlaceKey.population.desc())
        .limit(_MAX_HOMONYM_COUNT)
        .lateral()
    )
    return (
        select(*PLACE_COLUMNS, homonyms.c.key)
        .select_from(sought.join(homonyms, true()).join(Place, Place.id == homonyms.c.place_id))
        .where(IS_TOWN)
    )


# Built once, because posts and searches run them.
_NEAREST_TOWNS = _select_towns_by_distance(
    bindparam("lat", type_=Double), bindparam("lng", type_=Double)
).limit(bindparam("limit"))
_TOWNS_BY_KEYS = _select_towns_by_keys()


def to_place_record(row: Row[*tuple[Any, ...]]) -> PlaceRecord:
    """Convert a row that starts with PLACE_COLUMNS."""
    return PlaceRecord._make(row[: len(PLACE_COLUMNS)])


async def count_places(session: AsyncSession, source: str) -> int:
    return (await session.scalars(select(func.count()).where(Place.source == source))).one()


async def list_existing_ids(session: AsyncSession, place_ids: list[int]) -> set[int]:
    statement = select(Place.id).where(Place.id == any_(literal(place_ids, ARRAY(BigInteger))))
    return set(await session.scalars(statement))


async def list_nearest_towns(
    session: AsyncSession | AsyncConnection, point: Point, *, limit: int
) -> list[PlaceRecord]:
    rows = await session.execute(_NEAREST_TOWNS, {**point._asdict(), "limit": limit})
    return sorted(map(to_place_record, rows), key=lambda town: calculate_distance_km(point, town))


async def map_nearest_towns(session: AsyncSession, places: Sequence[PlaceRecord]) -> dict[int, PlaceRecord]:
    """Return, by id, the nearest town in the country of each of `places`."""
    origins = (
        func.unnest(
            literal([place.id for place in places], ARRAY(BigInteger)),
            literal([place.lat for place in places], ARRAY(Double)),
            literal([place.lng for place in places], ARRAY(Double)),
            literal([place.country_code for place in places], ARRAY(Text)),
        )
        .table_valued("id", "lat", "lng", "country_code")
        .render_derived()
    )
    # Filtering by country inside the index scan would walk the world for a place with a wrong country code.
    neighbours = (
        _select_towns_by_distance(origins.c.lat, origins.c.lng)
        .limit(_NEIGHBOUR_COUNT)
        .correlate(origins)
        .lateral()
    )
    town = select(neighbours).where(neighbours.c.country_code == origins.c.country_code).limit(1).lateral()
    rows = await session.execute(select(town, origins.c.id).select_from(origins.join(town, true())))
    return {row[-1]: to_place_record(row) for row in rows}


async def list_towns_by_keys(
    session: AsyncSession | AsyncConnection, keys: list[str]
) -> list[tuple[str, PlaceRecord]]:
    """Return each pair of a key and a town whose name, alias or postcode has exactly that key."""
    rows = await session.execute(_TOWNS_BY_KEYS, {"keys": keys})
    return [(row.key, to_place_record(row)) for row in rows]


async def find_largest_town(session: AsyncSession, country_code: str) -> PlaceRecord | None:
    statement = select(*PLACE_COLUMNS).where(IS_TOWN, Place.country_code == country_code)
    row = (await session.execute(statement.order_by(Place.population.desc()).limit(1))).first()
    return to_place_record(row) if row else None
