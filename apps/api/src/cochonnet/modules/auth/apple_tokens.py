"""Apple refresh tokens: stored encrypted at sign-in, revoked after account deletion."""

from base64 import urlsafe_b64encode
from uuid import UUID

import httpx2
import structlog
from authlib.common.errors import AuthlibBaseError
from cryptography.fernet import Fernet
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.keys import derive_key
from cochonnet.core.settings import Settings
from cochonnet.modules.auth import repository
from cochonnet.modules.auth.apple_client import AppleClient
from cochonnet.modules.auth.apple_redirects import build_callback_url
from cochonnet.modules.notifications.models import MessageKind, Payload
from cochonnet.modules.notifications.repository import add_messages

logger = structlog.get_logger()


async def fetch_encrypted_refresh_token(
    apple_client: AppleClient, *, client_id: str, code: str, settings: Settings
) -> str | None:
    """Return None if the exchange fails: the identity token alone is enough to sign in."""
    redirect_uri = build_callback_url(settings) if client_id == settings.apple_services_id else None
    try:
        refresh_token = await apple_client.exchange_code(
            client_id=client_id, code=code, redirect_uri=redirect_uri
        )
    except (AuthlibBaseError, httpx2.HTTPError, ValueError) as error:
        logger.warning("apple_code_exchange_failed", error=repr(error))
        return None
    return _create_cipher(settings).encrypt(refresh_token.encode()).decode()


async def enqueue_apple_revocations(session: AsyncSession, user_id: UUID) -> None:
    tokens = await repository.list_apple_refresh_tokens(session, user_id)
    payloads = [{"client_id": token.client_id, "encrypted_token": token.encrypted_token} for token in tokens]
    await add_messages(session, MessageKind.APPLE_REVOCATION, payloads)


async def deliver_apple_revocation(
    apple_client: AppleClient, settings: Settings, _session: AsyncSession, payload: Payload
) -> None:
    refresh_token = _create_cipher(settings).decrypt(payload["encrypted_token"]).decode()
    await apple_client.revoke_token(client_id=payload["client_id"], refresh_token=refresh_token)


def _create_cipher(settings: Settings) -> Fernet:
    return Fernet(urlsafe_b64encode(derive_key(settings.secret_key, "apple-refresh-token")))
