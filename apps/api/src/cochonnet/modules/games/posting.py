from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.core.errors import InvalidFieldError
from cochonnet.core.geohash import encode_geohash
from cochonnet.core.start_time import validate_start_at
from cochonnet.core.time_zones import find_time_zone
from cochonnet.modules.games import repository
from cochonnet.modules.games.models import Game, Participant
from cochonnet.modules.games.recurrence import list_weekly_starts
from cochonnet.modules.games.schemas import GameCreate
from cochonnet.modules.geocoding.posted_pitches import index_posted_pitch
from cochonnet.modules.live_events.service import ItemChange, publish_changes


async def post_games(
    session: AsyncSession, draft: GameCreate, *, organizer_id: UUID, idempotency_key: str | None
) -> str:
    """Create one independent game per week, and return the id of the first.

    The caller holds the lock on the organizer's row, so a concurrent retry finds this request's key.
    """
    if idempotency_key and (
        game_id := await repository.find_game_id(
            session, organizer_id=organizer_id, idempotency_key=idempotency_key
        )
    ):
        return game_id

    time_zone = find_time_zone(draft.lat, draft.lng)
    starts = list_weekly_starts(draft.start_at, time_zone=time_zone, week_count=draft.week_count)
    _validate_draft(draft, last_start_at=starts[-1])
    games = [build_game(draft, organizer_id=organizer_id, start_at=start_at) for start_at in starts]
    games[0].idempotency_key = idempotency_key
    await repository.add_games(session, games)
    await publish_changes(
        session, [ItemChange(kind="game", item_id=game.id, geohashes=[game.geohash]) for game in games]
    )
    await index_pitch(session, games[0])
    return games[0].id


def build_game(draft: GameCreate, *, organizer_id: UUID, start_at: datetime) -> Game:
    game = Game(
        **draft.model_dump(exclude={"start_at", "guest_count", "week_count"}),
        organizer_id=organizer_id,
        start_at=start_at,
        taken_seats=1 + draft.guest_count,
        participants=[Participant(user_id=organizer_id, is_waiting=False, guest_count=draft.guest_count)],
    )
    derive_location(game)
    return game


def derive_location(game: Game) -> None:
    game.geohash = encode_geohash(game.lat, game.lng)
    game.time_zone = find_time_zone(game.lat, game.lng)


async def index_pitch(session: AsyncSession, game: Game) -> None:
    await index_posted_pitch(session, name=game.pitch_name, address=game.address, lat=game.lat, lng=game.lng)


def _validate_draft(draft: GameCreate, *, last_start_at: datetime) -> None:
    now = get_current_time()
    validate_start_at(draft.start_at, now)
    validate_start_at(last_start_at, now, field="weekCount")
    if draft.guest_count >= draft.total_players:
        message = f"guestCount={draft.guest_count} must be below totalPlayers={draft.total_players}"
        raise InvalidFieldError(field="guestCount", code="too_many_guests", message=message)
