from base64 import b64encode
from hashlib import sha256

import pytest


@pytest.mark.parametrize("path", ["/", "/index.html", "/privacy", "/delete-account", "/game/abc/edit"])
async def test_app_route_gets_the_single_page(web_client, path):
    response = await web_client.get(path)

    assert '<div id="root">' in response.text
    assert (response.status_code, response.headers["cache-control"]) == (200, "no-cache")


@pytest.mark.parametrize(
    ("method", "path", "headers", "expected_status"),
    [
        ("GET", "/missing.js", {}, 404),
        ("GET", "/%2e%2e/outside.txt", {}, 404),
        ("GET", "/unknown", {"Accept": "application/json"}, 404),
        ("POST", "/unknown", {}, 404),
        ("POST", "/geocode", {}, 405),
    ],
)
async def test_other_requests_get_the_error_envelope(web_client, method, path, headers, expected_status):
    response = await web_client.request(method, path, headers=headers)

    assert response.status_code == expected_status
    assert "code" in response.json()


async def test_root_is_not_found_without_a_web_export(client):
    assert (await client.get("/")).status_code == 404


@pytest.mark.parametrize(
    ("encodings", "expected_text"), [("br, gzip", "startCompressed();"), ("identity", "start();")]
)
async def test_precompressed_file_is_sent_when_accepted(web_client, encodings, expected_text):
    response = await web_client.get("/entry.js", headers={"Accept-Encoding": encodings})

    assert response.text == expected_text
    assert "javascript" in response.headers["content-type"]


@pytest.mark.parametrize(
    ("path", "expected_header"),
    [(f"/chunk-{'0a' * 16}.js", "public, max-age=31536000, immutable"), ("/entry.js", "no-cache")],
)
async def test_only_files_named_by_their_digest_are_immutable(web_client, path, expected_header):
    assert (await web_client.get(path)).headers["cache-control"] == expected_header


async def test_unchanged_file_is_revalidated_with_a_304(web_client):
    etag = (await web_client.get("/entry.js")).headers["etag"]

    assert (await web_client.get("/entry.js", headers={"If-None-Match": etag})).status_code == 304


async def get_policy_sources(client, path, directive_name):
    policy = (await client.get(path)).headers["content-security-policy"]
    return {name: sources for name, *sources in map(str.split, policy.split(";"))}[directive_name]


@pytest.mark.parametrize("path", ["/", "/game/unknown"])
async def test_policy_allows_inline_scripts_only_by_hash(web_client, path):
    sources = await get_policy_sources(web_client, path, "script-src")

    assert f"'sha256-{b64encode(sha256(b'applyTheme();').digest()).decode()}'" in sources
    assert not {"'unsafe-inline'", "'unsafe-eval'"} & set(sources)


async def test_policy_allows_connections_to_the_configured_origins(web_client):
    sources = await get_policy_sources(web_client, "/", "connect-src")

    assert {"https://ads.example", "wss://cochonnet.example"} <= set(sources)
