"""What each shared page shows: its link preview, and the values that its template needs."""

from dataclasses import dataclass, field
from typing import Any
from urllib.parse import quote

from cochonnet.core.item_fields import ItemKind
from cochonnet.modules.games.schemas import GameDetail
from cochonnet.modules.share_pages import formatting
from cochonnet.modules.share_pages.formatting import Texts
from cochonnet.modules.tournaments.schemas import TournamentDetail


@dataclass(frozen=True)
class LinkPreview:
    title: str
    description: str
    path: str
    image_path: str | None = None


@dataclass(frozen=True)
class Page:
    template_name: str
    preview: LinkPreview
    context: dict[str, Any] = field(default_factory=dict)
    is_found: bool = True


def build_game_page(game: GameDetail, texts: Texts) -> Page:
    context = _build_item_context("game", game, texts)
    seats = formatting.format_free_seats(game.free_seats, texts)
    status = texts["game"].get(game.status)
    preview = LinkPreview(
        title=_join_parts(status, texts["game"]["name"], game.pitch_name),
        description=_join_parts(
            context["start"], texts["formats"][game.format], None if status else seats, game.address
        ),
        path=f"/game/{game.id}",
    )
    return Page("game.html", preview, {**context, "seats": seats})


def build_tournament_page(tournament: TournamentDetail, texts: Texts) -> Page:
    context = _build_item_context("tournament", tournament, texts)
    entry_fee = formatting.format_entry_fee(tournament, texts)
    phone = tournament.organizer_phone and formatting.format_phone(tournament.organizer_phone)
    preview = LinkPreview(
        title=_join_parts(texts["tournament"].get(tournament.status), tournament.name),
        description=_join_parts(
            context["start"], texts["formats"][tournament.format], entry_fee, tournament.address
        ),
        path=f"/tournament/{quote(tournament.id)}",
        image_path=tournament.preview_image_url,
    )
    return Page("tournament.html", preview, {**context, "entry_fee": entry_fee, "phone": phone})


def build_not_found_page(kind: ItemKind, texts: Texts) -> Page:
    preview = LinkPreview(title=texts[kind]["not_found"], description=texts["not_found_hint"], path="/")
    return Page("not_found.html", preview, is_found=False)


def _build_item_context(kind: ItemKind, item: GameDetail | TournamentDetail, texts: Texts) -> dict[str, Any]:
    return {
        "item": item,
        "kind_text": texts[kind],
        "start": formatting.format_start(item.start_at, item.time_zone, texts),
        "calendar_path": f"/{kind}s/{quote(item.id)}/calendar.ics",
    }


def _join_parts(*parts: str | None) -> str:
    return " · ".join(filter(None, parts))
