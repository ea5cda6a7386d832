"""The backup and restore commands of docs/operations.md, on a database with rows in every table."""

import shutil
import subprocess
from io import StringIO
from uuid import uuid4

import psycopg
import pytest
from alembic import command
from psycopg import sql
from sqlalchemy import make_url

from cochonnet.core.models import Base
from cochonnet.migrations import create_alembic_config
from cochonnet.modules.auth.models import AppleRefreshToken
from dev.database import drop_database, replace_database_name
from tests.support.games import GamesApi, format_time
from tests.support.tournaments import encode_image

pytestmark = pytest.mark.skipif(not shutil.which("pg_dump"), reason="pg_dump is not on PATH")


def read_tables(database_url):
    statement = sql.SQL("SELECT row::text FROM {} AS row ORDER BY 1")
    with psycopg.connect(database_url) as connection:
        return {
            name: connection.execute(statement.format(sql.Identifier(name))).fetchall()
            for name in Base.metadata.tables
        }


@pytest.fixture
async def account_rows(client, db_session, user, other_user, register_device):
    await register_device(user)
    report = {"targetType": "user", "targetId": str(other_user.id), "reason": "spam"}
    await client.post("/reports", json=report, headers=user.headers)
    await client.put(f"/me/blocks/{other_user.id}", headers=user.headers)
    await client.post("/auth/nonce")
    db_session.add(AppleRefreshToken(user_id=user.id, client_id="app.cochonnet", encrypted_token="token"))
    await db_session.flush()


@pytest.fixture
async def game_id(games, tournaments, organizer, user, account_rows, world_places):
    """Fill every table, and return the id of a game that user has joined."""
    await games.remove_player(await games.create(organizer, players=[user]), organizer, user)
    game_id = await games.create(organizer, players=[user])
    await games.update(game_id, organizer, startAt=format_time(days=2))
    tournament_id = await tournaments.create(organizer, followers=[user], poster=encode_image())
    await tournaments.update(tournament_id, organizer, startAt=format_time(days=6))
    return game_id


@pytest.fixture
def restored_url(database_url, game_id, tmp_path):
    dump_path = tmp_path / "cochonnet.dump"
    url = replace_database_name(database_url, f"cochonnet_test_{uuid4().hex}")
    dump_options = ["--format=custom", "--exclude-table=kombu_*", f"--file={dump_path}"]
    subprocess.run(["pg_dump", *dump_options, database_url], check=True)
    subprocess.run(["createdb", f"--maintenance-db={database_url}", make_url(url).database], check=True)
    try:
        restore_options = ["--single-transaction", "--no-owner", f"--dbname={url}"]
        subprocess.run(["pg_restore", *restore_options, dump_path], check=True)
        yield url
    finally:
        drop_database(url)


def test_restored_database_holds_every_row_of_every_table(database_url, restored_url):
    original_tables = read_tables(database_url)

    assert [name for name, rows in original_tables.items() if not rows] == []
    assert read_tables(restored_url) == original_tables


def test_restored_schema_matches_the_models(restored_url):
    config = create_alembic_config(restored_url)
    config.stdout = StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()


async def test_restored_database_accepts_writes_from_existing_sessions(
    restored_url, create_client, game_id, organizer
):
    restored_games = GamesApi(await create_client(database_url=restored_url))

    response = await restored_games.cancel(game_id, organizer)

    assert (response.status_code, response.json()["status"]) == (200, "cancelled")
