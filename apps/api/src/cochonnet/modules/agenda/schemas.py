from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from cochonnet.core.cursor import Cursor
from cochonnet.core.item_fields import ItemKind
from cochonnet.core.item_id import ItemId
from cochonnet.core.schemas import Schema
from cochonnet.modules.change_marks.models import ChangeKind
from cochonnet.modules.games.schemas import GameDetail
from cochonnet.modules.tournaments.schemas import TournamentDetail

MAX_SEEN_ITEMS = 500


class AgendaRole(StrEnum):
    """`removed`: the organizer removed the user, and the game stays listed until that is seen."""

    ORGANIZING = "organizing"
    JOINED = "joined"
    WAITING = "waiting"
    FOLLOWING = "following"
    REMOVED = "removed"


class AgendaQuery(Schema):
    past: bool = Field(default=False, description="true lists started items, newest first")
    cursor: Cursor | None = Field(default=None, description="The previous page's nextCursor")


class AgendaItem(Schema):
    role: AgendaRole
    unseen_changes: list[ChangeKind]


class AgendaGame(AgendaItem):
    kind: Literal["game"]
    game: GameDetail


class AgendaTournament(AgendaItem):
    kind: Literal["tournament"]
    tournament: TournamentDetail


class Agenda(Schema):
    items: list[Annotated[AgendaGame | AgendaTournament, Field(discriminator="kind")]]
    next_cursor: str | None


class SeenItem(Schema):
    kind: ItemKind
    id: ItemId


class SeenItems(Schema):
    items: list[SeenItem] = Field(max_length=MAX_SEEN_ITEMS)
