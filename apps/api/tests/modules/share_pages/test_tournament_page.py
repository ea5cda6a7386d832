import pytest

from tests.support.pages import ParsedPage
from tests.support.tournaments import encode_image


@pytest.fixture
def open_page(client, tournaments, user):
    async def announce_and_open(language="en", **fields):
        tournament_id = await tournaments.create(user, **fields)
        return ParsedPage(
            await client.get(f"/tournament/{tournament_id}", headers={"Accept-Language": language})
        )

    return announce_and_open


async def test_link_preview_says_what_when_and_where(open_page):
    page = await open_page()

    assert page.properties["og:title"] == "Open de Lyon"
    assert (
        page.properties["og:description"]
        == "Saturday 6 March 2027, 10:00 · Doubles · €10 / team · 69002 Lyon"
    )


async def test_link_preview_image_is_the_preview_of_the_poster(open_page, tournaments):
    image_url = (await open_page(poster=encode_image())).properties["og:image"]

    assert image_url.startswith("https://cochonnet.example/posters/")
    assert (await tournaments.get_image(image_url)).size == (1200, 630)


@pytest.mark.parametrize(
    ("language", "fields", "expected_text"),
    [
        ("fr", {"entryFee": "7,50", "entryFeeUnit": "player"}, "Engagement 7,50 € / joueur"),
        ("en", {"entryFee": "0"}, "Entry Free"),
        ("en", {"entryFee": "1000", "currency": "JPY"}, "¥1,000 / team"),
        ("fr", {"category": "veterans"}, "Catégorie Vétérans"),
        ("en", {"licenceRequired": "true"}, "Licence required"),
        ("en", {"clubName": "La Boule <b>Dorée</b>"}, "La Boule <b>Dorée</b>"),
    ],
)
async def test_summary_shows_the_details(open_page, language, fields, expected_text):
    assert expected_text in (await open_page(language, **fields)).text


async def test_summary_links_to_the_phone_number(open_page):
    assert "tel:+33639981234" in (await open_page()).links


async def test_cancelled_tournament_says_so(client, tournaments, user):
    tournament_id = await tournaments.create(user)
    await tournaments.cancel(tournament_id, user)

    page = ParsedPage(await client.get(f"/tournament/{tournament_id}"))

    assert "This tournament has been cancelled." in page.text
