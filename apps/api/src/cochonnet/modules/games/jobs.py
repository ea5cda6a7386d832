from sqlalchemy.ext.asyncio import AsyncSession


async def archive_past_games(session: AsyncSession) -> None:
    """Set is_archived on the games that have started."""
