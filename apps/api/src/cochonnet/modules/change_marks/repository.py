from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.change_marks.models import ChangeKind, ChangeMark


async def add_change_marks(
    session: AsyncSession,
    *,
    item_kind: str,
    item_id: str,
    user_ids: Collection[UUID],
    changes: Collection[ChangeKind],
) -> None:
    rows = [
        {"user_id": user_id, "item_kind": item_kind, "item_id": item_id, "change": change}
        for user_id in user_ids
        for change in changes
    ]
    if rows:
        await session.execute(insert(ChangeMark).on_conflict_do_nothing(), rows)


async def delete_change_marks(
    session: AsyncSession, *, user_id: UUID, items: Collection[tuple[str, str]]
) -> None:
    """Delete the user's marks on `items`, which are `(item_kind, item_id)` pairs."""
    is_listed = tuple_(ChangeMark.item_kind, ChangeMark.item_id).in_(items)
    await session.execute(delete(ChangeMark).where(ChangeMark.user_id == user_id, is_listed))
