"""The one definition of a game's detail, built in SQL because the agenda returns hundreds at once."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, case, func, literal_column, or_, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.sql_json import label_in_camel_case, serialize_row
from cochonnet.modules.games.map_repository import PIN_COLUMNS
from cochonnet.modules.games.models import Game, Participant
from cochonnet.modules.games.schemas import GameDetail, GameRole, GameStatus
from cochonnet.modules.users.models import User, UserBlock

_viewer_id = bindparam("viewer_id", type_=Uuid)
_display_name = select(User.display_name).where(User.id == Participant.user_id).scalar_subquery()
_player = func.json_build_object(
    "id", Participant.user_id, "displayName", _display_name, "guestCount", Participant.guest_count
)
_players = func.json_agg(aggregate_order_by(_player, Participant.join_order))
_user_ids = func.array_agg(aggregate_order_by(Participant.user_id, Participant.join_order))

_participants = (
    select(
        func.coalesce(_players.filter(~Participant.is_waiting), literal_column("'[]'")).label("players"),
        func.coalesce(_user_ids.filter(~Participant.is_waiting), literal_column("'{}'")).label("player_ids"),
        func.count().filter(Participant.is_waiting).label("waitlist_count"),
        func.array_position(_user_ids.filter(Participant.is_waiting), _viewer_id).label("waitlist_position"),
    )
    .where(Participant.game_id == Game.id)
    .lateral()
)

_status = case(
    (Game.is_cancelled, GameStatus.CANCELLED.value),
    (Game.start_at <= bindparam("now"), GameStatus.PAST.value),
    (Game.taken_seats == Game.total_players, GameStatus.FULL.value),
    else_=GameStatus.OPEN.value,
)
_role = case(
    (Game.organizer_id == _viewer_id, GameRole.ORGANIZING.value),
    (_viewer_id == any_(_participants.c.player_ids), GameRole.JOINED.value),
    (_participants.c.waitlist_position.is_not(None), GameRole.WAITING.value),
)

# The fields of GameDetail. Statements on it bind `viewer_id` and `now`.
GAME_DETAILS = (
    select(
        *PIN_COLUMNS,
        *label_in_camel_case(
            address=Game.address,
            geohash=Game.geohash,
            notes=Game.notes,
            status=_status,
            cancel_reason=Game.cancel_reason,
            organizer_id=Game.organizer_id,
            player_ids=_participants.c.player_ids,
            players=_participants.c.players,
            taken_seats=Game.taken_seats,
            waitlist_count=_participants.c.waitlist_count,
            role=_role,
            waitlist_position=_participants.c.waitlist_position,
            revision=Game.revision,
            created_at=Game.created_at,
            updated_at=Game.updated_at,
        ),
    )
    .join_from(Game, _participants, true())
    .where(~Game.is_hidden)
    .subquery("game")
)

_is_organizer_blocked = (
    select(UserBlock)
    .where(UserBlock.blocker_id == _viewer_id, UserBlock.blocked_id == GAME_DETAILS.c.organizerId)
    .exists()
)
_detail_statement = select(serialize_row(GAME_DETAILS)).where(
    GAME_DETAILS.c.id == bindparam("game_id"), or_(GAME_DETAILS.c.role.is_not(None), ~_is_organizer_blocked)
)


async def get_game_detail(
    session: AsyncSession, game_id: str, *, viewer_id: UUID | None, now: datetime
) -> GameDetail | None:
    """Return None for a hidden game, and for a blocked organizer's game that the viewer is not in."""
    detail = await session.scalar(_detail_statement, {"game_id": game_id, "viewer_id": viewer_id, "now": now})
    return GameDetail.model_validate_json(detail) if detail else None
