from math import asin, cos, radians, sin, sqrt
from typing import Protocol

_EARTH_RADIUS_KM = 6371.0


class Located(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


def calculate_distance_km(origin: Located, destination: Located) -> float:
    """Return the great-circle distance by the haversine formula."""
    lat_term = sin(radians(destination.lat - origin.lat) / 2) ** 2
    lng_term = sin(radians(destination.lng - origin.lng) / 2) ** 2
    haversine = lat_term + cos(radians(origin.lat)) * cos(radians(destination.lat)) * lng_term
    return 2 * _EARTH_RADIUS_KM * asin(min(1.0, sqrt(haversine)))
