import pytest


async def test_profile_describes_the_signed_in_user(client, user):
    response = await client.get("/me", headers=user.headers)

    assert response.json() == {
        "id": str(user.id),
        "displayName": "Marius",
        "provider": "google",
        "needsDisplayName": False,
        "createdAt": "2027-03-01T09:00:00Z",
    }


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [
        ("  César \n Olivier ", "César Olivier"),
        ("Ce\u0301sar", "César"),
        ("x" * 30 + " ", "x" * 30),
        ("Mar\u202eius", "Marius"),
    ],
)
async def test_rename_stores_the_normalized_name(client, user, typed_name, expected_name):
    await client.patch("/me", json={"displayName": typed_name}, headers=user.headers)

    response = await client.get("/me", headers=user.headers)

    assert response.json()["displayName"] == expected_name


async def test_rename_clears_needs_display_name(client, create_user):
    user = await create_user(needs_display_name=True)

    response = await client.patch("/me", json={"displayName": "Panisse"}, headers=user.headers)

    assert response.json()["needsDisplayName"] is False


@pytest.mark.parametrize(
    ("display_name", "expected_code"),
    [
        (" M ", "too_short"),
        ("\u200b\u200b", "too_short"),
        ("x" * 31, "too_long"),
        ("Mar\x00ius", "invalid_characters"),
        (7, "invalid"),
    ],
)
async def test_rename_returns_422_for_an_invalid_name(client, user, display_name, expected_code):
    response = await client.patch("/me", json={"displayName": display_name}, headers=user.headers)

    [field_error] = response.json()["fieldErrors"]
    assert response.status_code == 422
    assert (field_error["field"], field_error["code"]) == ("displayName", expected_code)
