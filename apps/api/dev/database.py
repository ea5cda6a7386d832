"""Creation of the databases that the development server and the tests use."""

import psycopg
from alembic import command
from psycopg import sql
from sqlalchemy import make_url

from cochonnet.migrations import create_alembic_config


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, then migrate it."""
    database_name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        # The development API and worker start together; the lock ends with the connection.
        connection.execute("SELECT pg_advisory_lock(hashtext(%s))", [database_name])
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [database_name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))
        command.upgrade(create_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    identifier = sql.Identifier(_get_database_name(database_url))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))


def _get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise SystemExit("DATABASE_URL has no database name")
    return database_name


def _connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(
            replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(f"Cannot connect to PostgreSQL. Start it, or set DATABASE_URL ({reason})") from None
