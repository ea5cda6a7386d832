"""The statements of the map query for one kind of item.

They are built once, with every filter as a bind parameter: a request pays for neither SQL compilation nor,
once the connection has prepared the statement, planning.
"""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    FromClause,
    Integer,
    Label,
    Numeric,
    Select,
    Text,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    true,
    tuple_,
)

from cochonnet.core.sql_json import label_in_camel_case, serialize_rows

CLUSTER_COORDINATE_DECIMALS = 5


class MapSource:
    """A table with `id`, `geohash`, `start_at`, `format`, `lat` and `lng` columns, as the map shows it.

    `name` is the response's key for the pins. `conditions` must imply the predicate of a partial index on
    `(geohash, start_at)` that includes every other column used.
    """

    def __init__(
        self,
        *,
        name: str,
        table: FromClause,
        pin_columns: Sequence[Label[Any]],
        conditions: Sequence[ColumnElement[bool]],
    ) -> None:
        self.name = name
        self._table = table
        self._pin_columns = pin_columns
        self._conditions = conditions
        self.probe_statement = self._build_probe_statement()
        self.page_statement = self._build_page_statement()
        self.cluster_statement = self._build_cluster_statement()

    def _select_in_cell(self, cell: ColumnElement[str], columns: Sequence[Label[Any]]) -> Select[Any]:
        items = self._table.c
        end_at = bindparam("end_at", type_=DateTime(timezone=True))
        return select(*columns).where(
            items.geohash >= cell,
            # "~" sorts after every geohash character in the C collation.
            items.geohash < cell.concat(literal_column("'~'")),
            items.start_at > bindparam("now"),
            items.start_at >= bindparam("begin_at"),
            items.start_at < func.coalesce(end_at, literal_column("'infinity'")),
            items.format == any_(bindparam("formats", type_=ARRAY(Text))),
            *self._conditions,
        )

    def _build_probe_statement(self) -> Select[int, str]:
        """Select any `limit` pins. Without an order, the scan stops as soon as it has enough."""
        cells = func.unnest(bindparam("cells", type_=ARRAY(Text))).table_valued("cell").render_derived()
        # The inner LIMIT keeps the planner on one index range scan per cell.
        cell_pins = self._select_in_cell(cells.c.cell, self._pin_columns).limit(bindparam("limit")).lateral()
        pins = select(cell_pins).join_from(cells, cell_pins, true()).limit(bindparam("limit")).subquery()
        return select(func.count(), serialize_rows(pins))

    def _build_page_statement(self) -> Select[int, str]:
        """Select the first `limit` pins after the key `(after_start_at, after_id)`."""
        items = self._table.c
        cells = func.unnest(bindparam("cells", type_=ARRAY(Text))).table_valued("cell").render_derived()
        after_key = tuple_(
            bindparam("after_start_at", type_=items.start_at.type), bindparam("after_id", type_=items.id.type)
        )
        cell_pins = (
            self._select_in_cell(cells.c.cell, self._pin_columns)
            .where(tuple_(items.start_at, items.id) > after_key)
            .order_by(items.start_at, items.id)
            .limit(bindparam("limit"))
            .lateral()
        )
        pins = (
            select(cell_pins)
            .join_from(cells, cell_pins, true())
            .order_by(cell_pins.c.startAt, cell_pins.c.id)
            .limit(bindparam("limit"))
            .subquery()
        )
        return select(func.count(), serialize_rows(pins))

    def _build_cluster_statement(self) -> Select[str, str]:
        """Select each cell with its clusters, grouped by the matching entry of `cluster_lengths`."""
        items = self._table.c
        cells = (
            func.unnest(
                bindparam("cells", type_=ARRAY(Text)), bindparam("cluster_lengths", type_=ARRAY(Integer))
            )
            .table_valued("cell", "cluster_length")
            .render_derived()
        )
        prefix = func.substr(items.geohash, literal_column("1"), cells.c.cluster_length)
        columns = label_in_camel_case(
            geohash=prefix,
            lat=func.round(cast(func.avg(items.lat), Numeric), CLUSTER_COORDINATE_DECIMALS),
            lng=func.round(cast(func.avg(items.lng), Numeric), CLUSTER_COORDINATE_DECIMALS),
            item_count=func.count(),
        )
        clusters = self._select_in_cell(cells.c.cell, columns).group_by(prefix).correlate(cells).subquery()
        return select(cells.c.cell, select(serialize_rows(clusters)).scalar_subquery())
