import pytest
from typer.testing import CliRunner

from cochonnet.cli import cli
from tests.support.settings import DEFAULT_SETTINGS

ENVIRONMENT = {name.upper(): DEFAULT_SETTINGS[name] for name in ("database_url", "secret_key", "public_url")}


@pytest.fixture(autouse=True)
def empty_working_directory(tmp_path, monkeypatch):
    """Keep a developer's .env file out of the commands under test."""
    monkeypatch.chdir(tmp_path)


@pytest.mark.parametrize("command_name", ["serve", "worker"])
@pytest.mark.parametrize("secret_key", [None, "short", "a" * 64, "please-CHANGE-me-0123456789abcdefghijk"])
def test_production_refuses_a_missing_or_placeholder_secret(command_name, secret_key):
    result = CliRunner().invoke(cli, [command_name], env={**ENVIRONMENT, "SECRET_KEY": secret_key})

    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert line.startswith("Invalid settings. SECRET_KEY:")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("PORT", "99999"),
        ("WEB_APP_DIRECTORY", "."),
        ("IP_DATABASE_PATH", "missing.mmdb"),
        ("APPLE_PRIVATE_KEY", "AuthKey_ABC123.p8"),
    ],
)
def test_production_refuses_an_unusable_setting_by_name(name, value):
    result = CliRunner().invoke(cli, ["serve"], env={**ENVIRONMENT, name: value})

    [line] = result.output.splitlines()
    assert line.startswith(f"Invalid settings. {name}:")


def test_production_refuses_a_push_gateway_without_its_secret():
    result = CliRunner().invoke(
        cli, ["worker"], env={**ENVIRONMENT, "PUSH_GATEWAY_URL": "https://push.example"}
    )

    assert "PUSH_GATEWAY_URL requires PUSH_GATEWAY_SECRET" in result.output


def test_migrate_reports_an_unreachable_database_in_one_line(unreachable_database_url):
    result = CliRunner().invoke(cli, ["migrate"], env={"DATABASE_URL": unreachable_database_url})

    [line] = result.output.splitlines()
    assert line.startswith("Cannot connect to PostgreSQL")
