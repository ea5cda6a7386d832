from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.core.errors import InvalidFieldError
from cochonnet.core.start_time import validate_start_at
from cochonnet.core.time_zones import find_time_zone
from cochonnet.modules.games import access, repository
from cochonnet.modules.games.changes import track_changes
from cochonnet.modules.games.editing import apply_update, derive_location
from cochonnet.modules.games.models import Game, Participant
from cochonnet.modules.games.recurrence import list_weekly_starts
from cochonnet.modules.games.schemas import MAX_WEEK_COUNT, GameCreate, GameUpdate
from cochonnet.modules.geocoding.posted_pitches import index_posted_pitch
from cochonnet.modules.live_events.service import ItemChange, publish_changes


async def post_games(
    session: AsyncSession, draft: GameCreate, *, organizer_id: UUID, idempotency_key: str | None
) -> str:
    """Create one independent game per week, and return the id of the first.

    A retry edits the games of the earlier request, so that a form changed after a timeout is not lost.
    The caller holds the lock on the organizer's row, so a concurrent retry finds this request's key.
    """
    _validate_guest_count(draft)
    time_zone = find_time_zone(draft.lat, draft.lng)
    starts = list_weekly_starts(draft.start_at, time_zone=time_zone, week_count=draft.week_count)
    # A space, which the header cannot hold, separates the week index.
    keys = [idempotency_key and f"{idempotency_key} {index}" for index in range(MAX_WEEK_COUNT)]
    posted = await _lock_posted_games(session, organizer_id, keys)

    games: list[Game] = []
    new_games: list[Game] = []
    for key, start_at in zip(keys, starts, strict=False):
        if game := posted.pop(key, None):
            await _revise_game(session, game, draft.model_copy(update={"start_at": start_at}))
        else:
            validate_start_at(start_at, get_current_time(), field="weekCount" if games else "startAt")
            game = build_game(draft, organizer_id=organizer_id, start_at=start_at)
            game.idempotency_key = key
            new_games.append(game)
        games.append(game)
    for surplus_game in posted.values():
        async with track_changes(session, surplus_game):
            surplus_game.is_cancelled, surplus_game.idempotency_key = True, None

    await repository.add_games(session, new_games)
    await publish_changes(
        session, [ItemChange(kind="game", item_id=game.id, geohashes=[game.geohash]) for game in new_games]
    )
    await index_posted_pitch(session, games[0])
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


async def _lock_posted_games(
    session: AsyncSession, organizer_id: UUID, keys: Sequence[str | None]
) -> dict[str | None, Game]:
    if not any(keys):
        return {}
    games = await repository.lock_games_by_keys(session, organizer_id=organizer_id, idempotency_keys=keys)
    return {game.idempotency_key: game for game in games}


async def _revise_game(session: AsyncSession, game: Game, draft: GameCreate) -> None:
    access.require_scheduled(game)
    async with track_changes(session, game):
        # The organizer is the first participant.
        game.participants[0].guest_count = draft.guest_count
        apply_update(game, GameUpdate.model_validate(draft))


def _validate_guest_count(draft: GameCreate) -> None:
    if draft.guest_count >= draft.total_players:
        message = f"guestCount={draft.guest_count} must be below totalPlayers={draft.total_players}"
        raise InvalidFieldError(field="guestCount", code="too_many_guests", message=message)
