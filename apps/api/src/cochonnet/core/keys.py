import hmac
from functools import cache

import jwt
from pydantic import SecretStr

HMAC_ALGORITHM = "HS256"


def derive_key(secret_key: SecretStr, purpose: str) -> bytes:
    """Derive an independent 32-byte key for each purpose from SECRET_KEY."""
    return hmac.digest(secret_key.get_secret_value().encode(), purpose.encode(), "sha256")


@cache
def derive_signing_key(secret_key: SecretStr, purpose: str) -> jwt.Key:
    return jwt.Key.load(derive_key(secret_key, purpose).hex(), HMAC_ALGORITHM)
