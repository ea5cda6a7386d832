from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, delete, select, union, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.tournaments.models import Tournament, TournamentFollower


def select_for_update() -> Select[Tournament]:
    """Rows are locked in id order, so that concurrent transactions cannot deadlock."""
    return select(Tournament).order_by(Tournament.id).with_for_update(key_share=True)


async def lock_tournaments(session: AsyncSession, tournament_ids: Collection[str]) -> Sequence[Tournament]:
    return (await session.scalars(select_for_update().where(Tournament.id.in_(tournament_ids)))).all()


async def lock_user_tournaments(session: AsyncSession, user_id: UUID) -> Sequence[Tournament]:
    """Lock the tournaments that the user announced or follows."""
    tournament_ids = union(
        select(Tournament.id).where(Tournament.announcer_id == user_id),
        select(TournamentFollower.tournament_id).where(TournamentFollower.user_id == user_id),
    )
    return (await session.scalars(select_for_update().where(Tournament.id.in_(tournament_ids)))).all()


async def list_upcoming_tournaments(
    session: AsyncSession, *, announcer_id: UUID, now: datetime
) -> Sequence[Tournament]:
    statement = select(Tournament).where(Tournament.announcer_id == announcer_id, Tournament.start_at > now)
    return (await session.scalars(statement)).all()


async def find_id_by_idempotency_key(session: AsyncSession, *, announcer_id: UUID, key: str) -> str | None:
    return await session.scalar(
        select(Tournament.id).where(
            Tournament.announcer_id == announcer_id, Tournament.idempotency_key == key
        )
    )


async def add_tournaments(session: AsyncSession, tournaments: Sequence[Tournament]) -> None:
    session.add_all(tournaments)
    await session.flush()


async def archive_started_tournaments(session: AsyncSession, now: datetime) -> None:
    started_ids = (
        select(Tournament.id)
        .where(~Tournament.is_archived, Tournament.start_at <= now)
        .with_for_update(key_share=True, skip_locked=True)
    )
    await session.execute(update(Tournament).where(Tournament.id.in_(started_ids)).values(is_archived=True))


async def list_follower_ids(session: AsyncSession, tournament_id: str) -> Sequence[UUID]:
    statement = select(TournamentFollower.user_id).where(TournamentFollower.tournament_id == tournament_id)
    return (await session.scalars(statement)).all()


async def add_follower(session: AsyncSession, *, tournament_id: str, user_id: UUID) -> None:
    await session.execute(
        insert(TournamentFollower)
        .values(tournament_id=tournament_id, user_id=user_id)
        .on_conflict_do_nothing()
    )


async def delete_follower(session: AsyncSession, *, tournament_id: str, user_id: UUID) -> None:
    await session.execute(
        delete(TournamentFollower).where(
            TournamentFollower.tournament_id == tournament_id, TournamentFollower.user_id == user_id
        )
    )
