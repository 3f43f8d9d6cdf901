"""The WebSocket that tells a phone when to pull.

The phone's first message is its session token, which keeps the token out of URLs and logs. The
server answers {"revision": n} at once, and again after each revision that concerns the member.
"""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.exc import OperationalError

from app.api.dependencies import ResourcesDep
from app.errors import ApiError
from app.services.context import Caller, Context
from app.services.live import RevisionListener
from app.services.tokens import decode_session_token

router = APIRouter()

TOKEN_TIMEOUT_SECONDS = 10
# Revisions that arrive within this interval share one message.
MESSAGE_INTERVAL_SECONDS = 0.5
CLOSE_UNAUTHENTICATED = 4401


@router.websocket("/live")
async def stream_revisions(websocket: WebSocket, resources: ResourcesDep) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = await receive_token(websocket)
            caller = Caller(resources, decode_session_token(resources.settings, token))
            await send_until_disconnect(websocket, caller)
        except ApiError:
            await websocket.close(CLOSE_UNAUTHENTICATED)
        except (TimeoutError, OperationalError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def receive_token(websocket: WebSocket) -> str:
    message = await asyncio.wait_for(websocket.receive(), TOKEN_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def send_until_disconnect(websocket: WebSocket, caller: Caller) -> None:
    tasks = [
        asyncio.create_task(send_revisions(websocket, caller)),
        asyncio.create_task(wait_for_disconnect(websocket)),
    ]
    try:
        finished, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        finished.pop().result()
    finally:
        for task in tasks:
            task.cancel()


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        continue


async def send_revisions(websocket: WebSocket, caller: Caller) -> None:
    listener: RevisionListener = websocket.app.state.revision_listener
    context = await run_in_threadpool(load_context, caller)
    with listener.subscribe(context.member) as subscription:
        while True:
            subscription.changed.clear()
            revision = subscription.revision
            if subscription.needs_session_check:
                subscription.needs_session_check = False
                # Raises for a deactivated member, which ends the stream.
                revision = (await run_in_threadpool(load_context, caller)).company.revision
            await websocket.send_json({"revision": revision})
            await asyncio.sleep(MESSAGE_INTERVAL_SECONDS)
            await subscription.changed.wait()


def load_context(caller: Caller) -> Context:
    with caller.begin_read() as context:
        return context
