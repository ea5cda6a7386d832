import asyncio
from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.support.responses import list_field_errors
from tests.support.seasons import HEADER, build_row, encode_csv, encode_workbook

SEASON = encode_csv([HEADER, build_row(), build_row(Date="26/06/2027"), build_row(Date="31/06/2027")])


def encode_numbered_season(row_count, name="Open"):
    return encode_csv([HEADER, *(build_row(Concours=f"{name} {index}") for index in range(row_count))])


async def test_preview_announces_nothing(seasons, tournaments):
    rows = await seasons.list_rows(SEASON)

    assert [row["status"] for row in rows] == ["valid", "valid", "invalid"]
    assert await tournaments.list_pins() == []


async def test_import_announces_the_valid_rows_with_the_shared_fields(seasons, user, list_agenda_items):
    response = await seasons.post(SEASON, clubName="La Boule")

    first, _ = await list_agenda_items(user)
    expected = {
        "startAt": "2027-06-19T12:30:00+00:00",
        "entryFee": 7.5,
        "clubName": "La Boule",
        "organizerPhone": "+33639981234",
        "role": "organizing",
        "approved": False,
    }
    assert response.json() == {"createdCount": 2, "duplicateCount": 0, "invalidCount": 1}
    assert first["tournament"].items() >= expected.items()


async def test_preview_refuses_an_invalid_phone(seasons):
    response = await seasons.preview(SEASON, organizerPhone="06")

    assert list_field_errors(response) == [("organizerPhone", "invalid_phone")]


async def test_concurrent_imports_create_each_tournament_once_with_one_mail(
    seasons, tournaments, list_queued_mails
):
    await asyncio.gather(seasons.post(SEASON), seasons.post(SEASON))

    assert len(await tournaments.list_pins()) == 2
    assert [mail["subject"] for mail in await list_queued_mails()] == ["2 tournaments awaiting approval"]


async def test_row_stays_a_duplicate_after_its_tournament_is_edited(seasons, tournaments, user):
    await seasons.post(SEASON)
    await tournaments.update((await tournaments.list_pins())[0]["id"], user, name="Renamed")

    response = await seasons.post(SEASON)

    assert response.json() == {"createdCount": 0, "duplicateCount": 2, "invalidCount": 1}


async def test_row_is_a_duplicate_of_a_tournament_from_the_form(seasons, tournaments, user):
    await tournaments.create(user, name="COUPE D'ETE", startAt="2027-06-19T12:30:00Z", category="mixed")

    assert (await seasons.read_row())["status"] == "duplicate"


async def test_repeated_row_is_a_duplicate_unless_its_category_differs(seasons):
    rows = await seasons.list_rows(
        encode_csv([HEADER, build_row(), build_row(), build_row(Catégorie="Jeunes")])
    )

    assert [row["status"] for row in rows] == ["valid", "duplicate", "valid"]


async def test_season_of_another_announcer_is_no_duplicate(seasons, other_user):
    await seasons.post(SEASON, user=other_user)

    assert (await seasons.post(SEASON)).json()["createdCount"] == 2


async def test_500_rows_take_as_many_statements_as_2(seasons, executed_statements):
    executed_statements.clear()
    await seasons.post(encode_numbered_season(2, "Coupe"), pitchName="")
    expected_count = len(executed_statements)
    executed_statements.clear()

    response = await seasons.post(encode_numbered_season(500), pitchName="")

    assert response.json()["createdCount"] == 500
    assert len(executed_statements) == expected_count


@pytest.mark.parametrize("language", ["en", "fr"])
async def test_filled_template_is_read_whole(client, seasons, language):
    template = await client.get("/season-imports/template", params={"language": language})
    season_sheet, help_sheet = (list(sheet.values) for sheet in load_workbook(BytesIO(template.content)))
    content = encode_workbook([*season_sheet, [*build_row(), "Per player", "Buvette"]], help_sheet)

    preview = (await seasons.preview(content)).json()

    assert preview["ignoredColumns"] == []
    assert [(row["status"], row["description"]) for row in preview["rows"]] == [("valid", "Buvette")]
