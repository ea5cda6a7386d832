from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from cochonnet.core.clock import get_current_time
from cochonnet.core.models import Base


class ReportTargetType(StrEnum):
    GAME = "game"
    TOURNAMENT = "tournament"
    USER = "user"


class ReportReason(StrEnum):
    SPAM = "spam"
    OFFENSIVE = "offensive"
    HARASSMENT = "harassment"
    MISLEADING = "misleading"
    OTHER = "other"


class Report(Base):
    """Deleted with the account of either user."""

    __tablename__ = "reports"

    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    target_type: Mapped[ReportTargetType] = mapped_column(Text, primary_key=True)
    target_id: Mapped[str] = mapped_column(primary_key=True)
    reason: Mapped[ReportReason] = mapped_column(Text, primary_key=True)
    comment: Mapped[str]
    # The reported user, or the author of the reported item.
    reported_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
