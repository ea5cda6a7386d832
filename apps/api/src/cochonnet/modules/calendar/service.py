from datetime import timedelta
from urllib.parse import quote

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.calendar.ics import render_calendar
from cochonnet.modules.games.service import get_game_detail
from cochonnet.modules.tournaments.details import get_tournament_detail

# Items have no end time, and calendars need one.
GAME_DURATION = timedelta(hours=2)
TOURNAMENT_DURATION = timedelta(hours=4)


async def export_game(session: AsyncSession, game_id: str, *, public_url: str) -> bytes:
    game = await get_game_detail(session, game_id, viewer_id=None)
    return render_calendar(
        game,
        summary=f"Pétanque · {game.pitch_name}",
        description=game.notes,
        duration=GAME_DURATION,
        url=f"{public_url}/game/{game.id}",
    )


async def export_tournament(session: AsyncSession, tournament_id: str, *, public_url: str) -> bytes:
    tournament = await get_tournament_detail(session, tournament_id=tournament_id, viewer_id=None)
    return render_calendar(
        tournament,
        summary=tournament.name,
        description=tournament.description,
        duration=TOURNAMENT_DURATION,
        url=f"{public_url}/tournament/{quote(tournament.id)}",
    )
