from typing import Annotated

from fastapi import APIRouter, Query

from cochonnet.core.accept_language import PreferredLanguage
from cochonnet.core.dependencies import ReadConnection
from cochonnet.core.geohash import CHARACTER_PATTERN, MAX_CELL_LENGTH, GeohashCell
from cochonnet.core.schemas import SINGLE_LINE
from cochonnet.modules.search import service
from cochonnet.modules.search.schemas import GeocodeResponse, KnownPitchesResponse

_PITCH_CELL = f"{CHARACTER_PATTERN}{{4,{MAX_CELL_LENGTH}}}"

SearchText = Annotated[str, Query(min_length=1, max_length=200), SINGLE_LINE]
PitchCells = Annotated[
    str,
    Query(
        pattern=f"^{_PITCH_CELL}(,{_PITCH_CELL}){{0,31}}$",
        description="Up to 32 geohashes of 4 or 5 characters",
    ),
]

router = APIRouter(prefix="/geocode", tags=["geocoding"])


@router.get("")
async def search_places(
    q: SearchText, connection: ReadConnection, language: PreferredLanguage, geohash: GeohashCell | None = None
) -> GeocodeResponse:
    """Find towns, postcodes, pitches, campsites and street addresses. `geohash` favours nearby places."""
    results = await service.search_places(connection, text=q, geohash=geohash, language=language)
    return GeocodeResponse(results=results)


@router.get("/pitches")
async def list_known_pitches(
    bounds: PitchCells, connection: ReadConnection, language: PreferredLanguage
) -> KnownPitchesResponse:
    """List imported pitches and those of upcoming items: the 100 nearest to the middle of the cells."""
    pitches = await service.list_known_pitches(connection, bounds=bounds, language=language)
    return KnownPitchesResponse(pitches=pitches)
