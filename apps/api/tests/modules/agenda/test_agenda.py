import pytest

from cochonnet.modules.agenda.schemas import Agenda
from cochonnet.modules.agenda.service import PAST_PAGE_SIZE, UPCOMING_PAGE_SIZE
from cochonnet.modules.games.schemas import GameDetail
from cochonnet.modules.tournaments.schemas import TournamentDetail
from tests.support.games import GAME_START, format_time


@pytest.fixture
def get_agenda(client):
    async def get(user, **query):
        response = (await client.get("/me/agenda", params=query, headers=user.headers)).raise_for_status()
        return Agenda.model_validate_json(response.text, strict=True, extra="forbid", by_name=False)

    return get


def list_roles(agenda):
    return [(item.kind, item.role) for item in agenda.items]


async def test_agenda_requires_a_session(client):
    response = await client.get("/me/agenda")

    assert response.status_code == 401


async def test_agenda_omits_the_items_of_others(games, tournaments, organizer, user, get_agenda):
    await games.create(organizer)
    await tournaments.create(organizer)

    assert await get_agenda(user) == Agenda(items=[], next_cursor=None)


async def test_agenda_lists_every_role_soonest_first(games, tournaments, organizer, user, get_agenda):
    await games.create(organizer, startAt=format_time(days=5), guestCount=3, waiting=[user])
    await tournaments.create(user, startAt=format_time(days=4))
    await games.create(organizer, startAt=format_time(days=3), players=[user])
    await tournaments.create(organizer, startAt=format_time(days=2), followers=[user])
    await games.create(user, startAt=format_time(days=1))

    assert list_roles(await get_agenda(user)) == [
        ("game", "organizing"),
        ("tournament", "following"),
        ("game", "joined"),
        ("tournament", "organizing"),
        ("game", "waiting"),
    ]


async def test_agenda_items_embed_the_viewer_details(games, tournaments, organizer, user, get_agenda):
    game_id = await games.create(organizer, guestCount=3, notes='Say "bonjour" \\ 🙂', waiting=[user])
    tournament_id = await tournaments.create(organizer, followers=[user])

    game_item, tournament_item = (await get_agenda(user)).items

    assert game_item.game == GameDetail.model_validate(await games.get_detail(game_id, user))
    assert tournament_item.tournament == TournamentDetail.model_validate(
        await tournaments.get_detail(tournament_id, user)
    )


async def test_agenda_drops_what_the_user_left(games, tournaments, organizer, user, get_agenda):
    await games.leave(await games.create(organizer, players=[user]), user)
    await tournaments.unfollow(await tournaments.create(organizer, followers=[user]), user)

    assert (await get_agenda(user)).items == []


async def test_agenda_omits_hidden_items(
    games, tournaments, user, hide_game, set_tournament_flags, get_agenda
):
    await hide_game(await games.create(user))
    await set_tournament_flags(await tournaments.create(user), is_hidden=True)

    assert (await get_agenda(user)).items == []


async def test_started_items_move_to_the_past_newest_first(games, tournaments, user, clock, get_agenda):
    await tournaments.create(user, startAt=format_time(hours=1))
    await games.create(user)
    clock.move_to(GAME_START)

    upcoming, past = await get_agenda(user), await get_agenda(user, past=True)

    assert upcoming.items == []
    assert list_roles(past) == [("game", "organizing"), ("tournament", "organizing")]


async def test_past_omits_a_game_that_the_user_only_waited_for(games, organizer, user, clock, get_agenda):
    await games.create(organizer, guestCount=3, waiting=[user])
    clock.move_to(GAME_START)

    assert (await get_agenda(user, past=True)).items == []


@pytest.mark.parametrize(
    ("is_past", "days", "page_size"), [(True, -1, PAST_PAGE_SIZE), (False, 1, UPCOMING_PAGE_SIZE)]
)
async def test_pages_reach_every_item_once(user, insert_games, get_agenda, is_past, days, page_size):
    game_ids = await insert_games(user, page_size + 1, startAt=format_time(days=days))

    first_page = await get_agenda(user, past=is_past)
    last_page = await get_agenda(user, past=is_past, cursor=first_page.next_cursor)

    assert [item.game.id for item in first_page.items + last_page.items] == sorted(game_ids, reverse=is_past)
    assert (len(last_page.items), last_page.next_cursor) == (1, None)


async def test_statement_count_is_independent_of_item_count(
    tournaments, user, insert_games, get_agenda, executed_statements
):
    await insert_games(user, 600)
    await tournaments.create(user)
    await tournaments.create(user)
    executed_statements.clear()

    await get_agenda(user)

    # The session, the entries, the details and the change marks.
    assert len(executed_statements) == 4
