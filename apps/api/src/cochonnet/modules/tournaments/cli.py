from pathlib import Path
from typing import Annotated

import typer

from cochonnet.core.database import run_in_transaction
from cochonnet.modules.tournaments.seed.records import SeedError
from cochonnet.modules.tournaments.seed.service import seed_tournaments

cli = typer.Typer(help="Load tournaments.")


@cli.command("seed")
def load_seed_file(path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Create or update the tournaments of a JSON file by id, with posters from the files beside it."""
    try:
        report = run_in_transaction(lambda session: seed_tournaments(session, path))
    except SeedError as error:
        typer.echo(f"{error}\nNothing was changed.", err=True)
        raise typer.Exit(1) from error
    for warning in report.warnings:
        typer.echo(f"Warning: {warning}", err=True)
    typer.echo(
        f"{report.created_count} created, {report.updated_count} updated, {report.unchanged_count} unchanged."
    )
