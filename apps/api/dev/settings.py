"""Settings with which the development entry points run without a .env file."""

from pathlib import Path

from pydantic import Field, SecretStr

from cochonnet.core.settings import CommaSeparated, Origin, Settings
from dev.ip_database import write_ip_database

DEFAULT_DATABASE_URL = "postgresql://127.0.0.1:5432/cochonnet_dev"


class DevSettings(Settings):
    database_url: str = DEFAULT_DATABASE_URL
    secret_key: SecretStr = SecretStr("development-only-0123456789abcdef")
    public_url: Origin = Field(default_factory=lambda values: f"http://localhost:{values['port']}")
    cors_origins: CommaSeparated = Field(default=["*"])
    google_client_ids: CommaSeparated = Field(default=["cochonnet-dev"])
    moderator_email: str | None = "moderator@example.org"
    ip_database_path: Path | None = Field(default_factory=write_ip_database)
