"""Applies changes to a locked tournament, and tells its followers and the open screens."""

from collections.abc import Iterable, Mapping
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.core.geohash import encode_geohash
from cochonnet.core.time_zones import find_time_zone
from cochonnet.modules.change_marks.models import ChangeKind
from cochonnet.modules.change_marks.repository import add_change_marks
from cochonnet.modules.live_events.service import ItemChange, publish_changes
from cochonnet.modules.notifications.notices import Notice, NoticeKind
from cochonnet.modules.notifications.service import enqueue_notice
from cochonnet.modules.tournaments import repository
from cochonnet.modules.tournaments.models import Tournament

# Keyed by the attribute names of Tournament.
Values = Mapping[str, Any]

CHANGE_KIND_BY_ATTRIBUTE = {
    "start_at": ChangeKind.TIME_CHANGED,
    "pitch_name": ChangeKind.PITCH_CHANGED,
    "address": ChangeKind.PITCH_CHANGED,
    "lat": ChangeKind.PITCH_CHANGED,
    "lng": ChangeKind.PITCH_CHANGED,
}


def locate_pitch(lat: float, lng: float) -> Values:
    return {"geohash": encode_geohash(lat, lng), "time_zone": find_time_zone(lat, lng)}


def select_changed_values(tournament: Tournament, values: Values) -> dict[str, Any]:
    return {name: value for name, value in values.items() if getattr(tournament, name) != value}


async def publish_tournaments(session: AsyncSession, tournaments: Iterable[Tournament]) -> None:
    await publish_changes(
        session,
        [ItemChange(kind="tournament", item_id=item.id, geohashes=[item.geohash]) for item in tournaments],
    )


async def apply_changes(session: AsyncSession, tournament: Tournament, values: Values) -> None:
    """Do nothing if the tournament already has these values."""
    changed_values = select_changed_values(tournament, values)
    if not changed_values:
        return
    previous_geohash = tournament.geohash
    for name, value in changed_values.items():
        setattr(tournament, name, value)
    tournament.revision += 1
    tournament.updated_at = get_current_time()
    await notify_followers(session, tournament, changed_values)
    geohashes = [tournament.geohash, previous_geohash]
    await publish_changes(
        session, [ItemChange(kind="tournament", item_id=tournament.id, geohashes=geohashes)]
    )


async def notify_followers(session: AsyncSession, tournament: Tournament, changed_values: Values) -> None:
    if tournament.is_cancelled:
        changes = {ChangeKind.CANCELLED} if "is_cancelled" in changed_values else set()
    else:
        changes = {kind for name, kind in CHANGE_KIND_BY_ATTRIBUTE.items() if name in changed_values}
    if not changes or tournament.is_hidden or tournament.start_at <= get_current_time():
        return
    follower_ids = await repository.list_follower_ids(session, tournament.id)
    await add_change_marks(
        session, item_kind="tournament", item_id=tournament.id, user_ids=follower_ids, changes=changes
    )
    notice = Notice(
        kind=NoticeKind.TOURNAMENT_CANCELLED if tournament.is_cancelled else NoticeKind.TOURNAMENT_CHANGED,
        item_name=tournament.name,
        start_at=tournament.start_at,
        time_zone=tournament.time_zone,
        reason=tournament.cancel_reason,
    )
    await enqueue_notice(session, user_ids=follower_ids, notice=notice)
