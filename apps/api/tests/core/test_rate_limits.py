import asyncio

import pytest
from sqlalchemy import select

from cochonnet.core.rate_limits import RateLimitCounter


def rename_user(client, user, display_name="Panisse"):
    return client.patch("/me", json={"displayName": display_name}, headers=user.headers)


def request_nonce(client, forwarded_address):
    return client.post("/auth/nonce", headers={"X-Forwarded-For": forwarded_address})


@pytest.fixture
async def limited_client(create_client, user):
    """A client of a process that allows one write a minute, which user has already made."""
    client = await create_client(write_rate_limit_per_minute=1)
    await rename_user(client, user)
    return client


async def test_write_past_the_limit_returns_429_with_retry_after(limited_client, user, clock):
    clock.shift(45)

    response = await rename_user(limited_client, user)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "15"


@pytest.mark.usefixtures("limited_client")
async def test_write_limit_holds_across_applications(create_client, user):
    second_client = await create_client(write_rate_limit_per_minute=1)

    assert (await rename_user(second_client, user)).status_code == 429


async def test_write_limit_counts_per_user(limited_client, other_user):
    assert (await rename_user(limited_client, other_user)).status_code == 200


async def test_write_limit_resets_after_one_minute(limited_client, user, clock):
    clock.shift(60)

    assert (await rename_user(limited_client, user)).status_code == 200


async def test_write_limit_does_not_apply_to_reads(limited_client, user):
    assert (await limited_client.get("/me", headers=user.headers)).status_code == 200


async def test_refused_write_counts(limited_client, other_user):
    await rename_user(limited_client, other_user, display_name="")

    assert (await rename_user(limited_client, other_user)).status_code == 429


async def test_one_address_can_sign_in_120_users_in_a_minute(client, create_sign_in_body):
    bodies = await asyncio.gather(*(create_sign_in_body(sub=f"camper-{index}") for index in range(120)))

    responses = await asyncio.gather(*(client.post("/auth/session", json=body) for body in bodies))

    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize(("trusted_proxies", "expected_status"), [([], 429), (["127.0.0.0/8"], 200)])
async def test_forwarded_address_counts_only_from_a_trusted_proxy(
    create_client, trusted_proxies, expected_status
):
    client = await create_client(sign_in_rate_limit_per_minute=1, trusted_proxies=trusted_proxies)
    await request_nonce(client, "192.0.2.1")

    response = await request_nonce(client, "192.0.2.2")

    assert response.status_code == expected_status


async def test_counter_does_not_store_the_address(client, db_session):
    await client.post("/auth/nonce")

    assert "127.0.0.1" not in (await db_session.scalars(select(RateLimitCounter.key))).one()
