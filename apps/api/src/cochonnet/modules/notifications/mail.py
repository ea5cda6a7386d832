from email.message import EmailMessage
from email.utils import make_msgid, parseaddr
from typing import Protocol

import aiosmtplib
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.core.settings import Settings
from cochonnet.modules.notifications.models import Payload

SMTP_TIMEOUT_SECONDS = 20


class MailSender(Protocol):
    async def send(self, subject: str, body: str) -> None:
        """Mail the moderator. An exception causes a retry."""


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send(self, subject: str, body: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.mail_sender
        message["To"] = settings.moderator_email
        message["Subject"] = subject
        message["Date"] = get_current_time()
        message["Message-ID"] = make_msgid(domain=parseaddr(settings.mail_sender)[1].rpartition("@")[2])
        message.set_content(body)
        await aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )


def create_mail_sender(settings: Settings) -> MailSender | None:
    return SmtpMailSender(settings) if settings.smtp_host and settings.moderator_email else None


async def deliver_mail(sender: MailSender, _session: AsyncSession, payload: Payload) -> None:
    await sender.send(payload["subject"], payload["body"])
