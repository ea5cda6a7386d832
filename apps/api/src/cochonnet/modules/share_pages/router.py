from typing import Annotated

from fastapi import APIRouter, Path, Request
from fastapi.responses import HTMLResponse

from cochonnet.core.accept_language import PreferredLanguage
from cochonnet.core.dependencies import AppSettings, DbSession
from cochonnet.core.language import Language
from cochonnet.core.settings import Settings
from cochonnet.modules.share_pages import association_router, service
from cochonnet.modules.share_pages.pages import Page
from cochonnet.modules.share_pages.rendering import render_page
from cochonnet.modules.share_pages.web_app import WebApp

# Any id that PostgreSQL can compare: a mangled link gets the "not found" page rather than a 422.
ItemId = Annotated[str, Path(pattern=r"^[^\x00]+$")]

router = APIRouter(include_in_schema=False)
router.include_router(association_router.router)


@router.api_route("/game/{game_id}", methods=["GET", "HEAD"])
async def show_game_page(
    game_id: ItemId, request: Request, session: DbSession, settings: AppSettings, language: PreferredLanguage
) -> HTMLResponse:
    page = await service.get_game_page(session, game_id, language)
    return _build_response(page, request.app.state.web_app, settings, language)


@router.api_route("/tournament/{tournament_id}", methods=["GET", "HEAD"])
async def show_tournament_page(
    tournament_id: ItemId,
    request: Request,
    session: DbSession,
    settings: AppSettings,
    language: PreferredLanguage,
) -> HTMLResponse:
    page = await service.get_tournament_page(session, tournament_id, language)
    return _build_response(page, request.app.state.web_app, settings, language)


def _build_response(page: Page, web_app: WebApp, settings: Settings, language: Language) -> HTMLResponse:
    document = render_page(
        page, index_html=web_app.index_html, language=language, public_url=settings.public_url
    )
    headers = {**web_app.document_headers, "Vary": "Accept-Language"}
    return HTMLResponse(document, status_code=200 if page.is_found else 404, headers=headers)
