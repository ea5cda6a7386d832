"""Child processes that a check starts, signals and restarts."""

import asyncio
import socket
import time
from asyncio.subprocess import PIPE, STDOUT, Process
from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass, field
from pathlib import Path
from signal import SIGKILL, Signals
from typing import Any, Self

LOOPBACK_HOST = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05

Command = Sequence[str | Path]


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server_socket:
        return int(server_socket.getsockname()[1])


async def wait_until(condition: Callable[[], bool | Awaitable[bool]], description: str) -> float:
    """Poll condition, and return the seconds that it took to hold."""
    start_time = time.monotonic()
    while time.monotonic() - start_time < WAIT_TIMEOUT_SECONDS:
        result = condition()
        if result if isinstance(result, bool) else await result:
            return time.monotonic() - start_time
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"Timed out after {WAIT_TIMEOUT_SECONDS} s waiting until {description}")


async def run_command(*command: str | Path, **options: Any) -> None:
    """Run command to its end. options are those of subprocess.Popen."""
    process = await asyncio.create_subprocess_exec(*command, stdout=PIPE, stderr=STDOUT, **options)
    output, _ = await process.communicate()
    if process.returncode:
        raise ChildProcessError(f"{command[0]} exited with code {process.returncode}:\n{output.decode()}")


@dataclass(kw_only=True)
class Service:
    """A long-running command. It runs in the directory of log_path, with no inherited environment."""

    command: Command
    log_path: Path
    environment: Mapping[str, str] = field(default_factory=dict)
    user: str | None = None
    exit_signal: Signals = SIGKILL
    _process: Process = field(init=False)

    async def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self._process = await asyncio.create_subprocess_exec(
                *self.command,
                cwd=self.log_path.parent,
                env=self.environment,
                user=self.user,
                stdout=log_file,
                stderr=STDOUT,
            )

    async def stop(self, signal: Signals) -> None:
        if self._process.returncode is None:
            self._process.send_signal(signal)
        await self._process.wait()

    async def __aenter__(self) -> Self:
        await self.start()
        return self

    async def __aexit__(self, *_: object) -> None:
        await self.stop(self.exit_signal)
