"""The map query: pins while they are few, else clusters, or pages of pins on request."""

import json
from collections.abc import Hashable, Iterable, Mapping
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncConnection

from cochonnet.core.clock import get_current_time
from cochonnet.core.cursor import MIN_SORT_KEY, SortKey, decode_cursor, encode_cursor
from cochonnet.core.play_format import PlayFormat
from cochonnet.core.schemas import MIN_TIMESTAMP
from cochonnet.core.sql_json import join_json_array
from cochonnet.modules.map_query import repository
from cochonnet.modules.map_query.cells import choose_cluster_lengths, parse_cells
from cochonnet.modules.map_query.cluster_cache import ClusterCache
from cochonnet.modules.map_query.repository import Filters
from cochonnet.modules.map_query.schemas import MapQuery
from cochonnet.modules.map_query.source import MapSource

MAX_PIN_COUNT = 300


async def query_map(
    connection: AsyncConnection,
    source: MapSource,
    *,
    query: MapQuery,
    source_filters: Mapping[str, Hashable],
    cluster_cache: ClusterCache,
) -> str:
    """Return the JSON of a MapResult. `source_filters` binds the parameters of the source's conditions."""
    now = get_current_time()
    cells = parse_cells(query.bounds)
    # Without the current time, so that equivalent requests share cached clusters.
    requested_filters = {
        **source_filters,
        "begin_at": query.begin_at if query.begin_at and query.begin_at > now else MIN_TIMESTAMP,
        "end_at": query.end_at,
        "formats": tuple(sorted(set(query.formats or PlayFormat))),
    }
    filters = {**requested_filters, "now": now}

    if query.cursor or not query.clustered:
        return await _query_page(connection, source, cells=cells, filters=filters, cursor=query.cursor)

    pins = await repository.probe_pins(
        connection, source, cells=cells, filters=filters, limit=MAX_PIN_COUNT + 1
    )
    if pins.pin_count <= MAX_PIN_COUNT:
        return _serialize_result(source, pins=pins.json_objects)

    filter_key = (source.name, *requested_filters.items())
    cluster_lengths = choose_cluster_lengths(cells)
    clusters = cluster_cache.get_clusters(filter_key, cluster_lengths)
    if missing := {cell: length for cell, length in cluster_lengths.items() if cell not in clusters}:
        counted = await repository.list_clusters(connection, source, cluster_lengths=missing, filters=filters)
        cluster_cache.store_clusters(filter_key, missing, counted)
        clusters |= counted
    return _serialize_result(source, clusters=clusters.values())


async def _query_page(
    connection: AsyncConnection, source: MapSource, *, cells: list[str], filters: Filters, cursor: str | None
) -> str:
    after = decode_cursor(cursor) if cursor else MIN_SORT_KEY
    pins = await repository.list_pins_after(
        connection, source, cells=cells, filters=filters, after=after, limit=MAX_PIN_COUNT + 1
    )
    if pins.pin_count <= MAX_PIN_COUNT:
        return _serialize_result(source, pins=pins.json_objects)
    page = json.loads(f"[{pins.json_objects}]")[:MAX_PIN_COUNT]
    last_key = SortKey(datetime.fromisoformat(page[-1]["startAt"]), page[-1]["id"])
    return json.dumps({source.name: page, "clusters": [], "nextCursor": encode_cursor(last_key)})


def _serialize_result(source: MapSource, *, pins: str = "", clusters: Iterable[str] = ()) -> str:
    return f'{{"{source.name}":[{pins}],"clusters":{join_json_array(clusters)},"nextCursor":null}}'
