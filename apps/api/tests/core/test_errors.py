from unittest.mock import Mock

import pytest


@pytest.mark.parametrize(
    ("method", "path", "expected_status", "expected_code"),
    [
        ("POST", "/unknown", 404, "not_found"),
        ("PUT", "/auth/nonce", 405, "method_not_allowed"),
        ("GET", "/me", 401, "unauthorized"),
    ],
)
async def test_refusal_uses_the_error_envelope(client, method, path, expected_status, expected_code):
    response = await client.request(method, path)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert response.json().keys() == {"code", "message", "fieldErrors"}


@pytest.mark.parametrize(
    ("body", "expected_field", "expected_code"),
    [
        (b"{}", "displayName", "required"),
        (b"", "body", "required"),
        (b"{not json", "body", "invalid"),
        (b"[]", "body", "invalid"),
        (b'{"displayName": NaN}', "displayName", "invalid"),
        (rb'{"displayName": "ab\ud800"}', "displayName", "invalid_characters"),
    ],
)
async def test_malformed_body_returns_422(client, user, body, expected_field, expected_code):
    response = await client.patch(
        "/me", content=body, headers={**user.headers, "Content-Type": "application/json"}
    )

    [field_error] = response.json()["fieldErrors"]
    assert (response.status_code, field_error["field"], field_error["code"]) == (
        422,
        expected_field,
        expected_code,
    )


async def test_unexpected_exception_returns_500_without_its_details(client, user, monkeypatch):
    monkeypatch.setattr(
        "cochonnet.modules.users.service.rename_user", Mock(side_effect=RuntimeError("detail"))
    )

    response = await client.patch("/me", json={"displayName": "Panisse"}, headers=user.headers)

    assert response.status_code == 500
    assert response.json() == {
        "code": "internal_error",
        "message": "The request failed unexpectedly",
        "fieldErrors": [],
    }
