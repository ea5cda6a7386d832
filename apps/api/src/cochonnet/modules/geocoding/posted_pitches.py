"""Makes the pitches of posted games and tournaments searchable."""

from typing import Protocol

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.geohash import encode_geohash
from cochonnet.modules.geocoding import index_repository
from cochonnet.modules.geocoding.distance import Located
from cochonnet.modules.geocoding.records import (
    POSTED_SOURCE,
    PlaceKind,
    PlaceRecord,
    Point,
    build_key_records,
    derive_place_id,
)
from cochonnet.modules.geocoding.service import find_pitch_town

# Pins of one name within a cell of about 150 m are one pitch.
POSTED_CELL_LENGTH = 7


class PostedItem(Located, Protocol):
    @property
    def pitch_name(self) -> str: ...

    @property
    def address(self) -> str: ...


async def index_posted_pitch(session: AsyncSession, item: PostedItem) -> None:
    """Add the item's pitch to the search index, if it has a name. Searches show it while an item uses it."""
    name, address, lat, lng = item.pitch_name, item.address, item.lat, item.lng
    if not name:
        return
    town = await find_pitch_town(session, Point(lat, lng))
    cell = encode_geohash(lat, lng)[:POSTED_CELL_LENGTH]
    place = PlaceRecord(
        id=derive_place_id(kind=PlaceKind.PITCH, name=name, location=f"{cell}|{address}"),
        source=POSTED_SOURCE,
        kind=PlaceKind.PITCH,
        name=name,
        lat=lat,
        lng=lng,
        geohash=cell,
        country_code=town.country_code if town else None,
        region=town.region if town else None,
        locality=town.name if town else None,
        address=address,
    )
    await index_repository.insert_place(session, place, build_key_records(place))
