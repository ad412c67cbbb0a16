from functools import partial
from typing import Annotated

from fastapi import Depends, Query, Request, Response

from gantry.auth.dependencies import Principal, Reader, RequirePermission, RequireReader
from gantry.auth.permissions import Permission
from gantry.core.cache import respond_cached
from gantry.core.dependencies import DatabaseDependency, SettingsDependency
from gantry.core.routing import create_router
from gantry.core.schemas import Page
from gantry.core.sync import Clock
from gantry.entries.filters import build_timeline_filters
from gantry.entries.routing import EntryId, describe_create_responses, describe_delete_responses
from gantry.entries.schemas import TimelineParameters
from gantry.logbook import models
from gantry.logbook.schemas import LogEntry, LogEntryCreate
from gantry.logbook.service import LOG_ENTRIES, limit_search_period

router = create_router("logbook")

LogbookAuthor = Annotated[Principal, Depends(RequirePermission(Permission.LOGBOOK_WRITE))]


@router.get("/logbook", response_model=Page[LogEntry])
async def list_log_entries(
    request: Request,
    reader: Annotated[Reader, Depends(RequireReader(Permission.LOGBOOK_READ, Clock.LOG_ENTRIES))],
    parameters: Annotated[TimelineParameters, Query()],
    database: DatabaseDependency,
) -> Response:
    """A `search` without `from` covers the 90 days before `to`, or before now."""
    parameters = limit_search_period(parameters)
    filters = build_timeline_filters(models.LogEntry, parameters)
    load = partial(
        LOG_ENTRIES.list_entries, database, parameters=parameters, clock_value=reader.clock_value, filters=filters
    )
    return await respond_cached(request, (reader.clock_value, parameters.created_from), load)


@router.post("/logbook", status_code=201, responses=describe_create_responses(LogEntry))
async def create_log_entry(
    author: LogbookAuthor,
    body: LogEntryCreate,
    response: Response,
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> LogEntry:
    entry, is_created = await LOG_ENTRIES.create_entry(
        database, author=author, entry=body, categories=settings.categories.log_categories
    )
    response.status_code = 201 if is_created else 200
    return entry


@router.delete("/logbook/{itemId}", status_code=204, responses=describe_delete_responses())
async def delete_log_entry(author: LogbookAuthor, entry_id: EntryId, database: DatabaseDependency) -> None:
    """Deletes the caller's own entry, until its `deletableUntil`."""
    await LOG_ENTRIES.delete_entry(database, author=author, entry_id=entry_id)
