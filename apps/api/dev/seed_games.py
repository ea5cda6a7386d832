from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.users.models import User


async def seed_games(session: AsyncSession, users: Sequence[User]) -> None:
    """Create the sample games. Runs at every start of the development server."""
