import pytest


@pytest.mark.parametrize(
    ("origin", "expected_header"),
    [("https://app.example", "https://app.example"), ("https://other.example", None)],
)
async def test_only_configured_origins_can_read_responses(create_client, origin, expected_header):
    client = await create_client(cors_origins="https://app.example, https://beta.example")

    response = await client.get("/me", headers={"Origin": origin})

    assert response.headers.get("Access-Control-Allow-Origin") == expected_header
