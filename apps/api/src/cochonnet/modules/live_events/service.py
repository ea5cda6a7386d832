from collections.abc import Collection, Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.live_events import repository
from cochonnet.modules.live_events.schemas import ItemKind, LiveChangeEvent

CELL_LENGTH = 5


@dataclass(frozen=True, kw_only=True)
class ItemChange:
    """geohashes holds the geohash of the pitch, and the previous one when the item moved."""

    kind: ItemKind
    item_id: UUID | str
    geohashes: Collection[str]


async def publish_changes(session: AsyncSession, changes: Iterable[ItemChange]) -> None:
    """Tell the subscribed sockets of every API process, if and when the caller's transaction commits."""
    payloads = [_build_event(change).model_dump_json(by_alias=True) for change in changes]
    if payloads:
        await repository.notify_listeners(session, payloads)


def _build_event(change: ItemChange) -> LiveChangeEvent:
    cells = sorted({geohash[:CELL_LENGTH] for geohash in change.geohashes})
    return LiveChangeEvent(type=change.kind, id=str(change.item_id), cells=cells)
