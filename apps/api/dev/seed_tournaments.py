import asyncio
from collections.abc import Sequence
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.modules.tournaments import repository
from cochonnet.modules.tournaments.seed import service as seed_service
from cochonnet.modules.users.models import User
from dev.sample_tournaments.records import invent_record
from dev.sample_tournaments.seed_file import write_seed_file
from dev.sample_tournaments.towns import is_near_lyon, list_host_towns

CACHE_DIRECTORY = Path(__file__).parent / ".cache" / "sample_tournaments"
# Each sample user follows one in this many of the tournaments around Lyon.
FOLLOW_STRIDE = 7


async def seed_tournaments(session: AsyncSession, users: Sequence[User]) -> None:
    """Load the sample through the production seed command. Runs at every start of the development server."""
    today = get_current_time().date()
    towns = list_host_towns()
    records = [invent_record(town, today) for town in towns]
    path = await asyncio.to_thread(write_seed_file, CACHE_DIRECTORY, records)
    report = await seed_service.seed_tournaments(session, path)
    # Only in a new database, so that a restart does not undo a test login's unfollow.
    if report.created_count == len(records):
        local_ids = [record.id for town, record in zip(towns, records, strict=True) if is_near_lyon(town)]
        for index, user in enumerate(users):
            for tournament_id in local_ids[index % FOLLOW_STRIDE :: FOLLOW_STRIDE]:
                await repository.add_follower(session, tournament_id=tournament_id, user_id=user.id)
