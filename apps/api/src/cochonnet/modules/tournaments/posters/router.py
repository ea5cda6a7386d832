from typing import Annotated

from fastapi import APIRouter, Path, Response

from cochonnet.core.dependencies import ReadConnection
from cochonnet.core.errors import NotFoundError, describe_errors
from cochonnet.core.item_id import ItemId
from cochonnet.modules.tournaments.enums import PosterRendition
from cochonnet.modules.tournaments.posters import service

IMMUTABLE_CACHE_CONTROL = "public, max-age=31536000, immutable"

router = APIRouter(prefix="/posters")


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.get(
    "/{tournament_id}/{version}/{rendition}.jpg",
    response_class=JpegResponse,
    responses=describe_errors(NotFoundError),
)
async def get_poster(
    tournament_id: ItemId,
    version: Annotated[str, Path(pattern=r"^[0-9a-f]{1,64}$")],
    rendition: PosterRendition,
    connection: ReadConnection,
) -> JpegResponse:
    content = await service.get_poster_content(
        connection, tournament_id=tournament_id, version=version, rendition=rendition
    )
    return JpegResponse(content, headers={"Cache-Control": IMMUTABLE_CACHE_CONTROL})
