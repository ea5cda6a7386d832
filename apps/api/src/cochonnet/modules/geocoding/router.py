from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from cochonnet.core.dependencies import AppSettings, DbSession
from cochonnet.core.geohash import GeohashCell
from cochonnet.modules.geocoding import service
from cochonnet.modules.geocoding.schemas import CallerAreaResponse, ReverseGeocodeResponse

router = APIRouter(prefix="/geocode", tags=["geocoding"])


@router.get("/reverse")
async def reverse_geocode(geohash: GeohashCell, session: DbSession) -> ReverseGeocodeResponse:
    """Describe a cell. The client picks the town nearest to its pin, so the pin itself is never sent."""
    return await service.describe_cell(session, geohash)


@router.get("/ip")
async def locate_caller(
    request: Request,
    response: Response,
    settings: AppSettings,
    session: DbSession,
    country_code: Annotated[str | None, Query(alias="countryCode", pattern="^[A-Z]{2}$")] = None,
) -> CallerAreaResponse:
    """Return the rough area of the caller's address, else the largest town of `countryCode`, else null."""
    response.headers["Cache-Control"] = "no-store"
    area = await service.find_caller_area(
        session,
        database_path=settings.ip_database_path,
        ip_address=request.client.host if request.client else "",
        fallback_country_code=country_code,
    )
    return CallerAreaResponse(area=area)
