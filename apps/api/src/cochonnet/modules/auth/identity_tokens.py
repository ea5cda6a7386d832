"""Verification of Apple and Google identity tokens."""

import asyncio
from collections.abc import Mapping
from dataclasses import dataclass

import jwt

from cochonnet.core.settings import Settings
from cochonnet.modules.auth.errors import IdentityProviderUnavailableError, InvalidIdentityTokenError
from cochonnet.modules.users.models import Provider

ISSUERS = {
    Provider.APPLE: ["https://appleid.apple.com"],
    Provider.GOOGLE: ["https://accounts.google.com", "accounts.google.com"],
}
JWKS_URLS = {
    Provider.APPLE: "https://appleid.apple.com/auth/keys",
    Provider.GOOGLE: "https://www.googleapis.com/oauth2/v3/certs",
}
JWKS_TIMEOUT_SECONDS = 4
JWKS_CACHE_SECONDS = 3600
CLOCK_SKEW_SECONDS = 30

JwksClients = Mapping[Provider, jwt.PyJWKClient]


@dataclass(frozen=True)
class Identity:
    subject: str
    client_id: str
    nonce: str
    name: str | None


def create_jwks_clients() -> JwksClients:
    return {
        provider: jwt.PyJWKClient(url, lifespan=JWKS_CACHE_SECONDS, timeout=JWKS_TIMEOUT_SECONDS)
        for provider, url in JWKS_URLS.items()
    }


def list_audiences(provider: Provider, settings: Settings) -> list[str]:
    if provider is Provider.GOOGLE:
        return settings.google_client_ids
    return [client_id for client_id in (settings.ios_bundle_id, settings.apple_services_id) if client_id]


async def verify_identity_token(
    token: str, *, provider: Provider, jwks_clients: JwksClients, settings: Settings
) -> Identity:
    """Check the signature, issuer, audience and expiry. The caller checks the nonce."""
    try:
        # PyJWKClient fetches with urllib, which blocks.
        signing_key = await asyncio.to_thread(jwks_clients[provider].get_signing_key_from_jwt, token)
        claims = jwt.decode(
            token,
            signing_key,
            algorithms=["RS256"],
            issuer=ISSUERS[provider],
            audience=list_audiences(provider, settings),
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "sub", "aud", "nonce"]},
        )
    except jwt.PyJWKClientConnectionError as error:
        raise IdentityProviderUnavailableError from error
    except jwt.PyJWTError as error:
        raise InvalidIdentityTokenError(
            f"identityToken failed verification: {type(error).__name__}"
        ) from error
    # The name is shown to strangers, so the given name is preferred to the full name.
    name = claims.get("given_name") or claims.get("name")
    return Identity(subject=claims["sub"], client_id=claims["aud"], nonce=claims["nonce"], name=name)
