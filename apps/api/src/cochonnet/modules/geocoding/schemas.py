from cochonnet.core.schemas import Schema


class NearbyTown(Schema):
    name: str
    address: str
    region: str | None
    country_code: str | None
    currency: str
    time_zone: str
    lat: float
    lng: float


class ReverseGeocodeResponse(Schema):
    """The facts at the centre of a cell, and the towns within 100 km of it, nearest first."""

    time_zone: str
    country_code: str | None
    currency: str
    towns: list[NearbyTown]


class CallerArea(Schema):
    lat: float
    lng: float
    country_code: str | None


class CallerAreaResponse(Schema):
    area: CallerArea | None
