from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, delete, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.change_marks.models import ChangeKind, ChangeMark

_delete_statement = (
    delete(ChangeMark)
    .where(
        ChangeMark.user_id == bindparam("user_id"),
        tuple_(ChangeMark.item_kind, ChangeMark.item_id).in_(bindparam("items", expanding=True)),
    )
    .execution_options(synchronize_session=False)
)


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
    await session.execute(_delete_statement, {"user_id": user_id, "items": list(items)})
