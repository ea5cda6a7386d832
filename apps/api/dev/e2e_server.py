"""The development server on a new database, for the end-to-end tests and the screenshots."""

import os

from cochonnet.core.settings import load_settings
from dev.api import start_dev_server
from dev.database import drop_database, replace_database_name
from dev.settings import DevSettings

if __name__ == "__main__":
    database_url = replace_database_name(load_settings(DevSettings).database_url, "cochonnet_e2e")
    drop_database(database_url)
    os.environ["DATABASE_URL"] = database_url
    start_dev_server()
