"""The HTTP side of uploads and downloads, which the app's and the centre's routes share."""

from pathlib import Path
from typing import Any

import anyio
from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import FileResponse
from pydantic import ValidationError
from starlette.datastructures import FormData, UploadFile
from starlette.types import Message, Receive

from gantry.core.dependencies import get_database, get_settings
from gantry.core.errors import ApiError, ErrorCode, build_validation_error, describe_errors
from gantry.core.limits import MAX_MEDIA_BYTES
from gantry.core.routing import describe_file, describe_repeat
from gantry.media.schemas import CentreMediaFields, MediaVariant, UploadedMedia
from gantry.media.service import store_media
from gantry.media.storage import get_media_path

MAX_FIELD_COUNT = 10
MAX_FIELD_BYTES = 1024
MIN_CHUNK_BYTES = 512 * 1024

UPLOAD_RESPONSES = describe_repeat(UploadedMedia) | describe_errors(
    ErrorCode.ID_CONFLICT, ErrorCode.MEDIA_UNSUPPORTED, ErrorCode.VIDEO_TOO_LONG
)
DOWNLOAD_RESPONSES = (
    describe_file("image/jpeg", "video/mp4")
    | {206: {"description": "The bytes that the `Range` header asks for."}}
    | describe_errors(ErrorCode.NOT_FOUND)
)
# The form is described here and parsed in the handler: FastAPI would receive a declared file before authentication.
UPLOAD_REQUEST: dict[str, Any] = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": ["id", "kind", "sizeBytes", "file"],
                    "properties": {
                        "id": {"type": "string", "description": "A UUID, or any record id from the centre."},
                        "kind": {"$ref": "#/components/schemas/MediaKind"},
                        "sizeBytes": {"type": "integer", "description": "The size of `file`."},
                        "file": {"type": "string", "format": "binary"},
                    },
                }
            }
        },
    }
}


def validate_form(form: FormData, fields_type: type[CentreMediaFields]) -> tuple[CentreMediaFields, UploadFile]:
    try:
        fields = fields_type.model_validate(dict(form))
    except ValidationError as error:
        raise RequestValidationError([each | {"loc": ("body", *each["loc"])} for each in error.errors()]) from error
    file = form.get("file")
    if not isinstance(file, UploadFile) or file.size is None:
        raise build_validation_error("body.file", file, "expected a part with a filename")
    if file.size > MAX_MEDIA_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"file is {file.size} bytes; the limit is {MAX_MEDIA_BYTES}.")
    if file.size != fields.size_bytes:
        raise build_validation_error("body.sizeBytes", fields.size_bytes, f"expected the size of file, {file.size}")
    return fields, file


def merge_chunks(receive: Receive) -> Receive:
    """The form parser hands each chunk to a thread. With the network's small chunks, that delays other requests."""

    async def receive_merged_chunk() -> Message:
        chunks: list[bytes] = []
        size_bytes = 0
        while (message := await receive())["type"] == "http.request":
            chunks.append(message.get("body", b""))
            size_bytes += len(chunks[-1])
            if size_bytes >= MIN_CHUNK_BYTES or not message.get("more_body"):
                return {**message, "body": b"".join(chunks)}
        return message

    return receive_merged_chunk


async def parse_form(request: Request) -> FormData:
    request = Request(request.scope, merge_chunks(request.receive))
    try:
        return await request.form(max_files=1, max_fields=MAX_FIELD_COUNT, max_part_size=MAX_FIELD_BYTES)
    except UnicodeError as error:
        content_type = request.headers["content-type"]
        raise build_validation_error("header.Content-Type", content_type, "expected charset utf-8") from error


async def receive_upload(
    request: Request, response: Response, *, fields_type: type[CentreMediaFields], uploader_id: str | None
) -> UploadedMedia:
    form = await parse_form(request)
    try:
        fields, file = validate_form(form, fields_type)
        media, is_created = await store_media(
            await get_database(request),
            media_directory=(await get_settings(request)).media_directory,
            fields=fields,
            file=file.file,
            uploader_id=uploader_id,
        )
    finally:
        await form.close()
    response.status_code = 201 if is_created else 200
    return media


async def build_file_response(media_directory: Path, storage_key: str, variant: MediaVariant) -> FileResponse:
    path = get_media_path(media_directory, storage_key, variant)
    # A missing file raises OSError here, which is a 503: its usual cause is a volume that is not mounted.
    return FileResponse(path, stat_result=await anyio.Path(path).stat())
