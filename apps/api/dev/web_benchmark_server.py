"""The production server on a scratch database of sample data, for the web benchmark. SIGINT stops it."""

import os

from cochonnet.core.database import run_in_transaction
from cochonnet.core.logging import configure_logging
from cochonnet.core.settings import load_settings
from cochonnet.server import run_server
from dev.database import drop_database, prepare_database, replace_database_name
from dev.seed import seed_database
from dev.settings import DevSettings

if __name__ == "__main__":
    database_url = replace_database_name(load_settings(DevSettings).database_url, "cochonnet_web_benchmark")
    os.environ["DATABASE_URL"] = database_url
    settings = load_settings(DevSettings)
    configure_logging(settings.log_level)
    os.environ["SECRET_KEY"] = settings.secret_key.get_secret_value()
    drop_database(database_url)
    try:
        prepare_database(database_url)
        run_in_transaction(seed_database, settings)
        run_server("cochonnet.main:create_production_app", settings)
    finally:
        drop_database(database_url)
