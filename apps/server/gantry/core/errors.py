"""The API's errors, as RFC 9457 problem details with a stable `code`."""

import reprlib
from enum import StrEnum
from typing import Any

from pydantic import Field

from gantry.core.schemas import ResponseModel

PROBLEM_MEDIA_TYPE = "application/problem+json"


class ErrorCode(StrEnum):
    TOKEN_INVALID = "token_invalid"
    TOKEN_EXPIRED = "token_expired"
    NO_PROFILE = "no_profile"
    ACCOUNT_INACTIVE = "account_inactive"
    PERMISSION_DENIED = "permission_denied"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    ID_CONFLICT = "id_conflict"
    DELETE_WINDOW_EXPIRED = "delete_window_expired"
    CRISIS_ALREADY_OPEN = "crisis_already_open"
    CRISIS_CLOSED = "crisis_closed"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    MEDIA_UNSUPPORTED = "media_unsupported"
    VALIDATION_FAILED = "validation_failed"
    MEDIA_MISSING = "media_missing"
    VIDEO_TOO_LONG = "video_too_long"
    INTERNAL_ERROR = "internal_error"
    SERVICE_UNAVAILABLE = "service_unavailable"


STATUS_BY_CODE = {
    ErrorCode.TOKEN_INVALID: 401,
    ErrorCode.TOKEN_EXPIRED: 401,
    ErrorCode.NO_PROFILE: 403,
    ErrorCode.ACCOUNT_INACTIVE: 403,
    ErrorCode.PERMISSION_DENIED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.ID_CONFLICT: 409,
    ErrorCode.DELETE_WINDOW_EXPIRED: 409,
    ErrorCode.CRISIS_ALREADY_OPEN: 409,
    ErrorCode.CRISIS_CLOSED: 409,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.MEDIA_UNSUPPORTED: 415,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.MEDIA_MISSING: 422,
    ErrorCode.VIDEO_TOO_LONG: 422,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class Problem(ResponseModel):
    title: str = Field(description="The HTTP status phrase.")
    status: int
    code: ErrorCode
    detail: str = Field(description="A technical explanation that names the parameter and value.")


class ApiError(Exception):
    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.status = STATUS_BY_CODE[code]


def build_validation_error(location: str, value: object, reason: str) -> ApiError:
    """Builds the 422 for a rule that a schema cannot express, such as one that depends on stored records."""
    return ApiError(ErrorCode.VALIDATION_FAILED, f"{location}: {reason} (got {reprlib.repr(value)})")


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Builds a route's `responses`. The errors that routes have in common are added to the OpenAPI file later."""
    return {
        status: {
            "description": ", ".join(f"`{code}`" for code in codes if STATUS_BY_CODE[code] == status),
            "content": {PROBLEM_MEDIA_TYPE: {"schema": {"$ref": "#/components/schemas/Problem"}}},
        }
        for status in sorted({STATUS_BY_CODE[code] for code in codes})
    }
