from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.users.models import User


async def seed_tournaments(session: AsyncSession, users: Sequence[User]) -> None:
    """Create the sample tournaments. Runs at every start of the development server."""
