"""Builds openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path
from typing import Any

from fastapi.openapi.utils import get_openapi
from pydantic import TypeAdapter

from gantry.core.errors import ErrorCode, Problem, describe_errors
from gantry.live.schemas import LiveAuthMessage, LiveMessage
from gantry.routes import ROUTERS

OPENAPI_FILE = Path(__file__).parents[1] / "openapi.json"
API_VERSION = "1.0.0"
# Schemas that no route declares as a model.
EXTRA_SCHEMAS: dict[str, Any] = {"Problem": Problem, "LiveMessage": LiveMessage, "LiveAuthMessage": LiveAuthMessage}
FRAMEWORK_SCHEMA_NAMES = ("HTTPValidationError", "ValidationError")
ERRORS_BY_SCHEME = {
    "accessToken": [
        ErrorCode.TOKEN_INVALID,
        ErrorCode.TOKEN_EXPIRED,
        ErrorCode.NO_PROFILE,
        ErrorCode.ACCOUNT_INACTIVE,
        ErrorCode.PERMISSION_DENIED,
    ],
    "centreKey": [ErrorCode.TOKEN_INVALID],
}

JsonObject = dict[str, Any]


def add_common_errors(operation: JsonObject) -> None:
    """Adds the errors that follow from the operation's input and credential to those that its route declares."""
    responses = operation["responses"]
    # FastAPI documents its own format of 422, which the error handlers replace.
    if "application/json" in responses.get("422", {}).get("content", {}):
        del responses["422"]
    descriptions = " ".join(response["description"] for response in responses.values())
    codes = {code for code in ErrorCode if f"`{code}`" in descriptions} | {ErrorCode.SERVICE_UNAVAILABLE}
    for requirement in operation.get("security", []):
        codes.update(code for scheme in requirement for code in ERRORS_BY_SCHEME[scheme])
    if "requestBody" in operation:
        codes.add(ErrorCode.PAYLOAD_TOO_LARGE)
    if "requestBody" in operation or "parameters" in operation:
        codes.add(ErrorCode.VALIDATION_FAILED)
    errors = {str(status): response for status, response in describe_errors(*sorted(codes)).items()}
    operation["responses"] = dict(sorted((responses | errors).items()))


def build_openapi() -> JsonObject:
    document = get_openapi(
        title="Gantry",
        version=API_VERSION,
        description="The API of Gantry's phone app, and under `/centre` the API of the supervision system.",
        routes=[route for router in ROUTERS for route in router.routes],
    )
    for operations in document["paths"].values():
        for operation in operations.values():
            add_common_errors(operation)
    schemas = document["components"]["schemas"]
    for name, annotation in EXTRA_SCHEMAS.items():
        schema = TypeAdapter(annotation).json_schema(mode="serialization", ref_template="#/components/schemas/{model}")
        schemas = schema.pop("$defs", {}) | schemas | {name: schema}
    names = sorted(schemas.keys() - FRAMEWORK_SCHEMA_NAMES)
    document["components"]["schemas"] = {name: schemas[name] for name in names}
    return document


def write_openapi() -> None:
    OPENAPI_FILE.write_text(json.dumps(build_openapi(), indent=2) + "\n")
