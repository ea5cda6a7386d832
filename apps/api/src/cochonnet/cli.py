from typing import Annotated

import typer
from alembic import command

from cochonnet.core.logging import configure_logging
from cochonnet.core.settings import DatabaseSettings, Settings, load_settings
from cochonnet.main import run_production_worker
from cochonnet.migrations import create_alembic_config
from cochonnet.modules.geocoding.cli import cli as places_cli
from cochonnet.modules.tournaments.cli import cli as tournaments_cli
from cochonnet.server import run_server

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(places_cli, name="places")
cli.add_typer(tournaments_cli, name="tournaments")


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the database schema up to date."""
    command.upgrade(create_alembic_config(load_settings(DatabaseSettings).database_url), "head")


@cli.command("serve")
def serve_api(
    process_count: Annotated[int, typer.Option("--workers", min=1, help="API processes")] = 1,
) -> None:
    """Serve the API and the web app on HOST and PORT."""
    settings = load_settings(Settings)
    configure_logging(settings.log_level)
    run_server("cochonnet.main:create_production_app", settings, process_count=process_count)


@cli.command("worker")
def start_worker() -> None:
    """Deliver push messages and mail, and run the periodic jobs."""
    run_production_worker()
