"""What the routes of the three kinds of entry declare in common."""

from typing import Annotated, Any

from fastapi import Path

from gantry.core.errors import ErrorCode, describe_errors
from gantry.core.routing import describe_repeat
from gantry.core.schemas import RecordId
from gantry.entries.schemas import Entry

EntryId = Annotated[RecordId, Path(alias="itemId")]


def describe_create_responses(item_type: type[Entry], *codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    return describe_repeat(item_type) | describe_errors(ErrorCode.ID_CONFLICT, ErrorCode.MEDIA_MISSING, *codes)


def describe_delete_responses(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    return describe_errors(ErrorCode.NOT_FOUND, ErrorCode.DELETE_WINDOW_EXPIRED, *codes)
