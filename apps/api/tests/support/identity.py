import pytest

from cochonnet.modules.auth.service import IdentityServices
from cochonnet.modules.users.models import Provider
from dev.identity_provider import LocalIdentityProvider, build_identity_claims


@pytest.fixture(scope="session")
def identity_provider():
    return LocalIdentityProvider()


@pytest.fixture(scope="session")
def identity_services(identity_provider):
    return IdentityServices(identity_provider.create_jwks_clients())


@pytest.fixture
def create_claims(client, settings):
    """Build valid identity claims with a fresh nonce. A claim overridden with None is left out."""

    async def create(provider="google", **overrides):
        nonce = (await client.post("/auth/nonce")).json()["nonce"]
        claims = build_identity_claims(
            provider=Provider(provider), subject="subject-1", nonce=nonce, settings=settings
        )
        return {name: value for name, value in (claims | overrides).items() if value is not None}

    return create


@pytest.fixture
def create_sign_in_body(create_claims, identity_provider):
    """Build the body of POST /auth/session. Keyword arguments override the token's claims."""

    async def create(provider="google", **overrides):
        claims = await create_claims(provider, **overrides)
        return {"provider": provider, "identityToken": identity_provider.sign_claims(claims)}

    return create
