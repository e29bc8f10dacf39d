"""Pure ASGI middleware: the request log and the request body limit."""

import logging
import secrets
import time
from http import HTTPStatus

from fastapi import params
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from serwo.core.logs import request_id_context

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "x-request-id"
MAX_JSON_BODY_BYTES = 4 * 1024 * 1024
MAX_UPLOAD_BODY_BYTES = 32 * 1024 * 1024


class RequestLogMiddleware:
    """Logs the route's template, because a path or query string can hold a token or a name."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        # Not reset: uvicorn logs an unhandled exception later, in this request's own task.
        request_id_context.set(request_id)
        status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR
        started_at = time.perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                header = (REQUEST_ID_HEADER.encode(), request_id.encode())
                message["headers"] = [*message["headers"], header]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            fields = {
                "method": scope["method"],
                "route": getattr(scope.get("route"), "path", None),
                "status": status_code,
                "durationMs": round((time.perf_counter() - started_at) * 1000, 1),
            }
            logger.info("Request finished.", extra={"fields": fields})


def check_body_size(scope: Scope, byte_count: int) -> None:
    """The matched route sets the limit, so a Content-Type header cannot raise it."""
    body_field = getattr(scope.get("route"), "body_field", None)
    is_upload = body_field and isinstance(body_field.field_info, params.Form)
    max_byte_count = MAX_UPLOAD_BODY_BYTES if is_upload else MAX_JSON_BODY_BYTES
    if byte_count > max_byte_count:
        # FastAPI turns any other exception from the body stream into a 400.
        raise HTTPException(413, f"The request body exceeds {max_byte_count} bytes.")


class BodyLimitMiddleware:
    """Replaces FastAPI's `max_body_size`, whose plain-text 413 has no refusal code."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_with_limit() -> Message:
            nonlocal byte_count
            check_body_size(scope, int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            byte_count += len(message.get("body", b""))
            check_body_size(scope, byte_count)
            return message

        await self.app(scope, receive_with_limit if scope["type"] == "http" else receive, send)
