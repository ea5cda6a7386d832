from datetime import timedelta

import pytest
from sqlalchemy import func, select

from cochonnet.core.rate_limits import RateLimitCounter
from cochonnet.jobs import list_jobs
from cochonnet.modules.auth.models import Nonce
from cochonnet.modules.users.models import UserSession


@pytest.mark.usefixtures("user")
@pytest.mark.parametrize(
    ("job_name", "model", "elapsed_time", "expected_row_count"),
    [
        ("purge_expired_nonces", Nonce, timedelta(minutes=14), 1),
        ("purge_expired_nonces", Nonce, timedelta(minutes=15), 0),
        ("purge_rate_limit_counters", RateLimitCounter, timedelta(seconds=59), 1),
        ("purge_rate_limit_counters", RateLimitCounter, timedelta(seconds=61), 0),
        ("purge_expired_sessions", UserSession, timedelta(days=364), 1),
        ("purge_expired_sessions", UserSession, timedelta(days=365), 0),
    ],
)
async def test_purge_job_deletes_only_expired_rows(
    client, settings, database, db_session, clock, job_name, model, elapsed_time, expected_row_count
):
    jobs = {job.name: job for job in list_jobs(settings, handlers={})}
    await client.post("/auth/nonce")
    clock.shift(elapsed_time)

    await jobs[job_name].run(database)

    assert await db_session.scalar(select(func.count()).select_from(model)) == expected_row_count
