from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from gantry.core.limits import MAX_DESCRIPTION_LENGTH
from gantry.core.pagination import ListParameters
from gantry.core.schemas import (
    CategoryId,
    DeviceId,
    InputTimestamp,
    Latitude,
    Longitude,
    Name,
    Page,
    RecordId,
    RequestModel,
    ResponseModel,
    Timestamp,
)
from gantry.media.schemas import Media, MediaIds

Description = Annotated[str, StringConstraints(max_length=MAX_DESCRIPTION_LENGTH)]


class EventKind(StrEnum):
    INCIDENT = "incident"
    MEASURE = "measure"


class EventStatus(StrEnum):
    REPORTED = "reported"
    CONFIRMED = "confirmed"
    IN_PROGRESS = "inProgress"
    CLOSED = "closed"


class EventSource(StrEnum):
    APP = "app"
    CENTRE = "centre"


class EventPin(ResponseModel):
    """What the map shows of an event that is not closed."""

    id: str
    kind: EventKind
    category: str = Field(description="The id of a configured category, or any value that the centre sent.")
    title: str
    status: EventStatus
    lat: float
    lng: float
    location_label: str
    updated_at: Timestamp


class ClosedEventPin(ResponseModel):
    """Tells a reader of `updatedSince` to remove a pin."""

    id: str
    status: Literal[EventStatus.CLOSED]
    updated_at: Timestamp


class PinPage(Page[EventPin | ClosedEventPin]):
    """A closed event appears only with `updatedSince`."""


class Event(EventPin):
    """An incident or an operating measure."""

    description: str
    reported_by: str | None = Field(description="The reporter's user id. Null for an event from the centre.")
    reporter_name: str | None
    source: EventSource
    media: list[Media]
    comment_count: int
    created_at: Timestamp = Field(description="When the event was written.")
    received_at: Timestamp = Field(description="When the server stored it.")


class EventCreate(RequestModel):
    id: DeviceId
    category: CategoryId = Field(description="The id of one of `eventCategories` in `GET /config`.")
    description: Description = ""
    lat: Latitude
    lng: Longitude
    media_ids: MediaIds = Field(default_factory=list)
    created_at: InputTimestamp | None = Field(default=None, description="A future value becomes the receipt time.")


class EventListParameters(ListParameters):
    kind: EventKind | None = None
    status: list[EventStatus] = Field(default_factory=list, description="Without it, all but `closed`.")


class CentreEvent(RequestModel):
    """A new id needs `kind`, `category`, `title`, `status`, `lat` and `lng`. A null or missing field is not changed."""

    id: RecordId
    kind: EventKind | None = None
    category: CategoryId | None = None
    title: Name | None = None
    description: Description | None = None
    status: EventStatus | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    location_label: Name | None = Field(default=None, description="Defaults to the road nearest a new position.")
    reporter_name: Name | None = Field(default=None, description="Used for a new id only.")
    created_at: InputTimestamp | None = Field(default=None, description="Used for a new id only.")
    media_ids: MediaIds | None = Field(default=None, description="Used for a new id only.")
