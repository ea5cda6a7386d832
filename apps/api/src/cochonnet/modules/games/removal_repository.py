from uuid import UUID

from sqlalchemy import bindparam, exists, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.games.models import Game, GameRemoval
from cochonnet.modules.users.block_repository import HAS_BLOCK_BETWEEN

_has_removal = exists().where(
    GameRemoval.game_id == bindparam("game_id"), GameRemoval.user_id == bindparam("user_id")
)
_exclusion_statement = select(_has_removal | HAS_BLOCK_BETWEEN)


async def add_removal(session: AsyncSession, *, game_id: str, user_id: UUID) -> None:
    await session.execute(insert(GameRemoval).values(game_id=game_id, user_id=user_id))


async def is_user_excluded(session: AsyncSession, game: Game, *, user_id: UUID) -> bool:
    """Return whether the organizer removed the user from `game`, or either has blocked the other."""
    parameters = {"game_id": game.id, "user_id": user_id, "other_id": game.organizer_id}
    return bool(await session.scalar(_exclusion_statement, parameters))
