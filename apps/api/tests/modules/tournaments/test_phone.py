import pytest

from cochonnet.modules.tournaments.phone import normalize_phone


@pytest.mark.parametrize(
    ("text", "country_code", "expected"),
    [
        ("06 39 98 12 34", "FR", "+33639981234"),
        ("06.39.98.12.34", "FR", "+33639981234"),
        ("+33 (0)6 39 98 12 34", "FR", "+33639981234"),
        ("0033 6 39 98 12 34", "FR", "+33639981234"),
        ("+33639981234", "TH", "+33639981234"),
        ("+33639981234", None, "+33639981234"),
        ("(514) 555-0142", "CA", "+15145550142"),
        ("02 1234 5678", "IT", "+390212345678"),
    ],
)
def test_normalize_phone_returns_e164(text, country_code, expected):
    assert normalize_phone(text, country_code) == expected


@pytest.mark.parametrize(
    ("text", "country_code"),
    [
        ("06 39 98 12 3", "FR"),
        ("06 39 98 12 345", "FR"),
        ("555-0142", "CA"),
        ("06 39 98 12 34", None),
        ("ask at the bar", "FR"),
        ("", "FR"),
    ],
)
def test_normalize_phone_refuses_an_incomplete_number(text, country_code):
    assert normalize_phone(text, country_code) is None
