from typing import Annotated

from pydantic import Field, StringConstraints

from cochonnet.core.cursor import Cursor
from cochonnet.core.geohash import CELL_PATTERN, MAX_CELL_LENGTH
from cochonnet.core.play_format import PlayFormat
from cochonnet.core.schemas import Schema, Timestamp
from cochonnet.modules.map_query.cells import MAX_CELL_COUNT

CellList = Annotated[
    str,
    StringConstraints(pattern=f"^{CELL_PATTERN}(,{CELL_PATTERN}){{0,{MAX_CELL_COUNT - 1}}}$"),
    Field(
        description=f"Up to {MAX_CELL_COUNT} comma-separated geohashes of 1 to {MAX_CELL_LENGTH} characters"
    ),
]


class MapQuery(Schema):
    """The query parameters that games and tournaments share."""

    bounds: CellList
    begin_at: Timestamp | None = Field(default=None, alias="from", description="Earliest start, inclusive")
    end_at: Timestamp | None = Field(default=None, alias="to", description="Latest start, exclusive")
    formats: list[PlayFormat] = Field(default=[], description="Empty means every format")
    clustered: bool = Field(default=True, description="false pages through pins, soonest first")
    cursor: Cursor | None = Field(default=None, description="The previous page's nextCursor")


class Cluster(Schema):
    """The items of one cell, at their mean position."""

    geohash: str
    lat: float
    lng: float
    item_count: int


class MapResult(Schema):
    """Holds pins, or clusters when there are too many pins. Subclasses add the pins."""

    clusters: list[Cluster]
    next_cursor: str | None
