from typer.testing import CliRunner

from cochonnet.cli import cli


def run_import(path, database_url):
    return CliRunner().invoke(cli, ["places", "import", str(path)], env={"DATABASE_URL": database_url})


def test_import_command_prints_its_counts(world_places, write_place_file, database_url):
    path = write_place_file("town,Labeaume,,07120,FR,44.468,4.307,", "town,Ruoms,,07120,FR,44.451,4.347,")

    result = run_import(path, database_url)

    assert result.output == "Read 2 rows: 1 places added, 1 already known.\n"


def test_import_command_fails_on_a_bad_row(world_places, write_place_file, database_url):
    path = write_place_file("town,Labeaume,,07120,FR,44.468,4.307,", "town,Ruoms,,07120,FR,north,4.347,")

    result = run_import(path, database_url)

    assert result.exit_code == 1
    assert "line 3: lat='north'" in result.output
