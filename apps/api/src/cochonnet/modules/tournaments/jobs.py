from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.modules.tournaments import repository


async def archive_past_tournaments(session: AsyncSession) -> None:
    """Set is_archived on the tournaments that have started."""
    await repository.archive_started_tournaments(session, get_current_time())
