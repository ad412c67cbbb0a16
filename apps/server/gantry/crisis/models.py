from datetime import datetime

from sqlalchemy import Computed, ForeignKey, Index, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from gantry.core.models import TABLE_OPTIONS, Base, IdColumn, NameColumn
from gantry.crisis.schemas import CrisisStatus
from gantry.entries.models import TimelineEntry


class Crisis(Base):
    __tablename__ = "crises"

    id: Mapped[IdColumn] = mapped_column(primary_key=True)
    name: Mapped[NameColumn]
    status: Mapped[CrisisStatus]
    # A unique index ignores nulls, so the database itself refuses a second open crisis.
    open_marker: Mapped[int | None] = mapped_column(
        SmallInteger, Computed("CASE WHEN status = 'open' THEN 1 END", persisted=True), unique=True
    )
    opened_by: Mapped[IdColumn]
    opened_by_name: Mapped[NameColumn]
    opened_at: Mapped[datetime]
    closed_by: Mapped[IdColumn | None]
    closed_by_name: Mapped[NameColumn | None]
    closed_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(index=True)


class CrisisEntry(TimelineEntry):
    __tablename__ = "crisis_entries"
    __table_args__ = (Index(None, "crisis_id", "created_at"), Index(None, "created_at"), TABLE_OPTIONS)

    crisis_id: Mapped[IdColumn] = mapped_column(ForeignKey(Crisis.id))
