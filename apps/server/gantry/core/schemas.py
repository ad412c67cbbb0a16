"""Base models and field types of the API's requests and responses."""

from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from gantry.core.limits import MAX_BATCH_RECORD_COUNT, MAX_CATEGORY_LENGTH, MAX_ID_LENGTH, MAX_NAME_LENGTH
from gantry.core.time import EPOCH, format_timestamp

LATEST_TIMESTAMP = datetime(9000, 1, 1, tzinfo=UTC)

ItemT = TypeVar("ItemT")


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, allow_inf_nan=False)


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        validate_by_alias=False,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


def parse_timestamp(value: object) -> datetime:
    # Pydantic alone would also accept a number, and guess whether it counts seconds or milliseconds.
    if not isinstance(value, str):
        raise ValueError("expected an ISO 8601 string with an offset")
    return datetime.fromisoformat(value)


def normalize_timestamp(value: datetime) -> datetime:
    if not EPOCH <= value < LATEST_TIMESTAMP:
        raise ValueError(f"expected a year from {EPOCH.year} to {LATEST_TIMESTAMP.year - 1}")
    return value.astimezone(UTC)


def validate_id_characters(value: str) -> str:
    # MySQL ignores trailing spaces when it compares strings, so "a" and "a " would be one record.
    if value != value.strip() or not value.isprintable():
        raise ValueError("expected printable characters and no leading or trailing space")
    return value


Timestamp = Annotated[
    datetime,
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
InputTimestamp = Annotated[AwareDatetime, BeforeValidator(parse_timestamp), AfterValidator(normalize_timestamp)]

# The id that a phone gives a record or a file: a UUID.
DeviceId = Annotated[str, StringConstraints(pattern=r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$")]
# The id of a segment, an alarm or a piece of equipment. It never appears in a path, so it may contain "/".
ExternalId = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_ID_LENGTH), AfterValidator(validate_id_characters)
]
# The id of any other record, from a phone or from the centre.
RecordId = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_ID_LENGTH, pattern=r"^[^/]+$"),
    AfterValidator(validate_id_characters),
]

Name = Annotated[str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH)]
CategoryId = Annotated[str, StringConstraints(min_length=1, max_length=MAX_CATEGORY_LENGTH)]
Latitude = Annotated[float, Field(ge=-90, le=90, strict=True, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, strict=True, allow_inf_nan=False)]


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    has_more: bool
    next_cursor: str | None = Field(
        description="The next page's `cursor`. Null with `updatedSince` or on the last page."
    )
    synced_until: Timestamp = Field(description="The `updatedSince` that returns every later change.")


class Batch(RequestModel, Generic[ItemT]):
    """Records from the centre, stored whole or refused whole."""

    items: list[ItemT] = Field(max_length=MAX_BATCH_RECORD_COUNT)


class BatchResult(ResponseModel):
    changed_count: int = Field(description="The number of records that the request created or changed.")
