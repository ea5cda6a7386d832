import pytest

from cochonnet.modules.notifications.mail import SmtpMailSender
from tests.support.servers import LOOPBACK_HOST
from tests.support.settings import build_settings


@pytest.fixture
def deliver_mail(smtp_inbox, deliver_outbox):
    async def deliver(smtp_security="none"):
        settings = build_settings(
            smtp_host=LOOPBACK_HOST,
            smtp_port=smtp_inbox.port,
            smtp_security=smtp_security,
            mail_sender="Cochonnet <noreply@cochonnet.example>",
        )
        await deliver_outbox(mail_sender=SmtpMailSender(settings))

    return deliver


async def test_moderator_receives_the_mail_over_smtp(queue_mail, deliver_mail, smtp_inbox):
    await queue_mail(subject="Concours d’été", body="Mêlée à L’Haÿ-les-Roses")

    await deliver_mail()

    message = smtp_inbox.messages.get_nowait()
    assert message["From"] == "Cochonnet <noreply@cochonnet.example>"
    assert message["To"] == "moderator@cochonnet.example"
    assert message["Subject"] == "Concours d’été"
    assert message.get_content().strip() == "Mêlée à L’Haÿ-les-Roses"


async def test_line_break_in_the_subject_adds_no_header(queue_mail, deliver_mail, smtp_inbox):
    await queue_mail(subject="Open\r\nBcc: other@example.org")

    await deliver_mail()

    assert smtp_inbox.messages.get_nowait()["Subject"] == "Open Bcc: other@example.org"


async def test_mail_stays_queued_when_the_server_offers_no_starttls(
    queue_mail, deliver_mail, list_queued_mails
):
    await queue_mail()

    await deliver_mail(smtp_security="starttls")

    assert len(await list_queued_mails()) == 1
