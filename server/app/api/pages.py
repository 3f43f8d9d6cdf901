"""Responses of the pages that open from a secret link, without sign-in."""

from fastapi import Request
from fastapi.responses import HTMLResponse

from app.models.enums import Locale
from app.services.templating import render_template

PRIVACY_HEADERS = {
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow, noarchive",
    "X-Content-Type-Options": "nosniff",
    "Cache-Control": "no-store",
}
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; img-src 'self' data:; style-src 'unsafe-inline'; "
    "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
)


def create_page_response(html: str, status_code: int = 200) -> HTMLResponse:
    headers = PRIVACY_HEADERS | {"Content-Security-Policy": CONTENT_SECURITY_POLICY}
    return HTMLResponse(html, status_code, headers)


def create_invalid_link_response(request: Request, advice_key: str) -> HTMLResponse:
    """The link identifies no one, so the page follows the browser's first language."""
    prefers_english = request.headers.get("Accept-Language", "").startswith("en")
    locale = Locale.EN if prefers_english else Locale.DE
    html = render_template("invalid_link.html", locale, advice_key=advice_key)
    return create_page_response(html, 404)
