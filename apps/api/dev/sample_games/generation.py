"""Invented games. Each pitch hosts one a week, and a pitch and a date always give the same game."""

import csv
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from pathlib import Path
from random import Random
from uuid import UUID
from zoneinfo import ZoneInfo

from cochonnet.core.play_format import PlayFormat
from cochonnet.core.time_zones import find_time_zone
from cochonnet.modules.games import seating
from cochonnet.modules.games.models import Game
from cochonnet.modules.games.posting import build_game
from cochonnet.modules.games.schemas import GameCreate
from dev.sample_games import texts

PITCHES_PATH = Path(__file__).with_name("pitches.csv")
DAY_OFFSETS = range(-21, 8)
START_TIMES = (time(10), time(14), time(14, 30), time(16), time(17, 30), time(18), time(18, 30), time(19))
# (format, total players), repeated by frequency.
GAME_SIZES = (
    *[(PlayFormat.DOUBLES, 4)] * 6,
    *[(PlayFormat.TRIPLES, 6)] * 4,
    *[(PlayFormat.MELEE, total_players) for total_players in (8, 12, 24)],
    (PlayFormat.SINGLES, 2),
    (PlayFormat.OTHER, 5),
)
FULL_RATE = 0.18
CANCELLED_RATE = 0.06
GUEST_RATE = 0.2
LOGIN_PITCH_INTERVAL = 9


@dataclass(frozen=True)
class Pitch:
    index: int
    area: str
    name: str
    address: str
    lat: float
    lng: float


def generate_games(today: date, *, login_ids: Sequence[UUID], other_ids: Sequence[UUID]) -> Iterator[Game]:
    """Yield the games around `today`. The test logins of `login_ids` take part in some games in Lyon."""
    days = [today + timedelta(days=offset) for offset in DAY_OFFSETS]
    for pitch in _read_pitches():
        for day in days:
            if day.weekday() == pitch.index % 7:
                yield _generate_game(pitch, day, login_ids=login_ids, other_ids=other_ids)


def _read_pitches() -> list[Pitch]:
    with PITCHES_PATH.open(encoding="utf-8", newline="") as file:
        return [
            Pitch(index, row["area"], row["name"], row["address"], float(row["lat"]), float(row["lng"]))
            for index, row in enumerate(csv.DictReader(file))
        ]


def _generate_game(pitch: Pitch, day: date, *, login_ids: Sequence[UUID], other_ids: Sequence[UUID]) -> Game:
    game_id = f"sample{day:%y%m%d}{pitch.index:02}"
    random = Random(game_id)
    is_abroad = pitch.area == "abroad"
    play_format, total_players = random.choice(GAME_SIZES)
    draft = GameCreate(
        pitch_name=pitch.name,
        address=pitch.address,
        lat=pitch.lat,
        lng=pitch.lng,
        start_at=datetime.combine(
            day, random.choice(START_TIMES), ZoneInfo(find_time_zone(pitch.lat, pitch.lng))
        ),
        format=play_format,
        total_players=total_players,
        notes=random.choice(texts.ENGLISH_NOTES if is_abroad else texts.FRENCH_NOTES),
    )
    user_ids = random.sample(other_ids, len(other_ids))
    login_index, rank = pitch.index % LOGIN_PITCH_INTERVAL, pitch.index // LOGIN_PITCH_INTERVAL
    if pitch.area == "lyon" and login_index < len(login_ids):
        # A test login organizes at its first pitch, and is the first to join at the others.
        user_ids.insert(min(rank, 1), login_ids[login_index])
    game = build_game(draft, organizer_id=user_ids[0], start_at=draft.start_at)
    game.id = game_id
    _fill_seats(game, random, iter(user_ids[1:]))
    if random.random() < CANCELLED_RATE:
        game.is_cancelled = True
        game.cancel_reason = texts.ENGLISH_CANCEL_REASON if is_abroad else texts.FRENCH_CANCEL_REASON
    return game


def _fill_seats(game: Game, random: Random, user_ids: Iterator[UUID]) -> None:
    is_full = random.random() < FULL_RATE
    free_seats = 0 if is_full else random.randint(1, min(game.total_players - 1, 5))
    while seating.count_free_seats(game) > free_seats:
        user_id = next(user_ids)
        seating.add_player(game, user_id)
        if seating.count_free_seats(game) > free_seats and random.random() < GUEST_RATE:
            seating.set_guest_count(game, user_id, 1)
    for _ in range(random.randint(0, 3) if is_full else 0):
        seating.add_to_waitlist(game, next(user_ids))
    game.taken_seats = seating.count_taken_seats(game)
