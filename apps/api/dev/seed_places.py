from sqlalchemy.ext.asyncio import AsyncSession


async def seed_places(session: AsyncSession) -> None:
    """Load the world places unless they are present."""
