from datetime import timedelta

import pytest

from tests.support.pages import ParsedPage


@pytest.mark.parametrize(
    ("language", "expected_title", "expected_description"),
    [
        (
            "en",
            "Pétanque game · Place Bellecour",
            "Tuesday 2 March 2027, 18:00 · Doubles · 3 seats free · 69002 Lyon",
        ),
        (
            "fr",
            "Partie de pétanque · Place Bellecour",
            "Mardi 2 mars 2027 à 18:00 · Doublette · 3 places libres · 69002 Lyon",
        ),
    ],
)
async def test_link_preview_says_what_when_and_where(
    client, games, user, language, expected_title, expected_description
):
    game_id = await games.create(user)

    page = ParsedPage(await client.get(f"/game/{game_id}", headers={"Accept-Language": language}))

    assert page.properties["og:title"] == expected_title
    assert page.properties["og:description"] == expected_description
    assert page.properties["og:url"] == f"https://cochonnet.example/game/{game_id}"


async def test_link_preview_image_is_absolute_and_served(client, games, user):
    page = ParsedPage(await client.get(f"/game/{await games.create(user)}"))

    response = await client.get(page.properties["og:image"])

    assert response.url.host == "cochonnet.example"
    assert response.headers["content-type"] == "image/jpeg"


@pytest.mark.parametrize(
    "expected_text",
    [
        "Place Bellecour",
        "69002 Lyon",
        "3/4",
        "Marius Organizer",
        "Fanny",
        "Guest Marius",
        "Bring your boules",
    ],
)
async def test_summary_shows_the_details(client, games, user, other_user, expected_text):
    game_id = await games.create(user, players=[other_user], guestCount=1)

    assert expected_text in ParsedPage(await client.get(f"/game/{game_id}")).text


async def test_summary_shows_the_time_at_the_pitch(client, games, user):
    game_id = await games.create(user, lat=13.75, lng=100.5, startAt="2027-06-12T11:00:00Z")

    assert "Saturday 12 June 2027, 18:00" in ParsedPage(await client.get(f"/game/{game_id}")).text


async def test_summary_links_to_a_calendar_file(client, games, user):
    page = ParsedPage(await client.get(f"/game/{await games.create(user)}"))

    assert "BEGIN:VEVENT" in (await client.get(page.links[-1])).text


async def test_cancelled_game_says_so_with_the_reason(client, games, user):
    game_id = await games.create(user)
    await games.cancel(game_id, user, reason="Rain")

    page = ParsedPage(await client.get(f"/game/{game_id}"))

    assert "This game has been cancelled. Rain" in page.text
    assert page.properties["og:title"].startswith("Cancelled")


async def test_past_game_offers_no_seats(client, games, user, clock):
    game_id = await games.create(user)
    clock.shift(timedelta(days=2))

    page = ParsedPage(await client.get(f"/game/{game_id}"))

    assert "This game has already started." in page.text
    assert "free" not in page.text.lower()


async def test_hidden_game_is_not_found(client, games, user, hide_game):
    game_id = await games.create(user)
    await hide_game(game_id)

    assert (await client.get(f"/game/{game_id}")).status_code == 404


@pytest.mark.parametrize("kind", ["game", "tournament"])
async def test_unknown_item_has_a_404_page(client, kind):
    response = await client.get(f"/{kind}/unknown).")

    assert response.status_code == 404
    assert f"We can’t find this {kind}" in ParsedPage(response).text


async def test_text_of_users_stays_text(client, games, user):
    text = r'"></head><script>alert(1)</script> \1 {{ 7*7 }}'
    game_id = await games.create(user, pitchName=text, address=text, notes=text)

    page = ParsedPage(await client.get(f"/game/{game_id}"))

    assert "script" not in page.tags
    assert page.text.count(text) == 3
    assert page.properties["og:title"].endswith(text)


async def test_page_is_written_into_the_web_app(web_client, games, user):
    response = await web_client.get(f"/game/{await games.create(user)}", headers={"Accept-Language": "fr"})

    assert '<html lang="fr">' in response.text
    assert '<div id="root"></div><script src="/entry.js" defer>' in response.text
    assert ParsedPage(response).tags.count("title") == 1
