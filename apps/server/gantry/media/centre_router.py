from typing import Annotated

from fastapi import Path, Request, Response
from fastapi.responses import FileResponse

from gantry.auth.dependencies import create_centre_router
from gantry.core.dependencies import DatabaseDependency, SettingsDependency
from gantry.core.schemas import RecordId
from gantry.media import service, transfer
from gantry.media.schemas import CentreMediaFields, MediaVariant, UploadedMedia

router = create_centre_router()


@router.post("/media", status_code=201, responses=transfer.UPLOAD_RESPONSES, openapi_extra=transfer.UPLOAD_REQUEST)
async def upload_centre_media(request: Request, response: Response) -> UploadedMedia:
    """Stores a photo or a video, for one of the centre's records to attach."""
    return await transfer.receive_upload(request, response, fields_type=CentreMediaFields, uploader_id=None)


@router.get("/media/{id}", response_class=FileResponse, responses=transfer.DOWNLOAD_RESPONSES)
async def download_centre_media(
    media_id: Annotated[RecordId, Path(alias="id")],
    database: DatabaseDependency,
    settings: SettingsDependency,
    variant: MediaVariant = MediaVariant.ORIGINAL,
) -> FileResponse:
    media = await service.load_media(database, media_id=media_id)
    return await transfer.build_file_response(settings.media_directory, media.storage_key, variant)
