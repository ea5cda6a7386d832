from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Boolean, Uuid, all_, bindparam
from sqlalchemy.ext.asyncio import AsyncConnection

from cochonnet.core.sql_json import label_in_camel_case
from cochonnet.modules.games.models import IS_LISTED, Game
from cochonnet.modules.map_query.source import MapSource
from cochonnet.modules.users.block_repository import select_blocked_user_ids

games = Game.__table__.c

# The fields of GamePin.
PIN_COLUMNS = label_in_camel_case(
    id=games.id,
    pitch_name=games.pitch_name,
    lat=games.lat,
    lng=games.lng,
    start_at=games.start_at,
    time_zone=games.time_zone,
    format=games.format,
    total_players=games.total_players,
    free_seats=games.total_players - games.taken_seats,
)

GAME_MAP_SOURCE = MapSource(
    name="games",
    table=Game.__table__,
    pin_columns=PIN_COLUMNS,
    conditions=[
        IS_LISTED,
        ~bindparam("free_seats_only", type_=Boolean) | (games.taken_seats < games.total_players),
        games.organizer_id != all_(bindparam("blocked_user_ids", type_=ARRAY(Uuid))),
    ],
)


async def list_blocked_user_ids(connection: AsyncConnection, blocker_id: UUID) -> Sequence[UUID]:
    return (await connection.scalars(select_blocked_user_ids(blocker_id))).all()
