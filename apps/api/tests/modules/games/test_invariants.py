import asyncio

import pytest

from tests.support.game_simulation import USER_COUNT, GameSimulation


@pytest.fixture(params=range(4), ids="seed_{}".format)
async def simulation(request, games, database, create_users):
    game_simulation = GameSimulation(games, database.session_factory, seed=request.param)
    await game_simulation.post_games(await create_users(USER_COUNT))
    return game_simulation


async def test_random_sequence_keeps_the_invariants(simulation):
    violations = await simulation.run_sequence(request_count=120)

    assert violations == []


async def test_concurrent_mix_keeps_the_invariants_without_deadlock(simulation):
    responses = await asyncio.gather(*(simulation.send_random_request() for _ in range(200)))

    assert await simulation.list_violations(responses) == []
