from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.geocoding.loading import load_world_places
from cochonnet.modules.geocoding.records import WORLD_SOURCE
from cochonnet.modules.geocoding.repository import count_places
from cochonnet.modules.geocoding.world_data import read_world_cities

# A fifth of the data keeps the first start short. `cochonnet places load-world` loads all of it.
MIN_POPULATION_ABROAD = 15000


async def seed_places(session: AsyncSession) -> None:
    """Load every French town and the larger towns abroad, unless towns are present."""
    if not await count_places(session, WORLD_SOURCE):
        cities = [
            city
            for city in read_world_cities(500)
            if city["countrycode"] == "FR" or city["population"] >= MIN_POPULATION_ABROAD
        ]
        await load_world_places(session, cities)
