from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from gantry.core.models import TABLE_OPTIONS, IdColumn
from gantry.entries.models import Entry
from gantry.events.models import Event


class Comment(Entry):
    __tablename__ = "comments"
    __table_args__ = (Index(None, "event_id", "created_at"), Index(None, "created_at"), TABLE_OPTIONS)

    event_id: Mapped[IdColumn] = mapped_column(ForeignKey(Event.id))
