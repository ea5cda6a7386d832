import asyncio
from collections import Counter
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.modules.season_import.enums import RowStatus
from cochonnet.modules.season_import.parsing.cells import split_words
from cochonnet.modules.season_import.parsing.season import parse_season
from cochonnet.modules.season_import.schemas import SeasonFields, SeasonImportResult, SeasonPreview
from cochonnet.modules.tournaments.announcing import Host, announce_tournaments, resolve_host
from cochonnet.modules.tournaments.models import Tournament
from cochonnet.modules.tournaments.repository import list_upcoming_tournaments
from cochonnet.modules.tournaments.schemas import EventFields


async def preview_season(
    session: AsyncSession, *, announcer_id: UUID, fields: SeasonFields, content: bytes
) -> SeasonPreview:
    host = await resolve_host(session, announcer_id=announcer_id, fields=fields)
    return await read_season(session, host, fields, content)


async def import_season(
    session: AsyncSession, *, announcer_id: UUID, fields: SeasonFields, content: bytes, public_url: str
) -> SeasonImportResult:
    """Announce the rows that the preview marks as valid. The caller holds the announcer's row lock."""
    host = await resolve_host(session, announcer_id=announcer_id, fields=fields)
    season = await read_season(session, host, fields, content)
    events = [EventFields.model_validate(row) for row in season.rows if row.status is RowStatus.VALID]
    if events:
        tournaments = [host.build_tournament(event, import_key=build_import_key(event)) for event in events]
        await announce_tournaments(session, tournaments, public_url)
    row_counts = Counter(row.status for row in season.rows)
    return SeasonImportResult(
        created_count=row_counts[RowStatus.VALID],
        duplicate_count=row_counts[RowStatus.DUPLICATE],
        invalid_count=row_counts[RowStatus.INVALID],
    )


async def read_season(
    session: AsyncSession, host: Host, fields: SeasonFields, content: bytes
) -> SeasonPreview:
    """A row is a duplicate of an earlier row, or of a tournament as it was imported or as it is now."""
    now = get_current_time()
    season = await asyncio.to_thread(parse_season, content, host, fields.date_order, now)
    announced = await list_upcoming_tournaments(session, announcer_id=host.announcer_id, now=now)
    known_keys = {key for item in announced for key in (item.import_key, build_import_key(item))}
    for row in season.rows:
        if row.status is RowStatus.VALID:
            key = build_import_key(EventFields.model_validate(row))
            row.status = RowStatus.DUPLICATE if key in known_keys else RowStatus.VALID
            known_keys.add(key)
    return season


def build_import_key(event: EventFields | Tournament) -> str:
    name = " ".join(split_words(event.name))
    return f"{event.start_at.timestamp():.0f} {event.format} {event.category} {name}"
