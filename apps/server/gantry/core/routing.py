from typing import Any

from fastapi import APIRouter
from fastapi.routing import APIRoute
from pydantic import BaseModel
from pydantic.alias_generators import to_camel


def build_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_router(tag: str, **options: Any) -> APIRouter:
    """Creates a router whose `operationId`s are its handlers' names in camelCase."""
    return APIRouter(tags=[tag], generate_unique_id_function=build_operation_id, **options)


def describe_file(*media_types: str) -> dict[int | str, dict[str, Any]]:
    """Builds the `responses` of a route that answers with a file."""
    schema = {"type": "string", "format": "binary"}
    return {200: {"content": {media_type: {"schema": schema} for media_type in media_types}}}


def describe_repeat(model: type[BaseModel]) -> dict[int | str, dict[str, Any]]:
    """Builds the `responses` of an idempotent create, which answers 200 in place of 201 to a repeat."""
    return {200: {"model": model, "description": "The same author has already stored this id."}}
