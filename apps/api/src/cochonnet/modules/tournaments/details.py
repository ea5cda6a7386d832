"""Reads tournaments as one viewer sees them."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.modules.tournaments import detail_repository
from cochonnet.modules.tournaments.errors import TournamentNotFoundError
from cochonnet.modules.tournaments.schemas import TournamentDetail


async def list_tournament_details(
    session: AsyncSession, *, tournament_ids: Collection[str], viewer_id: UUID | None, now: datetime
) -> list[TournamentDetail]:
    """Unknown and hidden tournaments are left out. The order is undefined."""
    rows = await detail_repository.list_detail_rows(
        session, tournament_ids=tournament_ids, viewer_id=viewer_id, now=now
    )
    return [TournamentDetail.model_validate(dict(row)) for row in rows]


async def get_tournament_detail(
    session: AsyncSession, *, tournament_id: str, viewer_id: UUID | None
) -> TournamentDetail:
    details = await list_tournament_details(
        session, tournament_ids=[tournament_id], viewer_id=viewer_id, now=get_current_time()
    )
    if not details:
        raise TournamentNotFoundError
    return details[0]
