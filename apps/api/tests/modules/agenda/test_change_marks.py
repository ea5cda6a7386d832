import pytest

from tests.support.games import format_time


@pytest.fixture
def mark_seen(client):
    async def mark(user, *game_ids):
        body = {"items": [{"kind": "game", "id": game_id} for game_id in game_ids]}
        (await client.post("/me/agenda/seen", json=body, headers=user.headers)).raise_for_status()

    return mark


@pytest.fixture
def list_marks(list_agenda_items):
    async def list_roles_and_changes(user):
        return [(item["role"], item["unseenChanges"]) for item in await list_agenda_items(user)]

    return list_roles_and_changes


@pytest.mark.parametrize(
    ("fields", "expected_changes"),
    [
        ({"startAt": format_time(days=3)}, ["time_changed"]),
        ({"lng": 4.84, "startAt": format_time(days=3)}, ["pitch_changed", "time_changed"]),
        ({"notes": "By the fountain"}, []),
    ],
)
async def test_edit_is_marked_for_players_only(games, organizer, user, list_marks, fields, expected_changes):
    game_id = await games.create(organizer, players=[user])

    await games.update(game_id, organizer, **fields)

    assert await list_marks(user) == [("joined", expected_changes)]
    assert await list_marks(organizer) == [("organizing", [])]


async def test_cancellation_is_marked(games, organizer, user, list_marks):
    game_id = await games.create(organizer, players=[user])

    await games.cancel(game_id, organizer)

    assert await list_marks(user) == [("joined", ["cancelled"])]


@pytest.mark.parametrize(
    ("hours_left", "expected_mark"), [(3, ("joined", ["promoted"])), (1, ("waiting", ["seat_available"]))]
)
async def test_freed_seat_is_marked(games, organizer, user, list_marks, hours_left, expected_mark):
    game_id = await games.create(
        organizer, guestCount=3, startAt=format_time(hours=hours_left), waiting=[user]
    )

    await games.set_guests(game_id, organizer, 2)

    assert await list_marks(user) == [expected_mark]


async def test_seen_clears_only_that_item_for_that_user(
    games, organizer, user, other_user, mark_seen, list_marks
):
    seen_id = await games.create(organizer, players=[user, other_user])
    later_id = await games.create(organizer, players=[user], startAt=format_time(days=3))
    await games.cancel(seen_id, organizer)
    await games.cancel(later_id, organizer)

    await mark_seen(user, seen_id)

    assert await list_marks(user) == [("joined", []), ("joined", ["cancelled"])]
    assert await list_marks(other_user) == [("joined", ["cancelled"])]


async def test_seen_accepts_an_empty_list(client, user):
    response = await client.post("/me/agenda/seen", json={"items": []}, headers=user.headers)

    assert response.status_code == 204


async def test_removed_player_keeps_the_game_until_seen(games, organizer, user, mark_seen, list_marks):
    game_id = await games.create(organizer, players=[user])
    await games.remove_player(game_id, organizer, user)
    marks_before = await list_marks(user)

    await mark_seen(user, game_id)

    assert marks_before == [("removed", ["removed"])]
    assert await list_marks(user) == []


async def test_joining_after_an_unblock_clears_the_removal(client, games, organizer, user, list_marks):
    game_id = await games.create(organizer, players=[user])
    await client.put(f"/me/blocks/{user.id}", headers=organizer.headers)
    await client.delete(f"/me/blocks/{user.id}", headers=organizer.headers)

    await games.join(game_id, user)

    assert await list_marks(user) == [("joined", [])]


async def test_tournament_cancellation_is_marked_until_seen(client, tournaments, organizer, user, list_marks):
    tournament_id = await tournaments.create(organizer, followers=[user])
    await tournaments.cancel(tournament_id, organizer)
    marks_before = await list_marks(user)

    seen = {"items": [{"kind": "tournament", "id": tournament_id}]}
    await client.post("/me/agenda/seen", json=seen, headers=user.headers)

    assert marks_before == [("following", ["cancelled"])]
    assert await list_marks(user) == [("following", [])]
