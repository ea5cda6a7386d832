from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.geocoding.loading import load_world_places
from cochonnet.modules.geocoding.records import WORLD_SOURCE
from cochonnet.modules.geocoding.repository import count_places
from cochonnet.modules.geocoding.world_data import read_world_cities

# The smallest extract, which keeps the first start short. `cochonnet places load-world` loads them all.
MIN_POPULATION = 15000


async def seed_places(session: AsyncSession) -> None:
    """Load the world places unless they are present."""
    if not await count_places(session, WORLD_SOURCE):
        await load_world_places(session, read_world_cities(MIN_POPULATION))
