"""Forwards the company's change events from Redis to one WebSocket.

The client's first message is its access token, which keeps the token out of URLs and logs.
The server answers `{"changes": []}` once it is subscribed.
"""

import asyncio
import json
import time
from contextlib import suppress

import anyio
from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from redis import RedisError
from redis.asyncio import Redis

from serwo.auth.actor import Actor, authenticate_actor
from serwo.auth.tokens import InvalidTokenError
from serwo.core.config import get_settings
from serwo.core.database import open_session
from serwo.core.error_handlers import TRANSIENT_DATABASE_ERRORS
from serwo.core.errors import UnauthorizedError
from serwo.core.events import get_event_channel

AUTHENTICATION_TIMEOUT_SECONDS = 10
REAUTHENTICATION_INTERVAL_SECONDS = 60
UNAUTHORIZED_CLOSE_CODE = 4401


def load_actor(access_token: str) -> Actor:
    with open_session() as session:
        return authenticate_actor(session, access_token=access_token)


async def authenticate_socket(websocket: WebSocket, access_token: str) -> Actor:
    async with websocket.app.state.session_semaphore:
        return await run_in_threadpool(load_actor, access_token)


def has_user_change(event_text: str) -> bool:
    return any(change["entity"] == "user" for change in json.loads(event_text)["changes"])


async def forward_events(websocket: WebSocket, access_token: str) -> None:
    """Send events until `access_token` expires, or its user is disabled or changes role."""
    actor = await authenticate_socket(websocket, access_token)
    redis = Redis.from_url(
        get_settings().redis_url, decode_responses=True, socket_connect_timeout=1
    )
    async with redis, redis.pubsub() as subscription:
        await subscription.subscribe(get_event_channel(actor.company_id))
        authenticated_at = time.monotonic()
        while True:
            message = await subscription.get_message(timeout=REAUTHENTICATION_INTERVAL_SECONDS)
            event_text = message["data"] if message and message["type"] == "message" else None
            is_check_due = time.monotonic() - authenticated_at >= REAUTHENTICATION_INTERVAL_SECONDS
            if is_check_due or (event_text and has_user_change(event_text)):
                if (await authenticate_socket(websocket, access_token)).role is not actor.role:
                    raise InvalidTokenError
                authenticated_at = time.monotonic()
            if message:
                await websocket.send_text(event_text or '{"changes":[]}')


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    raise WebSocketDisconnect


async def serve_live_updates(websocket: WebSocket) -> None:
    await websocket.accept()
    close_code = None
    try:
        first_message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if first_message["type"] == "websocket.disconnect":
            return
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(forward_events, websocket, first_message.get("text") or "")
            tasks.start_soon(wait_for_disconnect, websocket)
    except* (UnauthorizedError, TimeoutError):
        close_code = UNAUTHORIZED_CLOSE_CODE
    except* (RedisError, *TRANSIENT_DATABASE_ERRORS):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    if close_code:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
