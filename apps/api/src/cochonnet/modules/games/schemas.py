from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from cochonnet.core.item_fields import (
    MAX_PITCH_NAME_LENGTH,
    Address,
    CancelReason,
    PitchLatitude,
    PitchLongitude,
)
from cochonnet.core.play_format import PlayFormat
from cochonnet.core.schemas import MULTI_LINE, SINGLE_LINE, Schema, Timestamp
from cochonnet.modules.map_query.schemas import MapQuery, MapResult

MAX_TOTAL_PLAYERS = 24
MAX_WEEK_COUNT = 12

PitchName = Annotated[str, Field(min_length=1, max_length=MAX_PITCH_NAME_LENGTH), SINGLE_LINE]
TotalPlayers = Annotated[int, Field(ge=2, le=MAX_TOTAL_PLAYERS)]
GuestCount = Annotated[int, Field(ge=0, le=MAX_TOTAL_PLAYERS - 1)]
Notes = Annotated[str, Field(max_length=300), MULTI_LINE]


class GameStatus(StrEnum):
    OPEN = "open"
    FULL = "full"
    CANCELLED = "cancelled"
    PAST = "past"


class GameRole(StrEnum):
    ORGANIZING = "organizing"
    JOINED = "joined"
    WAITING = "waiting"


class GameCreate(Schema):
    pitch_name: PitchName
    address: Address = ""
    lat: PitchLatitude
    lng: PitchLongitude
    start_at: Timestamp
    format: PlayFormat
    total_players: TotalPlayers
    notes: Notes = ""
    guest_count: GuestCount = Field(default=0, description="The organizer's guests, in every game posted")
    week_count: int = Field(
        default=1, ge=1, le=MAX_WEEK_COUNT, description="The number of weekly games to post"
    )


class GameUpdate(Schema):
    """An absent or null field keeps its value."""

    pitch_name: PitchName | None = None
    address: Address | None = None
    lat: PitchLatitude | None = None
    lng: PitchLongitude | None = None
    start_at: Timestamp | None = None
    format: PlayFormat | None = None
    total_players: TotalPlayers | None = None
    notes: Notes | None = None


class GameCancellation(Schema):
    reason: CancelReason | None = None


class GuestUpdate(Schema):
    guest_count: GuestCount


class GameMapQuery(MapQuery):
    free_seats_only: bool = False


class GamePin(Schema):
    id: str
    pitch_name: str
    lat: float
    lng: float
    start_at: datetime
    time_zone: str
    format: PlayFormat
    total_players: int
    free_seats: int


class GameMapResult(MapResult):
    games: list[GamePin]


class Player(Schema):
    id: UUID
    display_name: str
    guest_count: int


class GameDetail(GamePin):
    address: str
    geohash: str
    notes: str
    status: GameStatus
    cancel_reason: str | None
    organizer_id: UUID | None = Field(description="Null when the organizer deleted their account")
    player_ids: list[UUID]
    players: list[Player] = Field(description="In the order of joining, the organizer first")
    taken_seats: int = Field(description="Players and their guests")
    waitlist_count: int
    role: GameRole | None = Field(description="What the viewer is to the game")
    waitlist_position: int | None = Field(description="The viewer's position, from 1")
    revision: int = Field(description="Raised by each edit and by the cancellation")
    created_at: datetime
    updated_at: datetime
