from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.language import Language
from cochonnet.modules.games.errors import GameNotFoundError
from cochonnet.modules.games.service import get_game_detail
from cochonnet.modules.share_pages import pages
from cochonnet.modules.share_pages.formatting import load_texts
from cochonnet.modules.tournaments.details import get_tournament_detail
from cochonnet.modules.tournaments.errors import TournamentNotFoundError


async def get_game_page(session: AsyncSession, game_id: str, language: Language) -> pages.Page:
    texts = load_texts(language)
    try:
        return pages.build_game_page(await get_game_detail(session, game_id, viewer_id=None), texts)
    except GameNotFoundError:
        return pages.build_not_found_page("game", texts)


async def get_tournament_page(session: AsyncSession, tournament_id: str, language: Language) -> pages.Page:
    texts = load_texts(language)
    try:
        tournament = await get_tournament_detail(session, tournament_id=tournament_id, viewer_id=None)
    except TournamentNotFoundError:
        return pages.build_not_found_page("tournament", texts)
    return pages.build_tournament_page(tournament, texts)
