from uuid import UUID

from fastapi import APIRouter

from cochonnet.core.dependencies import AppSettings, DbSession
from cochonnet.core.errors import UnauthorizedError, describe_errors
from cochonnet.modules.games.errors import GameNotFoundError
from cochonnet.modules.moderation import blocks, reports
from cochonnet.modules.moderation.errors import CannotBlockSelfError, UserNotFoundError
from cochonnet.modules.moderation.schemas import BlockList, ReportCreate
from cochonnet.modules.tournaments.errors import TournamentNotFoundError
from cochonnet.modules.users.dependencies import WRITE_ERRORS, CurrentUser

router = APIRouter(tags=["moderation"])


@router.post(
    "/reports",
    status_code=204,
    responses=describe_errors(*WRITE_ERRORS, GameNotFoundError, TournamentNotFoundError, UserNotFoundError),
)
async def create_report(
    report: ReportCreate, user: CurrentUser, session: DbSession, settings: AppSettings
) -> None:
    """Report a game, a tournament or a user to the moderator."""
    await reports.submit_report(session, report, reporter_id=user.id, public_url=settings.public_url)


@router.get("/me/blocks", responses=describe_errors(UnauthorizedError))
async def list_blocks(user: CurrentUser, session: DbSession) -> BlockList:
    return await blocks.get_block_list(session, user.id)


@router.put(
    "/me/blocks/{user_id}", responses=describe_errors(*WRITE_ERRORS, UserNotFoundError, CannotBlockSelfError)
)
async def block_user(user_id: UUID, user: CurrentUser, session: DbSession) -> BlockList:
    """Hide the user's games from the caller, and take each of the two out of the other's upcoming games."""
    await blocks.block_user(session, blocker_id=user.id, blocked_id=user_id)
    return await blocks.get_block_list(session, user.id)


@router.delete("/me/blocks/{user_id}", responses=describe_errors(*WRITE_ERRORS))
async def unblock_user(user_id: UUID, user: CurrentUser, session: DbSession) -> BlockList:
    await blocks.unblock_user(session, blocker_id=user.id, blocked_id=user_id)
    return await blocks.get_block_list(session, user.id)
