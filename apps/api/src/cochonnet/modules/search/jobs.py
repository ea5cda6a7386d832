from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.geocoding.index_repository import delete_posted_places
from cochonnet.modules.geocoding.posted_pitches import index_posted_pitch
from cochonnet.modules.search import pitch_usage_repository


async def sync_posted_pitches(session: AsyncSession) -> None:
    """Delete the posted pitches that no upcoming item uses, and index those of items loaded in bulk."""
    await delete_posted_places(session, await pitch_usage_repository.list_unused_pitch_ids(session))
    for item in await pitch_usage_repository.list_unindexed_pitches(session):
        await index_posted_pitch(session, item)
