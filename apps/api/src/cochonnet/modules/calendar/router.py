from fastapi import APIRouter, Response

from cochonnet.core.dependencies import AppSettings, DbSession
from cochonnet.core.errors import describe_errors
from cochonnet.core.item_id import ItemId
from cochonnet.modules.calendar import service
from cochonnet.modules.games.errors import GameNotFoundError
from cochonnet.modules.tournaments.errors import TournamentNotFoundError

MEDIA_TYPE = "text/calendar"
CALENDAR_RESPONSE = {
    "description": "An iCalendar file",
    "content": {MEDIA_TYPE: {"schema": {"type": "string"}}},
}
DOWNLOAD_HEADERS = {
    "Content-Disposition": 'attachment; filename="cochonnet.ics"',
    "Cache-Control": "no-cache",
}

router = APIRouter(tags=["calendar"], default_response_class=Response, responses={200: CALENDAR_RESPONSE})


@router.get("/games/{game_id}/calendar.ics", responses=describe_errors(GameNotFoundError))
async def export_game_calendar(game_id: ItemId, session: DbSession, settings: AppSettings) -> Response:
    content = await service.export_game(session, game_id, public_url=settings.public_url)
    return Response(content, media_type=MEDIA_TYPE, headers=DOWNLOAD_HEADERS)


@router.get("/tournaments/{tournament_id}/calendar.ics", responses=describe_errors(TournamentNotFoundError))
async def export_tournament_calendar(
    tournament_id: ItemId, session: DbSession, settings: AppSettings
) -> Response:
    content = await service.export_tournament(session, tournament_id, public_url=settings.public_url)
    return Response(content, media_type=MEDIA_TYPE, headers=DOWNLOAD_HEADERS)
