"""Compares what the clients were promised with what the database and the push gateway hold."""

from collections import Counter
from contextlib import suppress

import httpx2
import psycopg

from reliability.deployment import Deployment
from reliability.processes import wait_until
from reliability.push_gateway import PushGateway
from reliability.results import Result
from reliability.workload import Workload

# The default DATABASE_TIMEOUT_SECONDS. A stopped database must be reported without waiting for it.
MAX_UNAVAILABLE_SECONDS = 5
LIST_GAMES = "SELECT pitch_name, is_cancelled AND taken_seats = 2 FROM games"


async def verify_outcome(deployment: Deployment, workload: Workload) -> list[Result]:
    await wait_for_notices(deployment.push_gateway, workload)
    # A drain that began before a fault runs until the outbox is empty. Only a notice queued after that
    # shows that the scheduler and the broker work again.
    await workload.run_client()
    await wait_for_notices(deployment.push_gateway, workload)
    return [
        await verify_writes(deployment.postgresql.url, workload),
        verify_notices(deployment.push_gateway, workload),
        verify_refusals(workload),
    ]


async def wait_for_notices(gateway: PushGateway, workload: Workload) -> None:
    expected_names = set(workload.cancelled_pitch_names)
    # verify_notices reports the missing ones.
    with suppress(TimeoutError):
        await wait_until(lambda: expected_names <= gateway.count_deliveries().keys(), "every push arrives")


async def verify_writes(database_url: str, workload: Workload) -> Result:
    async with await psycopg.AsyncConnection.connect(database_url) as connection:
        stored_games = Counter(await (await connection.execute(LIST_GAMES)).fetchall())
    expected_games = Counter((name, True) for name in workload.cancelled_pitch_names)
    return Result(
        f"{expected_games.total()} games posted, joined and cancelled:"
        f" {(expected_games - stored_games).total()} lost or incomplete,"
        f" {(stored_games - expected_games).total()} unexpected or duplicated",
        stored_games == expected_games,
    )


def verify_notices(gateway: PushGateway, workload: Workload) -> Result:
    expected_names = set(workload.cancelled_pitch_names)
    deliveries = gateway.count_deliveries()
    lost_count = len(expected_names - deliveries.keys())
    repeated_count = deliveries.total() - len(deliveries)
    description = f"{len(expected_names)} notices: {lost_count} lost, {repeated_count} repeated"
    return Result(description, lost_count == 0)


def verify_refusals(workload: Workload) -> Result:
    durations, errors = workload.unavailable_durations, workload.transport_errors
    slowest_seconds = max(durations, default=0)
    return Result(
        f"{len(durations)} answers of 503, the slowest in {slowest_seconds:.2f} s;"
        f" connection errors: {dict(errors) or 'none'}",
        slowest_seconds < MAX_UNAVAILABLE_SECONDS and not errors[httpx2.ReadTimeout.__name__],
    )
