import asyncio
from datetime import timedelta

import jwt
import pytest

from cochonnet.modules.auth.service import IdentityServices
from cochonnet.modules.users.models import Provider
from dev.identity_provider import KEY_ID, LocalIdentityProvider, StaticJwksClient
from tests.support.settings import FROZEN_TIME

REFUSAL = (400, "invalid_identity_token")


class UnreachableJwksClient(StaticJwksClient):
    def fetch_data(self):
        raise jwt.PyJWKClientConnectionError("timed out")


async def submit_token(client, token, provider="google"):
    response = await client.post("/auth/session", json={"provider": provider, "identityToken": token})
    return response.status_code, response.json().get("code")


@pytest.mark.parametrize("provider", ["apple", "google"])
@pytest.mark.parametrize(
    "claims",
    [
        pytest.param({"exp": FROZEN_TIME - timedelta(minutes=1)}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"aud": "another-app"}, id="another audience"),
        pytest.param({"aud": None}, id="no audience"),
        pytest.param({"iss": "https://issuer.example"}, id="another issuer"),
        pytest.param({"iss": None}, id="no issuer"),
        pytest.param({"sub": None}, id="no subject"),
        pytest.param({"nonce": "never-issued"}, id="unknown nonce"),
        pytest.param({"nonce": None}, id="no nonce"),
    ],
)
async def test_token_with_an_invalid_claim_is_refused(client, create_sign_in_body, provider, claims):
    body = await create_sign_in_body(provider, **claims)

    assert await submit_token(client, body["identityToken"], provider) == REFUSAL


async def test_unsigned_token_is_refused(client, create_claims):
    token = jwt.encode(await create_claims(), None, "none", headers={"kid": KEY_ID})

    assert await submit_token(client, token) == REFUSAL


async def test_token_with_a_symmetric_signature_is_refused(client, create_claims, identity_provider):
    public_modulus = identity_provider.jwks["keys"][0]["n"]
    token = jwt.encode(
        await create_claims(), jwt.Key.load(public_modulus, "HS256"), "HS256", headers={"kid": KEY_ID}
    )

    assert await submit_token(client, token) == REFUSAL


async def test_token_signed_by_another_key_is_refused(client, create_claims):
    token = LocalIdentityProvider().sign_claims(await create_claims())

    assert await submit_token(client, token) == REFUSAL


async def test_token_of_the_other_provider_is_refused(client, create_sign_in_body):
    body = await create_sign_in_body("google")

    assert await submit_token(client, body["identityToken"], "apple") == REFUSAL


async def test_malformed_token_is_refused(client):
    assert await submit_token(client, "not.a.token") == REFUSAL


async def test_google_token_is_refused_when_no_client_id_is_set(create_client, create_sign_in_body):
    client = await create_client(google_client_ids=[])
    body = await create_sign_in_body("google")

    assert await submit_token(client, body["identityToken"]) == REFUSAL


async def test_expired_nonce_is_refused(client, create_sign_in_body, clock):
    body = await create_sign_in_body(exp=FROZEN_TIME + timedelta(hours=1))
    clock.shift(timedelta(minutes=16))

    assert await submit_token(client, body["identityToken"]) == REFUSAL


async def test_concurrent_replays_sign_in_once(client, create_sign_in_body):
    body = await create_sign_in_body()

    results = await asyncio.gather(*(submit_token(client, body["identityToken"]) for _ in range(3)))

    assert sorted(results) == [(200, None), REFUSAL, REFUSAL]


async def test_unreachable_provider_returns_502(create_client, create_sign_in_body):
    client = await create_client(services=IdentityServices({Provider.GOOGLE: UnreachableJwksClient({})}))
    body = await create_sign_in_body()

    assert await submit_token(client, body["identityToken"]) == (502, "identity_provider_unavailable")
