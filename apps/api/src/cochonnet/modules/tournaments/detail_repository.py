"""The one definition of a tournament's detail, built in SQL because the agenda returns hundreds at once."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Uuid, bindparam, case, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.sql_json import label_in_camel_case, serialize_row
from cochonnet.modules.tournaments.enums import PosterRendition, TournamentRole, TournamentStatus
from cochonnet.modules.tournaments.map_repository import PIN_COLUMNS
from cochonnet.modules.tournaments.models import Tournament, TournamentFollower
from cochonnet.modules.tournaments.posters.repository import build_url_column
from cochonnet.modules.tournaments.schemas import TournamentDetail

_viewer_id = bindparam("viewer_id", type_=Uuid)
_is_follower_row = TournamentFollower.tournament_id == Tournament.id
_is_following = exists().where(_is_follower_row, TournamentFollower.user_id == _viewer_id)

_status = case(
    (Tournament.is_cancelled, TournamentStatus.CANCELLED.value),
    (Tournament.start_at <= bindparam("now"), TournamentStatus.PAST.value),
    else_=TournamentStatus.SCHEDULED.value,
)
_role = case(
    (Tournament.announcer_id == _viewer_id, TournamentRole.ORGANIZING.value),
    (_is_following, TournamentRole.FOLLOWING.value),
)

# The fields of TournamentDetail. Statements on it bind `viewer_id` and `now`.
TOURNAMENT_DETAILS = (
    select(
        *PIN_COLUMNS,
        *label_in_camel_case(
            announcer_id=Tournament.announcer_id,
            club_name=Tournament.club_name,
            description=Tournament.description,
            licence_required=Tournament.licence_required,
            pitch_name=Tournament.pitch_name,
            address=Tournament.address,
            geohash=Tournament.geohash,
            organizer_phone=Tournament.organizer_phone,
            poster_url=build_url_column(PosterRendition.FULL),
            preview_image_url=build_url_column(PosterRendition.PREVIEW),
            status=_status,
            cancel_reason=Tournament.cancel_reason,
            follower_count=select(func.count()).where(_is_follower_row).scalar_subquery(),
            role=_role,
            revision=Tournament.revision,
            created_at=Tournament.created_at,
            updated_at=Tournament.updated_at,
        ),
    )
    .where(~Tournament.is_hidden)
    .subquery("tournament")
)

_detail_statement = select(serialize_row(TOURNAMENT_DETAILS)).where(
    TOURNAMENT_DETAILS.c.id == bindparam("tournament_id")
)


async def get_tournament_detail(
    session: AsyncSession, tournament_id: str, *, viewer_id: UUID | None, now: datetime
) -> TournamentDetail | None:
    """Return None for an unknown or hidden tournament."""
    parameters = {"tournament_id": tournament_id, "viewer_id": viewer_id, "now": now}
    detail = await session.scalar(_detail_statement, parameters)
    return TournamentDetail.model_validate_json(detail) if detail else None
