"""The production worker, as a process of its own, with Celery's broker on the test database."""

import asyncio
import os
import sys
from contextlib import contextmanager
from pathlib import Path

import psycopg
import pytest
from psycopg import sql
from sqlalchemy import make_url
from starlette.applications import Starlette
from starlette.responses import Response
from starlette.routing import Route

from dev.database import replace_database_name
from tests.support.servers import LOOPBACK_HOST, WAIT_TIMEOUT_SECONDS, serve_asgi_app

COMMAND_PATH = Path(sys.executable).with_name("cochonnet")


class PushGateway:
    def __init__(self):
        self.url = None
        self.messages = asyncio.Queue()
        self.may_respond = asyncio.Event()

    async def receive_message(self, request):
        self.messages.put_nowait(await request.json())
        await self.may_respond.wait()
        return Response(status_code=202)


@pytest.fixture
async def push_gateway():
    gateway = PushGateway()
    async with serve_asgi_app(
        Starlette(routes=[Route("/", gateway.receive_message, methods=["POST"])])
    ) as address:
        gateway.url = f"http://{address}/"
        yield gateway
        gateway.may_respond.set()


@pytest.fixture
async def start_worker(settings, database, push_gateway, smtp_inbox, tmp_path):
    environment = {
        "PATH": os.environ["PATH"],
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "PUSH_GATEWAY_URL": push_gateway.url,
        "PUSH_GATEWAY_SECRET": "gateway-secret",
        "MODERATOR_EMAIL": settings.moderator_email,
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(smtp_inbox.port),
        "SMTP_SECURITY": "none",
        "PGAPPNAME": "broker",
        **{name: value for name, value in os.environ.items() if name.startswith("PG")},
    }
    processes = []

    async def start():
        processes.append(
            await asyncio.create_subprocess_exec(
                COMMAND_PATH, "worker", env=environment, cwd=tmp_path, stdout=asyncio.subprocess.PIPE
            )
        )
        return processes[-1]

    yield start
    await asyncio.gather(*(kill_process(process) for process in processes if process.returncode is None))


async def kill_process(process):
    process.kill()
    await process.communicate()


async def wait_for_log(process, text):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        async for line in process.stdout:
            if text in line.decode():
                return
    pytest.fail(f"The worker exited without logging {text!r}")


@contextmanager
def interrupt_broker(database_url):
    """Refuse new connections to the test database, and terminate those of the broker."""
    database_name = make_url(database_url).database
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with psycopg.connect(replace_database_name(database_url, "postgres"), autocommit=True) as connection:
        connection.execute(statement.format(sql.Identifier(database_name), False))
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = %s AND application_name = 'broker'",
                [database_name],
            )
            yield
        finally:
            connection.execute(statement.format(sql.Identifier(database_name), True))
