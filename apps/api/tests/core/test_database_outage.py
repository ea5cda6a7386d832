import pytest
from sqlalchemy import make_url, text


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/health/ready"), ("GET", "/games?bounds=u05kq"), ("POST", "/auth/nonce")]
)
async def test_unreachable_database_returns_503(create_client, unreachable_database_url, method, path):
    client = await create_client(database_url=unreachable_database_url)

    response = await client.request(method, path)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_liveness_does_not_need_the_database(create_client, unreachable_database_url, method):
    client = await create_client(database_url=unreachable_database_url)

    response = await client.request(method, "/health/live")

    assert response.status_code == 200


@pytest.mark.parametrize("path", ["/health/ready", "/me"])
async def test_service_resumes_after_its_connections_are_terminated(
    create_client, database_url, db_session, user, path
):
    url = make_url(database_url).update_query_dict({"application_name": "terminated"})
    client = await create_client(database_url=url.render_as_string(hide_password=False))
    await client.get(path, headers=user.headers)
    await db_session.execute(
        text(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = 'terminated'"
        )
    )

    status_codes = [(await client.get(path, headers=user.headers)).status_code for _ in range(2)]

    assert status_codes == [503, 200]


@pytest.mark.parametrize("path", ["/games?bounds=u05kq", "/game/unknown"])
async def test_statement_that_gets_no_answer_returns_503(create_client, database, path):
    client = await create_client(database_statement_timeout_seconds=0.1)

    async with database.engine.begin() as locking_connection:
        await locking_connection.execute(text("LOCK TABLE games"))
        response = await client.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
