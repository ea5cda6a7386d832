import hmac

from pydantic import SecretStr


def derive_key(secret_key: SecretStr, purpose: str) -> bytes:
    """Derive an independent 32-byte key for each purpose from SECRET_KEY."""
    return hmac.digest(secret_key.get_secret_value().encode(), purpose.encode(), "sha256")
