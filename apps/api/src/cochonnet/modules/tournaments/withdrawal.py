from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.tournaments import repository
from cochonnet.modules.tournaments.changes import apply_changes, publish_tournaments
from cochonnet.modules.tournaments.posters.repository import delete_renditions
from cochonnet.modules.tournaments.rules import is_scheduled

# Free text is erased too, because it often repeats the announcer's name or phone number.
ERASED_VALUES = {
    "announcer_id": None,
    "organizer_phone": None,
    "poster_version": None,
    "description": "",
    "cancel_reason": None,
}


async def withdraw_user_from_tournaments(session: AsyncSession, user_id: UUID) -> None:
    """Cancel the user's scheduled tournaments and erase the user's data from all of them.

    The follows go with the user's row. Their tournaments stay locked until then, so that no concurrent
    edit addresses a notice to the deleted user.
    """
    tournaments = await repository.lock_user_tournaments(session, user_id)
    announced = [tournament for tournament in tournaments if tournament.announcer_id == user_id]
    await publish_tournaments(
        session, [tournament for tournament in tournaments if tournament not in announced]
    )
    await delete_renditions(session, [tournament.id for tournament in announced])
    for tournament in announced:
        is_cancelled = tournament.is_cancelled or is_scheduled(tournament)
        await apply_changes(session, tournament, {**ERASED_VALUES, "is_cancelled": is_cancelled})
    await session.flush()
