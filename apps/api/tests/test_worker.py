"""The production worker, as a process of its own, with Celery's broker on the test database."""

import asyncio
import os
import sys
from datetime import UTC, datetime
from pathlib import Path

import pytest
from starlette.applications import Starlette
from starlette.responses import Response
from starlette.routing import Route

from tests.support.servers import LOOPBACK_HOST, serve_asgi_app, wait_for_item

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


@pytest.fixture(autouse=True)
def past_clock(clock):
    """The worker process reads the real clock, so messages must be queued before the real time."""
    clock.move_to(datetime(2020, 1, 1, tzinfo=UTC))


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
        **{name: value for name, value in os.environ.items() if name.startswith("PG")},
    }
    processes = []

    async def start():
        processes.append(
            await asyncio.create_subprocess_exec(COMMAND_PATH, "worker", env=environment, cwd=tmp_path)
        )
        return processes[-1]

    yield start
    await asyncio.gather(*(kill_process(process) for process in processes if process.returncode is None))


async def kill_process(process):
    process.kill()
    await process.wait()


async def test_worker_delivers_queued_mail(start_worker, queue_mail, smtp_inbox):
    await queue_mail(subject="Open de Lyon")

    await start_worker()

    assert (await wait_for_item(smtp_inbox.messages))["Subject"] == "Open de Lyon"


async def test_push_survives_a_worker_killed_while_sending_it(
    start_worker, push_gateway, user, register_device, queue_notice
):
    await register_device(user)
    await queue_notice(user)
    first_worker = await start_worker()
    unacknowledged_message = await wait_for_item(push_gateway.messages)

    await kill_process(first_worker)
    await start_worker()

    assert await wait_for_item(push_gateway.messages) == unacknowledged_message
