"""Creates or updates the tournaments of a seed file, by id."""

import asyncio
from dataclasses import dataclass, field
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.core.errors import InvalidFieldError
from cochonnet.modules.geocoding.service import get_pitch_country
from cochonnet.modules.tournaments import changes, repository, rules
from cochonnet.modules.tournaments.enums import TournamentStatus
from cochonnet.modules.tournaments.models import Tournament
from cochonnet.modules.tournaments.posters.service import replace_poster
from cochonnet.modules.tournaments.seed.posters import SeedPoster, load_seed_poster
from cochonnet.modules.tournaments.seed.records import SeedError, SeedRecord, parse_records

# The posters of one batch are processed in parallel and held in memory together.
BATCH_SIZE = 64


@dataclass
class SeedReport:
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    warnings: list[str] = field(default_factory=list)


async def seed_tournaments(session: AsyncSession, path: Path) -> SeedReport:
    """Raise SeedError if any record is invalid; the caller then rolls the transaction back."""
    records, problems = parse_records(await asyncio.to_thread(path.read_bytes))
    stored = {
        item.id: item for item in await repository.lock_tournaments(session, [item.id for item in records])
    }
    report = SeedReport()
    for offset in range(0, len(records), BATCH_SIZE):
        batch = records[offset : offset + BATCH_SIZE]
        loads = [start_poster_load(path.parent, record, stored.get(record.id)) for record in batch]
        for record, poster_load in zip(batch, loads, strict=True):
            try:
                await store_record(session, record, await poster_load, stored.get(record.id), report)
            except InvalidFieldError as error:
                problems.append(f"{record.id}: {error.message}")
    if problems:
        raise SeedError(problems)
    return report


def start_poster_load(
    directory: Path, record: SeedRecord, stored: Tournament | None
) -> asyncio.Task[SeedPoster]:
    stored_version = stored.poster_version if stored else None
    return asyncio.create_task(
        asyncio.to_thread(load_seed_poster, directory, record.poster_url, stored_version)
    )


async def validate_record(session: AsyncSession, record: SeedRecord) -> changes.Values:
    rules.validate_fee(record.entry_fee, record.currency)
    phone = record.organizer_phone or None
    if phone:
        is_national = not phone.startswith("+")
        country_code = (
            await get_pitch_country(session, lat=record.lat, lng=record.lng) if is_national else None
        )
        phone = rules.validate_phone(phone, country_code)
    return {
        **record.model_dump(exclude={"poster_url", "approved", "status"}),
        **changes.locate_pitch(record.lat, record.lng),
        "organizer_phone": phone,
        "is_approved": record.approved,
        "is_cancelled": record.status is TournamentStatus.CANCELLED,
        "is_archived": record.start_at <= get_current_time(),
    }


async def store_record(
    session: AsyncSession,
    record: SeedRecord,
    poster: SeedPoster,
    stored: Tournament | None,
    report: SeedReport,
) -> None:
    if stored and stored.announcer_id:
        raise InvalidFieldError(field="id", code="invalid", message="Belongs to a user's tournament")
    if record.poster_url and not poster.version:
        report.warnings.append(
            f"{record.id}: posterUrl: No file of that name beside the seed file; no poster"
        )
    values = {**await validate_record(session, record), "poster_version": poster.version}
    stored_version = stored.poster_version if stored else None
    if stored is None:
        tournament = Tournament(**values)
        await repository.add_tournaments(session, [tournament])
        await changes.publish_tournaments(session, [tournament])
        report.created_count += 1
    elif changes.select_changed_values(stored, values):
        await changes.apply_changes(session, stored, values)
        report.updated_count += 1
    else:
        report.unchanged_count += 1
    if poster.version != stored_version:
        await replace_poster(session, record.id, poster.new_poster)
