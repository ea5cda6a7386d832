"""The development server: creates, migrates and seeds its database, and accepts test logins."""

import structlog
from fastapi import FastAPI

from cochonnet.app import create_app
from cochonnet.core.database import run_in_transaction
from cochonnet.core.logging import configure_logging
from cochonnet.core.settings import load_settings
from cochonnet.modules.auth.service import IdentityServices
from cochonnet.server import run_server
from dev.database import prepare_database
from dev.identity_provider import LocalIdentityProvider, create_identity_router
from dev.seed import seed_database
from dev.settings import DevSettings

logger = structlog.get_logger()


def create_dev_app() -> FastAPI:
    identity_provider = LocalIdentityProvider()
    app = create_app(load_settings(DevSettings), IdentityServices(identity_provider.create_jwks_clients()))
    app.include_router(create_identity_router(identity_provider))
    return app


def start_dev_server() -> None:
    settings = load_settings(DevSettings)
    configure_logging(settings.log_level)
    prepare_database(settings.database_url)
    logger.info("seeding_database")
    run_in_transaction(seed_database, settings)
    run_server("dev.api:create_dev_app", settings)


if __name__ == "__main__":
    start_dev_server()
