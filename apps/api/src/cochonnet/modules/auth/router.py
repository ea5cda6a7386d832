from typing import Annotated

from fastapi import APIRouter, Depends, Form, Query
from fastapi.responses import RedirectResponse

from cochonnet.core.dependencies import AppSettings, DbSession
from cochonnet.core.errors import NotFoundError, RateLimitedError, UnauthorizedError, describe_errors
from cochonnet.modules.auth import service
from cochonnet.modules.auth.apple_redirects import AppleCallback, build_authorization_url, build_return_url
from cochonnet.modules.auth.dependencies import AppIdentityServices, limit_sign_in_rate
from cochonnet.modules.auth.errors import (
    IdentityProviderUnavailableError,
    InvalidIdentityTokenError,
    InvalidStateError,
)
from cochonnet.modules.auth.schemas import AppleSignInTarget, IssuedNonce, SignInRequest, SignInResponse
from cochonnet.modules.users.dependencies import CurrentSession, get_account_owner
from cochonnet.modules.users.service import revoke_session

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/nonce", dependencies=[Depends(limit_sign_in_rate)], responses=describe_errors(RateLimitedError)
)
async def create_nonce(session: DbSession) -> IssuedNonce:
    """Issue the single-use nonce that the next identity token must carry. It expires after 15 minutes."""
    return IssuedNonce(nonce=service.issue_nonce(session))


@router.post(
    "/session",
    dependencies=[Depends(limit_sign_in_rate)],
    responses=describe_errors(InvalidIdentityTokenError, RateLimitedError, IdentityProviderUnavailableError),
)
async def create_session(
    request: SignInRequest, session: DbSession, services: AppIdentityServices, settings: AppSettings
) -> SignInResponse:
    """Exchange an Apple or Google identity token for a session token, creating the user if needed."""
    return await service.sign_in(session, request, services=services, settings=settings)


@router.delete(
    "/session",
    status_code=204,
    dependencies=[Depends(get_account_owner)],
    responses=describe_errors(UnauthorizedError, RateLimitedError),
)
async def delete_session(claims: CurrentSession, session: DbSession) -> None:
    """Revoke the session token and remove its push device."""
    await revoke_session(session, claims.session_id)


@router.get(
    "/apple/start", status_code=303, response_class=RedirectResponse, responses=describe_errors(NotFoundError)
)
async def start_apple_sign_in(
    target: AppleSignInTarget,
    nonce: Annotated[str, Query(pattern=r"^[A-Za-z0-9_-]{1,128}$")],
    settings: AppSettings,
) -> str:
    """Send the browser to Apple's authorization page."""
    return build_authorization_url(target=target, nonce=nonce, settings=settings)


@router.post(
    "/apple/callback",
    status_code=303,
    response_class=RedirectResponse,
    responses=describe_errors(InvalidStateError),
)
async def complete_apple_sign_in(callback: Annotated[AppleCallback, Form()], settings: AppSettings) -> str:
    """Receive Apple's result and send the browser back to the app."""
    return build_return_url(callback, settings)
