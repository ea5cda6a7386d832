"""Finds and processes the poster files of seed records."""

from dataclasses import dataclass
from pathlib import Path
from urllib.parse import unquote

from cochonnet.core.errors import InvalidFieldError
from cochonnet.modules.tournaments.posters.images import (
    InvalidPosterError,
    Poster,
    compute_poster_version,
    process_poster,
)


@dataclass(frozen=True)
class SeedPoster:
    """version is None without a poster. new_poster is None unless the stored poster differs."""

    version: str | None = None
    new_poster: Poster | None = None


def load_seed_poster(directory: Path, poster_url: str | None, stored_version: str | None) -> SeedPoster:
    """Read the file in directory that has the last path segment of poster_url as its name.

    Nothing is downloaded: a web address without such a file gives no poster.
    """
    if not poster_url:
        return SeedPoster()
    path = directory / Path(unquote(poster_url.partition("?")[0])).name
    if "://" in poster_url and not path.exists():
        return SeedPoster()
    try:
        content = path.read_bytes()
        version = compute_poster_version(content)
        return SeedPoster(version, None if version == stored_version else process_poster(content))
    except (OSError, InvalidPosterError) as error:
        raise InvalidFieldError(field="posterUrl", code="invalid", message=str(error)) from error
