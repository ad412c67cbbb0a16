"""The operations of the OpenAPI document, for tests that cover every route."""

from gantry.openapi import build_openapi

OPENAPI = build_openapi()
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}
