import pytest
from httpx import ASGITransport, AsyncClient

from dev.api import create_dev_app
from dev.database import prepare_database


@pytest.fixture
async def dev_client(database_url, database, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)
    app = create_dev_app()
    async with (
        app.router.lifespan_context(app),
        AsyncClient(transport=ASGITransport(app), base_url="http://test") as client,
    ):
        yield client


@pytest.mark.parametrize("provider", ["apple", "google"])
async def test_dev_identity_token_passes_the_real_verification(dev_client, provider):
    nonce = (await dev_client.post("/auth/nonce")).json()
    token = await dev_client.post(
        "/dev/identity-token", json={"provider": provider, "subject": "new", **nonce}
    )

    response = await dev_client.post("/auth/session", json={"provider": provider, **token.json()})

    assert response.json()["user"]["provider"] == provider


async def test_production_app_has_no_test_login(client):
    response = await client.post("/dev/identity-token", json={})

    assert response.status_code == 404


def test_unreachable_database_stops_the_dev_server_with_one_line(unreachable_database_url):
    with pytest.raises(
        SystemExit, match=r"^Cannot connect to PostgreSQL\. Start it, or set DATABASE_URL .*$"
    ):
        prepare_database(unreachable_database_url)
