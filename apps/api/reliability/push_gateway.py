"""A push gateway that records what it acknowledges."""

import json
from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

from reliability.processes import LOOPBACK_HOST


class PushGateway(ThreadingHTTPServer):
    request_queue_size = 64

    def __init__(self) -> None:
        super().__init__((LOOPBACK_HOST, 0), PushHandler)
        self.url = f"http://{LOOPBACK_HOST}:{self.server_port}/"
        self.delivered_bodies: list[str] = []
        # While stalled, a request is neither recorded nor answered.
        self.is_stalled = False
        self.stalled_bodies: list[str] = []

    def count_deliveries(self) -> Counter[str]:
        """Count the deliveries by pitch name, with which a notice's body starts."""
        return Counter(body.partition(",")[0] for body in self.delivered_bodies)


class PushHandler(BaseHTTPRequestHandler):
    server: PushGateway

    def do_POST(self) -> None:
        content = self.rfile.read(int(self.headers["Content-Length"]))
        if not content:
            # The worker was interrupted between the headers and the body.
            return
        body = json.loads(content)["body"]
        if self.server.is_stalled:
            self.server.stalled_bodies.append(body)
            # Returns when the worker's end of the connection closes.
            self.rfile.read()
            return
        self.server.delivered_bodies.append(body)
        self.send_response_only(HTTPStatus.NO_CONTENT)
        self.end_headers()


@contextmanager
def run_push_gateway() -> Iterator[PushGateway]:
    with PushGateway() as gateway:
        Thread(target=gateway.serve_forever, daemon=True).start()
        try:
            yield gateway
        finally:
            gateway.shutdown()
