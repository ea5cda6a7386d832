"""Hosts the exported single-page web app on the paths that no API route matches."""

from pathlib import Path, PurePosixPath

from fastapi import FastAPI
from starlette.datastructures import Headers
from starlette.responses import HTMLResponse
from starlette.types import ASGIApp, Receive, Scope, Send

from cochonnet.core.settings import Settings
from cochonnet.modules.share_pages.security_headers import build_security_headers
from cochonnet.modules.share_pages.static_files import PrecompressedFiles


class WebApp:
    """An ASGI app. index.html is read once, so a new export takes effect on restart."""

    def __init__(self, settings: Settings, not_found: ASGIApp) -> None:
        directory = settings.web_app_directory
        self.index_html = (directory / "index.html").read_text(encoding="utf-8") if directory else None
        self.document_headers = {
            **build_security_headers(settings, self.index_html or ""),
            "Cache-Control": "no-cache",
        }
        self._files = PrecompressedFiles(directory=directory)
        self._not_found = not_found

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        await self._select_handler(scope)(scope, receive, send)

    def _select_handler(self, scope: Scope) -> ASGIApp:
        if self.index_html is None or scope.get("method") not in ("GET", "HEAD"):
            return self._not_found
        if PurePosixPath(scope["path"]).suffix not in ("", ".html"):
            return self._files
        if "application/json" in Headers(scope=scope).get("accept", ""):
            return self._not_found
        return HTMLResponse(self.index_html, headers=self.document_headers)


def install_web_app(app: FastAPI, settings: Settings) -> None:
    """Serve the web app as the router's default, so that the API's own 404 and 405 answers are unchanged."""
    app.mount("/share-assets", PrecompressedFiles(directory=Path(__file__).parent / "static"))
    app.state.web_app = app.router.default = WebApp(settings, not_found=app.router.default)
