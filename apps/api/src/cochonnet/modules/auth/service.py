import secrets
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.core.settings import Settings
from cochonnet.modules.auth import repository
from cochonnet.modules.auth.apple_client import AppleClient
from cochonnet.modules.auth.apple_tokens import fetch_encrypted_refresh_token
from cochonnet.modules.auth.errors import InvalidIdentityTokenError
from cochonnet.modules.auth.identity_tokens import JwksClients, verify_identity_token
from cochonnet.modules.auth.schemas import SignInRequest, SignInResponse
from cochonnet.modules.users.models import Provider
from cochonnet.modules.users.schemas import Profile
from cochonnet.modules.users.service import create_session_token, register_user

NONCE_LIFETIME = timedelta(minutes=15)


@dataclass(frozen=True)
class IdentityServices:
    """The outside services that sign-in calls. An entry point hands them in."""

    jwks_clients: JwksClients
    apple_client: AppleClient | None = None


def issue_nonce(session: AsyncSession) -> str:
    nonce = secrets.token_urlsafe(32)
    repository.add_nonce(session, value=nonce, expires_at=get_current_time() + NONCE_LIFETIME)
    return nonce


async def sign_in(
    session: AsyncSession, request: SignInRequest, *, services: IdentityServices, settings: Settings
) -> SignInResponse:
    # Both calls to the provider come before the first query, so that they hold no database connection.
    identity = await verify_identity_token(
        request.identity_token,
        provider=request.provider,
        jwks_clients=services.jwks_clients,
        settings=settings,
    )
    encrypted_token = None
    if request.provider is Provider.APPLE and request.authorization_code and services.apple_client:
        encrypted_token = await fetch_encrypted_refresh_token(
            services.apple_client,
            client_id=identity.client_id,
            code=request.authorization_code,
            settings=settings,
        )

    if not await repository.consume_nonce(session, identity.nonce, get_current_time()):
        raise InvalidIdentityTokenError("The nonce of identityToken is unknown, expired or already used")
    user = await register_user(
        session,
        provider=request.provider,
        subject=identity.subject,
        suggested_name=request.display_name or identity.name,
    )
    if encrypted_token:
        await repository.save_apple_refresh_token(
            session, user_id=user.id, client_id=identity.client_id, encrypted_token=encrypted_token
        )
    token = await create_session_token(session, user_id=user.id, secret_key=settings.secret_key)
    return SignInResponse(token=token, user=Profile.model_validate(user))


async def purge_expired_nonces(session: AsyncSession) -> None:
    await repository.delete_expired_nonces(session, get_current_time())
