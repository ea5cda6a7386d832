from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, bindparam, delete, exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.users.models import User, UserBlock

# Whether either of the bound `user_id` and `other_id` has blocked the other.
HAS_BLOCK_BETWEEN = exists().where(
    or_(
        (UserBlock.blocker_id == bindparam("user_id")) & (UserBlock.blocked_id == bindparam("other_id")),
        (UserBlock.blocker_id == bindparam("other_id")) & (UserBlock.blocked_id == bindparam("user_id")),
    )
)


def select_blocked_user_ids(blocker_id: UUID) -> Select[UUID]:
    """Build the subquery of the users that blocker_id has blocked."""
    return select(UserBlock.blocked_id).where(UserBlock.blocker_id == blocker_id)


async def list_blocked_users(session: AsyncSession, blocker_id: UUID) -> Sequence[User]:
    statement = (
        select(User)
        .join(UserBlock, UserBlock.blocked_id == User.id)
        .where(UserBlock.blocker_id == blocker_id)
        .order_by(UserBlock.created_at.desc(), User.display_name)
    )
    return (await session.scalars(statement)).all()


async def add_block(session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    await session.execute(
        insert(UserBlock).values(blocker_id=blocker_id, blocked_id=blocked_id).on_conflict_do_nothing()
    )


async def delete_block(session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    await session.execute(
        delete(UserBlock).where(UserBlock.blocker_id == blocker_id, UserBlock.blocked_id == blocked_id)
    )
