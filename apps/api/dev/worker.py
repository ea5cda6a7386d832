"""The development worker. It logs push messages and mail unless a real gateway or SMTP host is set."""

from cochonnet.core.logging import configure_logging
from cochonnet.core.settings import load_settings
from cochonnet.modules.notifications.mail import create_mail_sender
from cochonnet.modules.notifications.push import create_push_sender
from cochonnet.worker import DeliveryServices, run_worker
from dev.database import prepare_database
from dev.fakes import FakeMailSender, FakePushSender
from dev.settings import DevSettings


def start_dev_worker() -> None:
    settings = load_settings(DevSettings)
    configure_logging(settings.log_level)
    prepare_database(settings.database_url)
    services = DeliveryServices(
        push_sender=create_push_sender(settings) or FakePushSender(),
        mail_sender=create_mail_sender(settings) or FakeMailSender(),
    )
    run_worker(settings, services)


if __name__ == "__main__":
    start_dev_worker()
