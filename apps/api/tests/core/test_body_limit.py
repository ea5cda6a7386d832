import pytest

from cochonnet.core.middleware import MAX_BODY_BYTES, MAX_MULTIPART_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


async def generate_endless_body(prefix=b""):
    yield prefix
    while True:
        yield b" " * 1024


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_BODY_BYTES, 200), (MAX_BODY_BYTES + 1, 413)]
)
async def test_json_body_is_limited(client, user, byte_count, expected_status):
    body = b'{"displayName": "Marius"}'.ljust(byte_count)

    response = await client.patch("/me", content=body, headers=user.headers | JSON_HEADERS)

    assert response.status_code == expected_status


async def test_chunked_body_is_refused_once_it_passes_the_limit(client):
    response = await client.post("/auth/session", content=generate_endless_body(), headers=JSON_HEADERS)

    assert response.status_code == 413
    assert response.json() == {
        "code": "body_too_large",
        "message": "The request body exceeds maxBytes=65536",
        "fieldErrors": [],
    }


async def test_multipart_body_is_limited(client, user):
    files = {"poster": ("poster.jpg", bytes(MAX_MULTIPART_BODY_BYTES))}

    response = await client.post("/tournaments", files=files, headers=user.headers)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_chunked_multipart_body_is_refused_once_it_passes_the_limit(client, user):
    part_header = b'--boundary\r\nContent-Disposition: form-data; name="poster"; filename="a.jpg"\r\n\r\n'
    headers = user.headers | {"Content-Type": "multipart/form-data; boundary=boundary"}

    response = await client.post("/tournaments", content=generate_endless_body(part_header), headers=headers)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
