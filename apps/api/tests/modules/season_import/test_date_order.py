import pytest

from tests.support.seasons import HEADER, build_row, encode_csv

MIAMI = {"lat": 25.77, "lng": -80.19, "organizerPhone": "305 555 0142"}


def encode_dates(dates, title_rows=()):
    return encode_csv([*title_rows, HEADER, *(build_row(Date=date) for date in dates)])


@pytest.mark.parametrize(
    ("dates", "fields", "expected_order", "expected_first_date"),
    [
        (["05/06/2027"], {}, "day_first", "2027-06-05"),
        (["05/06/2027"], MIAMI, "month_first", "2027-05-06"),
        (["05/06/2027", "06/19/2027"], {}, "month_first", "2027-05-06"),
        (["05/06/2027", "19/06/2027"], MIAMI, "day_first", "2027-06-05"),
        (["05/06/2027"], {"dateOrder": "month_first"}, "month_first", "2027-05-06"),
        (["2027-06-05"], {"dateOrder": "day_first"}, None, "2027-06-05"),
    ],
)
async def test_preview_reports_the_date_order_used(
    seasons, dates, fields, expected_order, expected_first_date
):
    preview = (await seasons.preview(encode_dates(dates), **fields)).json()

    assert preview["dateOrder"] == expected_order
    assert preview["rows"][0]["startAt"].startswith(expected_first_date)


async def test_date_against_the_order_of_the_file_is_refused(seasons):
    rows = await seasons.list_rows(encode_dates(["19/06/2027", "26/06/2027", "06/13/2027"]))

    assert [row["status"] for row in rows] == ["valid", "valid", "invalid"]


@pytest.mark.parametrize(
    ("title", "expected_start"),
    [
        ("Calendrier 2027", "2027-06-12T14:30:00+02:00"),
        ("Saison 2026-2027", None),
        ("Édité le 05/01/2027", None),
    ],
)
async def test_only_a_title_with_one_year_completes_a_date(seasons, title, expected_start):
    (row,) = await seasons.list_rows(encode_dates(["12 juin"], title_rows=[[title]]))

    assert row["startAt"] == expected_start


@pytest.mark.parametrize(
    ("text", "expected_codes"),
    [("7/3/2027", ["ambiguous"]), ("3/7/2027", []), ("7 mars 2027", []), ("4/9/2027", [])],
)
async def test_date_that_fits_between_its_neighbors_only_when_swapped_is_refused(
    seasons, text, expected_codes
):
    _, row, _ = await seasons.list_rows(encode_dates(["19/06/2027", text, "10/07/2027"]))

    assert [problem["code"] for problem in row["problems"]] == expected_codes


async def test_times_follow_daylight_saving_at_the_pitch(seasons):
    rows = await seasons.list_rows(encode_dates(["27/03/2027", "28/03/2027"]))

    assert [row["startAt"] for row in rows] == ["2027-03-27T14:30:00+01:00", "2027-03-28T14:30:00+02:00"]
