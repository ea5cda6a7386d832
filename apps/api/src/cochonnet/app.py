from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import structlog
from fastapi import FastAPI
from starlette.middleware import Middleware
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.gzip import GZipMiddleware
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from cochonnet.core.database import Database
from cochonnet.core.error_handlers import EXCEPTION_HANDLERS
from cochonnet.core.errors import ERROR_CONTENT, ErrorResponse, InvalidRequestError, describe_errors
from cochonnet.core.middleware import BodyLimitMiddleware, RequestContextMiddleware
from cochonnet.core.openapi import add_openapi_components
from cochonnet.core.settings import Settings
from cochonnet.modules.auth.service import IdentityServices
from cochonnet.modules.live_events.schemas import MESSAGE_SCHEMAS
from cochonnet.modules.share_pages.web_app import install_web_app
from cochonnet.routes import ROUTERS

logger = structlog.get_logger()


def create_app(settings: Settings, identity_services: IdentityServices) -> FastAPI:
    app = FastAPI(
        title="Cochonnet API",
        version=version("cochonnet"),
        docs=None,
        telemetry={"tracing": False, "metrics": False, "logs": False, "operation_spans": False},
        lifespan=manage_resources,
        middleware=list_middleware(settings),
        exception_handlers=EXCEPTION_HANDLERS,
        generate_unique_id_function=lambda route: route.name,
        responses={
            **describe_errors(InvalidRequestError),
            "default": {"content": ERROR_CONTENT, "description": "Any other refusal or failure"},
        },
    )
    app.state.settings = settings
    app.state.identity_services = identity_services
    app.state.database = Database(
        settings, statement_timeout_seconds=settings.database_statement_timeout_seconds
    )
    for router in ROUTERS:
        app.include_router(router)
    install_web_app(app, settings)
    add_openapi_components(app, [(ErrorResponse, "serialization"), *MESSAGE_SCHEMAS])
    return app


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    logger.info("api_started", public_url=app.state.settings.public_url)
    yield
    await app.state.database.close()


def list_middleware(settings: Settings) -> list[Middleware]:
    """List the middleware from outermost to innermost."""
    cors_middleware = Middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "X-Request-Id", "Content-Disposition"],
    )
    return [
        Middleware(ProxyHeadersMiddleware, trusted_hosts=settings.trusted_proxies),
        *([cors_middleware] if settings.cors_origins else []),
        Middleware(RequestContextMiddleware),
        Middleware(BodyLimitMiddleware),
        # Level 1 keeps most of the size gain for a fraction of the default level's CPU time.
        Middleware(GZipMiddleware, compresslevel=1),
    ]
