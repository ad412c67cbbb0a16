from datetime import datetime

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from gantry.core.models import Base, CategoryColumn, IdColumn, NameColumn


class Entry(Base):
    __abstract__ = True

    id: Mapped[IdColumn] = mapped_column(primary_key=True, sort_order=-1)
    # Null for an entry from the centre.
    author_id: Mapped[IdColumn | None]
    author_name: Mapped[NameColumn]
    text: Mapped[str] = mapped_column(Text)
    created_at: Mapped[datetime]
    received_at: Mapped[datetime]
    updated_at: Mapped[datetime] = mapped_column(index=True)
    # A deleted row keeps its content for the audit trail. The API never returns it.
    deleted_at: Mapped[datetime | None]


class TimelineEntry(Entry):
    """An entry of either logbook."""

    __abstract__ = True

    category: Mapped[CategoryColumn]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
