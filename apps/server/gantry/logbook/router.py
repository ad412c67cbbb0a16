from typing import Annotated

from fastapi import Depends, Query, Request, Response

from gantry.auth.dependencies import Principal, Reader, RequirePermission, RequireReader
from gantry.auth.permissions import Permission
from gantry.config.categories import require_category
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

    async def load_page() -> Page[LogEntry]:
        filters = build_timeline_filters(models.LogEntry, parameters)
        async with database.open_reader() as connection:
            return await LOG_ENTRIES.load_page(connection, parameters, reader.clock_value, filters=filters)

    return await respond_cached(request, (reader.clock_value, parameters.created_from), load_page)


@router.post("/logbook", status_code=201, responses=describe_create_responses(LogEntry))
async def create_log_entry(
    author: LogbookAuthor,
    body: LogEntryCreate,
    response: Response,
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> LogEntry:
    require_category(settings.categories.log_categories, body.category)
    async with database.begin_transaction() as connection:
        entry, is_new = await LOG_ENTRIES.create_entry(connection, author, body)
    response.status_code = 201 if is_new else 200
    return entry


@router.delete("/logbook/{itemId}", status_code=204, responses=describe_delete_responses())
async def delete_log_entry(author: LogbookAuthor, entry_id: EntryId, database: DatabaseDependency) -> None:
    """Deletes the caller's own entry, until its `deletableUntil`."""
    async with database.begin_transaction() as connection:
        await LOG_ENTRIES.delete_entry(connection, author, entry_id)
