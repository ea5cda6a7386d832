from typing import Annotated

from fastapi import Depends, Request

from cochonnet.core.language import Language


async def negotiate_language(request: Request) -> Language:
    """Return the first supported language of Accept-Language, which clients list by preference."""
    tags = (tag.strip().lower()[:2] for tag in request.headers.get("accept-language", "").split(","))
    return "fr" if next((tag for tag in tags if tag in ("en", "fr")), "en") == "fr" else "en"


PreferredLanguage = Annotated[Language, Depends(negotiate_language)]
