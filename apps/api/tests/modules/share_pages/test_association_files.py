import pytest


async def test_apple_association_names_the_app_and_the_shared_paths(create_client):
    client = await create_client(apple_team_id="TEAM123456")

    response = await client.get("/.well-known/apple-app-site-association")

    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.app.cochonnet"], "components": [{"/": "/game/*"}, {"/": "/tournament/*"}]}
    ]


async def test_android_association_names_the_package_and_its_certificates(create_client):
    client = await create_client(android_certificate_fingerprints="AA:BB,CC:DD")

    [statement] = (await client.get("/.well-known/assetlinks.json")).json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.cochonnet",
        "sha256_cert_fingerprints": ["AA:BB", "CC:DD"],
    }


@pytest.mark.parametrize("file_name", ["apple-app-site-association", "assetlinks.json"])
async def test_association_file_is_not_found_until_configured(web_client, file_name):
    assert (await web_client.get(f"/.well-known/{file_name}")).status_code == 404
