import asyncio
from datetime import timedelta

import pytest


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("google", {"aud": "google-web-client", "iss": "https://accounts.google.com"}),
        ("google", {"aud": "google-ios-client", "iss": "accounts.google.com"}),
        ("apple", {"aud": "app.cochonnet", "iss": "https://appleid.apple.com"}),
        ("apple", {"aud": "app.cochonnet.web", "iss": "https://appleid.apple.com"}),
    ],
)
async def test_session_token_authenticates_the_new_user(client, create_sign_in_body, provider, claims):
    session = (await client.post("/auth/session", json=await create_sign_in_body(provider, **claims))).json()

    response = await client.get("/me", headers={"Authorization": f"Bearer {session['token']}"})

    assert response.json() == session["user"]
    assert session["user"]["provider"] == provider


async def test_second_sign_in_returns_the_same_user_unchanged(client, create_sign_in_body):
    first_response = await client.post("/auth/session", json=await create_sign_in_body(given_name="Marius"))

    second_response = await client.post("/auth/session", json=await create_sign_in_body(given_name="Other"))

    assert second_response.json()["user"] == first_response.json()["user"]


async def test_same_subject_at_another_provider_is_another_user(client, create_sign_in_body):
    google_response = await client.post("/auth/session", json=await create_sign_in_body("google"))

    apple_response = await client.post("/auth/session", json=await create_sign_in_body("apple"))

    assert apple_response.json()["user"]["id"] != google_response.json()["user"]["id"]


async def test_concurrent_first_sign_ins_create_one_user(client, create_sign_in_body):
    bodies = [await create_sign_in_body() for _ in range(5)]

    responses = await asyncio.gather(*(client.post("/auth/session", json=body) for body in bodies))

    assert len({response.json()["user"]["id"] for response in responses}) == 1


@pytest.mark.parametrize(
    ("claims", "display_name", "expected_name"),
    [
        ({"given_name": "Fanny", "name": "Fanny Cabanis"}, None, "Fanny"),
        ({"name": "Fanny Cabanis"}, None, "Fanny Cabanis"),
        ({"given_name": "Fanny"}, " Honorine ", "Honorine"),
        ({}, "x" * 50, "x" * 30),
    ],
)
async def test_new_user_takes_the_provided_name(
    client, create_sign_in_body, claims, display_name, expected_name
):
    body = await create_sign_in_body(**claims)

    user = (await client.post("/auth/session", json={**body, "displayName": display_name})).json()["user"]

    assert (user["displayName"], user["needsDisplayName"]) == (expected_name, False)


@pytest.mark.parametrize("display_name", [None, "", "X"])
async def test_new_user_without_a_usable_name_needs_one(client, create_sign_in_body, display_name):
    body = await create_sign_in_body("apple")

    user = (await client.post("/auth/session", json={**body, "displayName": display_name})).json()["user"]

    assert user["needsDisplayName"] is True
    assert user["displayName"].startswith("Bouliste ")


async def test_sign_out_revokes_the_token(client, user):
    await client.delete("/auth/session", headers=user.headers)

    response = await client.get("/me", headers=user.headers)

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_sign_out_keeps_the_other_sessions_of_the_user(client, create_user, create_sign_in_body):
    user = await create_user(subject="shared")
    session = (await client.post("/auth/session", json=await create_sign_in_body(sub="shared"))).json()

    await client.delete("/auth/session", headers={"Authorization": f"Bearer {session['token']}"})

    assert (await client.get("/me", headers=user.headers)).json()["id"] == session["user"]["id"]


async def test_session_token_expires_after_one_year(client, user, clock):
    clock.shift(timedelta(days=366))

    response = await client.get("/me", headers=user.headers)

    assert response.status_code == 401


async def test_session_token_of_another_secret_key_is_refused(create_client, user):
    client = await create_client(secret_key="another-key-0123456789abcdefghijklmn")

    response = await client.get("/me", headers=user.headers)

    assert response.status_code == 401
