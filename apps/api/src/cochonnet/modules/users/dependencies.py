from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from cochonnet.core.dependencies import DbSession, ReadConnection, get_database, get_settings
from cochonnet.core.errors import RateLimitedError, UnauthorizedError
from cochonnet.core.rate_limits import enforce_rate_limit
from cochonnet.modules.users import repository
from cochonnet.modules.users.errors import AccountSuspendedError
from cochonnet.modules.users.models import User
from cochonnet.modules.users.session_tokens import SessionClaims, decode_session_token

# For describe_errors() on the routes that write as CurrentUser.
WRITE_ERRORS = (UnauthorizedError, AccountSuspendedError, RateLimitedError)

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_session_claims(request: Request, credentials: Credentials) -> SessionClaims:
    if credentials is None:
        raise UnauthorizedError
    return decode_session_token(credentials.credentials, (await get_settings(request)).secret_key)


CurrentSession = Annotated[SessionClaims, Depends(get_session_claims)]


async def get_account_owner(request: Request, claims: CurrentSession, session: DbSession) -> User:
    """Load the token's user. A write counts against the user's rate limit and locks the user's row.

    The lock serializes one user's writes, so a retry or an account deletion never races with another.
    """
    is_write = request.method != "GET"
    if is_write:
        limit = (await get_settings(request)).write_rate_limit_per_minute
        await enforce_rate_limit(get_database(request), key=f"write:{claims.user_id}", limit=limit)
    user = await repository.get_session_user(session, claims.session_id, lock=is_write)
    if user is None:
        raise UnauthorizedError
    return user


# Includes suspended users, who can still sign out and delete their account.
AccountOwner = Annotated[User, Depends(get_account_owner)]


async def get_current_user(request: Request, user: AccountOwner) -> User:
    if user.is_suspended and request.method != "GET":
        raise AccountSuspendedError
    return user


async def get_optional_user(request: Request, credentials: Credentials, session: DbSession) -> User | None:
    if credentials is None:
        return None
    return await get_account_owner(request, await get_session_claims(request, credentials), session)


async def get_optional_user_id(
    request: Request, credentials: Credentials, connection: ReadConnection
) -> UUID | None:
    if credentials is None:
        return None
    claims = await get_session_claims(request, credentials)
    if not await repository.has_session(connection, claims.session_id):
        raise UnauthorizedError
    return claims.user_id


CurrentUser = Annotated[User, Depends(get_current_user)]

# None without a token; an invalid token is still a 401.
OptionalUser = Annotated[User | None, Depends(get_optional_user)]

# The counterpart of OptionalUser for routes that use ReadConnection.
OptionalUserId = Annotated[UUID | None, Depends(get_optional_user_id)]
