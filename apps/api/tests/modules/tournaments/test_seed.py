import asyncio
import json

import pytest
from typer.testing import CliRunner

from cochonnet.cli import cli
from tests.support.tournaments import encode_image

SPEC_RECORD = {
    "id": "t_1",
    "name": "Open de Lyon",
    "startAt": "2025-06-14T09:00:00+02:00",
    "format": "doubles",
    "category": "open",
    "entryFee": 20,
    "currency": "EUR",
    "lat": 45.764,
    "lng": 4.835,
    "posterUrl": "https://…/t_1.jpg",
    "approved": True,
}
RECORD = SPEC_RECORD | {"startAt": "2027-06-12T09:00:00+02:00", "posterUrl": None}


@pytest.fixture
def run_seed(tmp_path, database_url, database):
    async def run(content):
        path = tmp_path / "tournaments.json"
        path.write_text(content if isinstance(content, str) else json.dumps(content))
        arguments = ["tournaments", "seed", str(path)]
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env={"DATABASE_URL": database_url})

    return run


async def test_past_record_without_address_phone_or_poster_file_loads(run_seed, tournaments):
    result = await run_seed(SPEC_RECORD)

    expected = {
        "status": "past",
        "approved": True,
        "address": "",
        "organizerPhone": None,
        "announcerId": None,
    }
    assert (await tournaments.get_detail("t_1")).items() >= expected.items()
    assert "Warning: t_1: posterUrl" in result.stderr


@pytest.mark.parametrize("poster_url", ["t_1.jpg", "https://example.org/posters/t_1.jpg?size=large"])
async def test_poster_comes_from_the_file_beside_the_seed(run_seed, tournaments, tmp_path, poster_url):
    (tmp_path / "t_1.jpg").write_bytes(encode_image((300, 400)))

    await run_seed([RECORD | {"posterUrl": poster_url}])

    detail = await tournaments.get_detail("t_1")
    assert (await tournaments.get_image(detail["posterUrl"])).size == (300, 400)


async def test_second_run_changes_only_what_differs(run_seed, tmp_path):
    (tmp_path / "t_1.jpg").write_bytes(encode_image())
    unchanged = RECORD | {"posterUrl": "t_1.jpg", "entryFee": 7.1, "organizerPhone": "06 39 98 12 34"}
    await run_seed([unchanged, RECORD | {"id": "t_2"}])

    result = await run_seed([unchanged, RECORD | {"id": "t_2", "name": "Renamed"}, RECORD | {"id": "t_3"}])

    assert result.stdout == "1 created, 1 updated, 1 unchanged.\n"


async def test_cancelled_record_tells_the_followers(
    run_seed, tournaments, user, register_device, list_queued_pushes
):
    await run_seed([RECORD])
    await register_device(user)
    await tournaments.follow("t_1", user)

    await run_seed([RECORD | {"status": "cancelled"}])

    assert [push["title"] for push in await list_queued_pushes()] == ["Tournament cancelled"]


async def test_second_run_keeps_a_tournament_hidden(run_seed, tournaments, set_tournament_flags):
    await run_seed([RECORD])
    await set_tournament_flags("t_1", is_hidden=True)

    await run_seed([RECORD | {"name": "Renamed"}])

    assert await tournaments.list_pins() == []


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("format", "quads"),
        ("startAt", "2027-06-12T09:00:00"),
        ("entryFee", 501),
        ("entryFee", 0.125),
        ("organizerPhone", "06 39"),
        ("posterUrl", "absent.jpg"),
        ("posterUrl", "tournaments.json"),
        ("adress", "Lyon"),
    ],
)
async def test_bad_record_is_reported_and_nothing_changes(run_seed, tournaments, field, value):
    result = await run_seed([RECORD, RECORD | {"id": "t_2", field: value}])

    assert result.exit_code == 1
    assert result.stderr.startswith(f"t_2: {field}: ")
    assert await tournaments.list_pins() == []


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ([RECORD, RECORD], "t_1: id: Appears 2 times"),
        ([RECORD, 7], "record 2: "),
        ("[{", "The file is not JSON"),
    ],
)
async def test_bad_file_is_reported(run_seed, content, expected_message):
    result = await run_seed(content)

    assert result.stderr.startswith(expected_message)


async def test_seed_never_overwrites_the_tournament_of_a_user(run_seed, tournaments, user):
    tournament_id = await tournaments.create(user)

    result = await run_seed([RECORD | {"id": tournament_id}])

    assert result.stderr.startswith(f"{tournament_id}: id: ")
