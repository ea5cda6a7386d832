"""Taking a user out of several games at once. The caller holds the lock on the acting user's row."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.modules.games import access, repository, seating
from cochonnet.modules.games.changes import track_changes
from cochonnet.modules.games.models import Game
from cochonnet.modules.games.participation import remove_and_notify


async def withdraw_user_from_games(session: AsyncSession, user_id: UUID) -> None:
    """Cancel the user's upcoming games, free their seats, and leave no reference to them in any game."""
    games = await repository.lock_user_games(session, user_id)
    for game in games:
        if access.has_started(game):
            _erase_user(game, user_id)
            game.taken_seats = seating.count_taken_seats(game)
        else:
            async with track_changes(session, game):
                game.is_cancelled |= game.organizer_id == user_id
                _erase_user(game, user_id)
    await session.flush()


async def separate_users(session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    """Take each user out of the other's upcoming games.

    Call it before inserting the block, in the same transaction. The blocker's games stay locked until the
    commit, so a concurrent join either is undone here or sees the block.
    """
    for game in await repository.lock_upcoming_user_games(session, blocker_id, now=get_current_time()):
        if game.organizer_id == blocker_id:
            await remove_and_notify(session, game, blocked_id)
        elif game.organizer_id == blocked_id:
            async with track_changes(session, game):
                seating.remove_participant(game, blocker_id)


def _erase_user(game: Game, user_id: UUID) -> None:
    if game.organizer_id == user_id:
        # Free text can hold the organizer's name or phone number.
        game.organizer_id, game.notes, game.cancel_reason = None, "", None
    seating.remove_participant(game, user_id)
