from fastapi import Request
from fastapi.responses import HTMLResponse

from app.api.pages import create_page_response
from app.models.enums import Locale
from app.services.templating import render_template


def create_invalid_link_response(request: Request, advice_key: str) -> HTMLResponse:
    """The link identifies no one, so the page follows the browser's first language."""
    prefers_english = request.headers.get("Accept-Language", "").startswith("en")
    locale = Locale.EN if prefers_english else Locale.DE
    html = render_template("invalid_link.html", locale, advice_key=advice_key)
    return create_page_response(html, 404)
