from collections.abc import Collection, Iterable
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.geohash import MAX_CELL_LENGTH
from cochonnet.core.item_fields import ItemKind
from cochonnet.modules.live_events import repository
from cochonnet.modules.live_events.schemas import LiveChangeEvent


@dataclass(frozen=True, kw_only=True)
class ItemChange:
    """geohashes holds the geohash of the pitch, and the previous one when the item moved."""

    kind: ItemKind
    item_id: str
    geohashes: Collection[str]


async def publish_changes(session: AsyncSession, changes: Iterable[ItemChange]) -> None:
    """Tell the subscribed sockets of every API process, if and when the caller's transaction commits."""
    payloads = [_build_event(change).model_dump_json(by_alias=True) for change in changes]
    if payloads:
        await repository.notify_listeners(session, payloads)


def _build_event(change: ItemChange) -> LiveChangeEvent:
    cells = sorted({geohash[:MAX_CELL_LENGTH] for geohash in change.geohashes})
    return LiveChangeEvent(type=change.kind, id=change.item_id, cells=cells)
