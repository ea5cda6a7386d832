"""Invents each town's next tournament."""

from datetime import date, datetime, time, timedelta
from decimal import Decimal
from random import Random
from zoneinfo import ZoneInfo

from cochonnet.core.play_format import PlayFormat
from cochonnet.modules.tournaments.enums import EntryFeeUnit, TournamentCategory
from cochonnet.modules.tournaments.seed.records import SeedRecord
from dev.sample_tournaments import vocabulary
from dev.sample_tournaments.towns import Town

PARIS_TIME_ZONE = ZoneInfo("Europe/Paris")
# Each town hosts a tournament every ten weeks, so only a few records and posters change from day to day.
CYCLE_WEEKS = 10
FIRST_MONDAY = date(2024, 1, 1)
WEEKDAY_WEIGHTS = (0, 1, 1, 1, 2, 8, 6)
START_TIMES = (time(9), time(9, 30), time(14), time(14), time(14, 30), time(18, 30))
FORMAT_WEIGHTS = (1, 6, 4, 2)
CATEGORY_WEIGHTS = (9, 3, 2, 2, 1)
TEAM_SIZES = {PlayFormat.DOUBLES: 2, PlayFormat.TRIPLES: 3}
APPROVED_SHARE = 0.8


def find_next_date(town: Town, today: date) -> date:
    random = Random(town.id)
    weekday = random.choices(range(7), WEEKDAY_WEIGHTS)[0]
    first_date = FIRST_MONDAY + timedelta(weeks=random.randrange(CYCLE_WEEKS), days=weekday)
    return today + timedelta(days=(first_date - today).days % (CYCLE_WEEKS * 7))


def invent_record(town: Town, today: date) -> SeedRecord:
    day = find_next_date(town, today)
    record_id = f"sample-{town.id}-{day:%Y%m%d}"
    random = Random(record_id)
    play_format = random.choices(list(vocabulary.FORMAT_LABELS), FORMAT_WEIGHTS)[0]
    category = random.choices(list(vocabulary.CATEGORY_LABELS), CATEGORY_WEIGHTS)[0]
    if play_format is PlayFormat.SINGLES and category is TournamentCategory.MIXED:
        category = TournamentCategory.OPEN
    fee_per_player = 0 if category is TournamentCategory.YOUTH else random.choice((4, 5, 5, 6, 8))
    return SeedRecord(
        id=record_id,
        name=random.choice(vocabulary.SEASONAL_NAMES[day.month % 12 // 3] + vocabulary.YEAR_ROUND_NAMES),
        start_at=datetime.combine(day, random.choice(START_TIMES), PARIS_TIME_ZONE),
        format=play_format,
        category=category,
        entry_fee=Decimal(fee_per_player * TEAM_SIZES.get(play_format, 1)),
        entry_fee_unit=EntryFeeUnit.TEAM if play_format in TEAM_SIZES else EntryFeeUnit.PLAYER,
        currency="EUR",
        description=random.choice(vocabulary.DESCRIPTIONS),
        club_name=random.choice(vocabulary.CLUB_NAMES),
        licence_required=random.choice((True, False, False)),
        pitch_name=random.choice(vocabulary.PITCH_NAMES),
        address=town.name,
        lat=town.lat,
        lng=town.lng,
        organizer_phone=f"{random.choice(vocabulary.FICTIONAL_PHONE_PREFIXES)}{random.randrange(10_000):04}",
        approved=random.random() < APPROVED_SHARE,
    )
