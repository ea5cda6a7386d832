from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Numeric, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from cochonnet.core.clock import get_current_time
from cochonnet.core.models import Base
from cochonnet.core.play_format import PlayFormat
from cochonnet.modules.tournaments.enums import EntryFeeUnit, TournamentCategory


class Tournament(Base):
    __tablename__ = "tournaments"
    __table_args__ = (
        UniqueConstraint("announcer_id", "idempotency_key"),
        # Covers the map query, which therefore never reads the table.
        Index(
            "ix_tournaments_map",
            "geohash",
            "start_at",
            postgresql_include=[
                *("id", "name", "lat", "lng", "time_zone", "format", "category"),
                *("entry_fee", "entry_fee_unit", "currency", "is_approved", "poster_version"),
            ],
            postgresql_where=text("NOT is_cancelled AND NOT is_hidden AND NOT is_archived"),
        ),
        Index("ix_tournaments_unarchived", "start_at", postgresql_where=text("NOT is_archived")),
    )

    # Text, because the seed file chooses the ids of its tournaments.
    id: Mapped[str] = mapped_column(primary_key=True, default=lambda: str(uuid4()))
    # None for a seeded tournament, and after the announcer's account is deleted.
    announcer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    name: Mapped[str]
    club_name: Mapped[str] = mapped_column(default="")
    description: Mapped[str] = mapped_column(default="")
    licence_required: Mapped[bool] = mapped_column(default=False)
    start_at: Mapped[datetime]
    format: Mapped[PlayFormat] = mapped_column(Text)
    category: Mapped[TournamentCategory] = mapped_column(Text)
    entry_fee: Mapped[Decimal] = mapped_column(Numeric(10, 2))
    entry_fee_unit: Mapped[EntryFeeUnit] = mapped_column(Text, default=EntryFeeUnit.TEAM)
    currency: Mapped[str]
    organizer_phone: Mapped[str | None]
    # A digest of the uploaded file. It is part of the poster's URLs, which makes them immutable.
    poster_version: Mapped[str | None]

    pitch_name: Mapped[str] = mapped_column(default="")
    address: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    geohash: Mapped[str] = mapped_column(Text(collation="C"))
    time_zone: Mapped[str]

    is_cancelled: Mapped[bool] = mapped_column(default=False)
    cancel_reason: Mapped[str | None]
    # A moderator sets these two flags in the database console.
    is_approved: Mapped[bool] = mapped_column(default=False)
    is_hidden: Mapped[bool] = mapped_column(default=False)
    # Set some time after start_at, to keep history out of the map index.
    is_archived: Mapped[bool] = mapped_column(default=False)

    idempotency_key: Mapped[str | None]
    # Identifies the season file row that created the tournament, even after an edit.
    import_key: Mapped[str | None]
    revision: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)


# Implies the predicate of ix_tournaments_map.
IS_LISTED = ~Tournament.is_cancelled & ~Tournament.is_hidden & ~Tournament.is_archived


class TournamentFollower(Base):
    __tablename__ = "tournament_followers"

    tournament_id: Mapped[str] = mapped_column(
        ForeignKey("tournaments.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class TournamentPoster(Base):
    """One JPEG rendition of a tournament's current poster."""

    __tablename__ = "tournament_posters"

    tournament_id: Mapped[str] = mapped_column(
        ForeignKey("tournaments.id", ondelete="CASCADE"), primary_key=True
    )
    rendition: Mapped[str] = mapped_column(primary_key=True)
    content: Mapped[bytes]
