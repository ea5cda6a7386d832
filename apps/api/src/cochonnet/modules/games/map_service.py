from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection

from cochonnet.modules.games.map_repository import GAME_MAP_SOURCE, list_blocked_user_ids
from cochonnet.modules.games.schemas import GameMapQuery
from cochonnet.modules.map_query.cluster_cache import ClusterCache
from cochonnet.modules.map_query.service import query_map


async def query_game_map(
    connection: AsyncConnection, query: GameMapQuery, *, viewer_id: UUID | None, cluster_cache: ClusterCache
) -> str:
    """Return the JSON of a GameMapResult, without the games of organizers that the viewer has blocked."""
    blocked_user_ids = await list_blocked_user_ids(connection, viewer_id) if viewer_id else ()
    source_filters = {"free_seats_only": query.free_seats_only, "blocked_user_ids": tuple(blocked_user_ids)}
    return await query_map(
        connection, GAME_MAP_SOURCE, query=query, source_filters=source_filters, cluster_cache=cluster_cache
    )
