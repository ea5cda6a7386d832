"""Reads a game as one viewer sees it."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.modules.games import detail_repository
from cochonnet.modules.games.errors import GameNotFoundError
from cochonnet.modules.games.schemas import GameDetail


async def get_game_detail(session: AsyncSession, game_id: str, *, viewer_id: UUID | None) -> GameDetail:
    detail = await detail_repository.get_game_detail(
        session, game_id, viewer_id=viewer_id, now=get_current_time()
    )
    if detail is None:
        raise GameNotFoundError
    return detail
