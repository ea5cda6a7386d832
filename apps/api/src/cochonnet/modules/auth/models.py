from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cochonnet.core.models import Base


class Nonce(Base):
    __tablename__ = "nonces"

    value: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class AppleRefreshToken(Base):
    """Kept only so that account deletion can revoke it, as Apple requires."""

    __tablename__ = "apple_refresh_tokens"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    client_id: Mapped[str] = mapped_column(primary_key=True)
    encrypted_token: Mapped[str]
