"""The client of Apple's token endpoints."""

from datetime import timedelta

import httpx2
import jwt
from authlib.integrations.httpx_client import AsyncOAuth2Client

from cochonnet.core.clock import get_current_time
from cochonnet.core.settings import Settings

APPLE_ORIGIN = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
CLIENT_AUTH_METHOD = "client_secret_post"
TIMEOUT_SECONDS = 4


class AppleClient:
    def __init__(
        self,
        *,
        team_id: str,
        key_id: str,
        private_key: str,
        transport: httpx2.AsyncBaseTransport | None = None,
    ) -> None:
        self._team_id = team_id
        self._key_id = key_id
        self._signing_key = jwt.Key.load(private_key, "ES256")
        self._transport = transport

    async def exchange_code(self, *, client_id: str, code: str, redirect_uri: str | None) -> str:
        """Exchange an authorization code for a refresh token."""
        async with self._create_oauth_client(client_id, redirect_uri) as client:
            token = await client.fetch_token(
                f"{APPLE_ORIGIN}/auth/token", grant_type="authorization_code", code=code
            )
        return str(token["refresh_token"])

    async def revoke_token(self, *, client_id: str, refresh_token: str) -> None:
        async with self._create_oauth_client(client_id) as client:
            response = await client.revoke_token(  # type: ignore[no-untyped-call]  # untyped in types-authlib
                f"{APPLE_ORIGIN}/auth/revoke",
                token=refresh_token,
                token_type_hint="refresh_token",  # noqa: S106 (a token type, not a credential)
            )
        response.raise_for_status()

    def _create_oauth_client(self, client_id: str, redirect_uri: str | None = None) -> AsyncOAuth2Client:
        now = get_current_time()
        claims = {
            "iss": self._team_id,
            "sub": client_id,
            "aud": APPLE_ORIGIN,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return AsyncOAuth2Client(
            client_id=client_id,
            client_secret=jwt.encode(claims, self._signing_key, "ES256", headers={"kid": self._key_id}),
            token_endpoint_auth_method=CLIENT_AUTH_METHOD,
            revocation_endpoint_auth_method=CLIENT_AUTH_METHOD,
            redirect_uri=redirect_uri,
            timeout=TIMEOUT_SECONDS,
            transport=self._transport,
        )


def create_apple_client(settings: Settings) -> AppleClient | None:
    if not (settings.apple_team_id and settings.apple_key_id and settings.apple_private_key):
        return None
    return AppleClient(
        team_id=settings.apple_team_id,
        key_id=settings.apple_key_id,
        private_key=settings.apple_private_key.get_secret_value(),
    )
