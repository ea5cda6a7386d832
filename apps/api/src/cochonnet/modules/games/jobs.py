from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.modules.games import repository


async def archive_past_games(session: AsyncSession) -> None:
    """Set is_archived on the games that have started."""
    await repository.archive_games(session, started_before=get_current_time())
