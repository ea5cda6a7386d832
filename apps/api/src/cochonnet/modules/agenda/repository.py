"""The agenda's statements, built once because composing them costs more than running them."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Row,
    Select,
    Text,
    any_,
    bindparam,
    func,
    literal,
    select,
    tuple_,
    union,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.cursor import SortKey
from cochonnet.core.sql_json import serialize_row
from cochonnet.modules.agenda.schemas import AgendaRole
from cochonnet.modules.change_marks.models import ChangeKind, ChangeMark
from cochonnet.modules.games.detail_repository import GAME_DETAILS
from cochonnet.modules.games.models import Game, Participant
from cochonnet.modules.tournaments.detail_repository import TOURNAMENT_DETAILS
from cochonnet.modules.tournaments.models import Tournament, TournamentFollower

# The kind and the id of an item.
ItemKey = tuple[str, str]


def _select_entries(*, is_past: bool) -> Select[str, str, datetime]:
    user_id, now = (
        bindparam("user_id", type_=Participant.user_id.type),
        bindparam("now", type_=Game.start_at.type),
    )
    participations = select(Participant.game_id).where(Participant.user_id == user_id)
    removals = select(ChangeMark.item_id).where(
        ChangeMark.user_id == user_id, ChangeMark.item_kind == "game", ChangeMark.change == ChangeKind.REMOVED
    )
    # The past holds only the games that the user had a seat in.
    game_ids = participations.where(~Participant.is_waiting) if is_past else union(participations, removals)
    tournament_ids = union(
        select(Tournament.id).where(Tournament.announcer_id == user_id),
        select(TournamentFollower.tournament_id).where(TournamentFollower.user_id == user_id),
    )
    entries = union_all(
        select(literal("game").label("kind"), Game.id, Game.start_at).where(
            Game.id.in_(game_ids), ~Game.is_hidden
        ),
        select(literal("tournament"), Tournament.id, Tournament.start_at).where(
            Tournament.id.in_(tournament_ids), ~Tournament.is_hidden
        ),
    ).subquery()

    start_at, item_id = entries.c.start_at, entries.c.id
    key = tuple_(start_at, item_id)
    after_key = tuple_(bindparam("after_start_at", type_=start_at.type), bindparam("after_id", type_=Text))
    page = select(entries.c.kind, item_id, start_at).limit(bindparam("limit"))
    if is_past:
        return page.where(start_at <= now, key < after_key).order_by(start_at.desc(), item_id.desc())
    return page.where(start_at > now, key > after_key).order_by(start_at, item_id)


_past_entries = _select_entries(is_past=True)
_upcoming_entries = _select_entries(is_past=False)
_details = union_all(
    select(
        literal("game"),
        GAME_DETAILS.c.id,
        func.coalesce(GAME_DETAILS.c.role, AgendaRole.REMOVED.value),
        serialize_row(GAME_DETAILS),
    ).where(GAME_DETAILS.c.id == any_(bindparam("game_ids", type_=ARRAY(Text)))),
    select(
        literal("tournament"),
        TOURNAMENT_DETAILS.c.id,
        TOURNAMENT_DETAILS.c.role,
        serialize_row(TOURNAMENT_DETAILS),
    ).where(
        TOURNAMENT_DETAILS.c.id == any_(bindparam("tournament_ids", type_=ARRAY(Text))),
        TOURNAMENT_DETAILS.c.role.is_not(None),
    ),
)
_unseen_changes = (
    select(ChangeMark.item_kind, ChangeMark.item_id, func.array_agg(ChangeMark.change))
    .where(ChangeMark.user_id == bindparam("user_id"))
    .group_by(ChangeMark.item_kind, ChangeMark.item_id)
)


async def list_entries(
    session: AsyncSession, user_id: UUID, *, is_past: bool, now: datetime, after: SortKey, limit: int
) -> Sequence[Row[str, str, datetime]]:
    """Return `(kind, id, start_at)` rows: upcoming ones soonest first, or past ones newest first."""
    parameters = {"user_id": user_id, "now": now, "limit": limit, **after.to_parameters()}
    return (await session.execute(_past_entries if is_past else _upcoming_entries, parameters)).all()


async def list_serialized_details(
    session: AsyncSession, keys: Sequence[ItemKey], *, viewer_id: UUID, now: datetime
) -> dict[ItemKey, tuple[str, str]]:
    """Return the AgendaRole and the detail's JSON for each of `keys`."""
    parameters = {
        "game_ids": [item_id for kind, item_id in keys if kind == "game"],
        "tournament_ids": [item_id for kind, item_id in keys if kind == "tournament"],
        "viewer_id": viewer_id,
        "now": now,
    }
    rows = (await session.execute(_details, parameters)).all()
    return {(kind, item_id): (role, detail) for kind, item_id, role, detail in rows}


async def list_unseen_changes(session: AsyncSession, user_id: UUID) -> dict[ItemKey, list[str]]:
    """Return the ChangeKind values of each item that has any."""
    rows = await session.execute(_unseen_changes, {"user_id": user_id})
    return {(kind, item_id): sorted(changes) for kind, item_id, changes in rows}
