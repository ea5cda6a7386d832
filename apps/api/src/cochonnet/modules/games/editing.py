"""The organizer's changes to a game."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.core.errors import InvalidFieldError
from cochonnet.core.geohash import encode_geohash
from cochonnet.core.start_time import validate_start_at
from cochonnet.core.time_zones import find_time_zone
from cochonnet.modules.games import access, seating
from cochonnet.modules.games.changes import track_changes
from cochonnet.modules.games.models import Game
from cochonnet.modules.games.schemas import GameUpdate
from cochonnet.modules.geocoding.posted_pitches import index_posted_pitch


async def update_game(session: AsyncSession, game_id: str, update: GameUpdate, *, user_id: UUID) -> None:
    game = await access.lock_organized_game(session, game_id, user_id=user_id)
    access.require_scheduled(game)
    async with track_changes(session, game):
        apply_update(game, update)
    await index_posted_pitch(session, game)


async def cancel_game(session: AsyncSession, game_id: str, *, user_id: UUID, reason: str | None) -> None:
    game = await access.lock_organized_game(session, game_id, user_id=user_id)
    if game.is_cancelled:
        return
    access.require_upcoming(game)
    async with track_changes(session, game):
        game.is_cancelled = True
        game.cancel_reason = reason or None


def apply_update(game: Game, update: GameUpdate) -> None:
    _validate_update(game, update)
    for name, value in update.model_dump(exclude_none=True).items():
        setattr(game, name, value)
    derive_location(game)


def derive_location(game: Game) -> None:
    game.geohash = encode_geohash(game.lat, game.lng)
    game.time_zone = find_time_zone(game.lat, game.lng)


def _validate_update(game: Game, update: GameUpdate) -> None:
    # An unchanged start is not checked, so that a game stays editable in its last 15 minutes.
    if update.start_at and update.start_at != game.start_at:
        validate_start_at(update.start_at, get_current_time())
    taken_seats = seating.count_taken_seats(game)
    if update.total_players and update.total_players < taken_seats:
        message = f"totalPlayers={update.total_players} is below takenSeats={taken_seats}"
        raise InvalidFieldError(field="totalPlayers", code="below_taken_seats", message=message)
