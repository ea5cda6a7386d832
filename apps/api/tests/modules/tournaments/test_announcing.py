import pytest

from tests.support.games import format_time
from tests.support.responses import list_field_errors
from tests.support.tournaments import BANGKOK, TOURNAMENT_DRAFT


async def test_announce_returns_the_detail(tournaments, user):
    response = await tournaments.post(user, clubName="La Boule", licenceRequired=True, entryFeeUnit="player")

    expected = {
        "name": "Open de Lyon",
        "startAt": "2027-03-06T09:00:00Z",
        "timeZone": "Europe/Paris",
        "clubName": "La Boule",
        "licenceRequired": True,
        "entryFee": 10,
        "entryFeeUnit": "player",
        "currency": "EUR",
        "organizerPhone": "+33639981234",
        "posterUrl": None,
        "approved": False,
        "status": "scheduled",
        "role": "organizing",
    }
    assert response.status_code == 201
    assert response.json().items() >= expected.items()


async def test_announce_requires_sign_in(client):
    response = await client.post("/tournaments", data=TOURNAMENT_DRAFT)

    assert response.status_code == 401


async def test_announce_abroad_uses_the_zone_currency_and_dialling_code_of_the_pitch(tournaments, user):
    response = await tournaments.post(user, **BANGKOK, entryFee="600", organizerPhone="081 234 5678")

    expected = {"timeZone": "Asia/Bangkok", "currency": "THB", "organizerPhone": "+66812345678"}
    assert response.json().items() >= expected.items()


@pytest.mark.parametrize(
    ("text", "currency", "expected"),
    [("7,50", "EUR", 7.5), ("7.5", "EUR", 7.5), ("0", "EUR", 0), ("500", "EUR", 500), ("1,000", "JPY", 1000)],
)
async def test_announce_reads_the_fee_as_typed(tournaments, user, text, currency, expected):
    response = await tournaments.post(user, entryFee=text, currency=currency)

    assert response.json()["entryFee"] == expected


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", " ", "too_short"),
        ("name", "x" * 81, "too_long"),
        ("name", "a\x00b", "invalid_characters"),
        ("description", "x" * 501, "too_long"),
        ("startAt", format_time(minutes=14), "start_too_soon"),
        ("startAt", format_time(days=367), "start_too_far"),
        ("startAt", "2027-06-12T14:00:00", "invalid"),
        ("entryFee", "500.01", "fee_too_high"),
        ("entryFee", "-1", "invalid"),
        ("entryFee", "NaN", "invalid"),
        ("entryFee", "1e400", "invalid"),
        ("currency", "ZZZ", "invalid"),
        ("lat", "91", "too_large"),
        ("organizerPhone", "06 39", "invalid_phone"),
    ],
)
async def test_announce_refuses_an_invalid_field(tournaments, user, field, value, expected_code):
    response = await tournaments.post(user, **{field: value})

    assert response.status_code == 422
    assert list_field_errors(response) == [(field, expected_code)]
