"""Joining and leaving a game. Every operation is idempotent."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.change_marks.models import ChangeKind
from cochonnet.modules.change_marks.repository import delete_change_marks
from cochonnet.modules.games import access, seating
from cochonnet.modules.games.changes import track_changes
from cochonnet.modules.games.models import Game
from cochonnet.modules.games.notices import notify_users
from cochonnet.modules.games.removal_repository import add_removal


async def join_game(session: AsyncSession, game_id: str, *, user_id: UUID) -> None:
    game = await access.lock_joinable_game(session, game_id, user_id=user_id)
    async with track_changes(session, game):
        seating.add_player(game, user_id)
    await _clear_marks(session, game, user_id)


async def join_waitlist(session: AsyncSession, game_id: str, *, user_id: UUID) -> None:
    game = await access.lock_joinable_game(session, game_id, user_id=user_id)
    async with track_changes(session, game):
        seating.add_to_waitlist(game, user_id)
    await _clear_marks(session, game, user_id)


async def leave_game(session: AsyncSession, game_id: str, *, user_id: UUID) -> None:
    game = await access.lock_game(session, game_id)
    access.require_upcoming(game)
    async with track_changes(session, game):
        seating.remove_participant(game, user_id)
    await _clear_marks(session, game, user_id)


async def set_guest_count(session: AsyncSession, game_id: str, *, user_id: UUID, guest_count: int) -> None:
    game = await access.lock_game(session, game_id)
    access.require_scheduled(game)
    async with track_changes(session, game):
        seating.set_guest_count(game, user_id, guest_count)


async def remove_player(session: AsyncSession, game_id: str, *, user_id: UUID, player_id: UUID) -> None:
    game = await access.lock_organized_game(session, game_id, user_id=user_id)
    access.require_scheduled(game)
    if await remove_and_notify(session, game, player_id):
        await add_removal(session, game_id=game.id, user_id=player_id)


async def remove_and_notify(session: AsyncSession, game: Game, player_id: UUID) -> bool:
    """Return whether the user was in the game."""
    async with track_changes(session, game):
        was_removed = seating.remove_participant(game, player_id)
    if was_removed:
        await notify_users(session, game, user_ids=[player_id], changes=[ChangeKind.REMOVED])
    return was_removed


async def _clear_marks(session: AsyncSession, game: Game, user_id: UUID) -> None:
    """The response shows the user the game as it is now, so their earlier marks are obsolete."""
    await delete_change_marks(session, user_id=user_id, items=[("game", game.id)])
