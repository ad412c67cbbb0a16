from datetime import timedelta

from gantry.core.sync import Clock
from gantry.core.time import get_current_time
from gantry.entries.schemas import TimelineParameters
from gantry.entries.store import EntryStore
from gantry.logbook import models, schemas
from gantry.media.schemas import MediaOwnerType

DEFAULT_SEARCH_PERIOD = timedelta(days=90)

LOG_ENTRIES = EntryStore(
    model=models.LogEntry, item_type=schemas.LogEntry, owner_type=MediaOwnerType.LOG_ENTRY, clock=Clock.LOG_ENTRIES
)


def limit_search_period(parameters: TimelineParameters) -> TimelineParameters:
    """Gives a search without `from` a start, because no index can find text and the logbook only grows."""
    if not parameters.search.strip() or parameters.created_from is not None:
        return parameters
    created_from = (parameters.created_before or get_current_time()) - DEFAULT_SEARCH_PERIOD
    return parameters.model_copy(update={"created_from": created_from})
