import pytest

from tests.support.seasons import HEADER, build_row, encode_csv

COLUMN_BY_TITLE = dict(zip(HEADER, ["date", "time", "name", "format", "category", "entryFee"], strict=True))


@pytest.mark.parametrize(
    ("title", "text", "expected_code"),
    [
        *[
            ("Date", text, "invalid")
            for text in ("31/06/2027", "juin 2027", "2027", "à définir", "12 jui 2027")
        ],
        *[("Date", text, "invalid") for text in ("12-13 juin 2027", "12 et 13 juin 2027", "13/13/2027")],
        *[("Date", text, "invalid") for text in ("2027-13-06", "2027-06-19T14:30:00Z", "9" * 30)],
        ("Date", "", "missing"),
        ("Date", "12 juin", "year_missing"),
        ("Date", "12/06", "year_missing"),
        ("Date", "dimanche 12 juin 2027", "weekday_mismatch"),
        ("Date", "19/06/2026", "start_too_soon"),
        ("Date", "19/06/2028", "start_too_far"),
        ("Date", "19/06/9999", "start_too_far"),
        *[("Heure", text, "invalid") for text in ("25h", "14h75", "14.5", "matin", "9h ou 14h", "14 pm")],
        ("Heure", "", "missing"),
        ("Heure", "2:30", "ambiguous"),
        ("Concours", "", "missing"),
        ("Formule", "Belote", "invalid"),
        ("Formule", "Doublette ou triplette", "ambiguous"),
        ("Catégorie", "Licenciés", "invalid"),
        ("Catégorie", "Moins de 60 ans", "invalid"),
        ("Catégorie", "Vétérans féminin", "ambiguous"),
        ("Catégorie", "Seniors et vétérans", "ambiguous"),
        ("Catégorie", "Ouvert à tous (jeunes bienvenus)", "ambiguous"),
        *[
            ("Mise", text, "invalid")
            for text in ("-5", "5 à 10", "10 + 25 %", "10/15", "€", "10k", "5 € par partie")
        ],
        *[("Mise", text, "invalid") for text in ("4/5", "5€ 10€", "5€/joueur 10/équipe")],
        ("Mise", "", "missing"),
        ("Mise", "600", "fee_too_high"),
        ("Mise", "7,500", "fee_too_high"),
        ("Mise", "$10", "currency_mismatch"),
        ("Mise", "10 CHF", "currency_mismatch"),
    ],
)
async def test_bad_cell_is_reported_with_its_text(seasons, title, text, expected_code):
    row = await seasons.read_row(**{title: text})

    assert row["status"] == "invalid"
    assert row["problems"] == [{"column": COLUMN_BY_TITLE[title], "code": expected_code, "value": text}]


@pytest.mark.parametrize(("title", "length"), [("Concours", 81), ("Description", 501)])
async def test_long_text_is_reported(seasons, title, length):
    row = await seasons.read_row(**{title: "x" * length})

    assert [problem["code"] for problem in row["problems"]] == ["too_long"]


async def test_name_of_invisible_characters_is_missing(seasons):
    row = await seasons.read_row(Concours="\u200b")

    assert [problem["code"] for problem in row["problems"]] == ["missing"]


async def test_every_problem_of_a_row_is_reported(seasons):
    row = await seasons.read_row(Date="?", Formule="?", Mise="?")

    assert [problem["column"] for problem in row["problems"]] == ["date", "format", "entryFee"]


async def test_unquoted_decimal_comma_in_a_comma_separated_file_is_reported(seasons):
    (row,) = await seasons.list_rows(encode_csv([HEADER, build_row(Mise="7,50")], delimiter=","))

    assert [problem["code"] for problem in row["problems"]] == ["extra_cells"]
