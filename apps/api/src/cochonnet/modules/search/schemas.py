from enum import StrEnum

from pydantic import Field

from cochonnet.core.schemas import Schema


class GeocodeResultKind(StrEnum):
    TOWN = "town"
    PITCH = "pitch"
    CAMPSITE = "campsite"
    ADDRESS = "address"


class GeocodeResult(Schema):
    kind: GeocodeResultKind
    name: str = Field(description="For a street address, the name of its town.")
    address: str
    region: str | None
    country: str | None = Field(description="In the language of the Accept-Language header.")
    country_code: str | None
    lat: float
    lng: float
    time_zone: str
    is_approximate: bool = Field(description="The coordinates are the town's, not the typed street's.")


class GeocodeResponse(Schema):
    results: list[GeocodeResult]


class KnownPitchesResponse(Schema):
    pitches: list[GeocodeResult]
