from datetime import datetime
from uuid import UUID

from pydantic import Field

from cochonnet.core.item_fields import Address, CancelReason, PitchLatitude, PitchLongitude
from cochonnet.core.play_format import PlayFormat
from cochonnet.core.schemas import Schema, Timestamp
from cochonnet.modules.map_query.schemas import MapQuery, MapResult
from cochonnet.modules.tournaments import fields
from cochonnet.modules.tournaments.enums import (
    EntryFeeUnit,
    TournamentCategory,
    TournamentRole,
    TournamentStatus,
)


class ClubFields(Schema):
    pitch_name: fields.PitchName = ""
    address: Address = ""
    lat: PitchLatitude
    lng: PitchLongitude
    club_name: fields.ClubName = ""
    licence_required: bool = False


class HostFields(ClubFields):
    """What the tournaments of one season have in common."""

    organizer_phone: fields.PhoneText


class EventFields(Schema):
    """What differs between the tournaments of one season."""

    name: fields.Name
    start_at: Timestamp
    format: PlayFormat
    category: TournamentCategory
    entry_fee: fields.EntryFee
    entry_fee_unit: EntryFeeUnit = EntryFeeUnit.TEAM
    description: fields.Description = ""


class TournamentCreate(HostFields, EventFields):
    currency: fields.Currency | None = Field(None, description="Defaults to the pitch's currency")


class TournamentUpdate(Schema):
    """An omitted field keeps its value."""

    name: fields.Name | None = None
    start_at: Timestamp | None = None
    format: PlayFormat | None = None
    category: TournamentCategory | None = None
    entry_fee: fields.EntryFee | None = None
    entry_fee_unit: EntryFeeUnit | None = None
    currency: fields.Currency | None = Field(None, description="Follows the pitch to another currency area")
    description: fields.Description | None = None
    pitch_name: fields.PitchName | None = None
    address: Address | None = None
    lat: PitchLatitude | None = None
    lng: PitchLongitude | None = None
    organizer_phone: fields.PhoneText | None = None
    club_name: fields.ClubName | None = None
    licence_required: bool | None = None
    remove_poster: bool | None = None


class TournamentCancellation(Schema):
    reason: CancelReason | None = None


class TournamentPin(Schema):
    id: str
    name: str
    lat: float
    lng: float
    start_at: datetime
    time_zone: str
    format: PlayFormat
    category: TournamentCategory
    entry_fee: float
    entry_fee_unit: EntryFeeUnit
    currency: str
    approved: bool
    thumbnail_url: str | None = Field(description="Like every poster URL, a path on the API's origin")


class TournamentDetail(TournamentPin):
    announcer_id: UUID | None
    club_name: str
    description: str
    licence_required: bool
    pitch_name: str
    address: str
    geohash: str
    organizer_phone: str | None = Field(description="E.164")
    poster_url: str | None
    preview_image_url: str | None = Field(description="1200 × 630, for link previews")
    status: TournamentStatus
    cancel_reason: str | None
    follower_count: int
    role: TournamentRole | None = Field(description="What the caller is to the tournament")
    revision: int
    created_at: datetime
    updated_at: datetime


class TournamentMapQuery(MapQuery):
    categories: list[TournamentCategory] = Field(default=[], description="Empty means every category")
    approved_only: bool = False
    has_poster: bool = False


class TournamentMapResult(MapResult):
    tournaments: list[TournamentPin]
