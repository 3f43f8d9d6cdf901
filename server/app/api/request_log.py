import logging
from time import perf_counter
from uuid import uuid4

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.logs import REQUEST_ID

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Gives each request an id, returns it as X-Request-ID and logs one record.

    The record holds the route's template, such as "/f/{link_token}", and never the URL.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id = uuid4().hex
        # Never reset: the request's task ends with it, after Uvicorn has logged any exception.
        REQUEST_ID.set(request_id)
        status_code = 500
        start = perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            fields = {
                "method": scope["method"],
                "route": getattr(scope.get("route"), "path", None),
                "status": status_code,
                "duration_ms": round((perf_counter() - start) * 1000, 1),
            }
            logger.info("request", extra={"fields": fields})
