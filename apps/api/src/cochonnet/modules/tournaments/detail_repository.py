from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import RowMapping, case, exists, func, null, select
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.tournaments.enums import PosterRendition, TournamentRole, TournamentStatus
from cochonnet.modules.tournaments.models import Tournament, TournamentFollower
from cochonnet.modules.tournaments.posters.repository import build_url_column


async def list_detail_rows(
    session: AsyncSession, *, tournament_ids: Collection[str], viewer_id: UUID | None, now: datetime
) -> Sequence[RowMapping]:
    """Return a row with the fields of TournamentDetail for each tournament that is not hidden."""
    is_follower_row = TournamentFollower.tournament_id == Tournament.id
    status = case(
        (Tournament.is_cancelled, TournamentStatus.CANCELLED),
        (Tournament.start_at <= now, TournamentStatus.PAST),
        else_=TournamentStatus.SCHEDULED,
    )
    role = case(
        (Tournament.announcer_id == viewer_id, TournamentRole.ORGANIZING),
        (exists().where(is_follower_row, TournamentFollower.user_id == viewer_id), TournamentRole.FOLLOWING),
    )
    statement = select(
        *Tournament.__table__.columns,
        Tournament.is_approved.label("approved"),
        build_url_column(PosterRendition.FULL).label("poster_url"),
        build_url_column(PosterRendition.THUMBNAIL).label("thumbnail_url"),
        build_url_column(PosterRendition.PREVIEW).label("preview_image_url"),
        select(func.count()).where(is_follower_row).correlate(Tournament).label("follower_count"),
        status.label("status"),
        (role if viewer_id else null()).label("role"),
    ).where(Tournament.id.in_(tournament_ids), ~Tournament.is_hidden)
    await session.flush()
    return (await session.execute(statement)).mappings().all()
