"""The Apple client runs against a stand-in built from Apple's documented requests and responses."""

from datetime import timedelta
from unittest.mock import ANY
from urllib.parse import parse_qsl

import httpx2
import jwt
import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec
from sqlalchemy import select

from cochonnet.modules.auth.apple_client import AppleClient
from cochonnet.modules.auth.models import AppleRefreshToken
from cochonnet.modules.auth.service import IdentityServices

PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())
PRIVATE_KEY_PEM = PRIVATE_KEY.private_bytes(
    serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
).decode()
TOKEN_BODY = {
    "access_token": "access",
    "token_type": "Bearer",
    "expires_in": 3600,
    "refresh_token": "refresh-1",
}


class FakeAppleServer:
    def __init__(self):
        self.forms = {"/auth/token": [], "/auth/revoke": []}
        self.status_code = 200

    def handle_request(self, request):
        self.forms[request.url.path].append(dict(parse_qsl(request.content.decode())))
        body = TOKEN_BODY if self.status_code == 200 else {"error": "invalid_grant"}
        return httpx2.Response(self.status_code, json=body)


@pytest.fixture
def apple_server():
    return FakeAppleServer()


@pytest.fixture
def apple_client(apple_server):
    transport = httpx2.MockTransport(apple_server.handle_request)
    return AppleClient(team_id="TEAM", key_id="KEY", private_key=PRIVATE_KEY_PEM, transport=transport)


@pytest.fixture
async def sign_in(create_client, identity_services, apple_client, create_sign_in_body):
    client = await create_client(services=IdentityServices(identity_services.jwks_clients, apple_client))

    async def submit(**claims):
        body = await create_sign_in_body("apple", **claims)
        return await client.post("/auth/session", json={**body, "authorizationCode": "code-1"})

    return submit


@pytest.fixture
async def deleted_account(client, sign_in):
    token = (await sign_in()).json()["token"]
    await client.delete("/me", headers={"Authorization": f"Bearer {token}"})


@pytest.mark.parametrize(
    ("client_id", "redirect_fields"),
    [
        ("app.cochonnet", {}),
        ("app.cochonnet.web", {"redirect_uri": "https://cochonnet.example/auth/apple/callback"}),
    ],
)
async def test_sign_in_exchanges_the_code_as_the_tokens_client(
    sign_in, apple_server, client_id, redirect_fields
):
    await sign_in(aud=client_id)

    assert apple_server.forms["/auth/token"] == [
        {"grant_type": "authorization_code", "code": "code-1", "client_id": client_id, "client_secret": ANY}
        | redirect_fields
    ]


async def test_client_secret_is_signed_with_the_teams_key(sign_in, apple_server):
    await sign_in()

    secret = jwt.decode_complete(
        apple_server.forms["/auth/token"][0]["client_secret"],
        jwt.Key.load(PRIVATE_KEY.public_key(), "ES256"),
        ["ES256"],
        audience="https://appleid.apple.com",
    )
    assert (secret["header"]["kid"], secret["payload"]["iss"], secret["payload"]["sub"]) == (
        "KEY",
        "TEAM",
        "app.cochonnet",
    )


async def test_refresh_token_is_stored_encrypted(sign_in, db_session):
    await sign_in()

    stored_token = (await db_session.scalars(select(AppleRefreshToken.encrypted_token))).one()

    assert "refresh-1" not in stored_token


@pytest.mark.parametrize("status_code", [400, 503])
async def test_sign_in_succeeds_when_the_exchange_fails(sign_in, apple_server, status_code):
    apple_server.status_code = status_code

    response = await sign_in()

    assert response.status_code == 200


@pytest.mark.usefixtures("deleted_account")
async def test_account_deletion_revokes_the_refresh_token(apple_server, apple_client, deliver_outbox):
    await deliver_outbox(apple_client=apple_client)

    assert apple_server.forms["/auth/revoke"] == [
        {
            "token": "refresh-1",
            "token_type_hint": "refresh_token",
            "client_id": "app.cochonnet",
            "client_secret": ANY,
        }
    ]


@pytest.mark.usefixtures("deleted_account")
async def test_failed_revocation_is_retried(apple_server, apple_client, deliver_outbox, clock):
    apple_server.status_code = 503
    await deliver_outbox(apple_client=apple_client)
    clock.shift(timedelta(minutes=1))

    await deliver_outbox(apple_client=apple_client)

    assert len(apple_server.forms["/auth/revoke"]) == 2
