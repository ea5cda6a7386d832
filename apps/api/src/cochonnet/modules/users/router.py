from fastapi import APIRouter

from cochonnet.core.errors import UnauthorizedError, describe_errors
from cochonnet.modules.users import service
from cochonnet.modules.users.dependencies import WRITE_ERRORS, CurrentUser
from cochonnet.modules.users.schemas import Profile, ProfileUpdate

router = APIRouter(prefix="/me", tags=["account"])


@router.get("", responses=describe_errors(UnauthorizedError))
async def get_profile(user: CurrentUser) -> Profile:
    return Profile.model_validate(user)


@router.patch("", responses=describe_errors(*WRITE_ERRORS))
async def update_profile(update: ProfileUpdate, user: CurrentUser) -> Profile:
    service.rename_user(user, update.display_name)
    return Profile.model_validate(user)
