import pytest
from PIL import ExifTags, Image
from sqlalchemy import func, select

from cochonnet.modules.tournaments.models import TournamentPoster
from tests.support.responses import list_field_errors
from tests.support.tournaments import encode_image

HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"


@pytest.fixture
async def detail(tournaments, user):
    return (await tournaments.post(user, poster=encode_image((1200, 1600)))).json()


async def test_phone_photo_is_stored_upright_resized_and_without_metadata(tournaments, user):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (45.0, 45.0, 0.0)}

    response = await tournaments.post(user, poster=encode_image((4032, 3024), exif=exif, comment="Home"))

    image = await tournaments.get_image(response.json()["posterUrl"])
    assert image.size == (1200, 1600)
    assert image.info.keys().isdisjoint({"exif", "comment", "xmp"})


@pytest.mark.parametrize(
    ("field", "expected_size"), [("thumbnailUrl", (240, 320)), ("previewImageUrl", (1200, 630))]
)
async def test_rendition_has_its_size(tournaments, detail, field, expected_size):
    image = await tournaments.get_image(detail[field])

    assert image.size == pytest.approx(expected_size, abs=1)


@pytest.mark.parametrize(
    "poster",
    [
        encode_image(color=(0, 0, 0, 0), mode="RGBA", image_format="PNG"),
        encode_image(color=0, mode="P", image_format="PNG", transparency=0),
        encode_image(color=(0, 0, 0, 0), mode="CMYK"),
        encode_image(color="white", image_format="WEBP", lossless=True),
    ],
    ids=["transparent", "palette", "cmyk", "webp"],
)
async def test_blank_image_of_any_color_mode_becomes_a_white_jpeg(tournaments, user, poster):
    response = await tournaments.post(user, poster=poster)

    image = await tournaments.get_image(response.json()["posterUrl"])
    assert (image.format, image.getpixel((10, 10))) == ("JPEG", (255, 255, 255))


@pytest.mark.parametrize(
    ("poster", "expected_code"),
    [
        (b"<svg/>", "poster_unreadable"),
        (b"", "poster_unreadable"),
        (encode_image()[:2000], "poster_unreadable"),
        (encode_image() + bytes(2 * 1024 * 1024), "poster_too_large"),
        (encode_image((6000, 6000), 0, mode="1", image_format="PNG"), "poster_too_large"),
    ],
    ids=["svg", "empty", "truncated", "bytes", "pixels"],
)
async def test_bad_poster_is_refused_and_nothing_is_announced(tournaments, user, poster, expected_code):
    response = await tournaments.post(user, poster=poster)

    assert list_field_errors(response) == [("poster", expected_code)]
    assert await tournaments.list_pins() == []


async def test_refusal_of_heic_names_the_format(tournaments, user):
    response = await tournaments.post(user, poster=HEIC_HEADER)

    assert response.status_code == 422
    assert "HEIC" in response.json()["message"]


async def test_poster_is_served_as_immutable(client, detail):
    response = await client.get(detail["posterUrl"])

    assert response.headers["content-type"] == "image/jpeg"
    assert response.headers["cache-control"] == "public, max-age=31536000, immutable"


async def test_replaced_poster_moves_to_a_new_url(client, tournaments, user, detail):
    response = await tournaments.update(detail["id"], user, poster=encode_image((300, 200)))

    assert (await tournaments.get_image(response.json()["posterUrl"])).size == (300, 200)
    assert (await client.get(detail["posterUrl"])).status_code == 404


async def test_removed_poster_is_deleted(tournaments, user, detail, db_session):
    response = await tournaments.update(detail["id"], user, removePoster=True)

    assert response.json()["posterUrl"] is None
    assert await db_session.scalar(select(func.count()).select_from(TournamentPoster)) == 0


async def test_refused_replacement_keeps_the_poster(client, tournaments, user, detail):
    await tournaments.update(detail["id"], user, poster=HEIC_HEADER)

    assert (await client.get(detail["posterUrl"])).status_code == 200


async def test_poster_of_a_hidden_tournament_is_not_served(client, detail, set_tournament_flags):
    await set_tournament_flags(detail["id"], is_hidden=True)

    assert (await client.get(detail["posterUrl"])).status_code == 404
