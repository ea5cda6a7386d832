from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.games.models import IS_LISTED, Game
from cochonnet.modules.moderation.models import Report
from cochonnet.modules.moderation.schemas import ReportCreate
from cochonnet.modules.tournaments.models import Tournament
from cochonnet.modules.users.block_repository import select_blocked_user_ids
from cochonnet.modules.users.models import User


async def get_game(session: AsyncSession, game_id: str) -> Game | None:
    return await session.scalar(select(Game).where(Game.id == game_id, ~Game.is_hidden))


async def get_tournament(session: AsyncSession, tournament_id: str) -> Tournament | None:
    return await session.scalar(
        select(Tournament).where(Tournament.id == tournament_id, ~Tournament.is_hidden)
    )


async def retain_user(session: AsyncSession, user_id: UUID) -> bool:
    """Return whether the user exists, and keep the row from being deleted until the commit."""
    statement = select(User.id).where(User.id == user_id).with_for_update(read=True, key_share=True)
    return await session.scalar(statement) is not None


async def add_report(
    session: AsyncSession, report: ReportCreate, *, reporter_id: UUID, reported_user_id: UUID | None
) -> bool:
    """Return False if the reporter has already sent this report. A new comment replaces the previous one."""
    comment = report.comment or ""
    statement = (
        insert(Report)
        .values(
            **report.model_dump(exclude={"comment"}),
            comment=comment,
            reporter_id=reporter_id,
            reported_user_id=reported_user_id,
        )
        .on_conflict_do_update(
            constraint="pk_reports", set_={"comment": comment}, where=Report.comment != comment
        )
        .returning(Report.reporter_id)
    )
    return await session.scalar(statement) is not None


async def list_blocked_game_ids(session: AsyncSession, blocker_id: UUID, now: datetime) -> Sequence[str]:
    statement = select(Game.id).where(
        Game.organizer_id.in_(select_blocked_user_ids(blocker_id)), Game.start_at > now, IS_LISTED
    )
    return (await session.scalars(statement)).all()
