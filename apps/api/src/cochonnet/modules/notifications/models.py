from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from cochonnet.core.clock import get_current_time
from cochonnet.core.models import Base

Payload = dict[str, str]


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Device(Base):
    """A push token. It belongs to a session, so signing out removes it."""

    __tablename__ = "devices"

    token: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True)
    platform: Mapped[Platform] = mapped_column(Text)
    locale: Mapped[str]


class MessageKind(StrEnum):
    PUSH = "push"
    MAIL = "mail"
    APPLE_REVOCATION = "apple_revocation"


class OutboxMessage(Base):
    """A call to an outside service, written in the transaction that causes it and deleted once made."""

    __tablename__ = "outbox_messages"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    kind: Mapped[MessageKind] = mapped_column(Text)
    payload: Mapped[Payload] = mapped_column(JSONB)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
