import typer

cli = typer.Typer(help="Load tournaments.")
