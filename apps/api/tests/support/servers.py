"""Real servers on loopback ports that the operating system assigns."""

import asyncio
import socket
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

import pytest
import uvicorn
from aiosmtpd.smtp import SMTP

LOOPBACK_HOST = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 90


async def wait_for_item(queue):
    return await asyncio.wait_for(queue.get(), WAIT_TIMEOUT_SECONDS)


@asynccontextmanager
async def serve_asgi_app(app):
    """Serve app without running its lifespan, and yield its host and port."""
    with socket.create_server((LOOPBACK_HOST, 0)) as server_socket:
        server = uvicorn.Server(
            uvicorn.Config(app, lifespan="off", log_config=None, timeout_graceful_shutdown=1)
        )
        task = asyncio.create_task(server.serve([server_socket]))
        try:
            yield f"{LOOPBACK_HOST}:{server_socket.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


class SmtpInbox:
    def __init__(self):
        self.port = None
        self.messages = asyncio.Queue()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.put_nowait(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
async def smtp_inbox():
    inbox = SmtpInbox()
    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(inbox, hostname="localhost"), LOOPBACK_HOST, 0
    ) as server:
        inbox.port = server.sockets[0].getsockname()[1]
        yield inbox


@pytest.fixture
def unreachable_database_url():
    """The URL of a port that this fixture reserves without listening on it."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind((LOOPBACK_HOST, 0))
        yield f"postgresql://{LOOPBACK_HOST}:{reserved_socket.getsockname()[1]}/cochonnet"
