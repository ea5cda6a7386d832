"""Writes the seed file and its posters to a cache directory. A poster is rendered only once."""

import hashlib
import json
from collections.abc import Sequence
from io import BytesIO
from pathlib import Path
from uuid import uuid4

from babel.dates import format_date

from cochonnet.modules.tournaments.seed.records import SeedRecord
from dev.sample_tournaments import vocabulary
from dev.sample_tournaments.posters.rendering import PosterTexts, render_poster
from dev.sample_tournaments.records import PARIS_TIME_ZONE

JPEG_QUALITY = 95


def write_seed_file(directory: Path, records: Sequence[SeedRecord]) -> Path:
    directory.mkdir(parents=True, exist_ok=True)
    file_names = [write_poster(directory, record, index) for index, record in enumerate(records)]
    for stale_path in set(directory.glob("*.jpg")) - {directory / name for name in file_names}:
        stale_path.unlink(missing_ok=True)
    path = directory / "tournaments.json"
    documents = [
        {**record.model_dump(mode="json", by_alias=True), "posterUrl": name}
        for record, name in zip(records, file_names, strict=True)
    ]
    write_atomically(path, json.dumps(documents, indent=2).encode())
    return path


def write_poster(directory: Path, record: SeedRecord, variant_index: int) -> str:
    """Return the file's name, which is a digest of what the poster shows."""
    texts = build_poster_texts(record)
    path = directory / f"{hashlib.sha256(repr((texts, variant_index)).encode()).hexdigest()[:16]}.jpg"
    if not path.exists():
        buffer = BytesIO()
        render_poster(texts, variant_index).save(buffer, "JPEG", quality=JPEG_QUALITY)
        write_atomically(path, buffer.getvalue())
    return path.name


def build_poster_texts(record: SeedRecord) -> PosterTexts:
    start = record.start_at.astimezone(PARIS_TIME_ZONE)
    day_text = format_date(start, "EEEE d MMMM", locale="fr").capitalize().replace(" 1 ", " 1er ")
    time_text = f"{start.hour} h {start:%M}".removesuffix(" 00")
    fee_text = f"{record.entry_fee:.0f} € {vocabulary.FEE_UNIT_LABELS[record.entry_fee_unit]}"
    details = (
        vocabulary.FORMAT_LABELS[record.format],
        vocabulary.CATEGORY_LABELS[record.category],
        fee_text if record.entry_fee else "Gratuit",
    )
    return PosterTexts(
        club=record.club_name,
        name=record.name,
        town=record.address,
        date=f"{day_text} · {time_text}",
        details=" · ".join(details),
    )


def write_atomically(path: Path, content: bytes) -> None:
    """The dev server and the end-to-end tests' server may share the directory."""
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    temporary_path.write_bytes(content)
    temporary_path.replace(path)
