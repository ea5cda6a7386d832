from datetime import date, timedelta

import pytest

from cochonnet.modules.tournaments.seed.service import seed_tournaments
from dev.sample_tournaments.posters.designs import DESIGNS
from dev.sample_tournaments.records import invent_record
from dev.sample_tournaments.seed_file import write_seed_file
from dev.sample_tournaments.towns import list_host_towns
from dev.sample_tournaments.vocabulary import FICTIONAL_PHONE_PREFIXES

TODAY = date(2027, 3, 1)


def invent_records(today):
    return [invent_record(town, today) for town in list_host_towns()]


@pytest.fixture(scope="module")
def records():
    return invent_records(TODAY)


def test_sample_has_about_150_towns(records):
    assert len({record.address for record in records}) == pytest.approx(150, abs=15)


def test_sample_falls_in_the_next_ten_weeks(records):
    assert {(record.start_at.date() - TODAY).days for record in records} <= set(range(70))


def test_sample_phone_numbers_are_fictional(records):
    assert {record.organizer_phone[:-4] for record in records} <= set(FICTIONAL_PHONE_PREFIXES)


def test_upcoming_records_are_the_same_a_week_later(records):
    next_week = TODAY + timedelta(weeks=1)
    upcoming = {record.model_dump_json() for record in records if record.start_at.date() >= next_week}

    assert upcoming < {record.model_dump_json() for record in invent_records(next_week)}


async def test_seed_file_loads_with_a_poster_of_each_design(records, tmp_path, db_session, tournaments):
    await seed_tournaments(db_session, write_seed_file(tmp_path, records[: len(DESIGNS)]))

    assert len(await tournaments.list_pins(bounds="u0", hasPoster=True)) == len(DESIGNS)
