"""Looks up what a report is about, and describes it for the moderator."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.games.errors import GameNotFoundError
from cochonnet.modules.moderation import repository
from cochonnet.modules.moderation.errors import UserNotFoundError
from cochonnet.modules.moderation.models import ReportTargetType
from cochonnet.modules.tournaments.errors import TournamentNotFoundError
from cochonnet.modules.users.repository import get_user


@dataclass(frozen=True, kw_only=True)
class ReportTarget:
    title: str
    # Quoted in the mail, because the author can edit it before the moderator looks.
    text: str
    author_id: UUID | None
    # The table with the is_hidden flag of the target; None for a user.
    table_name: str | None


async def find_game_target(session: AsyncSession, game_id: str) -> ReportTarget:
    game = await repository.get_game(session, game_id)
    if game is None:
        raise GameNotFoundError
    return ReportTarget(
        title=game.pitch_name, text=game.notes, author_id=game.organizer_id, table_name="games"
    )


async def find_tournament_target(session: AsyncSession, tournament_id: str) -> ReportTarget:
    tournament = await repository.get_tournament(session, tournament_id)
    if tournament is None:
        raise TournamentNotFoundError
    return ReportTarget(
        title=tournament.name,
        text=tournament.description,
        author_id=tournament.announcer_id,
        table_name="tournaments",
    )


async def find_user_target(session: AsyncSession, user_id: str) -> ReportTarget:
    try:
        user = await get_user(session, UUID(user_id))
    except ValueError as error:
        raise UserNotFoundError from error
    if user is None:
        raise UserNotFoundError
    return ReportTarget(title=user.display_name, text="", author_id=user.id, table_name=None)


TARGET_FINDERS = {
    ReportTargetType.GAME: find_game_target,
    ReportTargetType.TOURNAMENT: find_tournament_target,
    ReportTargetType.USER: find_user_target,
}
