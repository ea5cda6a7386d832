import asyncio
import shutil
import traceback
from collections.abc import Callable, Coroutine
from enum import StrEnum
from functools import partial
from pathlib import Path
from tempfile import mkdtemp
from typing import Annotated

import typer

from reliability.fault_checks import (
    check_api_kill,
    check_database_restart,
    check_redis_broker,
    check_worker_kill,
)
from reliability.hang_check import check_database_hang
from reliability.results import Result
from reliability.wheel_check import PROJECT_DIRECTORY, check_wheel

Check = Callable[[Path], Coroutine[None, None, list[Result]]]


class CheckName(StrEnum):
    API_KILL = "api-kill"
    WORKER_KILL = "worker-kill"
    DATABASE_RESTART = "database-restart"
    DATABASE_HANG = "database-hang"
    REDIS_BROKER = "redis-broker"
    WHEEL = "wheel"


def run_check(name: CheckName, check: Check) -> bool:
    """Print the check's results. Its working directory, which holds the logs, is kept if it fails."""
    typer.echo(name)
    directory = Path(mkdtemp(prefix=f"cochonnet-{name}-"))
    try:
        results = asyncio.run(check(directory))
    except Exception:
        results = [Result(traceback.format_exc(), has_passed=False)]
    for result in results:
        typer.echo(f"  {'ok  ' if result.has_passed else 'FAIL'} {result.description}")
    has_passed = all(result.has_passed for result in results)
    if has_passed:
        shutil.rmtree(directory)
    else:
        typer.echo(f"  The logs are in {directory}")
    return has_passed


def run_checks(
    names: Annotated[list[CheckName] | None, typer.Argument(help="The checks to run; all by default")] = None,
    web_app_directory: Annotated[
        Path, typer.Option(resolve_path=True, help="The output of npm run export:web")
    ] = PROJECT_DIRECTORY.parent / "mobile/dist",
) -> None:
    """Run the reliability checks on scratch servers. DATABASE_URL is never used."""
    checks: dict[CheckName, Check] = {
        CheckName.API_KILL: check_api_kill,
        CheckName.WORKER_KILL: check_worker_kill,
        CheckName.DATABASE_RESTART: check_database_restart,
        CheckName.DATABASE_HANG: check_database_hang,
        CheckName.REDIS_BROKER: check_redis_broker,
        CheckName.WHEEL: partial(check_wheel, web_app_directory=web_app_directory),
    }
    outcomes = [run_check(name, checks[name]) for name in names or CheckName]
    raise typer.Exit(0 if all(outcomes) else 1)


if __name__ == "__main__":
    typer.run(run_checks)
