import asyncio
import sys
from pathlib import Path

import pytest

from dev.export_openapi import OPENAPI_PATH, render_openapi
from tests.support.servers import serve_asgi_app

SCHEMATHESIS_PATH = Path(sys.executable).with_name("schemathesis")
SCHEMATHESIS_OPTIONS = [
    "--checks=not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance",
    "--phases=fuzzing",
    "--seed=1",
    "--max-examples=15",
    "--generation-database=none",
    "--suppress-health-check=all",
    # The first two would end the session; the third redirects to Apple.
    "--exclude-operation-id=delete_session",
    "--exclude-operation-id=delete_account",
    "--exclude-operation-id=start_apple_sign_in",
]


def test_openapi_file_is_up_to_date():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi(), "Run npm run generate:api"


@pytest.fixture
async def schemathesis_directory(tmp_path, games, tournaments, user):
    """A working directory whose configuration points the generated requests at the user's own items."""
    game_id = await games.create(user)
    tournament_id = await tournaments.create(user)
    (tmp_path / "schemathesis.toml").write_text(
        f'[parameters]\n"path.game_id" = "{game_id}"\n"path.tournament_id" = "{tournament_id}"\n'
    )
    return tmp_path


async def test_generated_requests_cause_no_5xx_and_no_response_outside_its_schema(
    app, user, schemathesis_directory
):
    async with serve_asgi_app(app) as address:
        process = await asyncio.create_subprocess_exec(
            SCHEMATHESIS_PATH,
            "run",
            f"http://{address}/openapi.json",
            f"--header=Authorization:{user.headers['Authorization']}",
            *SCHEMATHESIS_OPTIONS,
            cwd=schemathesis_directory,
        )
        exit_code = await process.wait()

    assert exit_code == 0
