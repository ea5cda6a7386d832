from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.search.jobs import sync_posted_pitches
from dev.seed_games import seed_games
from dev.seed_places import seed_places
from dev.seed_tournaments import seed_tournaments
from dev.seed_users import seed_users


async def seed_database(session: AsyncSession) -> None:
    await seed_places(session)
    users = await seed_users(session)
    await seed_games(session, users)
    await seed_tournaments(session, users)
    await sync_posted_pitches(session)
