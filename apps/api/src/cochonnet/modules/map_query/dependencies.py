from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends, FastAPI, Request

from cochonnet.modules.map_query.cluster_cache import ClusterCache


@asynccontextmanager
async def provide_cluster_cache(app: FastAPI) -> AsyncIterator[None]:
    """The lifespan of each router that uses AppClusterCache."""
    app.state.cluster_cache = ClusterCache()
    yield


async def get_cluster_cache(request: Request) -> ClusterCache:
    cluster_cache: ClusterCache = request.app.state.cluster_cache
    return cluster_cache


AppClusterCache = Annotated[ClusterCache, Depends(get_cluster_cache)]
