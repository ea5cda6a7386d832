"""Connections that go silent without closing, as after a failover or a network partition."""

import asyncio
import os
import time
from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from pathlib import Path
from signal import SIGCONT, SIGSTOP

import httpx2
import psycopg

from reliability.load_test import REQUEST_TIMEOUT_SECONDS
from reliability.processes import run_command
from reliability.results import Result
from reliability.servers import (
    COMMAND_PATH,
    build_environment,
    create_api_server,
    run_postgresql,
    wait_for_api,
)

POOL_SIZE = 3
LIST_BACKEND_PIDS = (
    "SELECT pid FROM pg_stat_activity WHERE backend_type = 'client backend' AND pid <> pg_backend_pid()"
)


async def check_database_hang(directory: Path) -> list[Result]:
    async with run_postgresql(directory) as postgresql:
        environment = build_environment(postgresql.url, DATABASE_POOL_SIZE=str(POOL_SIZE))
        await run_command(COMMAND_PATH, "migrate", env=environment, cwd=directory)
        async with (
            create_api_server(directory, environment) as api,
            httpx2.AsyncClient(base_url=api.url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False) as client,
        ):
            await wait_for_api(api)
            await fill_pools(client)
            with suspend_backends(postgresql.url):
                start_time = time.monotonic()
                first_statuses = await fill_pools(client)
                elapsed_seconds = time.monotonic() - start_time
                next_statuses = await fill_pools(client)
    return [
        Result(
            f"requests on silent connections: {dict(first_statuses)} within {elapsed_seconds:.1f} s",
            HTTPStatus.SERVICE_UNAVAILABLE in first_statuses,
        ),
        Result(
            f"the next requests: {dict(next_statuses)}", max(next_statuses) < HTTPStatus.INTERNAL_SERVER_ERROR
        ),
    ]


async def fill_pools(client: httpx2.AsyncClient) -> Counter[int]:
    """Use every connection of both pools at once, and count the status codes."""
    responses = await asyncio.gather(
        *(client.get("/health/ready") for _ in range(POOL_SIZE)),
        *(client.get("/game/unknown") for _ in range(POOL_SIZE)),
    )
    return Counter(response.status_code for response in responses)


@contextmanager
def suspend_backends(database_url: str) -> Iterator[None]:
    """Suspend the scratch server's processes for the open connections. New connections still work."""
    with psycopg.connect(database_url) as connection:
        pids = [pid for (pid,) in connection.execute(LIST_BACKEND_PIDS)]
    try:
        for pid in pids:
            os.kill(pid, SIGSTOP)
        yield
    finally:
        for pid in pids:
            os.kill(pid, SIGCONT)
