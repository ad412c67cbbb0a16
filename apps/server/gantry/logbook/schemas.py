from gantry.core.schemas import DeviceId, Name
from gantry.entries.schemas import TimelineEntry, TimelineEntryInput


class LogEntry(TimelineEntry):
    pass


class LogEntryCreate(TimelineEntryInput):
    """An entry of the logbook or of a crisis logbook. `category` is one of those in `GET /config`."""

    id: DeviceId


class CentreLogEntry(TimelineEntryInput):
    author_name: Name
