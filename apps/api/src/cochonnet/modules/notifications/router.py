from fastapi import APIRouter, Depends

from cochonnet.core.dependencies import DbSession
from cochonnet.core.errors import RateLimitedError, UnauthorizedError, describe_errors
from cochonnet.modules.notifications import service
from cochonnet.modules.notifications.schemas import DeviceRegistration
from cochonnet.modules.users.dependencies import CurrentSession, get_account_owner

router = APIRouter(tags=["account"])


@router.post(
    "/devices",
    status_code=204,
    dependencies=[Depends(get_account_owner)],
    responses=describe_errors(UnauthorizedError, RateLimitedError),
)
async def register_device(
    registration: DeviceRegistration, claims: CurrentSession, session: DbSession
) -> None:
    """Send the user's notices to this device until the session ends."""
    await service.register_device(session, session_id=claims.session_id, registration=registration)
