"""Writes to the place tables."""

from collections.abc import Sequence
from typing import NamedTuple, cast

import asyncpg
from sqlalchemy import BigInteger, any_, delete, func, literal, select, text, update
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.geocoding.models import Place, PlaceKey
from cochonnet.modules.geocoding.records import POSTED_SOURCE, KeyKind, KeyRecord, PlaceRecord

# Built once, and run without the ORM's bulk insert, because every post executes them.
_INSERT_PLACE = (
    insert(Place).on_conflict_do_nothing().returning(Place.id).execution_options(dml_strategy="raw")
)
_INSERT_KEY = insert(PlaceKey).execution_options(dml_strategy="raw")


async def delete_source(session: AsyncSession, source: str) -> None:
    await session.execute(delete(PlaceKey).where(PlaceKey.source == source))
    await session.execute(delete(Place).where(Place.source == source))


async def delete_posted_places(session: AsyncSession, place_ids: list[int]) -> None:
    ids = any_(literal(place_ids, ARRAY(BigInteger)))
    await session.execute(delete(PlaceKey).where(PlaceKey.source == POSTED_SOURCE, PlaceKey.place_id == ids))
    await session.execute(delete(Place).where(Place.source == POSTED_SOURCE, Place.id == ids))


async def insert_place(session: AsyncSession, place: PlaceRecord, keys: list[KeyRecord]) -> None:
    """Insert `place` and `keys`, unless a place has its id already."""
    if await session.scalar(_INSERT_PLACE, place._asdict()) and keys:
        await session.execute(_INSERT_KEY, [key._asdict() for key in keys])


async def copy_records(session: AsyncSession, places: list[PlaceRecord], keys: list[KeyRecord]) -> None:
    """Bulk-insert with COPY, sorted so that the main indexes grow sequentially."""
    await _copy_rows(session, Place.__tablename__, PlaceRecord._fields, sorted(places))
    await _copy_rows(
        session, PlaceKey.__tablename__, KeyRecord._fields, sorted(keys, key=lambda row: row.key)
    )
    await session.execute(text("ANALYZE places, place_keys"))


async def update_town_postcodes(session: AsyncSession) -> None:
    """Show its postcode on each town that has exactly one, whichever source supplied it."""
    postcodes = (
        select(PlaceKey.place_id, func.upper(func.min(PlaceKey.key)).label("postcode"))
        .where(PlaceKey.kind == KeyKind.POSTCODE)
        .group_by(PlaceKey.place_id)
        .having(func.count(PlaceKey.key.distinct()) == 1)
        .subquery()
    )
    await session.execute(
        update(Place)
        .where(Place.id == postcodes.c.place_id, Place.postcode.is_distinct_from(postcodes.c.postcode))
        .values(postcode=postcodes.c.postcode)
        .execution_options(synchronize_session=False)
    )


async def _copy_rows(
    session: AsyncSession, table_name: str, columns: Sequence[str], rows: Sequence[NamedTuple]
) -> None:
    raw_connection = await (await session.connection()).get_raw_connection()
    driver_connection = cast("asyncpg.Connection[asyncpg.Record]", raw_connection.driver_connection)
    await driver_connection.copy_records_to_table(table_name, columns=columns, records=rows)
