import importlib

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlalchemy.exc import OperationalError

from cochonnet.core.database import replace_url_driver
from cochonnet.core.models import Base
from cochonnet.core.settings import DatabaseSettings

# Importing the application registers every model on Base.metadata.
importlib.import_module("cochonnet.app")


def is_application_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's broker creates when it shares this database."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(replace_url_driver(database_url, "postgresql+psycopg"), poolclass=NullPool)
try:
    connection = engine.connect()
except OperationalError as error:
    reason = str(error.orig).splitlines()[0]
    raise SystemExit(f"Cannot connect to PostgreSQL at DATABASE_URL: {reason}") from None

with connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_application_object
    )
    with context.begin_transaction():
        context.run_migrations()
