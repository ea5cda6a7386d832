import secrets
from datetime import timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.core.clock import get_current_time
from cochonnet.modules.users import repository
from cochonnet.modules.users.models import Provider, User
from cochonnet.modules.users.schemas import MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH
from cochonnet.modules.users.session_tokens import encode_session_token

SESSION_LIFETIME = timedelta(days=365)


async def register_user(
    session: AsyncSession, *, provider: Provider, subject: str, suggested_name: str | None
) -> User:
    """Return the user of an identity. suggested_name applies only when the user is created."""
    display_name = (suggested_name or "")[:MAX_DISPLAY_NAME_LENGTH].strip()
    needs_display_name = len(display_name) < MIN_DISPLAY_NAME_LENGTH
    return await repository.get_or_create_user(
        session,
        provider=provider,
        subject=subject,
        display_name=generate_display_name() if needs_display_name else display_name,
        needs_display_name=needs_display_name,
    )


def generate_display_name() -> str:
    return f"Bouliste {secrets.randbelow(10_000):04}"


def rename_user(user: User, display_name: str) -> None:
    user.display_name = display_name
    user.needs_display_name = False


async def create_session_token(session: AsyncSession, *, user_id: UUID, secret_key: SecretStr) -> str:
    expires_at = get_current_time() + SESSION_LIFETIME
    user_session = await repository.add_session(session, user_id=user_id, expires_at=expires_at)
    return encode_session_token(user_session, secret_key)


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await repository.delete_session(session, session_id)


async def purge_expired_sessions(session: AsyncSession) -> None:
    await repository.delete_expired_sessions(session, get_current_time())
