from sqlalchemy.ext.asyncio import AsyncSession


async def archive_past_tournaments(session: AsyncSession) -> None:
    """Set is_archived on the tournaments that have started."""
