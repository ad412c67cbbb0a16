from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from gantry.alarms.schemas import AlarmSeverity, AlarmState, EquipmentKind
from gantry.core.models import TABLE_OPTIONS, Base, IdColumn, NameColumn


class Alarm(Base):
    __tablename__ = "alarms"
    __table_args__ = (
        Index(None, "state", "updated_at"),
        Index(None, "state", "severity", "updated_at"),
        Index(None, "equipment_id", "updated_at"),
        TABLE_OPTIONS,
    )

    id: Mapped[IdColumn] = mapped_column(primary_key=True)
    equipment_id: Mapped[IdColumn]
    equipment_name: Mapped[NameColumn]
    equipment_kind: Mapped[EquipmentKind]
    code: Mapped[NameColumn]
    severity: Mapped[AlarmSeverity]
    state: Mapped[AlarmState]
    raised_at: Mapped[datetime]
    cleared_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(index=True)


class EquipmentName(Base):
    """Every name that a piece of equipment has had. A search scans this table, which does not grow with the history."""

    __tablename__ = "equipment_names"

    equipment_id: Mapped[IdColumn] = mapped_column(primary_key=True)
    name: Mapped[NameColumn] = mapped_column(primary_key=True)
