from datetime import UTC, datetime

from cochonnet.core.settings import Settings

# A Monday, 10:00 in Paris.
FROZEN_TIME = datetime(2027, 3, 1, 9, 0, tzinfo=UTC)

DEFAULT_SETTINGS = {
    "database_url": "postgresql://127.0.0.1/unused",
    "database_timeout_seconds": 60,
    "database_statement_timeout_seconds": 60,
    "secret_key": "tests-only-0123456789abcdefghijklmn",
    "public_url": "https://cochonnet.example",
    "google_client_ids": ["google-web-client", "google-ios-client"],
    "apple_services_id": "app.cochonnet.web",
    "moderator_email": "moderator@cochonnet.example",
    # The frozen clock never leaves its rate limit window.
    "write_rate_limit_per_minute": 100_000,
    "log_level": "WARNING",
}


def build_settings(**overrides):
    return Settings(_env_file=None, **{**DEFAULT_SETTINGS, **overrides})
