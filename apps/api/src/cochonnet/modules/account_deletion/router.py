from fastapi import APIRouter

from cochonnet.core.dependencies import DbSession
from cochonnet.core.errors import RateLimitedError, UnauthorizedError, describe_errors
from cochonnet.modules.account_deletion import service
from cochonnet.modules.users.dependencies import AccountOwner

router = APIRouter(tags=["account"])


@router.delete("/me", status_code=204, responses=describe_errors(UnauthorizedError, RateLimitedError))
async def delete_account(user: AccountOwner, session: DbSession) -> None:
    """Delete the user, cancel their upcoming games and tournaments, and free their seats."""
    await service.delete_account(session, user.id)
