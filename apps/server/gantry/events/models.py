from datetime import datetime

from sqlalchemy import Computed, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from gantry.core.models import TABLE_OPTIONS, Base, CategoryColumn, IdColumn, NameColumn
from gantry.events.schemas import EventKind, EventSource, EventStatus


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (Index(None, "is_closed", "updated_at"), TABLE_OPTIONS)

    id: Mapped[IdColumn] = mapped_column(primary_key=True)
    kind: Mapped[EventKind]
    category: Mapped[CategoryColumn]
    title: Mapped[NameColumn]
    description: Mapped[str] = mapped_column(Text)
    status: Mapped[EventStatus]
    # Lets one index return the current events in order, however long the history of closed ones.
    is_closed: Mapped[bool | None] = mapped_column(Computed("status = 'closed'", persisted=True))
    lat: Mapped[float]
    lng: Mapped[float]
    location_label: Mapped[NameColumn]
    reported_by: Mapped[IdColumn | None]
    reporter_name: Mapped[NameColumn | None]
    source: Mapped[EventSource]
    comment_count: Mapped[int]
    created_at: Mapped[datetime]
    received_at: Mapped[datetime]
    updated_at: Mapped[datetime] = mapped_column(index=True)
