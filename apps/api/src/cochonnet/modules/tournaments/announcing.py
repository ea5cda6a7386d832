"""Creates tournaments: one from the form, or a whole season."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.core.start_time import validate_start_at
from cochonnet.modules.geocoding.countries import get_currency
from cochonnet.modules.geocoding.posted_pitches import index_posted_pitch
from cochonnet.modules.geocoding.service import get_pitch_country
from cochonnet.modules.tournaments import repository
from cochonnet.modules.tournaments.approval import request_approval
from cochonnet.modules.tournaments.changes import Values, locate_pitch, publish_tournaments
from cochonnet.modules.tournaments.models import Tournament
from cochonnet.modules.tournaments.posters.images import process_poster
from cochonnet.modules.tournaments.posters.service import replace_poster
from cochonnet.modules.tournaments.rules import validate_fee, validate_phone
from cochonnet.modules.tournaments.schemas import EventFields, HostFields, TournamentCreate, TournamentUpdate
from cochonnet.modules.tournaments.service import update_tournament


@dataclass(frozen=True)
class Host:
    """An announcer with validated HostFields, and what follows from the pitch."""

    announcer_id: UUID
    country_code: str | None
    currency: str
    time_zone: str
    values: Values

    def build_tournament(self, event: EventFields, **overrides: str | None) -> Tournament:
        event_values = event.model_dump(include=set(EventFields.model_fields))
        defaults = {"announcer_id": self.announcer_id, "currency": self.currency}
        return Tournament(**{**defaults, **self.values, **event_values, **overrides})


async def resolve_host(session: AsyncSession, *, announcer_id: UUID, fields: HostFields) -> Host:
    country_code = await get_pitch_country(session, lat=fields.lat, lng=fields.lng)
    values = {
        **fields.model_dump(include=set(HostFields.model_fields)),
        **locate_pitch(fields.lat, fields.lng),
        "organizer_phone": validate_phone(fields.organizer_phone, country_code),
    }
    return Host(announcer_id, country_code, get_currency(country_code), values["time_zone"], values)


async def announce_tournaments(
    session: AsyncSession, tournaments: Sequence[Tournament], public_url: str
) -> None:
    """Store one or more validated tournaments of one host."""
    await repository.add_tournaments(session, tournaments)
    await index_posted_pitch(session, tournaments[0])
    await request_approval(session, tournaments, public_url)
    await publish_tournaments(session, tournaments)


async def create_tournament(
    session: AsyncSession,
    *,
    announcer_id: UUID,
    fields: TournamentCreate,
    poster_content: bytes | None,
    idempotency_key: str | None,
    public_url: str,
) -> str:
    """Return the id of the new tournament, or of the one that idempotency_key already created.

    A retry edits that tournament, so that a form changed after a timeout is not lost.
    """
    if idempotency_key and (
        existing_id := await repository.find_id_by_idempotency_key(
            session, announcer_id=announcer_id, key=idempotency_key
        )
    ):
        await update_tournament(
            session,
            tournament_id=existing_id,
            user_id=announcer_id,
            update=TournamentUpdate.model_validate(fields).model_copy(
                update={"remove_poster": poster_content is None}
            ),
            poster_content=poster_content,
            public_url=public_url,
        )
        return existing_id
    validate_start_at(fields.start_at, get_current_time())
    host = await resolve_host(session, announcer_id=announcer_id, fields=fields)
    currency = fields.currency or host.currency
    validate_fee(fields.entry_fee, currency)
    poster = None if poster_content is None else await asyncio.to_thread(process_poster, poster_content)
    tournament = host.build_tournament(fields, currency=currency, idempotency_key=idempotency_key)
    await announce_tournaments(session, [tournament], public_url)
    if poster:
        await replace_poster(session, tournament.id, poster)
        tournament.poster_version = poster.version
    return tournament.id
