"""Writes on an existing tournament. Each locks its row first."""

import asyncio
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.core.start_time import validate_start_at
from cochonnet.modules.change_marks.repository import delete_change_marks
from cochonnet.modules.geocoding.countries import get_currency
from cochonnet.modules.geocoding.posted_pitches import index_posted_pitch
from cochonnet.modules.geocoding.service import get_pitch_country
from cochonnet.modules.live_events.service import ItemChange, publish_changes
from cochonnet.modules.tournaments import repository, rules
from cochonnet.modules.tournaments.approval import REVIEWED_ATTRIBUTES, request_approval
from cochonnet.modules.tournaments.changes import apply_changes, locate_pitch, select_changed_values
from cochonnet.modules.tournaments.errors import TournamentNotFoundError
from cochonnet.modules.tournaments.models import Tournament
from cochonnet.modules.tournaments.posters.images import process_poster
from cochonnet.modules.tournaments.posters.service import replace_poster
from cochonnet.modules.tournaments.schemas import TournamentUpdate


async def lock_tournament(session: AsyncSession, tournament_id: str) -> Tournament:
    tournaments = await repository.lock_tournaments(session, [tournament_id])
    if not tournaments or tournaments[0].is_hidden:
        raise TournamentNotFoundError
    return tournaments[0]


async def validate_update(
    session: AsyncSession, tournament: Tournament, update: TournamentUpdate
) -> dict[str, Any]:
    """Return the values that update sets, with those that follow from them."""
    requested_names = set(TournamentUpdate.model_fields) - {"remove_poster"}
    values = update.model_dump(include=requested_names, exclude_none=True)
    if update.start_at and update.start_at != tournament.start_at:
        validate_start_at(update.start_at, get_current_time())
    lat, lng = values.get("lat", tournament.lat), values.get("lng", tournament.lng)
    country_code = await get_pitch_country(session, lat=lat, lng=lng)
    if (lat, lng) != (tournament.lat, tournament.lng):
        values |= locate_pitch(lat, lng)
        previous_country_code = await get_pitch_country(session, lat=tournament.lat, lng=tournament.lng)
        if get_currency(country_code) != get_currency(previous_country_code):
            values.setdefault("currency", get_currency(country_code))
    if update.organizer_phone is not None:
        values["organizer_phone"] = rules.validate_phone(update.organizer_phone, country_code)
    rules.validate_fee(
        values.get("entry_fee", tournament.entry_fee), values.get("currency", tournament.currency)
    )
    return values


async def update_tournament(
    session: AsyncSession,
    *,
    tournament_id: str,
    user_id: UUID,
    update: TournamentUpdate,
    poster_content: bytes | None,
    public_url: str,
) -> None:
    tournament = await lock_tournament(session, tournament_id)
    rules.require_announcer(tournament, user_id)
    rules.require_scheduled(tournament)
    values = await validate_update(session, tournament, update)
    if poster_content is not None or update.remove_poster:
        poster = None if poster_content is None else await asyncio.to_thread(process_poster, poster_content)
        await replace_poster(session, tournament_id, poster)
        values["poster_version"] = poster.version if poster else None
    if tournament.is_approved and REVIEWED_ATTRIBUTES & select_changed_values(tournament, values).keys():
        await apply_changes(session, tournament, {**values, "is_approved": False})
        await request_approval(session, [tournament], public_url)
    else:
        await apply_changes(session, tournament, values)
    await index_posted_pitch(session, tournament)


async def cancel_tournament(
    session: AsyncSession, *, tournament_id: str, user_id: UUID, reason: str | None
) -> None:
    tournament = await lock_tournament(session, tournament_id)
    rules.require_announcer(tournament, user_id)
    if not tournament.is_cancelled:
        rules.require_scheduled(tournament)
        await apply_changes(session, tournament, {"is_cancelled": True, "cancel_reason": reason or None})


async def follow_tournament(session: AsyncSession, *, tournament_id: str, user_id: UUID) -> None:
    """The announcer's agenda already holds the tournament, so the announcer never becomes a follower."""
    tournament = await lock_tournament(session, tournament_id)
    rules.require_scheduled(tournament)
    if tournament.announcer_id != user_id:
        await repository.add_follower(session, tournament_id=tournament_id, user_id=user_id)
        await publish_follower_change(session, tournament_id)


async def unfollow_tournament(session: AsyncSession, *, tournament_id: str, user_id: UUID) -> None:
    await lock_tournament(session, tournament_id)
    await repository.delete_follower(session, tournament_id=tournament_id, user_id=user_id)
    await delete_change_marks(session, user_id=user_id, items=[("tournament", tournament_id)])
    await publish_follower_change(session, tournament_id)


async def publish_follower_change(session: AsyncSession, tournament_id: str) -> None:
    """The event names no cell, because pins do not show the follower count."""
    await publish_changes(session, [ItemChange(kind="tournament", item_id=tournament_id, geohashes=[])])
