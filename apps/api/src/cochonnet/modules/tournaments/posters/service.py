from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from cochonnet.core.errors import NotFoundError
from cochonnet.modules.tournaments.enums import PosterRendition
from cochonnet.modules.tournaments.posters import repository
from cochonnet.modules.tournaments.posters.images import Poster


async def get_poster_content(
    connection: AsyncConnection, *, tournament_id: str, version: str, rendition: PosterRendition
) -> bytes:
    content = await repository.get_rendition(
        connection, tournament_id=tournament_id, version=version, rendition=rendition
    )
    if content is None:
        raise NotFoundError
    return content


async def replace_poster(session: AsyncSession, tournament_id: str, poster: Poster | None) -> None:
    """Delete the stored renditions, then store those of poster. The caller sets poster_version."""
    await repository.delete_renditions(session, [tournament_id])
    if poster:
        await repository.add_renditions(session, tournament_id, poster.renditions)
