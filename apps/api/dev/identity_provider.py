"""A local stand-in for Apple and Google. Its tokens go through the real verification."""

from datetime import timedelta
from typing import Annotated, Any

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import APIRouter
from jwt.algorithms import RSAAlgorithm
from pydantic import Field

from cochonnet.core.clock import get_current_time
from cochonnet.core.dependencies import AppSettings
from cochonnet.core.schemas import SINGLE_LINE, Schema
from cochonnet.core.settings import Settings
from cochonnet.modules.auth.identity_tokens import ISSUERS, JwksClients, list_audiences
from cochonnet.modules.auth.schemas import Credential
from cochonnet.modules.users.models import Provider

KEY_ID = "local"
TOKEN_LIFETIME = timedelta(minutes=10)


class StaticJwksClient(jwt.PyJWKClient):
    def __init__(self, jwks: dict[str, Any]) -> None:
        super().__init__("https://jwks.invalid")
        self._jwks = jwks

    def fetch_data(self) -> dict[str, Any]:
        return self._jwks


class LocalIdentityProvider:
    def __init__(self) -> None:
        private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        self._signing_key = jwt.Key.load(private_key, "RS256")
        public_key = RSAAlgorithm.to_jwk(private_key.public_key(), as_dict=True)
        self.jwks = {"keys": [{**public_key, "kid": KEY_ID, "alg": "RS256"}]}

    def create_jwks_clients(self) -> JwksClients:
        return dict.fromkeys(Provider, StaticJwksClient(self.jwks))

    def sign_claims(self, claims: dict[str, Any]) -> str:
        return jwt.encode(claims, self._signing_key, "RS256", headers={"kid": KEY_ID})


def build_identity_claims(
    *, provider: Provider, subject: str, nonce: str, settings: Settings
) -> dict[str, Any]:
    now = get_current_time()
    return {
        "iss": ISSUERS[provider][0],
        "aud": list_audiences(provider, settings)[0],
        "sub": subject,
        "nonce": nonce,
        "iat": now,
        "exp": now + TOKEN_LIFETIME,
    }


class IdentityTokenRequest(Schema):
    provider: Provider
    subject: Annotated[str, Field(min_length=1, max_length=255), SINGLE_LINE]
    nonce: Credential


class IdentityTokenResponse(Schema):
    identity_token: str


def create_identity_router(identity_provider: LocalIdentityProvider) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.post("/identity-token")
    async def create_identity_token(
        request: IdentityTokenRequest, settings: AppSettings
    ) -> IdentityTokenResponse:
        claims = build_identity_claims(
            provider=request.provider, subject=request.subject, nonce=request.nonce, settings=settings
        )
        return IdentityTokenResponse(identity_token=identity_provider.sign_claims(claims))

    return router
