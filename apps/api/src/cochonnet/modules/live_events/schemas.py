"""The messages of WS /events."""

from typing import Annotated, Literal

from pydantic import Field
from pydantic.json_schema import JsonSchemaMode

from cochonnet.core.geohash import GeohashCell
from cochonnet.core.item_fields import ItemKind
from cochonnet.core.schemas import Schema

MAX_SUBSCRIBED_CELLS = 64
MAX_SUBSCRIBED_IDS = 500

SubscribedId = Annotated[str, Field(max_length=64)]


class LiveSubscription(Schema):
    """Client to server. Replaces the socket's previous subscription."""

    cells: list[GeohashCell] = Field(default=[], max_length=MAX_SUBSCRIBED_CELLS)
    game_ids: list[SubscribedId] = Field(default=[], max_length=MAX_SUBSCRIBED_IDS)
    tournament_ids: list[SubscribedId] = Field(default=[], max_length=MAX_SUBSCRIBED_IDS)


class LiveSubscribedEvent(Schema):
    """Server to client. The subscription is in effect."""

    type: Literal["subscribed"] = "subscribed"


class LiveChangeEvent(Schema):
    """Server to client. A subscribed item, or an item in a subscribed cell, was created or changed."""

    type: ItemKind
    id: str
    cells: list[str] = Field(description="The 5-character cell of the pitch; both cells when it moved")


MESSAGE_SCHEMAS: list[tuple[type[Schema], JsonSchemaMode]] = [
    (LiveSubscription, "validation"),
    (LiveSubscribedEvent, "serialization"),
    (LiveChangeEvent, "serialization"),
]
