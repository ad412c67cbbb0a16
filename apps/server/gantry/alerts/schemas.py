from enum import StrEnum
from typing import Annotated

from pydantic import Field, StringConstraints

from gantry.core.limits import MAX_DESCRIPTION_LENGTH
from gantry.core.schemas import InputTimestamp, Name, RecordId, RequestModel, ResponseModel, Timestamp


class AlertSeverity(StrEnum):
    INFO = "info"
    WARNING = "warning"
    CRITICAL = "critical"


class Alert(ResponseModel):
    """An operating alert. It is open until `endedAt` is set."""

    id: str
    severity: AlertSeverity
    message: str
    source: str
    started_at: Timestamp
    acknowledged: bool
    ended_at: Timestamp | None
    expires_at: Timestamp | None
    updated_at: Timestamp


class CentreAlert(RequestModel):
    id: RecordId
    severity: AlertSeverity
    message: Annotated[str, StringConstraints(min_length=1, max_length=MAX_DESCRIPTION_LENGTH)]
    source: Name
    started_at: InputTimestamp
    acknowledged: bool = False
    ended_at: InputTimestamp | None = None
    expires_at: InputTimestamp | None = Field(default=None, description="The server ends the alert at this time.")
