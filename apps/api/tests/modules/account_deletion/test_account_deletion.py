import asyncio

import pytest
from sqlalchemy import Text, cast, select

from cochonnet.core.models import Base
from tests.support.tournaments import encode_image


@pytest.fixture
async def active_user(client, create_user, other_user, games, tournaments, register_device):
    """A user with rows in every module."""
    user = await create_user("Escartefigue", subject="subject-of-escartefigue")
    blocked_user = await create_user("Panisse")
    await register_device(user, token="token-of-escartefigue")
    await games.create(user, players=[other_user], notes="Ask for Escartefigue")
    joined_game_id = await games.create(other_user, players=[user])
    await games.update(joined_game_id, other_user, pitchName="Parc", lat=45.77)
    await games.remove_player(await games.create(other_user, players=[user]), other_user, user)
    await games.create(other_user, players=[blocked_user], waiting=[user], totalPlayers=2)
    await tournaments.create(
        user, followers=[other_user], poster=encode_image(), organizerPhone="06 39 98 77 77"
    )
    await tournaments.create(other_user, followers=[user])
    await client.put(f"/me/blocks/{blocked_user.id}", headers=user.headers)
    await client.put(f"/me/blocks/{user.id}", headers=blocked_user.headers)
    report = {"targetType": "user", "targetId": str(blocked_user.id), "reason": "spam"}
    await client.post("/reports", json=report, headers=user.headers)
    report_on_user = {"targetType": "user", "targetId": str(user.id), "reason": "spam"}
    await client.post("/reports", json=report_on_user, headers=other_user.headers)
    return user


async def list_tables_containing(db_session, text):
    """The rate limit counters are left out: the periodic purge deletes them within minutes."""
    tables = [table for table in Base.metadata.sorted_tables if table.name != "rate_limit_counters"]
    return [
        table.name
        for table in tables
        if await db_session.scalar(
            select(1).select_from(table).where(cast(table.table_valued(), Text).icontains(text))
        )
    ]


@pytest.mark.parametrize("personal_value", ["{user.id}", "escartefigue", "639987777"])
async def test_deletion_leaves_no_personal_value_in_any_table(
    client, active_user, db_session, deliver_outbox, personal_value
):
    text = personal_value.format(user=active_user)
    assert await list_tables_containing(db_session, text) != []

    await client.delete("/me", headers=active_user.headers)
    await deliver_outbox()

    assert await list_tables_containing(db_session, text) == []


async def test_deletion_cancels_upcoming_games_and_tournaments(client, user, other_user, games, tournaments):
    game_id = await games.create(user, players=[other_user])
    tournament_id = await tournaments.create(user, followers=[other_user])

    await client.delete("/me", headers=user.headers)

    assert (await games.get_detail(game_id))["status"] == "cancelled"
    assert (await tournaments.get_detail(tournament_id))["status"] == "cancelled"


async def test_signing_in_after_deletion_creates_a_new_user(client, create_user, create_sign_in_body):
    user = await create_user(subject="returning")
    await client.delete("/me", headers=user.headers)

    response = await client.post("/auth/session", json=await create_sign_in_body(sub="returning"))

    assert response.json()["user"]["id"] != str(user.id)


async def test_repeated_concurrent_deletion_succeeds_once(client, user):
    responses = await asyncio.gather(*(client.delete("/me", headers=user.headers) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [204, 401, 401]


async def test_users_who_share_items_can_be_deleted_concurrently(client, active_user, other_user):
    responses = await asyncio.gather(
        client.delete("/me", headers=active_user.headers), client.delete("/me", headers=other_user.headers)
    )

    assert [response.status_code for response in responses] == [204, 204]
