import sys
from uuid import uuid4

import pytest
from alembic import command
from sqlalchemy import NullPool, create_engine, inspect

from cochonnet.core.database import replace_url_driver
from cochonnet.migrations import create_alembic_config
from dev.database import drop_database, prepare_database, replace_database_name


@pytest.fixture
def scratch_database_url(database_url):
    url = replace_database_name(database_url, f"cochonnet_test_{uuid4().hex}")
    prepare_database(url)
    yield url
    drop_database(url)


def test_migrations_match_the_models(database_url, capsys):
    config = create_alembic_config(database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


def test_downgrade_removes_every_table(scratch_database_url):
    engine = create_engine(replace_url_driver(scratch_database_url, "postgresql+psycopg"), poolclass=NullPool)

    command.downgrade(create_alembic_config(scratch_database_url), "base")

    assert inspect(engine).get_table_names() == ["alembic_version"]
