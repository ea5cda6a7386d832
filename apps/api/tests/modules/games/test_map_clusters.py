import pytest

from cochonnet.modules.games.schemas import GameMapResult
from cochonnet.modules.map_query.cluster_cache import TTL_SECONDS
from cochonnet.modules.map_query.service import MAX_PIN_COUNT
from tests.support.games import format_time

WORLD_BOUNDS = ",".join("0123456789bcdefghjkmnpqrstuvwxyz")
PARIS = {"lat": 48.8451, "lng": 2.3528}
LYON_COUNT = MAX_PIN_COUNT + 1


@pytest.fixture
async def query_map(create_client):
    """Query an application of its own, whose cluster cache starts empty."""
    client = await create_client()

    async def query(**parameters):
        response = (await client.get("/games", params=parameters)).raise_for_status()
        return GameMapResult.model_validate_json(response.text, strict=True, extra="forbid", by_name=False)

    return query


@pytest.fixture
async def lyon_ids(organizer, insert_games):
    """One game more than a response holds, all at one pitch and time."""
    return await insert_games(organizer, LYON_COUNT)


def count_by_cell(result):
    return {cluster.geohash: cluster.item_count for cluster in result.clusters}


async def test_map_returns_pins_up_to_the_limit(organizer, insert_games, query_map):
    await insert_games(organizer, MAX_PIN_COUNT)

    result = await query_map(bounds="u05")

    assert (len(result.games), result.clusters, result.next_cursor) == (MAX_PIN_COUNT, [], None)


@pytest.mark.parametrize(
    ("bounds", "expected_counts"),
    [
        (WORLD_BOUNDS, {"u": LYON_COUNT + 2}),
        ("u0,sp", {"u05": LYON_COUNT, "u09": 2}),
        ("u05k,u09", {"u05km": LYON_COUNT, "u09t": 2}),
        ("u05km", {"u05km": LYON_COUNT}),
    ],
)
@pytest.mark.usefixtures("lyon_ids")
async def test_too_many_pins_become_clusters(organizer, insert_games, query_map, bounds, expected_counts):
    await insert_games(organizer, 2, **PARIS)

    result = await query_map(bounds=bounds)

    assert (result.games, count_by_cell(result)) == ([], expected_counts)


async def test_cluster_lies_at_the_mean_of_its_games(organizer, insert_games, query_map):
    await insert_games(organizer, MAX_PIN_COUNT, lat=45.5, lng=4.5)
    await insert_games(organizer, MAX_PIN_COUNT, lat=46.0, lng=5.0)

    [cluster] = (await query_map(bounds="u0")).clusters

    assert (cluster.lat, cluster.lng) == (45.75, 4.75)


@pytest.mark.parametrize(
    "filters", [{"freeSeatsOnly": True}, {"formats": "doubles"}, {"to": format_time(days=3)}]
)
@pytest.mark.usefixtures("lyon_ids")
async def test_cluster_counts_respect_filters_after_an_unfiltered_query(
    organizer, insert_games, query_map, filters
):
    await insert_games(organizer, format="triples", guestCount=3, startAt=format_time(days=4))
    await query_map(bounds="u0")

    result = await query_map(bounds="u0", **filters)

    assert count_by_cell(result) == {"u05": LYON_COUNT}


@pytest.mark.parametrize(
    ("bounds", "elapsed_seconds", "expected_count"),
    [("u05", TTL_SECONDS - 1, LYON_COUNT), ("u05", TTL_SECONDS, LYON_COUNT + 1), ("u05k", 0, LYON_COUNT + 1)],
)
@pytest.mark.usefixtures("lyon_ids")
async def test_only_large_cells_reuse_recent_counts(
    organizer, insert_games, query_map, clock, bounds, elapsed_seconds, expected_count
):
    await query_map(bounds=bounds)
    await insert_games(organizer)
    clock.shift(elapsed_seconds)

    [cluster] = (await query_map(bounds=bounds)).clusters

    assert cluster.item_count == expected_count


@pytest.mark.usefixtures("lyon_ids")
async def test_panning_combines_cached_and_new_cells(organizer, insert_games, query_map):
    await insert_games(organizer, **PARIS)
    await query_map(bounds="u05")

    result = await query_map(bounds="u05,u09")

    assert count_by_cell(result) == {"u05k": LYON_COUNT, "u09t": 1}


async def test_pages_reach_every_game_once_soonest_first(organizer, insert_games, query_map, lyon_ids):
    soonest_ids = await insert_games(organizer, startAt=format_time(hours=1), **PARIS)

    first_page = await query_map(bounds="u05km,u09", clustered=False)
    last_page = await query_map(bounds="u05km,u09", clustered=False, cursor=first_page.next_cursor)

    assert [pin.id for pin in first_page.games + last_page.games] == soonest_ids + sorted(lyon_ids)
    assert last_page.next_cursor is None
