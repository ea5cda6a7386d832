from sqlalchemy import func, select

from cochonnet.modules.games.models import Game
from dev.seed_games import seed_games
from dev.seed_users import seed_users


async def run_seed(database):
    async with database.session_factory.begin() as session:
        await seed_games(session, await seed_users(session))
        return await session.scalar(select(func.count()).select_from(Game))


async def test_seed_fills_lyon_with_open_and_full_games(client, database):
    await run_seed(database)

    pins = (await client.get("/games?bounds=u05k")).json()["games"]

    assert len(pins) > 25
    assert {pin["freeSeats"] > 0 for pin in pins} == {True, False}


async def test_seed_is_repeatable(database):
    first_count = await run_seed(database)

    assert await run_seed(database) == first_count
