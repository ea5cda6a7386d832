from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.auth.models import AppleRefreshToken, Nonce


def add_nonce(session: AsyncSession, *, value: str, expires_at: datetime) -> None:
    session.add(Nonce(value=value, expires_at=expires_at))


async def consume_nonce(session: AsyncSession, value: str, now: datetime) -> bool:
    """Delete the nonce, and return whether it was valid."""
    statement = delete(Nonce).where(Nonce.value == value, Nonce.expires_at > now).returning(Nonce.value)
    return await session.scalar(statement) is not None


async def delete_expired_nonces(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(Nonce).where(Nonce.expires_at <= now))


async def save_apple_refresh_token(
    session: AsyncSession, *, user_id: UUID, client_id: str, encrypted_token: str
) -> None:
    await session.merge(
        AppleRefreshToken(user_id=user_id, client_id=client_id, encrypted_token=encrypted_token)
    )


async def list_apple_refresh_tokens(session: AsyncSession, user_id: UUID) -> Sequence[AppleRefreshToken]:
    return (
        await session.scalars(select(AppleRefreshToken).where(AppleRefreshToken.user_id == user_id))
    ).all()
