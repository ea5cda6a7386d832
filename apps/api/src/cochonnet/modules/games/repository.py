"""Game writes. Every change to a game or its participants first locks the game's row.

Locks are taken in one order, which rules out deadlocks: the acting user, games by id, tournaments by id.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from cochonnet.modules.games.models import IS_LISTED, Game, Participant

# selectinload reads the participants in a second statement. A join would read them from the snapshot taken
# before waiting for the lock, and miss the previous holder's changes.
_locked_games = (
    select(Game).order_by(Game.id).with_for_update(key_share=True).options(selectinload(Game.participants))
)
_locked_game = _locked_games.where(Game.id == bindparam("game_id"), ~Game.is_hidden)
_locked_games_by_keys = _locked_games.where(
    Game.organizer_id == bindparam("organizer_id"),
    Game.idempotency_key == any_(bindparam("keys", type_=ARRAY(Text))),
)
_locked_user_games = _locked_games.where(
    Game.id.in_(select(Participant.game_id).where(Participant.user_id == bindparam("user_id")))
)


async def add_games(session: AsyncSession, games: Sequence[Game]) -> None:
    session.add_all(games)
    await session.flush()


async def lock_games_by_keys(
    session: AsyncSession, *, organizer_id: UUID, idempotency_keys: Sequence[str | None]
) -> Sequence[Game]:
    parameters = {"organizer_id": organizer_id, "keys": idempotency_keys}
    return (await session.scalars(_locked_games_by_keys, parameters)).all()


async def lock_game(session: AsyncSession, game_id: str) -> Game | None:
    return (await session.scalars(_locked_game, {"game_id": game_id})).one_or_none()


async def lock_user_games(session: AsyncSession, user_id: UUID) -> Sequence[Game]:
    """Lock the games that the user organizes, plays or waits in, past and hidden ones included."""
    return (await session.scalars(_locked_user_games, {"user_id": user_id})).all()


async def lock_upcoming_user_games(session: AsyncSession, user_id: UUID, *, now: datetime) -> Sequence[Game]:
    statement = _locked_user_games.where(Game.start_at > now, ~Game.is_cancelled)
    return (await session.scalars(statement, {"user_id": user_id})).all()


async def archive_games(session: AsyncSession, *, started_before: datetime) -> None:
    """Skip locked rows instead of waiting for them out of id order; the next run archives those."""
    started_ids = (
        select(Game.id)
        .where(IS_LISTED, Game.start_at < started_before)
        .with_for_update(key_share=True, skip_locked=True)
    )
    statement = update(Game).where(Game.id.in_(started_ids)).values(is_archived=True)
    await session.execute(statement, execution_options={"synchronize_session": False})
