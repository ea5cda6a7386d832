from collections.abc import Collection
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from cochonnet.modules.notifications import repository
from cochonnet.modules.notifications.models import Device, MessageKind, Payload
from cochonnet.modules.notifications.notices import Notice, render_notice
from cochonnet.modules.notifications.schemas import DeviceRegistration


async def register_device(
    session: AsyncSession, *, session_id: UUID, registration: DeviceRegistration
) -> None:
    await repository.replace_session_device(
        session,
        session_id=session_id,
        token=registration.token,
        platform=registration.platform,
        locale=registration.locale,
    )


async def enqueue_notice(session: AsyncSession, *, user_ids: Collection[UUID], notice: Notice) -> None:
    """Queue one push for each device of the users, in the caller's transaction."""
    if not user_ids:
        return
    devices = await repository.list_devices(session, user_ids)
    payloads = [_build_push_payload(device, notice) for device in devices]
    await repository.add_messages(session, MessageKind.PUSH, payloads)


async def enqueue_moderator_mail(session: AsyncSession, *, subject: str, body: str) -> None:
    """Queue a plain-text mail to MODERATOR_EMAIL, in the caller's transaction."""
    single_line_subject = " ".join(subject.split())
    await repository.add_messages(session, MessageKind.MAIL, [{"subject": single_line_subject, "body": body}])


def _build_push_payload(device: Device, notice: Notice) -> Payload:
    text = render_notice(notice, device.locale)
    return {
        "token": device.token,
        "session_id": str(device.session_id),
        "title": text.title,
        "body": text.body,
    }
