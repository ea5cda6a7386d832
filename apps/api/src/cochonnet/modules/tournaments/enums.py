from enum import StrEnum


class TournamentCategory(StrEnum):
    OPEN = "open"
    WOMEN = "women"
    VETERANS = "veterans"
    YOUTH = "youth"
    MIXED = "mixed"
    OTHER = "other"


class EntryFeeUnit(StrEnum):
    TEAM = "team"
    PLAYER = "player"


class TournamentStatus(StrEnum):
    SCHEDULED = "scheduled"
    CANCELLED = "cancelled"
    PAST = "past"


class TournamentRole(StrEnum):
    ORGANIZING = "organizing"
    FOLLOWING = "following"


class PosterRendition(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"
    PREVIEW = "preview"
