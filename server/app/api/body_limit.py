from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from app.api.error_handlers import create_error_response
from app.errors import ApiError, ErrorCode

MAX_BODY_BYTES = 12 * 1024 * 1024


class BodyLimitMiddleware:
    """Starlette's body limit, with an `ErrorBody` for an excessive Content-Length.

    Starlette refuses that in plain text, which the app would take for a proxy's failure and retry.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        length = Headers(scope=scope).get("content-length", "") if scope["type"] == "http" else ""
        if length.isdecimal() and int(length) > MAX_BODY_BYTES:
            error = ApiError(ErrorCode.TOO_LARGE, f"the body exceeds {MAX_BODY_BYTES} bytes")
            await create_error_response(error)(scope, receive, send)
        else:
            await self._app(scope, receive, send)
