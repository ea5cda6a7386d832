from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.modules.games.withdrawal import separate_users
from cochonnet.modules.moderation import repository
from cochonnet.modules.moderation.errors import CannotBlockSelfError, UserNotFoundError
from cochonnet.modules.moderation.schemas import BlockList
from cochonnet.modules.users import block_repository
from cochonnet.modules.users.schemas import PublicUser


async def get_block_list(session: AsyncSession, blocker_id: UUID) -> BlockList:
    users = await block_repository.list_blocked_users(session, blocker_id)
    game_ids = await repository.list_blocked_game_ids(session, blocker_id, get_current_time())
    return BlockList(
        users=[PublicUser.model_validate(user) for user in users], hidden_game_ids=list(game_ids)
    )


async def block_user(session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    if blocked_id == blocker_id:
        raise CannotBlockSelfError
    # Games are locked before the other user's row, as in that user's account deletion.
    await separate_users(session, blocker_id=blocker_id, blocked_id=blocked_id)
    if not await repository.retain_user(session, blocked_id):
        raise UserNotFoundError
    await block_repository.add_block(session, blocker_id=blocker_id, blocked_id=blocked_id)


async def unblock_user(session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    await block_repository.delete_block(session, blocker_id=blocker_id, blocked_id=blocked_id)
