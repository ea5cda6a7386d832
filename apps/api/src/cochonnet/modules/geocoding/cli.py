import typer

cli = typer.Typer(help="Load the places that search and geocoding use.")
