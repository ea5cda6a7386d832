"""Creates or updates the tournaments of a seed file, by id."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass, field
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.errors import InvalidFieldError
from cochonnet.modules.tournaments import changes, repository
from cochonnet.modules.tournaments.models import Tournament
from cochonnet.modules.tournaments.posters.service import replace_poster
from cochonnet.modules.tournaments.seed.posters import SeedPoster, load_seed_poster
from cochonnet.modules.tournaments.seed.records import SeedError, SeedRecord, parse_records
from cochonnet.modules.tournaments.seed.validation import validate_record

# The posters of one batch are processed in parallel and held in memory together.
BATCH_SIZE = 200


@dataclass
class SeedReport:
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    warnings: list[str] = field(default_factory=list)
    problems: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class ValidRecord:
    values: changes.Values
    poster: SeedPoster
    stored: Tournament | None


async def seed_tournaments(session: AsyncSession, path: Path) -> SeedReport:
    """Raise SeedError if any record is invalid; the caller then rolls the transaction back."""
    records, problems = parse_records(await asyncio.to_thread(path.read_bytes))
    report = SeedReport(problems=problems)
    for offset in range(0, len(records), BATCH_SIZE):
        batch = await validate_batch(session, records[offset : offset + BATCH_SIZE], path.parent, report)
        await store_batch(session, batch, report)
    if report.problems:
        raise SeedError(report.problems)
    return report


async def validate_batch(
    session: AsyncSession, records: Sequence[SeedRecord], directory: Path, report: SeedReport
) -> list[ValidRecord]:
    stored = {
        item.id: item for item in await repository.lock_tournaments(session, [item.id for item in records])
    }
    loop = asyncio.get_running_loop()
    versions = {item.id: item.poster_version for item in stored.values()}
    poster_loads = [
        loop.run_in_executor(None, load_seed_poster, directory, record.poster_url, versions.get(record.id))
        for record in records
    ]
    valid_records = []
    for record, poster_load in zip(records, poster_loads, strict=True):
        try:
            poster = await poster_load
            values = await validate_record(session, record, stored.get(record.id))
        except InvalidFieldError as error:
            report.problems.append(f"{record.id}: {error.message}")
            continue
        if record.poster_url and not poster.version:
            report.warnings.append(f"{record.id}: posterUrl: No such file beside the seed file, so no poster")
        valid_records.append(
            ValidRecord({**values, "poster_version": poster.version}, poster, stored.get(record.id))
        )
    return valid_records


async def store_batch(session: AsyncSession, records: Sequence[ValidRecord], report: SeedReport) -> None:
    created = [Tournament(**record.values) for record in records if record.stored is None]
    await repository.add_tournaments(session, created)
    await changes.publish_tournaments(session, created)
    report.created_count += len(created)
    for record in records:
        if record.poster.version != (record.stored.poster_version if record.stored else None):
            await replace_poster(session, record.values["id"], record.poster.new_poster)
        if record.stored and changes.select_changed_values(record.stored, record.values):
            await changes.apply_changes(session, record.stored, record.values)
            report.updated_count += 1
        elif record.stored:
            report.unchanged_count += 1
