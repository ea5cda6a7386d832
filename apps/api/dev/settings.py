"""Settings with which the development entry points run without a .env file."""

from pydantic import SecretStr

from cochonnet.core.settings import CommaSeparated, Origin, Settings

DEFAULT_DATABASE_URL = "postgresql://127.0.0.1:5432/cochonnet_dev"


class DevSettings(Settings):
    database_url: str = DEFAULT_DATABASE_URL
    secret_key: SecretStr = SecretStr("development-only-0123456789abcdef")
    public_url: Origin = "http://localhost:8000"
    cors_origins: CommaSeparated = ["*"]  # noqa: RUF012 (Pydantic copies mutable defaults)
    google_client_ids: CommaSeparated = ["cochonnet-dev"]  # noqa: RUF012 (as above)
    moderator_email: str | None = "moderator@example.org"
