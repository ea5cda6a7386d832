from alembic.config import Config


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "cochonnet:migrations")
    return config
