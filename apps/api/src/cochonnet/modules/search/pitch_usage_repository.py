"""Relates the posted pitches in the search index to the games and tournaments that use them."""

from typing import Any

from sqlalchemy import ColumnElement, DateTime, Row, and_, bindparam, exists, func, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.modules.games.models import IS_LISTED as IS_LISTED_GAME
from cochonnet.modules.games.models import Game
from cochonnet.modules.geocoding.models import Place
from cochonnet.modules.geocoding.posted_pitches import POSTED_CELL_LENGTH
from cochonnet.modules.geocoding.records import POSTED_SOURCE
from cochonnet.modules.tournaments.models import IS_LISTED as IS_LISTED_TOURNAMENT
from cochonnet.modules.tournaments.models import Tournament

_ItemModel = type[Game] | type[Tournament]
_LISTED_CONDITIONS: dict[_ItemModel, ColumnElement[bool]] = {
    Game: IS_LISTED_GAME,
    Tournament: IS_LISTED_TOURNAMENT,
}
_NOW = bindparam("now", type_=DateTime(timezone=True), callable_=get_current_time)


def _is_upcoming(model: _ItemModel) -> ColumnElement[bool]:
    return and_(_LISTED_CONDITIONS[model], model.start_at > _NOW)


def _is_at_place(model: _ItemModel) -> ColumnElement[bool]:
    return and_(
        model.geohash.between(Place.geohash, Place.geohash + "~"),
        model.pitch_name == Place.name,
        model.address == Place.address,
    )


# A posted pitch disappears as soon as its last item is cancelled, hidden, moved or past.
IS_LISTED_PLACE = or_(
    Place.source != POSTED_SOURCE,
    *(exists().where(_is_at_place(model), _is_upcoming(model)) for model in _LISTED_CONDITIONS),
)


async def list_unused_pitch_ids(session: AsyncSession) -> list[int]:
    return list(
        await session.scalars(select(Place.id).where(Place.source == POSTED_SOURCE, ~IS_LISTED_PLACE))
    )


async def list_unindexed_pitches(session: AsyncSession) -> list[Row[*tuple[Any, ...]]]:
    """Return pitch_name, address, lat and lng of the upcoming items whose pitch is not in the index."""
    statements = (
        select(model.pitch_name, model.address, model.lat, model.lng).where(
            _is_upcoming(model),
            model.pitch_name != "",
            ~exists().where(
                Place.source == POSTED_SOURCE,
                Place.geohash == func.left(model.geohash, POSTED_CELL_LENGTH),
                Place.name == model.pitch_name,
                Place.address == model.address,
            ),
        )
        for model in _LISTED_CONDITIONS
    )
    return list(await session.execute(union(*statements)))
