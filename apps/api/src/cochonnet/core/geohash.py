"""Geohashes: stored at full precision, accepted from clients only as coarse cells."""

from typing import Annotated

import pygeohash
from pydantic import StringConstraints

STORED_GEOHASH_LENGTH = 9
# A cell of 5 characters is about 5 km wide. A longer one would reveal the caller's position.
MAX_CELL_LENGTH = 5
CHARACTER_PATTERN = "[0-9b-hjkmnp-z]"
CELL_PATTERN = f"{CHARACTER_PATTERN}{{1,{MAX_CELL_LENGTH}}}"

GeohashCell = Annotated[str, StringConstraints(pattern=f"^{CELL_PATTERN}$")]


def encode_geohash(lat: float, lng: float) -> str:
    return pygeohash.encode(lat, lng, precision=STORED_GEOHASH_LENGTH)


def decode_geohash(geohash: str) -> tuple[float, float]:
    """Return the `(lat, lng)` of the cell's center."""
    center = pygeohash.decode(geohash)
    return center.latitude, center.longitude
