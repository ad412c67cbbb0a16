from datetime import datetime, timedelta
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import AfterValidator, BeforeValidator, Field

from gantry.core.limits import MAX_BATCH_SEGMENT_COUNT, MAX_NAME_LENGTH
from gantry.core.schemas import ExternalId, InputTimestamp, RequestModel, ResponseModel, Timestamp
from gantry.core.time import get_current_time
from gantry.traffic.geometry import Geometry

MAX_MEASUREMENT_LEAD = timedelta(minutes=5)


class TrafficLevel(StrEnum):
    FREE = "free"
    DENSE = "dense"
    CONGESTED = "congested"
    BLOCKED = "blocked"
    UNKNOWN = "unknown"


def convert_numeric_id(value: object) -> object:
    """GeoJSON allows numeric ids, and some GIS tools write 6011 as 6011.0."""
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return str(value) if type(value) is int else value


def validate_not_in_future(value: datetime) -> datetime:
    # A future measurement would block every later one, and keep its segment from turning stale.
    if value > get_current_time() + MAX_MEASUREMENT_LEAD:
        raise ValueError(f"expected at most {MAX_MEASUREMENT_LEAD.seconds} s after the server's time")
    return value


SegmentId = Annotated[ExternalId, BeforeValidator(convert_numeric_id)]


class TrafficProperties(ResponseModel):
    name: str | None = Field(
        default=None,
        exclude_if=lambda name: name is None,
        description="Absent for an unnamed segment, and wherever `geometry` is null.",
    )
    level: TrafficLevel
    measured_at: Timestamp | None = Field(description="Null until the centre sends a level.")


class TrafficFeature(ResponseModel):
    type: Literal["Feature"] = "Feature"
    id: str
    geometry: Geometry | None = Field(description="Null if the geometry and name are unchanged since `updatedSince`.")
    properties: TrafficProperties


class TrafficCollection(ResponseModel):
    type: Literal["FeatureCollection"] = "FeatureCollection"
    features: list[TrafficFeature]
    removed_ids: list[str] = Field(description="The segments removed since `updatedSince`.")
    synced_until: Timestamp


class TrafficParameters(RequestModel):
    updated_since: InputTimestamp | None = Field(default=None, description="A previous `syncedUntil`.")


class CentreTrafficProperties(RequestModel):
    name: str | None = Field(default=None, max_length=MAX_NAME_LENGTH, description="Null or missing keeps the name.")
    level: TrafficLevel
    measured_at: Annotated[InputTimestamp, AfterValidator(validate_not_in_future)]


class CentreTrafficFeature(RequestModel):
    type: Literal["Feature"]
    id: SegmentId
    geometry: Geometry | None = Field(default=None, description="Null keeps the geometry of a known segment.")
    properties: CentreTrafficProperties


class CentreTrafficCollection(RequestModel):
    type: Literal["FeatureCollection"]
    features: list[CentreTrafficFeature] = Field(max_length=MAX_BATCH_SEGMENT_COUNT)


class TrafficRemoval(RequestModel):
    ids: list[SegmentId] = Field(max_length=MAX_BATCH_SEGMENT_COUNT)
