import pytest

from tests.support.seasons import HEADER, build_row, encode_csv


@pytest.mark.parametrize(
    "text",
    [
        *("05/06/2027", "5/6/27", "05.06.2027", "05-06-2027", "05 06 2027", "2027-06-05", "2027/06/05"),
        *("5 juin 2027", "sam. 5 juin 2027", "Samedi 05/06/2027", "le 5 JUIN 27", "5\u00a0juin\u00a02027"),
        *(
            "5 Jun 2027",
            "05-Jun-27",
            "June 5, 2027",
            "Saturday, June 5th 2027",
            "2027-06-05 00:00:00",
            "46543",
        ),
    ],
)
async def test_date_spelling_gives_5_june(seasons, text):
    assert (await seasons.read_row(Date=text))["startAt"] == "2027-06-05T14:30:00+02:00"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1er août 2027", "2027-08-01"),
        ("mar. 6 juil. 2027", "2027-07-06"),
        ("mar 06/07/27", "2027-07-06"),
        ("Mar 27, 2027", "2027-03-27"),
        ("4 sept. 2027", "2027-09-04"),
        ("29 févr. 2028", "2028-02-29"),
    ],
)
async def test_abbreviated_date_is_read(seasons, text, expected):
    assert (await seasons.read_row(Date=text))["startAt"].startswith(expected)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        *[(text, "14:30") for text in ("14h30", "14 H 30", "14:30", "14:30:00", "14.30", "2:30 PM")],
        *[(text, "14:00") for text in ("14h", "14", "14 heures", "2pm")],
        ("9h", "09:00"),
        *[(text, "12:00") for text in ("12 pm", "Midi")],
    ],
)
async def test_time_spelling_is_read(seasons, text, expected):
    assert (await seasons.read_row(Heure=text))["startAt"] == f"2027-06-19T{expected}:00+02:00"


@pytest.mark.parametrize("text", ["19/06/2027 14:30", "19 juin 2027 à 14h30", "2027-06-19T14:30:00"])
async def test_time_is_taken_from_the_date_cell(seasons, text):
    assert (await seasons.read_row(Date=text, Heure=""))["startAt"] == "2027-06-19T14:30:00+02:00"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        *[(text, "singles") for text in ("Tête-à-tête", "tete a tete", "Singles", "1x1")],
        *[(text, "doubles") for text in ("DOUBLETTE", "Doublettes formées", "doubles")],
        *[(text, "triples") for text in ("triplettes ", "Triples")],
        *[(text, "melee") for text in ("Mêlée", "Doublette à la mêlée")],
        ("Quadrette", "other"),
    ],
)
async def test_format_spelling_is_read(seasons, text, expected):
    assert (await seasons.read_row(Formule=text))["format"] == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        *[(text, "open") for text in ("Ouvert à tous", "Séniors", "Toutes catégories", "")],
        *[(text, "women") for text in ("Féminin", "Seniors féminines", "Women’s")],
        *[(text, "veterans") for text in ("VÉTÉRANS", "+60 ans")],
        *[(text, "youth") for text in ("Jeunes", "Cadets et juniors")],
    ],
)
async def test_category_spelling_is_read(seasons, text, expected):
    assert (await seasons.read_row(Catégorie=text))["category"] == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Triplette féminine", "women"),
        ("Doublette hommes", "other"),
        ("Doublette hommes vétérans", "veterans"),
        ("Autre", "open"),
    ],
)
async def test_empty_category_is_taken_from_the_format(seasons, text, expected):
    assert (await seasons.read_row(Formule=text, Catégorie=""))["category"] == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        *[(text, (7.5, "team")) for text in ("7,50", "7.5", "7€50", "€7.50", "7,50 EUR")],
        *[(text, (10, "team")) for text in ("10 € / équipe", "10 euros la doublette", "10€ par équipe")],
        *[
            (text, (5, "player"))
            for text in ("5 € par joueur", "5€/pers.", "€5 per player", "5 € (par joueur)")
        ],
        *[(text, (0, "team")) for text in ("gratuit", "FREE", "0")],
    ],
)
async def test_fee_spelling_is_read(seasons, text, expected):
    row = await seasons.read_row(Mise=text)

    assert (row["entryFee"], row["entryFeeUnit"]) == expected


async def test_unit_column_sets_the_fee_unit(seasons):
    assert (await seasons.read_row(Unité="Par joueur"))["entryFeeUnit"] == "player"


@pytest.mark.parametrize("text", ["20 $", "20,00 $ CA", "CA$20", "20 CAD"])
async def test_canadian_fee_is_read(seasons, text):
    content = encode_csv([[*HEADER[:-1], "Coût"], build_row(Mise=text)])

    (row,) = await seasons.list_rows(content, lat=45.5272, lng=-73.5694, organizerPhone="514 555-0142")

    assert row["entryFee"] == 20
