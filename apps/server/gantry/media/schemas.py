from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field

from gantry.core.limits import MAX_MEDIA_COUNT
from gantry.core.schemas import DeviceId, RecordId, RequestModel, ResponseModel


class MediaKind(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"


class MediaOwnerType(StrEnum):
    COMMENT = "comment"
    EVENT = "event"
    LOG_ENTRY = "logEntry"
    CRISIS_ENTRY = "crisisEntry"


class MediaVariant(StrEnum):
    ORIGINAL = "original"
    THUMBNAIL = "thumbnail"


def validate_unique_ids(ids: list[str]) -> list[str]:
    if len(set(ids)) != len(ids):
        raise ValueError("expected each id once")
    return ids


MediaIds = Annotated[
    list[RecordId],
    Field(max_length=MAX_MEDIA_COUNT, description="Media that the author has uploaded and not yet attached."),
    AfterValidator(validate_unique_ids),
]


class Media(ResponseModel):
    id: str
    kind: MediaKind
    size_bytes: int = Field(description="The size of the stored file.")
    duration_sec: float | None
    width: int = Field(description="In pixels, when upright.")
    height: int = Field(description="In pixels, when upright.")


class UploadedMedia(Media):
    storage_key: str = Field(description="The file's path in the server's media directory.")


class CentreMediaFields(RequestModel):
    """The text fields of an upload."""

    id: RecordId
    kind: MediaKind
    size_bytes: int = Field(ge=0, description="The size of `file`.")


class MediaFields(CentreMediaFields):
    id: DeviceId
