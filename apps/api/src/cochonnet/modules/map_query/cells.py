from cochonnet.core.geohash import MAX_CELL_LENGTH

MAX_CELL_COUNT = 64
# A cell has 32 children, so a response holds at most 16 × 32 clusters.
MAX_SUBDIVIDED_CELL_COUNT = 16


def parse_cells(bounds: str) -> list[str]:
    """Split comma-separated `bounds` into disjoint cells, so that no item is returned twice."""
    cells: list[str] = []
    for cell in sorted(bounds.split(",")):
        if not cells or not cell.startswith(cells[-1]):
            cells.append(cell)
    return cells


def choose_cluster_lengths(cells: list[str]) -> dict[str, int]:
    """Return, for each cell, the length of the geohash prefix that its items are clustered by."""
    extra_length = 1 if len(cells) <= MAX_SUBDIVIDED_CELL_COUNT else 0
    return {cell: min(len(cell) + extra_length, MAX_CELL_LENGTH) for cell in cells}
