from typing import Annotated, Self

from pydantic import Field, StringConstraints, model_validator

from gantry.core.limits import MAX_ENTRY_LENGTH, MAX_NAME_LENGTH
from gantry.core.pagination import ListParameters
from gantry.core.schemas import (
    CategoryId,
    InputTimestamp,
    Latitude,
    Longitude,
    RecordId,
    RequestModel,
    ResponseModel,
    Timestamp,
)
from gantry.media.schemas import Media, MediaIds


class Entry(ResponseModel):
    id: str
    author_id: str | None = Field(description="Null for a record from the centre.")
    author_name: str
    text: str = Field(description="Empty once deleted.")
    media: list[Media] = Field(description="Empty once deleted.")
    created_at: Timestamp = Field(description="When the record was written.")
    received_at: Timestamp = Field(description="When the server stored it.")
    updated_at: Timestamp
    deletable_until: Timestamp | None = Field(description="Null once deleted, and for a record from the centre.")
    deleted_at: Timestamp | None


class TimelineEntry(Entry):
    category: str = Field(description="The id of a configured category, or any value that the centre sent.")
    lat: float | None
    lng: float | None


class EntryInput(RequestModel):
    id: RecordId
    text: Annotated[str, StringConstraints(max_length=MAX_ENTRY_LENGTH)] = ""
    media_ids: MediaIds = Field(default_factory=list)
    created_at: InputTimestamp | None = Field(default=None, description="A future value becomes the receipt time.")

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if not self.text.strip() and not self.media_ids:
            raise ValueError("expected text or at least one item in mediaIds")
        return self


class TimelineEntryInput(EntryInput):
    category: CategoryId
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def validate_position(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("expected both lat and lng, or neither")
        return self


class TimelineParameters(ListParameters):
    category: CategoryId | None = None
    created_from: InputTimestamp | None = Field(default=None, alias="from", description="The earliest `createdAt`.")
    created_before: InputTimestamp | None = Field(
        default=None, alias="to", description="The first `createdAt` that is left out."
    )
    search: str = Field(default="", max_length=MAX_NAME_LENGTH, description="Text; ignores case and accents.")
