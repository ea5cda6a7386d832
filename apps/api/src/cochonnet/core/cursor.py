"""Keyset pagination over items ordered by `(start_at, id)`."""

from datetime import datetime, timedelta
from typing import Annotated, NamedTuple

from pydantic import StringConstraints

from cochonnet.core.schemas import MAX_TIMESTAMP, MIN_TIMESTAMP

MICROSECOND = timedelta(microseconds=1)

Cursor = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,17}\.[^\x00]{1,100}$")]


class SortKey(NamedTuple):
    start_at: datetime
    id: str

    def to_parameters(self) -> dict[str, object]:
        """Return the values of the bind parameters that a page starts after."""
        return {"after_start_at": self.start_at, "after_id": self.id}


# Below and above the key of every item: where a first page starts, in ascending and descending order.
MIN_SORT_KEY = SortKey(MIN_TIMESTAMP, "")
MAX_SORT_KEY = SortKey(MAX_TIMESTAMP, "")


def encode_cursor(last_key: SortKey) -> str:
    return f"{(last_key.start_at - MIN_TIMESTAMP) // MICROSECOND}.{last_key.id}"


def decode_cursor(cursor: Cursor) -> SortKey:
    microseconds, _, item_id = cursor.partition(".")
    return SortKey(MIN_TIMESTAMP + int(microseconds) * MICROSECOND, item_id)
