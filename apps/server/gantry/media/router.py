from typing import Annotated

from fastapi import Depends, Path, Request, Response
from fastapi.responses import FileResponse

from gantry.auth.dependencies import Principal, RequirePermission, RequireProfile
from gantry.auth.permissions import Permission
from gantry.core.dependencies import DatabaseDependency, SettingsDependency
from gantry.core.errors import ApiError, ErrorCode
from gantry.core.routing import create_router
from gantry.core.schemas import RecordId
from gantry.media import service, transfer
from gantry.media.schemas import MediaFields, MediaVariant, UploadedMedia

router = create_router("media")


@router.post("/media", status_code=201, responses=transfer.UPLOAD_RESPONSES, openapi_extra=transfer.UPLOAD_REQUEST)
async def upload_media(
    # Whoever may write any record has this permission.
    principal: Annotated[Principal, Depends(RequirePermission(Permission.CRISIS_WRITE))],
    request: Request,
    response: Response,
    database: DatabaseDependency,
) -> UploadedMedia:
    """Stores a photo (upright, as JPEG, at most 1920 px, without EXIF) or a video, for a record to attach."""
    incoming_bytes = int(request.headers.get("content-length", 0))
    await service.check_upload_quota(database, uploader_id=principal.user_id, incoming_bytes=incoming_bytes)
    return await transfer.receive_upload(request, response, fields_type=MediaFields, uploader_id=principal.user_id)


@router.get("/media/{id}", response_class=FileResponse, responses=transfer.DOWNLOAD_RESPONSES)
async def download_media(
    principal: Annotated[Principal, Depends(RequireProfile())],
    media_id: Annotated[RecordId, Path(alias="id")],
    database: DatabaseDependency,
    settings: SettingsDependency,
    variant: MediaVariant = MediaVariant.ORIGINAL,
) -> FileResponse:
    """Serves the file to whoever can read its record, or to its uploader until it is attached."""
    media = await service.load_media(database, media_id=media_id)
    if not service.can_read_media(principal, media):
        raise ApiError(ErrorCode.PERMISSION_DENIED, f"This user may not read media {media_id!r}.")
    return await transfer.build_file_response(settings.media_directory, media.storage_key, variant)
