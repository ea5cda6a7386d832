from dataclasses import dataclass
from uuid import UUID

import jwt
from pydantic import SecretStr

from cochonnet.core.errors import UnauthorizedError
from cochonnet.core.keys import HMAC_ALGORITHM, derive_signing_key
from cochonnet.modules.users.models import UserSession

KEY_PURPOSE = "session-token"


@dataclass(frozen=True)
class SessionClaims:
    user_id: UUID
    session_id: UUID


def encode_session_token(user_session: UserSession, secret_key: SecretStr) -> str:
    claims = {"sub": str(user_session.user_id), "jti": str(user_session.id), "exp": user_session.expires_at}
    return jwt.encode(claims, derive_signing_key(secret_key, KEY_PURPOSE), HMAC_ALGORITHM)


def decode_session_token(token: str, secret_key: SecretStr) -> SessionClaims:
    try:
        claims = jwt.decode(token, derive_signing_key(secret_key, KEY_PURPOSE), [HMAC_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return SessionClaims(user_id=UUID(claims["sub"]), session_id=UUID(claims["jti"]))
