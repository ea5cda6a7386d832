from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from cochonnet.core.models import Base


class ChangeKind(StrEnum):
    CANCELLED = "cancelled"
    TIME_CHANGED = "time_changed"
    PITCH_CHANGED = "pitch_changed"
    PROMOTED = "promoted"
    SEAT_AVAILABLE = "seat_available"
    REMOVED = "removed"


class ChangeMark(Base):
    """A change to a game or a tournament that a user has not seen yet."""

    __tablename__ = "change_marks"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    item_kind: Mapped[str] = mapped_column(primary_key=True)
    item_id: Mapped[str] = mapped_column(primary_key=True)
    change: Mapped[ChangeKind] = mapped_column(Text, primary_key=True)
