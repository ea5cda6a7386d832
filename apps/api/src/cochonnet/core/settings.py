"""Configuration, read from environment variables and from a .env file in the working directory."""

from pathlib import Path
from typing import Annotated, Literal, Self, TypeVar

from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    FilePath,
    PositiveInt,
    SecretStr,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_MARKERS = ("change", "example", "placeholder", "secret")
DEPENDENT_SETTINGS = {
    "push_gateway_url": ["push_gateway_secret"],
    "smtp_host": ["moderator_email"],
    "smtp_username": ["smtp_password"],
    "apple_private_key": ["apple_team_id", "apple_key_id"],
}


def split_comma_separated(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


def reject_weak_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if (
        len(value) < MIN_SECRET_LENGTH
        or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
        or any(marker in value.lower() for marker in PLACEHOLDER_MARKERS)
    ):
        raise ValueError(f"expected at least {MIN_SECRET_LENGTH} random characters (openssl rand -hex 32)")
    return secret


def require_pem_key(key: SecretStr) -> SecretStr:
    try:
        load_pem_private_key(key.get_secret_value().encode(), password=None)
    except ValueError:
        raise ValueError("expected the text of the .p8 file, with its line breaks") from None
    return key


def require_index_html(directory: Path) -> Path:
    if not (directory / "index.html").is_file():
        raise ValueError(f"{directory} holds no index.html; expected the output of npm run export:web")
    return directory


CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(split_comma_separated)]
Origin = Annotated[str, Field(pattern=r"^https?://[^/]+/?$"), AfterValidator(lambda url: url.rstrip("/"))]


class DatabaseSettings(BaseSettings):
    """The subset of settings that migrations and data loading commands need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?(\+\w+)?://")
    database_pool_size: PositiveInt = 10
    database_timeout_seconds: float = Field(default=5, gt=0)


class Settings(DatabaseSettings):
    secret_key: Annotated[SecretStr, AfterValidator(reject_weak_secret)]
    database_statement_timeout_seconds: float = Field(default=10, gt=0)
    host: str = "127.0.0.1"
    port: int = Field(default=8000, ge=0, le=65535)
    public_url: Origin
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    cors_origins: CommaSeparated = []
    trusted_proxies: CommaSeparated = []
    write_rate_limit_per_minute: PositiveInt = 120
    sign_in_rate_limit_per_minute: PositiveInt = 300

    web_app_directory: Annotated[Path, AfterValidator(require_index_html)] | None = None
    web_extra_origins: CommaSeparated = []
    ip_database_path: FilePath | None = None

    ios_bundle_id: str = "app.cochonnet"
    android_package_name: str = "app.cochonnet"
    android_certificate_fingerprints: CommaSeparated = []

    google_client_ids: CommaSeparated = []
    apple_team_id: str | None = None
    apple_services_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: Annotated[SecretStr, AfterValidator(require_pem_key)] | None = None

    broker_url: str | None = None
    push_gateway_url: str | None = None
    push_gateway_secret: SecretStr | None = None

    moderator_email: str | None = None
    mail_sender: str = "cochonnet@localhost"
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    @model_validator(mode="after")
    def check_dependent_settings(self) -> Self:
        for name, required_names in DEPENDENT_SETTINGS.items():
            missing_names = [required.upper() for required in required_names if not getattr(self, required)]
            if getattr(self, name) and missing_names:
                raise ValueError(f"{name.upper()} requires {' and '.join(missing_names)}")
        return self


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the settings, or exit with one line that names each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            ": ".join([*(str(name).upper() for name in item["loc"]), item["msg"]]) for item in error.errors()
        ]
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None
