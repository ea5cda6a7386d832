from collections.abc import Mapping
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncConnection

from cochonnet.core.cursor import SortKey
from cochonnet.modules.map_query.source import MapSource

Filters = Mapping[str, object]


class SerializedPins(NamedTuple):
    pin_count: int
    json_objects: str


async def probe_pins(
    connection: AsyncConnection, source: MapSource, *, cells: list[str], filters: Filters, limit: int
) -> SerializedPins:
    result = await connection.execute(source.probe_statement, {**filters, "cells": cells, "limit": limit})
    return SerializedPins(*result.one())


async def list_pins_after(
    connection: AsyncConnection,
    source: MapSource,
    *,
    cells: list[str],
    filters: Filters,
    after: SortKey,
    limit: int,
) -> SerializedPins:
    parameters = {"cells": cells, "limit": limit, **after.to_parameters()}
    result = await connection.execute(source.page_statement, {**filters, **parameters})
    return SerializedPins(*result.one())


async def list_clusters(
    connection: AsyncConnection, source: MapSource, *, cluster_lengths: Mapping[str, int], filters: Filters
) -> dict[str, str]:
    """Return the comma-separated JSON objects of each cell's clusters."""
    parameters = {"cells": list(cluster_lengths), "cluster_lengths": list(cluster_lengths.values())}
    result = await connection.execute(source.cluster_statement, {**filters, **parameters})
    return dict(result.all())
