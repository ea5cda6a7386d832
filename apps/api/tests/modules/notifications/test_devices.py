import asyncio

import pytest


async def test_notice_is_queued_once_for_a_token_registered_twice(
    user, register_device, queue_notice, list_queued_pushes
):
    await register_device(user, token="token-1")
    await register_device(user, token="token-1")

    await queue_notice(user)

    assert [push["token"] for push in await list_queued_pushes()] == ["token-1"]


async def test_rotated_token_replaces_the_previous_one(
    user, register_device, queue_notice, list_queued_pushes
):
    await register_device(user, token="token-1")
    await register_device(user, token="token-2")

    await queue_notice(user)

    assert [push["token"] for push in await list_queued_pushes()] == ["token-2"]


async def test_token_moves_to_the_account_that_registers_it(
    user, other_user, register_device, queue_notice, list_queued_pushes
):
    await register_device(user, token="token-1")
    await register_device(other_user, token="token-1")

    await queue_notice(user, item_name="Previous account")
    await queue_notice(other_user, item_name="Current account")

    [push] = await list_queued_pushes()
    assert push["body"].startswith("Current account")


async def test_sign_out_removes_the_token(client, user, register_device, queue_notice, list_queued_pushes):
    await register_device(user)
    await client.delete("/auth/session", headers=user.headers)

    await queue_notice(user)

    assert await list_queued_pushes() == []


@pytest.mark.parametrize(
    ("field", "value"),
    [("token", ""), ("token", "a\x00b"), ("token", "x" * 1025), ("platform", "web"), ("locale", "?")],
)
async def test_registration_returns_422_for_an_invalid_field(client, user, field, value):
    device = {"token": "token-1", "platform": "ios", "locale": "fr-FR", field: value}

    response = await client.post("/devices", json=device, headers=user.headers)

    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]


async def test_registration_concurrent_with_sign_out_does_not_fail(client, user):
    device = {"token": "token-1", "platform": "ios"}

    _, response = await asyncio.gather(
        client.delete("/auth/session", headers=user.headers),
        client.post("/devices", json=device, headers=user.headers),
    )

    assert response.status_code in (204, 401)
