"""Pure ASGI middleware: Starlette's BaseHTTPMiddleware would halve the throughput of a list."""

import secrets
import time
from http import HTTPMethod

import structlog
from prometheus_client import Histogram
from starlette.datastructures import Headers, MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from gantry.core.error_handlers import build_problem_response
from gantry.core.errors import ApiError, ErrorCode
from gantry.core.limits import MAX_CENTRE_JSON_BYTES, MAX_JSON_BYTES, MAX_MEDIA_BYTES

UPLOAD_PATHS = ("/media", "/centre/media")
MULTIPART_OVERHEAD_BYTES = 16 * 1024
COMMON_HEADERS = [(b"cache-control", b"private, no-store"), (b"x-content-type-options", b"nosniff")]

REQUEST_DURATION = Histogram(
    "gantry_http_request_duration_seconds", "The duration of HTTP requests.", ["method", "route", "status"]
)

logger = structlog.get_logger()


def get_body_limit(path: str) -> int:
    if path in UPLOAD_PATHS:
        return MAX_MEDIA_BYTES + MULTIPART_OVERHEAD_BYTES
    return MAX_CENTRE_JSON_BYTES if path.startswith("/centre/") else MAX_JSON_BYTES


class BodyLimitMiddleware:
    """Applies each path's limit. Starlette's middleware alone would refuse a Content-Length in plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            return await self.app(scope, receive, send)
        limit = get_body_limit(scope["path"])
        content_length = int(Headers(scope=scope).get("content-length", 0))
        if content_length > limit:
            detail = f"Content-Length is {content_length} bytes; the limit is {limit}."
            return await build_problem_response(ApiError(ErrorCode.PAYLOAD_TOO_LARGE, detail))(scope, receive, send)
        return await RequestBodyLimitMiddleware(self.app, limit)(scope, receive, send)


class RequestLogMiddleware:
    """Gives each request an id, the common headers, one log line and one metric sample, also if its handler raises."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        started_at = time.perf_counter()
        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        status: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).raw.extend([*COMMON_HEADERS, (b"x-request-id", request_id.encode())])
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception:
            if status is not None:
                raise
            logger.exception("unhandled_error")
            error = ApiError(ErrorCode.INTERNAL_ERROR, f"Request {request_id} failed; see the server's log.")
            await build_problem_response(error)(scope, receive, send_with_headers)
        finally:
            record_request(scope, status, time.perf_counter() - started_at)


def record_request(scope: Scope, status: int | None, duration_seconds: float) -> None:
    # Labels come from closed sets, so that a client cannot make the metrics grow.
    route = scope["route"].path if "route" in scope else "unmatched"
    method = scope["method"] if scope["method"] in HTTPMethod.__members__ else "other"
    REQUEST_DURATION.labels(method, route, status).observe(duration_seconds)
    state = scope.get("state", {})
    # The query string is left out because it holds users' search text.
    write_log = logger.error if status is not None and status >= 500 else logger.info
    write_log(
        "request",
        method=method,
        path=scope["path"],
        status=status,
        duration_ms=round(duration_seconds * 1000, 1),
        user_id=state.get("user_id"),
        error_code=state.get("error_code"),
    )
