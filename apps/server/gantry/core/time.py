from datetime import UTC, datetime, timedelta

from pydantic_core import to_jsonable_python

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)


def get_current_time() -> datetime:
    return datetime.now(UTC)


def format_timestamp(value: datetime) -> str:
    """Formats in UTC with six decimals, so that timestamps sort as strings."""
    # Pydantic's formatter is three times as fast as isoformat, but leaves out a fraction of zero.
    text: str = to_jsonable_python(value.astimezone(UTC))
    return text if value.microsecond else text.replace("Z", ".000000Z")


def convert_to_microseconds(value: datetime) -> int:
    return (value - EPOCH) // MICROSECOND


def convert_from_microseconds(microseconds: int) -> datetime:
    return EPOCH + microseconds * MICROSECOND


def resolve_created_at(created_at: datetime | None, received_at: datetime) -> datetime:
    """Returns `received_at` in place of a missing or future `created_at`."""
    return received_at if created_at is None else min(created_at, received_at)
