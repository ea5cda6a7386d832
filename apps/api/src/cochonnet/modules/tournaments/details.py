"""Reads a tournament as one viewer sees it."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.modules.tournaments import detail_repository
from cochonnet.modules.tournaments.errors import TournamentNotFoundError
from cochonnet.modules.tournaments.schemas import TournamentDetail


async def get_tournament_detail(
    session: AsyncSession, *, tournament_id: str, viewer_id: UUID | None
) -> TournamentDetail:
    detail = await detail_repository.get_tournament_detail(
        session, tournament_id, viewer_id=viewer_id, now=get_current_time()
    )
    if detail is None:
        raise TournamentNotFoundError
    return detail
