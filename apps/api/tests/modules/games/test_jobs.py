from sqlalchemy import select

from cochonnet.modules.games.jobs import archive_past_games
from cochonnet.modules.games.models import Game
from tests.support.games import format_time


async def test_archive_flags_only_started_games(db_session, organizer, insert_games):
    past_ids = await insert_games(organizer, startAt=format_time(minutes=-1))
    await insert_games(organizer, startAt=format_time(minutes=1))

    await archive_past_games(db_session)

    assert list(await db_session.scalars(select(Game.id).where(Game.is_archived))) == past_ids
