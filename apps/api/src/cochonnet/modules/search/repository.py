"""Candidate selection. Every branch reads a bounded range of one index; ranking then happens in Python."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    Double,
    Integer,
    Row,
    Select,
    Subquery,
    Text,
    and_,
    bindparam,
    column,
    func,
    literal_column,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection

from cochonnet.modules.geocoding.models import IS_LOCAL_KEY, IS_MAJOR_KEY, IS_PITCH, Place, PlaceKey
from cochonnet.modules.geocoding.records import KeyKind, PlaceRecord, Point
from cochonnet.modules.geocoding.repository import PLACE_COLUMNS, to_place_record
from cochonnet.modules.search.pitch_usage_repository import IS_LISTED_PLACE
from cochonnet.modules.search.ranking import POPULATION_FLOOR, Candidate

# Appended to a prefix, it sorts after every key that starts with the prefix.
_LAST_CHARACTER = "\U0010ffff"
# Appended to a key, it sorts before every longer key.
_FIRST_CHARACTER = " "
# Literal limits let PostgreSQL reuse one plan, instead of planning each search.
_BRANCH_LIMIT = literal_column("20", Integer)
_VARIANT_LIMIT = literal_column("8", Integer)


def _select_keys(prefix: ColumnElement[str], range_end: ColumnElement[str] | str) -> Select[*tuple[Any, ...]]:
    is_prefix = (PlaceKey.key != prefix).label("is_prefix")
    return select(PlaceKey.place_id, PlaceKey.kind.label("key_kind"), is_prefix, PlaceKey.population).where(
        PlaceKey.key >= prefix, PlaceKey.key < prefix + range_end
    )


def _select_candidates(keys: Subquery) -> Select[*tuple[Any, ...]]:
    return (
        select(*PLACE_COLUMNS, keys.c.key_kind, keys.c.is_prefix)
        .join_from(keys, Place, Place.id == keys.c.place_id)
        .where(IS_LISTED_PLACE)
    )


def _to_candidate(row: Row[*tuple[Any, ...]], *, has_typo: bool) -> Candidate:
    key_kind, is_prefix = row[-2:]
    return Candidate(to_place_record(row), KeyKind(key_kind), is_prefix, has_typo)


def _build_squared_distance(model: type[Place] | type[PlaceKey]) -> ColumnElement[float]:
    lat_offset, lng_offset = (
        model.lat - bindparam("lat", type_=Double),
        model.lng - bindparam("lng", type_=Double),
    )
    return lat_offset * lat_offset + lng_offset * lng_offset


def _build_prefix_statement() -> Select[*tuple[Any, ...]]:
    keys = _select_keys(bindparam("key", type_=Text), _LAST_CHARACTER)
    first_keys = keys.order_by(PlaceKey.key, PlaceKey.population.desc()).limit(_BRANCH_LIMIT)
    # Names come before aliases, of which one metropolis has dozens.
    major_keys = (
        keys.where(IS_MAJOR_KEY)
        .order_by(PlaceKey.kind == KeyKind.ALIAS, PlaceKey.population.desc())
        .limit(_BRANCH_LIMIT)
    )
    # The same trade between population and distance as the ranking makes, in a cheaper form.
    remoteness = (_build_squared_distance(PlaceKey) + 0.01) / (PlaceKey.population + POPULATION_FLOOR)
    local_keys = keys.where(IS_LOCAL_KEY, PlaceKey.cell == func.any(bindparam("cells", type_=ARRAY(Text))))
    return _select_candidates(
        union_all(first_keys, major_keys, local_keys.order_by(remoteness).limit(_BRANCH_LIMIT)).subquery()
    )


def _build_typo_statement() -> Select[*tuple[Any, ...]]:
    # The driver encodes one string much faster than an array of hundreds. Keys hold no spaces.
    variants = (
        func.unnest(func.string_to_array(bindparam("variants", type_=Text), " "))
        .table_valued(column("variant", Text))
        .render_derived()
    )
    keys = (
        _select_keys(variants.c.variant, bindparam("range_end", type_=Text))
        .order_by(PlaceKey.key, PlaceKey.population.desc())
        .limit(_VARIANT_LIMIT)
        .lateral()
    )
    all_keys = select(keys).select_from(variants.join(keys, true()))
    return _select_candidates(
        all_keys.order_by(keys.c.is_prefix, keys.c.population.desc()).limit(_BRANCH_LIMIT).subquery()
    )


_PREFIX_STATEMENT = _build_prefix_statement()
_TYPO_STATEMENT = _build_typo_statement()


async def list_prefix_candidates(
    connection: AsyncConnection, *, key: str, cells: list[str], center: Point
) -> list[Candidate]:
    """Of the keys that start with `key`, return the first, the most populous and the best in `cells`."""
    parameters = {"key": key, "cells": cells, **center._asdict()}
    rows = await connection.execute(_PREFIX_STATEMENT, parameters)
    return [_to_candidate(row, has_typo=False) for row in rows]


async def list_typo_candidates(
    connection: AsyncConnection, *, variants: list[str], match_prefixes: bool
) -> list[Candidate]:
    range_end = _LAST_CHARACTER if match_prefixes else _FIRST_CHARACTER
    parameters = {"variants": " ".join(variants), "range_end": range_end}
    rows = await connection.execute(_TYPO_STATEMENT, parameters)
    return [_to_candidate(row, has_typo=True) for row in rows]


async def list_pitches(
    connection: AsyncConnection, *, cells: list[str], center: Point, limit: int
) -> list[PlaceRecord]:
    """Return the `limit` pitches in `cells` that are nearest to `center`."""
    bounds = (
        func.unnest(bindparam("cells", type_=ARRAY(Text))).table_valued(column("cell", Text)).render_derived()
    )
    is_in_cell = and_(Place.geohash >= bounds.c.cell, Place.geohash < bounds.c.cell + _LAST_CHARACTER)
    statement = (
        select(*PLACE_COLUMNS)
        .join_from(bounds, Place, is_in_cell)
        .where(IS_PITCH, IS_LISTED_PLACE)
        .order_by(_build_squared_distance(Place))
        .limit(limit)
    )
    rows = await connection.execute(statement, {"cells": cells, **center._asdict()})
    return list(map(to_place_record, rows))
