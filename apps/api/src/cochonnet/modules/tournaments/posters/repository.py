from collections.abc import Collection, Mapping

from sqlalchemy import ColumnElement, Text, delete, insert, literal_column, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from cochonnet.modules.tournaments.enums import PosterRendition
from cochonnet.modules.tournaments.models import Tournament, TournamentPoster


def build_url_column(rendition: PosterRendition) -> ColumnElement[str]:
    """Build the SQL expression of the path that get_poster serves: NULL without a poster."""
    prefix, separator, suffix = (
        literal_column(f"'{part}'", Text) for part in ("/posters/", "/", f"/{rendition}.jpg")
    )
    return prefix.concat(Tournament.id).concat(separator).concat(Tournament.poster_version).concat(suffix)


async def get_rendition(
    connection: AsyncConnection, *, tournament_id: str, version: str, rendition: PosterRendition
) -> bytes | None:
    statement = (
        select(TournamentPoster.content)
        .join(Tournament)
        .where(
            Tournament.id == tournament_id,
            Tournament.poster_version == version,
            ~Tournament.is_hidden,
            TournamentPoster.rendition == rendition,
        )
    )
    return await connection.scalar(statement)


async def add_renditions(
    session: AsyncSession, tournament_id: str, renditions: Mapping[PosterRendition, bytes]
) -> None:
    rows = [
        {"tournament_id": tournament_id, "rendition": rendition, "content": content}
        for rendition, content in renditions.items()
    ]
    await session.execute(insert(TournamentPoster), rows)


async def delete_renditions(session: AsyncSession, tournament_ids: Collection[str]) -> None:
    await session.execute(delete(TournamentPoster).where(TournamentPoster.tournament_id.in_(tournament_ids)))
