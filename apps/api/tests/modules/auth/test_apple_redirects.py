from unittest.mock import ANY
from urllib.parse import parse_qsl

import pytest
from httpx import URL


async def start_sign_in(client, target="web"):
    response = await client.get("/auth/apple/start", params={"target": target, "nonce": "nonce-1"})
    return URL(response.headers["location"])


async def complete_sign_in(client, form, target="web"):
    state = (await start_sign_in(client, target)).params["state"]
    response = await client.post("/auth/apple/callback", data={"state": state, **form})
    return_url, _, fragment = response.headers["location"].partition("#")
    return return_url, dict(parse_qsl(fragment))


async def test_start_redirects_to_apple_with_a_form_post_callback(client):
    url = await start_sign_in(client)

    assert url.copy_with(query=None) == "https://appleid.apple.com/auth/authorize"
    assert dict(url.params) == {
        "client_id": "app.cochonnet.web",
        "redirect_uri": "https://cochonnet.example/auth/apple/callback",
        "response_type": "code id_token",
        "response_mode": "form_post",
        "scope": "name",
        "nonce": "nonce-1",
        "state": ANY,
    }


async def test_start_returns_404_without_a_services_id(create_client):
    client = await create_client(apple_services_id=None)

    response = await client.get("/auth/apple/start", params={"target": "web", "nonce": "nonce-1"})

    assert response.status_code == 404


async def test_start_refuses_a_url_as_target(client):
    response = await client.get("/auth/apple/start", params={"target": "https://other.example", "nonce": "n"})

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("target", "expected_url"),
    [("web", "https://cochonnet.example/apple-sign-in"), ("android", "cochonnet://apple-sign-in")],
)
async def test_callback_redirects_to_the_fixed_address_of_the_target(client, target, expected_url):
    return_url, _ = await complete_sign_in(client, {"id_token": "token"}, target)

    assert return_url == expected_url


@pytest.mark.parametrize(
    ("form", "expected_result"),
    [
        (
            {"id_token": "token", "code": "code", "user": '{"name": {"firstName": "Zoé & Léo"}}'},
            {"identityToken": "token", "authorizationCode": "code", "displayName": "Zoé & Léo"},
        ),
        ({"id_token": "token", "user": "not json"}, {"identityToken": "token"}),
        ({"error": "user_cancelled_authorize"}, {"error": "cancelled"}),
        ({"error": "invalid_request"}, {"error": "failed"}),
        ({}, {"error": "failed"}),
    ],
)
async def test_callback_passes_the_result_in_the_fragment(client, form, expected_result):
    _, result = await complete_sign_in(client, form)

    assert result == {**expected_result, "nonce": "nonce-1"}


async def test_callback_refuses_a_state_of_another_server(client, create_client):
    other_client = await create_client(secret_key="another-key-0123456789abcdefghijklmn")
    state = (await start_sign_in(other_client)).params["state"]

    response = await client.post("/auth/apple/callback", data={"state": state, "id_token": "token"})

    assert (response.status_code, response.json()["code"]) == (400, "invalid_state")
