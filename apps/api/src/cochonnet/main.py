"""The production entry points, which hand the real outside services to the API and to the worker."""

from fastapi import FastAPI

from cochonnet.app import create_app
from cochonnet.core.logging import configure_logging
from cochonnet.core.settings import Settings, load_settings
from cochonnet.modules.auth.apple_client import create_apple_client
from cochonnet.modules.auth.identity_tokens import create_jwks_clients
from cochonnet.modules.auth.service import IdentityServices
from cochonnet.modules.notifications.mail import create_mail_sender
from cochonnet.modules.notifications.push import create_push_sender
from cochonnet.worker import DeliveryServices, run_worker


def create_production_app() -> FastAPI:
    settings = load_settings(Settings)
    configure_logging(settings.log_level)
    return create_app(settings, IdentityServices(create_jwks_clients(), create_apple_client(settings)))


def run_production_worker() -> None:
    settings = load_settings(Settings)
    configure_logging(settings.log_level)
    services = DeliveryServices(
        push_sender=create_push_sender(settings),
        mail_sender=create_mail_sender(settings),
        apple_client=create_apple_client(settings),
    )
    run_worker(settings, services)
