from typing import Annotated

from fastapi import Depends, Request

from cochonnet.core.dependencies import AppSettings, get_database
from cochonnet.core.keys import derive_key
from cochonnet.core.rate_limits import enforce_rate_limit
from cochonnet.modules.auth.service import IdentityServices


async def get_identity_services(request: Request) -> IdentityServices:
    services: IdentityServices = request.app.state.identity_services
    return services


async def limit_sign_in_rate(request: Request, settings: AppSettings) -> None:
    """Count per route and client address. The address is stored only as a keyed hash."""
    address = request.client.host if request.client else ""
    address_hash = derive_key(settings.secret_key, f"client-address:{address}").hex()
    await enforce_rate_limit(
        get_database(request),
        key=f"{request.scope['path']}:{address_hash}",
        limit=settings.sign_in_rate_limit_per_minute,
    )


AppIdentityServices = Annotated[IdentityServices, Depends(get_identity_services)]
