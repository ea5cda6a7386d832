import typer
from alembic import command

from cochonnet.core.settings import DatabaseSettings
from cochonnet.migrations import create_alembic_config
from cochonnet.modules.geocoding.cli import cli as places_cli
from cochonnet.modules.tournaments.cli import cli as tournaments_cli

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(places_cli, name="places")
cli.add_typer(tournaments_cli, name="tournaments")


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the database schema up to date."""
    command.upgrade(create_alembic_config(DatabaseSettings().database_url), "head")
