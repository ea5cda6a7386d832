from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.account_deletion import repository
from cochonnet.modules.auth.apple_tokens import enqueue_apple_revocations
from cochonnet.modules.games.withdrawal import withdraw_user_from_games
from cochonnet.modules.tournaments.withdrawal import withdraw_user_from_tournaments
from cochonnet.modules.users.repository import delete_user


async def delete_account(session: AsyncSession, user_id: UUID) -> None:
    """The caller holds the lock on the user's row. Games are locked before tournaments, as everywhere."""
    await repository.lock_account_deletion(session)
    await withdraw_user_from_games(session, user_id)
    await withdraw_user_from_tournaments(session, user_id)
    await enqueue_apple_revocations(session, user_id)
    # Foreign keys cascade to the user's sessions, devices, blocks and remaining memberships.
    await delete_user(session, user_id)
