from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.modules.games.models import Game
from cochonnet.modules.games.repository import add_games
from cochonnet.modules.users.models import User
from dev.sample_games.generation import generate_games
from dev.seed_users import TEST_LOGIN_NAMES


async def seed_games(session: AsyncSession, users: Sequence[User]) -> None:
    """Add the sample games that are missing around today. Existing ones keep a developer's changes."""
    games = list(
        generate_games(
            get_current_time().date(),
            login_ids=[user.id for user in users if user.subject in TEST_LOGIN_NAMES],
            other_ids=[user.id for user in users if user.subject not in TEST_LOGIN_NAMES],
        )
    )
    existing_ids = set(await session.scalars(select(Game.id).where(Game.id.in_([game.id for game in games]))))
    await add_games(session, [game for game in games if game.id not in existing_ids])
