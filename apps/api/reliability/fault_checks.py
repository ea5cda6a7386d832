"""Each check injects its faults under load, and returns what it measured."""

from pathlib import Path
from signal import SIGINT, SIGKILL, SIGQUIT, SIGTERM

from reliability.load_test import run_load_test
from reliability.results import Result
from reliability.servers import create_redis_server


async def check_api_kill(directory: Path) -> list[Result]:
    """Kill one API process, then terminate the other as a rolling upgrade would."""
    async with run_load_test(directory) as load_test:
        first_api, second_api = load_test.deployment.apis
        await load_test.restart_service(first_api, SIGKILL, "API, SIGKILL")
        await load_test.restart_service(second_api, SIGTERM, "API, SIGTERM")
    return load_test.results


async def check_worker_kill(directory: Path) -> list[Result]:
    async with run_load_test(directory) as load_test:
        await load_test.kill_worker_while_sending()
    return load_test.results


async def check_database_restart(directory: Path) -> list[Result]:
    """SIGQUIT is PostgreSQL's immediate shutdown, which needs crash recovery; SIGINT is its fast one."""
    async with run_load_test(directory) as load_test:
        postgresql = load_test.deployment.postgresql
        await load_test.restart_service(postgresql, SIGQUIT, "PostgreSQL, immediate shutdown")
        await load_test.restart_service(postgresql, SIGINT, "PostgreSQL, fast shutdown")
    return [
        *load_test.results,
        Result("every request got an answer", not load_test.workload.transport_errors),
    ]


async def check_redis_broker(directory: Path) -> list[Result]:
    async with (
        create_redis_server(directory) as redis,
        run_load_test(directory, broker_url=redis.url) as load_test,
    ):
        postgresql = load_test.deployment.postgresql
        await load_test.kill_worker_while_sending()
        await load_test.restart_service(postgresql, SIGQUIT, "PostgreSQL, immediate shutdown")
        await load_test.restart_service(redis, SIGKILL, "Redis, SIGKILL")
    return load_test.results
