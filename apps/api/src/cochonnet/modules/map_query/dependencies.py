from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI, Request

from cochonnet.modules.map_query.cluster_cache import ClusterCache


@asynccontextmanager
async def provide_cluster_cache(app: FastAPI) -> AsyncIterator[None]:
    """The lifespan of each router that calls get_cluster_cache."""
    app.state.cluster_cache = ClusterCache()
    yield


def get_cluster_cache(request: Request) -> ClusterCache:
    cluster_cache: ClusterCache = request.app.state.cluster_cache
    return cluster_cache
