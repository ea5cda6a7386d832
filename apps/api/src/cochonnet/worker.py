"""The Celery worker, which delivers the outbox and runs the periodic jobs."""

from dataclasses import dataclass
from functools import partial
from threading import Thread

import structlog
from celery import Celery, signals
from celery.beat import ScheduleEntry, Scheduler, Service

from cochonnet.core.database import replace_url_driver, run_with_database
from cochonnet.core.settings import Settings
from cochonnet.jobs import Job, list_jobs
from cochonnet.modules.auth.apple_client import AppleClient
from cochonnet.modules.auth.apple_tokens import deliver_apple_revocation
from cochonnet.modules.notifications.mail import MailSender, deliver_mail
from cochonnet.modules.notifications.models import MessageKind
from cochonnet.modules.notifications.outbox import MessageHandler, MessageHandlers
from cochonnet.modules.notifications.push import PushSender, deliver_push

THREAD_COUNT = 3

logger = structlog.get_logger()


@dataclass(frozen=True, kw_only=True)
class DeliveryServices:
    """The outside services that the worker calls. None turns that kind of message off."""

    push_sender: PushSender | None = None
    mail_sender: MailSender | None = None
    apple_client: AppleClient | None = None


class ReconnectingScheduler(Scheduler):
    """An in-memory scheduler that connects for each task.

    The producer that Celery's scheduler caches stays unusable after an outage of the SQL broker.
    """

    def apply_entry(self, entry: ScheduleEntry, producer: object = None) -> None:
        with self.app.connection_for_write() as connection:
            super().apply_entry(entry, self.app.amqp.Producer(connection, auto_declare=False))


def create_message_handlers(settings: Settings, services: DeliveryServices) -> MessageHandlers:
    handlers: dict[MessageKind, MessageHandler] = {}
    if services.push_sender:
        handlers[MessageKind.PUSH] = partial(deliver_push, services.push_sender)
    if services.mail_sender:
        handlers[MessageKind.MAIL] = partial(deliver_mail, services.mail_sender)
    if services.apple_client:
        handlers[MessageKind.APPLE_REVOCATION] = partial(
            deliver_apple_revocation, services.apple_client, settings
        )
    return handlers


def run_worker(settings: Settings, services: DeliveryServices) -> None:
    """Run the worker and its scheduler until SIGINT or SIGTERM. Any number of workers can run at once."""
    handlers = create_message_handlers(settings, services)
    for kind in MessageKind:
        if kind not in handlers:
            logger.warning("delivery_off", kind=kind, reason="not configured; these messages are discarded")

    celery = _create_celery(settings)
    for job in list_jobs(settings, handlers):
        _schedule_job(celery, job, settings)

    scheduler = Service(celery, scheduler_cls=ReconnectingScheduler)
    scheduler_thread = Thread(target=scheduler.start, daemon=True)
    signals.worker_ready.connect(lambda **_: scheduler_thread.start(), weak=False)
    # A receiver of this signal stops Celery from replacing the logging configuration.
    signals.setup_logging.connect(lambda **_: None, weak=False)
    logger.info("worker_started")
    celery.worker_main(["--quiet", "worker", "--without-gossip", "--without-mingle", "--without-heartbeat"])


def _create_celery(settings: Settings) -> Celery:
    database_broker_url = replace_url_driver(settings.database_url, "sqla+postgresql+psycopg")
    celery = Celery("cochonnet", broker=settings.broker_url or database_broker_url)
    celery.conf.update(
        worker_pool="threads",
        worker_concurrency=THREAD_COUNT,
        worker_enable_remote_control=False,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        task_ignore_result=True,
        broker_connection_max_retries=None,
    )
    return celery


def _schedule_job(celery: Celery, job: Job, settings: Settings) -> None:
    @celery.task(name=job.name, shared=False)
    def run_job() -> None:
        run_with_database(job.run, settings)

    celery.add_periodic_task(job.interval.total_seconds(), run_job.s(), name=job.name)
