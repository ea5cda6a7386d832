from collections.abc import Hashable, Mapping

from cachetools import TTLCache

from cochonnet.core.clock import get_current_time

TTL_SECONDS = 30
MAX_ENTRY_COUNT = 4096
# Finer cells hold few enough items to be counted on every request.
MAX_CACHED_CELL_LENGTH = 3


class ClusterCache:
    """The serialized clusters of large cells, per process.

    Counting is linear in the matching items. Broad filters are the expensive ones, but there are few of them,
    so they nearly always hit. Entries are per cell, so overlapping viewports share them.
    """

    def __init__(self) -> None:
        self._entries = TTLCache[tuple[Hashable, str, int], str](
            maxsize=MAX_ENTRY_COUNT, ttl=TTL_SECONDS, timer=lambda: get_current_time().timestamp()
        )

    def get_clusters(self, filter_key: Hashable, cluster_lengths: Mapping[str, int]) -> dict[str, str]:
        """Return the clusters of those cells of `cluster_lengths` that are cached."""
        return {
            cell: clusters
            for cell, length in cluster_lengths.items()
            if (clusters := self._entries.get((filter_key, cell, length))) is not None
        }

    def store_clusters(
        self, filter_key: Hashable, cluster_lengths: Mapping[str, int], clusters_by_cell: Mapping[str, str]
    ) -> None:
        for cell, clusters in clusters_by_cell.items():
            if len(cell) <= MAX_CACHED_CELL_LENGTH:
                self._entries[filter_key, cell, cluster_lengths[cell]] = clusters
