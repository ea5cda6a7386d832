from collections.abc import Collection, Iterable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, delete, exists, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.notifications.models import Device, MessageKind, OutboxMessage, Payload, Platform
from cochonnet.modules.users.models import UserSession


async def replace_session_device(
    session: AsyncSession, *, session_id: UUID, token: str, platform: Platform, locale: str
) -> None:
    """Make token the only device of the session, taking it from any other session."""
    await session.execute(delete(Device).where(Device.session_id == session_id, Device.token != token))
    values = {"session_id": session_id, "platform": platform, "locale": locale}
    await session.execute(
        insert(Device)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=["token"], set_=values)
    )


async def list_devices(session: AsyncSession, user_ids: Collection[UUID]) -> Sequence[Device]:
    # One array parameter, since a tournament can have more followers than a statement has parameters.
    is_recipient = UserSession.user_id == any_(literal(list(user_ids), ARRAY(Uuid)))
    return (await session.scalars(select(Device).join(UserSession).where(is_recipient))).all()


async def has_device(session: AsyncSession, *, token: str, session_id: UUID) -> bool:
    return bool(
        await session.scalar(select(exists().where(Device.token == token, Device.session_id == session_id)))
    )


async def delete_device(session: AsyncSession, token: str) -> None:
    await session.execute(delete(Device).where(Device.token == token))


async def add_messages(session: AsyncSession, kind: MessageKind, payloads: Iterable[Payload]) -> None:
    rows = [{"kind": kind, "payload": payload} for payload in payloads]
    if rows:
        await session.execute(insert(OutboxMessage), rows)


async def lock_next_due_message(session: AsyncSession, now: datetime) -> OutboxMessage | None:
    return await session.scalar(
        select(OutboxMessage)
        .where(OutboxMessage.next_attempt_at <= now)
        .order_by(OutboxMessage.next_attempt_at, OutboxMessage.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


async def delete_message(session: AsyncSession, message: OutboxMessage) -> None:
    await session.delete(message)
