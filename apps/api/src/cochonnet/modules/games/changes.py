"""The consequences of a change to a game, derived in one place by comparing it before and after."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.modules.change_marks.models import ChangeKind
from cochonnet.modules.games import seating
from cochonnet.modules.games.models import Game
from cochonnet.modules.games.notices import notify_users
from cochonnet.modules.live_events.service import ItemChange, publish_changes


@dataclass(frozen=True, kw_only=True)
class Description:
    """What the organizer controls."""

    is_cancelled: bool
    start_at: datetime
    pitch: tuple[str, str, float, float]
    rules: tuple[str, int, str]


@dataclass(frozen=True, kw_only=True)
class Snapshot:
    description: Description
    geohash: str
    free_seats: int
    participants: list[tuple[UUID, bool, int]]


@asynccontextmanager
async def track_changes(session: AsyncSession, game: Game) -> AsyncIterator[None]:
    """Wrap a change to a locked game: then promote from the waitlist, notify, and publish the live event.

    A block that changes nothing, such as a retry, has no effect.
    """
    before = _take_snapshot(game)
    yield
    now = get_current_time()
    promoted_ids = seating.promote_waiting_users(game, now)
    after = _take_snapshot(game)
    if after == before:
        return

    game.taken_seats = seating.count_taken_seats(game)
    game.updated_at = now
    if after.description != before.description:
        game.revision += 1
    await session.flush()

    other_ids = [other.user_id for other in game.participants if other.user_id != game.organizer_id]
    changes = _list_notified_changes(before.description, after.description)
    await notify_users(session, game, user_ids=other_ids, changes=changes)
    await notify_users(session, game, user_ids=promoted_ids, changes=[ChangeKind.PROMOTED])
    if before.free_seats == 0 and after.free_seats > 0 and not game.is_cancelled and game.start_at > now:
        waiting_ids = [participant.user_id for participant in seating.list_waiting(game)]
        await notify_users(session, game, user_ids=waiting_ids, changes=[ChangeKind.SEAT_AVAILABLE])
    event = ItemChange(kind="game", item_id=game.id, geohashes=[before.geohash, after.geohash])
    await publish_changes(session, [event])


def _take_snapshot(game: Game) -> Snapshot:
    return Snapshot(
        description=Description(
            is_cancelled=game.is_cancelled,
            start_at=game.start_at,
            pitch=(game.pitch_name, game.address, game.lat, game.lng),
            rules=(game.format, game.total_players, game.notes),
        ),
        geohash=game.geohash,
        free_seats=seating.count_free_seats(game),
        participants=[(row.user_id, row.is_waiting, row.guest_count) for row in game.participants],
    )


def _list_notified_changes(before: Description, after: Description) -> list[ChangeKind]:
    has_changed = {
        ChangeKind.CANCELLED: after.is_cancelled != before.is_cancelled,
        ChangeKind.TIME_CHANGED: after.start_at != before.start_at,
        ChangeKind.PITCH_CHANGED: after.pitch != before.pitch,
    }
    return [change for change, is_changed in has_changed.items() if is_changed]
