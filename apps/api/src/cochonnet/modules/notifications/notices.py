"""The push notices and their texts in each supported language."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from zoneinfo import ZoneInfo

from babel.dates import format_datetime


class NoticeKind(StrEnum):
    GAME_CANCELLED = "game_cancelled"
    GAME_CHANGED = "game_changed"
    TOURNAMENT_CANCELLED = "tournament_cancelled"
    TOURNAMENT_CHANGED = "tournament_changed"
    WAITLIST_PROMOTED = "waitlist_promoted"
    SEAT_REOPENED = "seat_reopened"
    PLAYER_REMOVED = "player_removed"


@dataclass(frozen=True, kw_only=True)
class Notice:
    """item_name is a game's pitch name or a tournament's name. The values are those after the change."""

    kind: NoticeKind
    item_name: str
    start_at: datetime
    time_zone: str
    reason: str | None = None


@dataclass(frozen=True)
class NoticeText:
    title: str
    body: str


DEFAULT_LANGUAGE = "en"
DATE_PATTERNS = {"en": "EEEE d MMMM 'at' HH:mm", "fr": "EEEE d MMMM 'à' HH:mm"}
TITLES = {
    NoticeKind.GAME_CANCELLED: {"en": "Game cancelled", "fr": "Partie annulée"},
    NoticeKind.GAME_CHANGED: {
        "en": "Your game has a new time or pitch",
        "fr": "Votre partie change d’heure ou de terrain",
    },
    NoticeKind.TOURNAMENT_CANCELLED: {"en": "Tournament cancelled", "fr": "Concours annulé"},
    NoticeKind.TOURNAMENT_CHANGED: {
        "en": "Your tournament has a new time or pitch",
        "fr": "Votre concours change d’heure ou de terrain",
    },
    NoticeKind.WAITLIST_PROMOTED: {
        "en": "A seat opened up and it’s yours",
        "fr": "Une place s’est libérée, elle est à vous",
    },
    NoticeKind.SEAT_REOPENED: {
        "en": "A seat is free: join to take it",
        "fr": "Une place est libre, rejoignez la partie",
    },
    NoticeKind.PLAYER_REMOVED: {
        "en": "The organizer removed you from a game",
        "fr": "L’organisateur vous a retiré d’une partie",
    },
}


def render_notice(notice: Notice, locale: str) -> NoticeText:
    """Write the notice in the language of a BCP 47 locale, with the time in the pitch's zone."""
    language = locale.partition("-")[0].lower()
    if language not in DATE_PATTERNS:
        language = DEFAULT_LANGUAGE
    start_text = format_datetime(
        notice.start_at, DATE_PATTERNS[language], ZoneInfo(notice.time_zone), language
    )
    lines = [f"{notice.item_name}, {start_text}", notice.reason]
    return NoticeText(title=TITLES[notice.kind][language], body="\n".join(filter(None, lines)))
