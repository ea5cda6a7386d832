"""Reading a game, and the organizer's changes to it."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.core.errors import InvalidFieldError
from cochonnet.core.start_time import validate_start_at
from cochonnet.modules.games import access, detail_repository
from cochonnet.modules.games.changes import track_changes
from cochonnet.modules.games.errors import GameNotFoundError
from cochonnet.modules.games.models import Game
from cochonnet.modules.games.posting import derive_location, index_pitch
from cochonnet.modules.games.schemas import GameDetail, GameUpdate


async def get_game_detail(session: AsyncSession, game_id: str, *, viewer_id: UUID | None) -> GameDetail:
    detail = await detail_repository.get_game_detail(
        session, game_id, viewer_id=viewer_id, now=get_current_time()
    )
    if detail is None:
        raise GameNotFoundError
    return detail


async def update_game(session: AsyncSession, game_id: str, update: GameUpdate, *, user_id: UUID) -> None:
    game = await access.lock_organized_game(session, game_id, user_id=user_id)
    access.require_scheduled(game)
    _validate_update(game, update)
    async with track_changes(session, game):
        for name, value in update.model_dump(exclude_none=True).items():
            setattr(game, name, value)
        derive_location(game)
    await index_pitch(session, game)


async def cancel_game(session: AsyncSession, game_id: str, *, user_id: UUID, reason: str | None) -> None:
    game = await access.lock_organized_game(session, game_id, user_id=user_id)
    if game.is_cancelled:
        return
    access.require_upcoming(game)
    async with track_changes(session, game):
        game.is_cancelled = True
        game.cancel_reason = reason or None


def _validate_update(game: Game, update: GameUpdate) -> None:
    # An unchanged start is not checked, so that a game stays editable in its last 15 minutes.
    if update.start_at and update.start_at != game.start_at:
        validate_start_at(update.start_at, get_current_time())
    if update.total_players and update.total_players < game.taken_seats:
        message = f"totalPlayers={update.total_players} is below takenSeats={game.taken_seats}"
        raise InvalidFieldError(field="totalPlayers", code="below_taken_seats", message=message)
