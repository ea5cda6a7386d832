from datetime import timedelta

import pytest

from tests.support.games import format_time
from tests.support.responses import get_refusal, list_field_errors
from tests.support.tournaments import BANGKOK


@pytest.fixture
async def tournament_id(tournaments, user):
    return await tournaments.create(user, clubName="La Boule", description="Buvette")


async def test_edit_changes_only_the_fields_sent(tournaments, user, tournament_id):
    before = await tournaments.get_detail(tournament_id, user)

    response = await tournaments.update(tournament_id, user, name="Grand Prix", entryFee="0")

    assert response.json() == before | {"name": "Grand Prix", "entryFee": 0, "revision": 1}


@pytest.mark.parametrize("field", ["clubName", "description", "pitchName", "address"])
async def test_edit_clears_an_optional_text_sent_empty(tournaments, user, tournament_id, field):
    response = await tournaments.update(tournament_id, user, **{field: ""})

    assert response.json()[field] == ""


async def test_edit_with_the_same_values_keeps_the_revision(tournaments, user, tournament_id):
    response = await tournaments.update(tournament_id, user, entryFee="10,00", organizerPhone="0639981234")

    assert response.json()["revision"] == 0


async def test_moving_the_pitch_abroad_updates_zone_and_currency(tournaments, user, tournament_id):
    response = await tournaments.update(tournament_id, user, **BANGKOK)

    assert (response.json()["timeZone"], response.json()["currency"]) == ("Asia/Bangkok", "THB")


async def test_moving_the_pitch_within_its_country_keeps_a_chosen_currency(tournaments, user):
    tournament_id = await tournaments.create(user, currency="CHF")

    response = await tournaments.update(tournament_id, user, lat=45.77)

    assert response.json()["currency"] == "CHF"


async def test_edit_checks_the_stored_fee_against_a_new_currency(tournaments, user):
    tournament_id = await tournaments.create(user, entryFee="1000", currency="JPY")

    response = await tournaments.update(tournament_id, user, currency="EUR")

    assert list_field_errors(response) == [("entryFee", "fee_too_high")]


async def test_edit_refuses_a_start_too_soon(tournaments, user, tournament_id):
    response = await tournaments.update(tournament_id, user, startAt=format_time(minutes=5))

    assert list_field_errors(response) == [("startAt", "start_too_soon")]


async def test_edit_accepts_the_unchanged_start_in_the_last_minutes(tournaments, user, tournament_id, clock):
    clock.shift(timedelta(days=5, minutes=-5))

    response = await tournaments.update(tournament_id, user, name="Grand Prix", startAt=format_time(days=5))

    assert response.status_code == 200


async def test_edit_is_refused_to_another_user(tournaments, other_user, tournament_id):
    response = await tournaments.update(tournament_id, other_user, name="Mine")

    assert get_refusal(response) == (403, "not_announcer")


async def test_edit_is_refused_after_the_start(tournaments, user, tournament_id, clock):
    clock.shift(timedelta(days=5))

    response = await tournaments.update(tournament_id, user, name="Late")

    assert get_refusal(response) == (409, "tournament_past")


async def test_edit_is_refused_after_cancellation(tournaments, user, tournament_id):
    await tournaments.cancel(tournament_id, user)

    response = await tournaments.update(tournament_id, user, name="Again")

    assert get_refusal(response) == (409, "tournament_cancelled")


async def test_cancel_records_the_reason(tournaments, user, tournament_id):
    response = await tournaments.cancel(tournament_id, user, reason="Storm")

    assert (response.json()["status"], response.json()["cancelReason"]) == ("cancelled", "Storm")


async def test_cancel_is_refused_to_another_user(tournaments, other_user, tournament_id):
    assert get_refusal(await tournaments.cancel(tournament_id, other_user)) == (403, "not_announcer")


async def test_cancel_is_refused_after_the_start(tournaments, user, tournament_id, clock):
    clock.shift(timedelta(days=5))

    assert get_refusal(await tournaments.cancel(tournament_id, user)) == (409, "tournament_past")
