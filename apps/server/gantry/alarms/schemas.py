from enum import StrEnum
from typing import Self

from pydantic import Field, model_validator

from gantry.core.limits import MAX_NAME_LENGTH
from gantry.core.pagination import ListParameters
from gantry.core.schemas import ExternalId, InputTimestamp, Name, RequestModel, ResponseModel, Timestamp


class AlarmSeverity(StrEnum):
    MINOR = "minor"
    MAJOR = "major"
    CRITICAL = "critical"


class AlarmState(StrEnum):
    ACTIVE = "active"
    CLEARED = "cleared"


class EquipmentKind(StrEnum):
    SYSTEM = "system"
    FIELD = "field"


class Alarm(ResponseModel):
    """A technical alarm raised by a piece of equipment."""

    id: str
    equipment_id: str
    equipment_name: str
    equipment_kind: EquipmentKind
    code: str
    severity: AlarmSeverity
    state: AlarmState
    raised_at: Timestamp
    cleared_at: Timestamp | None
    updated_at: Timestamp


class AlarmCounts(ResponseModel):
    critical: int = 0
    major: int = 0
    minor: int = 0


class AlarmSummary(ResponseModel):
    active_counts: AlarmCounts


class EquipmentSummary(ResponseModel):
    raised_last_24_hours: int = Field(description="The number of alarms that the equipment raised in 24 hours.")


class EquipmentParameters(RequestModel):
    equipment_id: ExternalId


class AlarmListParameters(ListParameters):
    search: str = Field(
        default="", max_length=MAX_NAME_LENGTH, description="Part of an equipment name; ignores case and accents."
    )
    state: AlarmState | None = None
    severity: AlarmSeverity | None = None
    equipment_kind: EquipmentKind | None = None
    equipment_id: ExternalId | None = None


class CentreAlarm(RequestModel):
    id: ExternalId
    equipment_id: ExternalId
    equipment_name: Name
    equipment_kind: EquipmentKind
    code: Name
    severity: AlarmSeverity
    state: AlarmState
    raised_at: InputTimestamp
    cleared_at: InputTimestamp | None = Field(default=None, description="Given if and only if `state` is `cleared`.")

    @model_validator(mode="after")
    def validate_cleared_at(self) -> Self:
        if self.state is AlarmState.CLEARED and self.cleared_at is None:
            raise ValueError("expected clearedAt when state is cleared")
        if self.state is AlarmState.ACTIVE and self.cleared_at is not None:
            raise ValueError("expected no clearedAt when state is active")
        return self
