"""The foreman link's landing page, and the files that let iOS and Android skip it."""

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from app.api.dependencies import ResourcesDep
from app.api.pages import create_invalid_link_response, create_page_response
from app.errors import ApiError, ErrorCode
from app.services.auth.foremen import get_greeting
from app.services.templating import render_template

router = APIRouter(include_in_schema=False)

APP_ID = "de.reinblick.app"


@router.get("/f/{link_token}")
def show_foreman_link(link_token: str, request: Request, resources: ResourcesDep) -> HTMLResponse:
    try:
        locale = get_greeting(resources, link_token).locale
    except ApiError:
        return create_invalid_link_response(request, "accounts.link_invalid_text")
    return create_page_response(render_template("foreman_link.html", locale, link_token=link_token))


@router.get("/.well-known/apple-app-site-association")
def get_apple_association(resources: ResourcesDep) -> dict[str, object]:
    team_id = resources.settings.apple_team_id
    if team_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, "APPLE_TEAM_ID is not set")
    details = {"appIDs": [f"{team_id}.{APP_ID}"], "components": [{"/": "/f/*"}]}
    return {"applinks": {"details": [details]}}


@router.get("/.well-known/assetlinks.json")
def get_android_association(resources: ResourcesDep) -> list[dict[str, object]]:
    fingerprint = resources.settings.android_cert_fingerprint
    if fingerprint is None:
        raise ApiError(ErrorCode.NOT_FOUND, "ANDROID_CERT_FINGERPRINT is not set")
    target = {
        "namespace": "android_app",
        "package_name": APP_ID,
        "sha256_cert_fingerprints": [fingerprint],
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
