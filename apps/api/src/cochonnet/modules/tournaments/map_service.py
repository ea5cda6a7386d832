from sqlalchemy.ext.asyncio import AsyncConnection

from cochonnet.modules.map_query.cluster_cache import ClusterCache
from cochonnet.modules.map_query.service import query_map
from cochonnet.modules.tournaments.enums import TournamentCategory
from cochonnet.modules.tournaments.map_repository import TOURNAMENT_MAP_SOURCE
from cochonnet.modules.tournaments.schemas import TournamentMapQuery


async def query_tournament_map(
    connection: AsyncConnection, query: TournamentMapQuery, cluster_cache: ClusterCache
) -> str:
    """Return the JSON of a TournamentMapResult."""
    source_filters = {
        "categories": tuple(sorted(set(query.categories or TournamentCategory))),
        "approved_only": query.approved_only,
        "has_poster": query.has_poster,
    }
    return await query_map(
        connection,
        TOURNAMENT_MAP_SOURCE,
        query=query,
        source_filters=source_filters,
        cluster_cache=cluster_cache,
    )
