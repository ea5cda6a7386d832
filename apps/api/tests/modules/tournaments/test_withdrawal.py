from datetime import timedelta

import pytest

from tests.support.tournaments import encode_image


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(0, "cancelled"), (6, "past")])
async def test_account_deletion_erases_the_announcer(
    client, tournaments, user, clock, elapsed_days, expected_status
):
    tournament_id = await tournaments.create(user, description="Call Marius", poster=encode_image())
    clock.shift(timedelta(days=elapsed_days))

    await client.delete("/me", headers=user.headers)

    expected = {
        "status": expected_status,
        "announcerId": None,
        "organizerPhone": None,
        "posterUrl": None,
        "description": "",
    }
    assert (await tournaments.get_detail(tournament_id)).items() >= expected.items()


async def test_account_deletion_tells_the_followers(
    client, tournaments, user, other_user, register_device, list_queued_pushes
):
    await register_device(other_user)
    await tournaments.create(user, followers=[other_user])

    await client.delete("/me", headers=user.headers)

    assert [push["title"] for push in await list_queued_pushes()] == ["Tournament cancelled"]


async def test_account_deletion_removes_the_follow(client, tournaments, user, other_user):
    tournament_id = await tournaments.create(user, followers=[other_user])

    await client.delete("/me", headers=other_user.headers)

    detail = await tournaments.get_detail(tournament_id)
    assert (detail["status"], detail["followerCount"]) == ("scheduled", 0)


async def test_account_deletion_sends_no_push_that_names_a_hidden_tournament(
    client, tournaments, user, other_user, set_tournament_flags, register_device, list_queued_pushes
):
    await register_device(other_user)
    await set_tournament_flags(await tournaments.create(user, followers=[other_user]), is_hidden=True)

    await client.delete("/me", headers=user.headers)

    assert await list_queued_pushes() == []
