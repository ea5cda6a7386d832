"""Keyset pagination over items ordered by `(start_at, id)`."""

from datetime import UTC, datetime, timedelta
from typing import Annotated, NamedTuple

from pydantic import StringConstraints

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

Cursor = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,17}\.[^\x00]{1,100}$")]


class SortKey(NamedTuple):
    start_at: datetime
    id: str


def encode_cursor(last_key: SortKey) -> str:
    return f"{(last_key.start_at - EPOCH) // MICROSECOND}.{last_key.id}"


def decode_cursor(cursor: Cursor) -> SortKey:
    microseconds, _, item_id = cursor.partition(".")
    return SortKey(EPOCH + int(microseconds) * MICROSECOND, item_id)
