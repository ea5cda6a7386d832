from uuid import UUID

from sqlalchemy import bindparam, exists, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.games.models import GameRemoval

_removal_exists = select(
    exists().where(GameRemoval.game_id == bindparam("game_id"), GameRemoval.user_id == bindparam("user_id"))
)


async def add_removal(session: AsyncSession, *, game_id: str, user_id: UUID) -> None:
    await session.execute(insert(GameRemoval).values(game_id=game_id, user_id=user_id))


async def has_removal(session: AsyncSession, *, game_id: str, user_id: UUID) -> bool:
    return bool(await session.scalar(_removal_exists, {"game_id": game_id, "user_id": user_id}))
