from enum import StrEnum
from typing import Annotated

from pydantic import StringConstraints

from gantry.core.limits import MAX_CRISIS_NAME_LENGTH
from gantry.core.schemas import DeviceId, RecordId, RequestModel, ResponseModel, Timestamp
from gantry.entries.schemas import TimelineEntry
from gantry.logbook.schemas import CentreLogEntry


class CrisisStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class Crisis(ResponseModel):
    id: str
    name: str
    status: CrisisStatus
    opened_by: str
    opened_by_name: str
    opened_at: Timestamp
    closed_by: str | None
    closed_by_name: str | None
    closed_at: Timestamp | None
    updated_at: Timestamp


class CrisisCreate(RequestModel):
    id: DeviceId
    name: Annotated[str, StringConstraints(max_length=MAX_CRISIS_NAME_LENGTH, pattern=r"\S")]


class CrisisEntry(TimelineEntry):
    crisis_id: str


class CentreCrisisEntry(CentreLogEntry):
    crisis_id: RecordId
