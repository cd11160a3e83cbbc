"""The association files with which iOS and Android open our https links in the app."""

from typing import Any

from fastapi import APIRouter

from setlight.core.context import RequestContext
from setlight.core.errors import NotFoundError

APPLICATION_ID = "app.setlight"
APP_LINK_PATHS = ["/e/*", "/d/*", "/b/*", "/sign-in"]

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_association(context: RequestContext) -> dict[str, Any]:
    team_id = context.settings.apple_team_id
    if team_id is None:
        raise NotFoundError("file")
    details = {
        "appIDs": [f"{team_id}.{APPLICATION_ID}"],
        "components": [{"/": path} for path in APP_LINK_PATHS],
    }
    return {"applinks": {"details": [details]}}


@router.get("/assetlinks.json")
async def get_android_association(context: RequestContext) -> list[dict[str, Any]]:
    fingerprints = context.settings.android_certificate_fingerprints
    if not fingerprints:
        raise NotFoundError("file")
    target = {
        "namespace": "android_app",
        "package_name": APPLICATION_ID,
        "sha256_cert_fingerprints": fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
