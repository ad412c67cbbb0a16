from datetime import datetime

from sqlalchemy import Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from gantry.alerts.schemas import AlertSeverity
from gantry.core.models import TABLE_OPTIONS, Base, IdColumn, NameColumn


class Alert(Base):
    __tablename__ = "alerts"
    __table_args__ = (Index(None, "ended_at", "updated_at"), TABLE_OPTIONS)

    id: Mapped[IdColumn] = mapped_column(primary_key=True)
    severity: Mapped[AlertSeverity]
    message: Mapped[str] = mapped_column(Text)
    source: Mapped[NameColumn]
    started_at: Mapped[datetime]
    acknowledged: Mapped[bool]
    ended_at: Mapped[datetime | None]
    expires_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(index=True)
