from sqlalchemy import Index

from gantry.core.models import TABLE_OPTIONS
from gantry.entries.models import TimelineEntry


class LogEntry(TimelineEntry):
    __tablename__ = "log_entries"
    __table_args__ = (Index(None, "created_at"), Index(None, "category", "created_at"), TABLE_OPTIONS)
