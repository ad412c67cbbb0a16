import os
from pathlib import Path
from typing import Any, BinaryIO

import anyio
from sqlalchemy import Row, bindparam, func, insert, select
from sqlalchemy.exc import IntegrityError

from gantry.auth.dependencies import Principal
from gantry.auth.permissions import Permission
from gantry.core.database import Database
from gantry.core.errors import ApiError, ErrorCode
from gantry.core.limits import MAX_UNATTACHED_MEDIA_BYTES
from gantry.core.pagination import RowValues
from gantry.core.time import get_current_time
from gantry.media.models import Media
from gantry.media.processing import process_photo, process_video
from gantry.media.schemas import CentreMediaFields, MediaKind, MediaOwnerType, MediaVariant, UploadedMedia
from gantry.media.storage import create_storage_key, delete_media_files, write_media_files

# Bounds the memory of decoded pictures, and leaves processor time for other requests.
PROCESSING_LIMITER = anyio.CapacityLimiter(2)
READ_MEDIA = select(Media.__table__).where(Media.id == bindparam("media_id"))
PERMISSION_BY_OWNER_TYPE = {
    MediaOwnerType.COMMENT: Permission.EVENTS_READ,
    MediaOwnerType.EVENT: Permission.EVENTS_READ,
    MediaOwnerType.LOG_ENTRY: Permission.LOGBOOK_READ,
    MediaOwnerType.CRISIS_ENTRY: Permission.CRISIS_READ,
}


async def find_media(database: Database, media_id: str) -> Row[Any] | None:
    async with database.open_reader() as connection:
        return (await connection.execute(READ_MEDIA, {"media_id": media_id})).first()


async def load_media(database: Database, *, media_id: str) -> Row[Any]:
    media = await find_media(database, media_id)
    if media is None or media.deleted_at is not None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No media has id {media_id!r}.")
    return media


def can_read_media(principal: Principal, media: Row[Any]) -> bool:
    if media.owner_type is None:
        # The permission to upload, which an external user loses when the crisis closes.
        return bool(media.uploader_id == principal.user_id) and Permission.CRISIS_WRITE in principal.permissions
    if media.owner_type is MediaOwnerType.CRISIS_ENTRY and not principal.can_read_crisis(media.crisis_id):
        return False
    return PERMISSION_BY_OWNER_TYPE[media.owner_type] in principal.permissions


async def check_upload_quota(database: Database, *, uploader_id: str, incoming_bytes: int) -> None:
    statement = select(func.sum(Media.size_bytes)).where(Media.uploader_id == uploader_id, Media.owner_type.is_(None))
    async with database.open_reader() as connection:
        stored_bytes = await connection.scalar(statement) or 0
    if stored_bytes + incoming_bytes > MAX_UNATTACHED_MEDIA_BYTES:
        detail = f"This user has {stored_bytes} bytes of unattached media; the limit is {MAX_UNATTACHED_MEDIA_BYTES}."
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, detail)


def process_and_write(media_directory: Path, kind: MediaKind, file: BinaryIO) -> RowValues:
    media = process_photo(file) if kind is MediaKind.PHOTO else process_video(file)
    storage_key = create_storage_key(kind)
    sources = {MediaVariant.ORIGINAL: media.original, MediaVariant.THUMBNAIL: media.thumbnail}
    write_media_files(media_directory, storage_key, sources)
    return {
        "kind": kind,
        "storage_key": storage_key,
        "size_bytes": media.original.seek(0, os.SEEK_END),
        "duration_sec": media.duration_sec,
        "width": media.width,
        "height": media.height,
    }


async def store_media(
    database: Database, *, media_directory: Path, fields: CentreMediaFields, file: BinaryIO, uploader_id: str | None
) -> tuple[UploadedMedia, bool]:
    """Returns the media, and whether this call created it. The files are on disk before the row exists."""
    stored = await find_media(database, fields.id)
    if stored is None:
        row = await anyio.to_thread.run_sync(
            process_and_write, media_directory, fields.kind, file, limiter=PROCESSING_LIMITER
        )
        row |= {"id": fields.id, "uploader_id": uploader_id, "created_at": get_current_time()}
        try:
            async with database.begin_transaction() as connection:
                await connection.execute(insert(Media), row)
            return UploadedMedia.model_validate(row), True
        # An overlapping retry won. After any other error the row may have been committed, so its files must stay.
        except IntegrityError:
            await anyio.to_thread.run_sync(delete_media_files, media_directory, row["storage_key"])
            stored = await load_media(database, media_id=fields.id)
    if stored.uploader_id != uploader_id:
        raise ApiError(ErrorCode.ID_CONFLICT, f"Media {fields.id!r} belongs to another uploader.")
    return UploadedMedia.model_validate(stored), False
