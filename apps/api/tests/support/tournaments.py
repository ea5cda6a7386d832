from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import update

from cochonnet.modules.tournaments.models import Tournament
from tests.support.games import format_time

# In the cell u05km.
HOST_FIELDS = {
    "pitchName": "Boulodrome Bellecour",
    "address": "69002 Lyon",
    "lat": 45.7573,
    "lng": 4.8318,
    "organizerPhone": "06 39 98 12 34",
}
TOURNAMENT_DRAFT = HOST_FIELDS | {
    "name": "Open de Lyon",
    "startAt": format_time(days=5),
    "format": "doubles",
    "category": "open",
    "entryFee": "10",
}
BANGKOK = {"lat": 13.7563, "lng": 100.5018}


def encode_image(size=(600, 800), color="red", *, mode="RGB", image_format="JPEG", **options):
    buffer = BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **options)
    return buffer.getvalue()


def build_multipart(fields, poster):
    """A part without a file name is a text field, so the body is multipart even without a poster."""
    parts = {name: (None, str(value)) for name, value in fields.items()}
    return parts if poster is None else parts | {"poster": ("affiche.jpg", poster, "image/jpeg")}


class TournamentsApi:
    """The tournament routes. Methods named after a route return its response."""

    def __init__(self, client):
        self.client = client

    async def post(self, user, *, poster=None, headers=None, **fields):
        parts = build_multipart(TOURNAMENT_DRAFT | fields, poster)
        return await self.client.post("/tournaments", files=parts, headers=user.headers | (headers or {}))

    async def create(self, announcer, *, followers=(), **fields):
        """Announce a tournament, add the followers, and return its id."""
        tournament_id = (await self.post(announcer, **fields)).raise_for_status().json()["id"]
        for follower in followers:
            (await self.follow(tournament_id, follower)).raise_for_status()
        return tournament_id

    async def get_detail(self, tournament_id, viewer=None):
        headers = viewer.headers if viewer else None
        return (
            (await self.client.get(f"/tournaments/{tournament_id}", headers=headers))
            .raise_for_status()
            .json()
        )

    async def get_image(self, path):
        return Image.open(BytesIO((await self.client.get(path)).raise_for_status().content))

    async def list_pins(self, **query):
        response = await self.client.get("/tournaments", params={"bounds": "u05k"} | query)
        return response.raise_for_status().json()["tournaments"]

    async def update(self, tournament_id, user, *, poster=None, **fields):
        parts = build_multipart(fields, poster)
        return await self.client.patch(f"/tournaments/{tournament_id}", files=parts, headers=user.headers)

    async def cancel(self, tournament_id, user, **fields):
        path = f"/tournaments/{tournament_id}/cancel"
        return await self.client.post(path, json=fields or None, headers=user.headers)

    async def follow(self, tournament_id, user):
        return await self.client.post(f"/tournaments/{tournament_id}/follow", headers=user.headers)

    async def unfollow(self, tournament_id, user):
        return await self.client.post(f"/tournaments/{tournament_id}/unfollow", headers=user.headers)


@pytest.fixture
def tournaments(client):
    return TournamentsApi(client)


@pytest.fixture
def set_tournament_flags(db_session):
    """Set columns as a moderator does in the database console."""

    def set_flags(tournament_id, **flags):
        return db_session.execute(update(Tournament).where(Tournament.id == tournament_id).values(flags))

    return set_flags
