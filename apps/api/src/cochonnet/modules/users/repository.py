from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from cochonnet.modules.users.models import Provider, User, UserSession

# Built once, because they run on every authenticated request.
SELECT_SESSION_EXISTS = select(exists().where(UserSession.id == bindparam("session_id")))
SELECT_SESSION_USER = select(User).join(UserSession).where(UserSession.id == bindparam("session_id"))
# FOR NO KEY UPDATE, which does not block the foreign key checks of other transactions.
LOCK_SESSION_USER = SELECT_SESSION_USER.with_for_update(of=[User, UserSession], key_share=True)


async def get_user(session: AsyncSession, user_id: UUID) -> User | None:
    return await session.get(User, user_id)


async def get_or_create_user(
    session: AsyncSession, *, provider: Provider, subject: str, display_name: str, needs_display_name: bool
) -> User:
    statement = (
        insert(User)
        .values(
            provider=provider,
            subject=subject,
            display_name=display_name,
            needs_display_name=needs_display_name,
        )
        # The update changes nothing; it makes RETURNING yield the existing row, locked.
        .on_conflict_do_update(
            index_elements=["provider", "subject"], set_={"display_name": User.display_name}
        )
        .returning(User)
    )
    return (await session.scalars(statement)).one()


async def delete_user(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(User).where(User.id == user_id))


async def get_session_user(session: AsyncSession, session_id: UUID, *, lock: bool) -> User | None:
    statement = LOCK_SESSION_USER if lock else SELECT_SESSION_USER
    return await session.scalar(statement, {"session_id": session_id})


async def has_session(connection: AsyncConnection, session_id: UUID) -> bool:
    return bool(await connection.scalar(SELECT_SESSION_EXISTS, {"session_id": session_id}))


async def add_session(session: AsyncSession, *, user_id: UUID, expires_at: datetime) -> UserSession:
    user_session = UserSession(user_id=user_id, expires_at=expires_at)
    session.add(user_session)
    await session.flush()
    return user_session


async def delete_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == session_id))


async def delete_expired_sessions(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(UserSession).where(UserSession.expires_at <= now))
