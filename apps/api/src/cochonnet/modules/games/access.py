"""Loading a game for a write, and the conditions that writes share."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.modules.games import repository
from cochonnet.modules.games.errors import (
    GameCancelledError,
    GameNotFoundError,
    GamePastError,
    GameUnavailableError,
    NotOrganizerError,
)
from cochonnet.modules.games.models import Game
from cochonnet.modules.games.removal_repository import is_user_excluded


async def lock_game(session: AsyncSession, game_id: str) -> Game:
    game = await repository.lock_game(session, game_id)
    if game is None:
        raise GameNotFoundError
    return game


async def lock_organized_game(session: AsyncSession, game_id: str, *, user_id: UUID) -> Game:
    game = await lock_game(session, game_id)
    if game.organizer_id != user_id:
        raise NotOrganizerError
    return game


async def lock_joinable_game(session: AsyncSession, game_id: str, *, user_id: UUID) -> Game:
    game = await lock_game(session, game_id)
    require_scheduled(game)
    if await is_user_excluded(session, game, user_id=user_id):
        raise GameUnavailableError
    return game


def has_started(game: Game) -> bool:
    return game.start_at <= get_current_time()


def require_upcoming(game: Game) -> None:
    if has_started(game):
        raise GamePastError


def require_scheduled(game: Game) -> None:
    if game.is_cancelled:
        raise GameCancelledError
    require_upcoming(game)
