"""Follows the deployment manual with the wheel, in a new virtual environment outside the checkout."""

import json
import re
import sys
from datetime import timedelta
from http import HTTPStatus
from pathlib import Path
from zipfile import ZipFile

import httpx2

from cochonnet.core.clock import get_current_time
from reliability.processes import run_command
from reliability.results import Result
from reliability.servers import (
    build_environment,
    create_api_server,
    find_program,
    run_postgresql,
    wait_for_api,
)
from reliability.workload import GAME_FIELDS, PITCH_CELL

PROJECT_DIRECTORY = Path(__file__).parents[1]
TOURNAMENT_FIELDS = {
    "id": "open-de-lyon",
    "name": "Open de Lyon",
    "lat": GAME_FIELDS["lat"],
    "lng": GAME_FIELDS["lng"],
    "format": "doubles",
    "category": "open",
    "entryFee": 20,
    "currency": "EUR",
}


async def check_wheel(directory: Path, *, web_app_directory: Path) -> list[Result]:
    if not (web_app_directory / "index.html").is_file():
        raise FileNotFoundError(f"{web_app_directory} holds no index.html; run npm run export:web")
    build_options = ["--format=wheel", f"--output={directory}"]
    await run_command(find_program("poetry"), "build", *build_options, cwd=PROJECT_DIRECTORY)
    wheel_path = find_wheel(directory)
    await run_command(sys.executable, "-m", "venv", directory / "venv")
    await run_command(directory / "venv/bin/pip", "install", "--no-compile", wheel_path, cwd=directory)
    command_path = directory / "venv/bin/cochonnet"

    async with run_postgresql(directory) as postgresql:
        environment = build_environment(postgresql.url, WEB_APP_DIRECTORY=str(web_app_directory))
        for arguments in (
            ["migrate"],
            ["places", "load-world", "--min-population", "15000"],
            ["tournaments", "seed", str(write_seed_file(directory))],
        ):
            await run_command(command_path, *arguments, env=environment, cwd=directory)
        async with (
            create_api_server(directory, environment, command_path) as api,
            httpx2.AsyncClient(base_url=api.url, timeout=30, trust_env=False) as client,
        ):
            await wait_for_api(api)
            return [inspect_wheel(wheel_path), *await verify_responses(client)]


def find_wheel(directory: Path) -> Path:
    return next(directory.glob("*.whl"))


def inspect_wheel(wheel_path: Path) -> Result:
    with ZipFile(wheel_path) as wheel:
        paths = [Path(name) for name in wheel.namelist()]
    package_names = {path.parts[0] for path in paths if not path.parts[0].endswith(".dist-info")}
    return Result(
        f"the wheel holds {len(paths)} files, in the packages {sorted(package_names)}, and no dev/ directory",
        package_names == {"cochonnet"} and not any("dev" in path.parts for path in paths),
    )


def write_seed_file(directory: Path) -> Path:
    seed_path = directory / "tournaments.json"
    start_at = get_current_time() + timedelta(days=7)
    seed_path.write_text(json.dumps([{**TOURNAMENT_FIELDS, "startAt": start_at.isoformat()}]))
    return seed_path


async def verify_responses(client: httpx2.AsyncClient) -> list[Result]:
    async def verify_text(path: str, expected_text: str) -> Result:
        response = await client.get(path)
        has_passed = response.is_success and expected_text in response.text
        return Result(f"GET {path} holds {expected_text}", has_passed)

    script_paths = re.findall(r'<script[^>]* src="(/[^"]+)"', (await client.get("/")).text)
    scripts = [await client.head(path, headers={"Accept-Encoding": "br"}) for path in script_paths]
    test_login = await client.post("/dev/identity-token", json={})
    return [
        await verify_text("/", 'id="root"'),
        Result(
            f"the {len(scripts)} scripts of index.html are served precompressed",
            {script.headers.get("Content-Encoding") for script in scripts} == {"br"},
        ),
        await verify_text(f"/games?bounds={PITCH_CELL}", '"games"'),
        await verify_text(f"/tournaments?bounds={PITCH_CELL}", "Open de Lyon"),
        await verify_text("/geocode?q=lyon", "Europe/Paris"),
        await verify_text("/tournament/open-de-lyon", "Open de Lyon"),
        await verify_text("/tournaments/open-de-lyon/calendar.ics", "Open de Lyon"),
        Result("POST /dev/identity-token does not exist", test_login.status_code == HTTPStatus.NOT_FOUND),
    ]
