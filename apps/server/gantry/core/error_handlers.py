"""Turns every failure into a problem response."""

import reprlib
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy import exc
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from gantry.core.errors import PROBLEM_MEDIA_TYPE, ApiError, ErrorCode, Problem

RETRY_AFTER_SECONDS = 10
MAX_REPORTED_ERROR_COUNT = 5
SECRET_FIELDS = {"code", "codeVerifier", "nonce", "refreshToken"}
CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}
HEADERS_BY_STATUS = {401: {"WWW-Authenticate": "Bearer"}, 503: {"Retry-After": str(RETRY_AFTER_SECONDS)}}
DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.InternalError, exc.TimeoutError)

logger = structlog.get_logger()


def build_problem_response(error: ApiError) -> Response:
    detail = error.detail.encode(errors="backslashreplace").decode()
    problem = Problem(title=HTTPStatus(error.status).phrase, status=error.status, code=error.code, detail=detail)
    return Response(problem.model_dump_json(), error.status, HEADERS_BY_STATUS.get(error.status), PROBLEM_MEDIA_TYPE)


def describe_validation_error(error: dict[str, Any]) -> str:
    description = f"{'.'.join(map(str, error['loc']))}: {error['msg']}"
    if isinstance(error["input"], dict | list | bytes) or SECRET_FIELDS.intersection(error["loc"][:2]):
        return description
    return f"{description} (got {reprlib.repr(error['input'])})"


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        request.state.error_code = error.code
        return build_problem_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        detail = "; ".join(map(describe_validation_error, error.errors()[:MAX_REPORTED_ERROR_COUNT]))
        return await handle_api_error(request, ApiError(ErrorCode.VALIDATION_FAILED, detail))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> Response:
        # The framework's only other status is 400, for a body that it cannot parse.
        code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED)
        detail = f"{request.method} {reprlib.repr(request.scope['path'])}: {error.detail}"
        response = await handle_api_error(request, ApiError(code, detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(request: Request, error: ClientDisconnect) -> Response:
        return await handle_api_error(request, ApiError(ErrorCode.VALIDATION_FAILED, "The body is incomplete."))

    async def handle_outage(request: Request, error: Exception) -> Response:
        service = "disk" if isinstance(error, OSError) else "database"
        logger.error("service_unavailable", service=service, error=repr(error))
        detail = f"The server's {service} is unavailable."
        return await handle_api_error(request, ApiError(ErrorCode.SERVICE_UNAVAILABLE, detail))

    for error_class in (*DATABASE_OUTAGE_ERRORS, OSError):
        app.add_exception_handler(error_class, handle_outage)
