"""Senders that record and log each message instead of delivering it."""

from dataclasses import dataclass, field

import structlog

logger = structlog.get_logger()


@dataclass
class FakePushSender:
    messages: list[dict[str, str]] = field(default_factory=list)

    async def send(self, token: str, title: str, body: str) -> None:
        self.messages.append({"token": token, "title": title, "body": body})
        logger.info("fake_push", title=title, body=body)


@dataclass
class FakeMailSender:
    messages: list[dict[str, str]] = field(default_factory=list)

    async def send(self, subject: str, body: str) -> None:
        self.messages.append({"subject": subject, "body": body})
        logger.info("fake_mail", subject=subject, body=body)
