"""Two production API processes and a worker, on a scratch PostgreSQL."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

from pydantic import SecretStr

from reliability.processes import Service, run_command
from reliability.push_gateway import PushGateway, run_push_gateway
from reliability.servers import (
    COMMAND_PATH,
    Server,
    build_environment,
    create_api_server,
    run_postgresql,
    wait_for_api,
)

API_PROCESS_COUNT = 2


@dataclass(frozen=True)
class Deployment:
    postgresql: Server
    apis: list[Server]
    worker: Service
    push_gateway: PushGateway
    secret_key: SecretStr


@asynccontextmanager
async def run_deployment(directory: Path, *, broker_url: str = "") -> AsyncIterator[Deployment]:
    async with AsyncExitStack() as stack:
        postgresql = await stack.enter_async_context(run_postgresql(directory))
        push_gateway = stack.enter_context(run_push_gateway())
        environment = build_environment(
            postgresql.url,
            BROKER_URL=broker_url,
            PUSH_GATEWAY_URL=push_gateway.url,
            PUSH_GATEWAY_SECRET="unchecked",  # noqa: S106 (the recording gateway ignores it)
            WRITE_RATE_LIMIT_PER_MINUTE="100000",
        )
        await run_command(COMMAND_PATH, "migrate", env=environment, cwd=directory)
        apis = [create_api_server(directory, environment) for _ in range(API_PROCESS_COUNT)]
        worker = Service(
            command=[COMMAND_PATH, "worker"], log_path=directory / "worker.log", environment=environment
        )
        for service in [*apis, worker]:
            await stack.enter_async_context(service)
        for api in apis:
            await wait_for_api(api)
        yield Deployment(postgresql, apis, worker, push_gateway, SecretStr(environment["SECRET_KEY"]))
