from datetime import date, time
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.support.responses import get_refusal, list_field_errors
from tests.support.seasons import HEADER, build_row, encode_csv, encode_workbook

TABLE = [HEADER, build_row()]
EXPECTED_VALUES = {
    "status": "valid",
    "name": "Coupe d’été",
    "startAt": "2027-06-19T14:30:00+02:00",
    "format": "doubles",
    "category": "mixed",
    "entryFee": 7.5,
}
FILES = {
    "utf-8 with BOM": encode_csv(TABLE, encoding="utf-8-sig"),
    "windows-1252": encode_csv(TABLE, encoding="cp1252"),
    "mac roman": encode_csv(TABLE, encoding="mac_roman"),
    "note in an ignored column": encode_csv([[*HEADER, "Notes"], build_row(), [*[""] * 6, "To confirm"]]),
    "utf-16 with tabs": encode_csv(TABLE, encoding="utf-16", delimiter="\t"),
    "commas": encode_csv([HEADER, build_row(Mise='"7,50"')], delimiter=", "),
    "carriage returns": encode_csv(TABLE, line_end="\r"),
    "title and blank rows": encode_csv(
        [["sep=;"], ["Saison, été"], [], HEADER, [""] * 6, build_row(), [" "]]
    ),
    "trailing empty rows": encode_csv([*TABLE, *[[""] * 6] * 10_000]),
    "repeated header": encode_csv([*TABLE, HEADER]),
    "reversed columns": encode_csv([row[::-1] for row in TABLE]),
    "english titles": encode_csv(
        [["DATE", "Start time", "Name ", "Format", "Category", "Entry fee (€)"], TABLE[1]]
    ),
    "xlsx text": encode_workbook(TABLE),
    "xlsx typed cells": encode_workbook(
        [HEADER, build_row(Date=date(2027, 6, 19), Heure=time(14, 30), Mise=7.5)]
    ),
    "xlsx second sheet": encode_workbook([["Notes"]], TABLE),
}


def build_compressed_bomb():
    buffer = BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", bytes(6_000_000))
    return buffer.getvalue()


REFUSED_FILES = {
    "empty": (b"", (422, "season_file_empty")),
    "header only": (encode_csv([HEADER]), (422, "season_file_empty")),
    "legacy xls": (
        b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(range(256)) * 4,
        (422, "season_file_unreadable"),
    ),
    "truncated xlsx": (encode_workbook(TABLE)[:500], (422, "season_file_unreadable")),
    "two seasons": (encode_workbook(TABLE, TABLE), (422, "season_several_sheets")),
    "repeated column": (encode_csv([[*HEADER, "Date"], build_row()]), (422, "season_columns_repeated")),
    "501 rows": (encode_csv([HEADER, *[build_row()] * 501]), (422, "season_too_many_rows")),
    "5,000 lines": (encode_csv([HEADER, *[[]] * 5000, build_row()]), (422, "season_too_many_rows")),
    "over 1 MB": (b" " * (1024 * 1024 + 1), (413, "season_file_too_large")),
    "compressed bomb": (build_compressed_bomb(), (413, "season_file_too_large")),
}


@pytest.mark.parametrize("name", FILES)
async def test_file_gives_the_same_row(seasons, name):
    (row,) = await seasons.list_rows(FILES[name])

    assert row.items() >= EXPECTED_VALUES.items()


@pytest.mark.parametrize("name", REFUSED_FILES)
async def test_file_is_refused(seasons, name):
    content, expected = REFUSED_FILES[name]

    assert get_refusal(await seasons.preview(content)) == expected


async def test_refusal_names_the_missing_columns(seasons):
    response = await seasons.preview(encode_csv([row[:3] for row in TABLE]))

    assert [field for field, _ in list_field_errors(response)] == ["format", "entryFee"]


async def test_row_numbers_count_title_and_blank_rows(seasons):
    rows = await seasons.list_rows(encode_csv([["Calendrier"], [], *TABLE, [], build_row()]))

    assert [row["rowNumber"] for row in rows] == [4, 6]


async def test_preview_lists_the_columns_that_it_ignores(seasons):
    content = encode_csv([["Jour", *HEADER, "Lieu"], ["Samedi", *build_row(), "Vienne"]])

    assert (await seasons.preview(content)).json()["ignoredColumns"] == ["Jour", "Lieu"]


async def test_column_title_sets_the_fee_unit(seasons):
    (row,) = await seasons.list_rows(encode_csv([[*HEADER[:-1], "Mise par joueur"], build_row()]))

    assert row["entryFeeUnit"] == "player"
