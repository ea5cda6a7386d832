import secrets
import string
from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Double, ForeignKey, Identity, Index, Text, false, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cochonnet.core.clock import get_current_time
from cochonnet.core.models import Base
from cochonnet.core.play_format import PlayFormat

GAME_ID_LENGTH = 12


def generate_game_id() -> str:
    """Return 71 random bits: a third of a UUID's length in shared links and map responses."""
    return "".join(secrets.choice(string.ascii_letters + string.digits) for _ in range(GAME_ID_LENGTH))


class Participant(Base):
    """A player, or a user on the waitlist."""

    __tablename__ = "game_participants"

    game_id: Mapped[str] = mapped_column(
        Text(collation="C"), ForeignKey("games.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    # Orders both the players and the waitlist.
    join_order: Mapped[int] = mapped_column(BigInteger, Identity())
    is_waiting: Mapped[bool] = mapped_column(server_default=false())
    guest_count: Mapped[int] = mapped_column(server_default="0")


class GameRemoval(Base):
    """A user whom the organizer removed, and who cannot join this game again."""

    __tablename__ = "game_removals"

    game_id: Mapped[str] = mapped_column(
        Text(collation="C"), ForeignKey("games.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class Game(Base):
    __tablename__ = "games"
    __table_args__ = (
        CheckConstraint("taken_seats BETWEEN 0 AND total_players", name="taken_seats"),
        # Covers the map query, and stays as small as the number of upcoming games.
        Index(
            "ix_games_map",
            "geohash",
            "start_at",
            postgresql_include=[
                *("id", "pitch_name", "lat", "lng", "time_zone"),
                *("format", "total_players", "taken_seats", "organizer_id"),
            ],
            postgresql_where=text("NOT is_cancelled AND NOT is_hidden AND NOT is_archived"),
        ),
        Index("ix_games_organizer_id_idempotency_key", "organizer_id", "idempotency_key", unique=True),
    )

    id: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True, default=generate_game_id)
    # Null once the organizer has deleted their account.
    organizer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    start_at: Mapped[datetime]
    geohash: Mapped[str] = mapped_column(Text(collation="C"))
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    pitch_name: Mapped[str]
    address: Mapped[str]
    time_zone: Mapped[str]
    format: Mapped[PlayFormat] = mapped_column(Text)
    total_players: Mapped[int]
    # Players and their guests, stored so that the map query reads no participants.
    taken_seats: Mapped[int]
    notes: Mapped[str] = mapped_column(server_default="")
    is_cancelled: Mapped[bool] = mapped_column(server_default=false())
    cancel_reason: Mapped[str | None]
    # Set by a moderator in the database console.
    is_hidden: Mapped[bool] = mapped_column(server_default=false())
    # Set by a periodic job after the start. It only shrinks ix_games_map: start_at decides what is past.
    is_archived: Mapped[bool] = mapped_column(server_default=false())
    # Counts edits and the cancellation: the SEQUENCE of the calendar event.
    revision: Mapped[int] = mapped_column(server_default="0")
    idempotency_key: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    participants: Mapped[list[Participant]] = relationship(
        order_by=Participant.join_order, cascade="all, delete-orphan", lazy="raise"
    )


# Implies the predicate of ix_games_map.
IS_LISTED = ~Game.is_cancelled & ~Game.is_hidden & ~Game.is_archived
