"""The files by which iOS and Android verify that shared links may open the app."""

from typing import Any

from fastapi import APIRouter

from cochonnet.core.dependencies import AppSettings
from cochonnet.core.errors import NotFoundError

router = APIRouter(prefix="/.well-known")


@router.get("/apple-app-site-association")
async def get_apple_association(settings: AppSettings) -> dict[str, Any]:
    if not settings.apple_team_id:
        raise NotFoundError("APPLE_TEAM_ID is not set")
    app_id = f"{settings.apple_team_id}.{settings.ios_bundle_id}"
    components = [{"/": "/game/*"}, {"/": "/tournament/*"}]
    return {"applinks": {"details": [{"appIDs": [app_id], "components": components}]}}


@router.get("/assetlinks.json")
async def get_android_association(settings: AppSettings) -> list[dict[str, Any]]:
    if not settings.android_certificate_fingerprints:
        raise NotFoundError("ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
