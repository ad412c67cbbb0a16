from functools import partial
from typing import Annotated

from fastapi import Depends, Path, Query, Request, Response
from fastapi.responses import HTMLResponse

from gantry.auth.dependencies import Principal, Reader, RequirePermission, RequireReader
from gantry.auth.permissions import Permission, Profile
from gantry.core.cache import respond_cached
from gantry.core.dependencies import DatabaseDependency, SettingsDependency
from gantry.core.errors import ApiError, ErrorCode, describe_errors
from gantry.core.pagination import ListParameters
from gantry.core.routing import create_router, describe_repeat
from gantry.core.schemas import Page, RecordId
from gantry.core.sync import Clock
from gantry.crisis import models, service
from gantry.crisis.report import build_crisis_report
from gantry.crisis.schemas import Crisis, CrisisCreate, CrisisEntry
from gantry.crisis.service import CRISIS_ENTRIES
from gantry.entries.filters import build_timeline_filters
from gantry.entries.routing import EntryId, describe_create_responses, describe_delete_responses
from gantry.entries.schemas import TimelineParameters
from gantry.logbook.schemas import LogEntryCreate

router = create_router("crisis")

CrisisId = Annotated[RecordId, Path(alias="id")]
require_supervisor = RequirePermission(Permission.CRISIS_MANAGE)
Supervisor = Annotated[Principal, Depends(require_supervisor)]


@router.get("/crisis", response_model=Page[Crisis])
async def list_crises(
    request: Request,
    reader: Annotated[Reader, Depends(RequireReader(Permission.CRISIS_READ, Clock.CRISES))],
    parameters: Annotated[ListParameters, Query()],
    database: DatabaseDependency,
) -> Response:
    """The most recently opened first. An external user gets the open crisis or nothing, whatever the parameters."""
    is_external = reader.principal.profile is Profile.EXTERNAL
    load = partial(
        service.list_crises, database, parameters=parameters, clock_value=reader.clock_value, is_open_only=is_external
    )
    return await respond_cached(request, (reader.clock_value, is_external), load)


@router.post(
    "/crisis",
    status_code=201,
    responses=describe_repeat(Crisis) | describe_errors(ErrorCode.ID_CONFLICT, ErrorCode.CRISIS_ALREADY_OPEN),
)
async def open_crisis(
    supervisor: Supervisor, body: CrisisCreate, response: Response, database: DatabaseDependency
) -> Crisis:
    crisis, is_created = await service.open_crisis(database, supervisor=supervisor, crisis=body)
    response.status_code = 201 if is_created else 200
    return crisis


@router.post("/crisis/{id}/close", responses=describe_errors(ErrorCode.NOT_FOUND))
async def close_crisis(supervisor: Supervisor, crisis_id: CrisisId, database: DatabaseDependency) -> Crisis:
    """Makes the crisis logbook read-only and ends external users' access. Closing again changes nothing."""
    return await service.close_crisis(database, supervisor=supervisor, crisis_id=crisis_id)


@router.get(
    "/crisis/{id}/report",
    response_class=HTMLResponse,
    dependencies=[Depends(require_supervisor)],
    responses=describe_errors(ErrorCode.NOT_FOUND),
)
async def get_crisis_report(
    crisis_id: CrisisId, database: DatabaseDependency, settings: SettingsDependency
) -> HTMLResponse:
    """The whole timeline as one self-contained, printable HTML file."""
    report = await build_crisis_report(database, settings, crisis_id)
    return HTMLResponse(report.html, headers={"Content-Disposition": f'inline; filename="{report.file_name}"'})


@router.get("/crisis/{id}/entries", response_model=Page[CrisisEntry], responses=describe_errors(ErrorCode.NOT_FOUND))
async def list_crisis_entries(
    request: Request,
    reader: Annotated[Reader, Depends(RequireReader(Permission.CRISIS_READ, Clock.CRISIS_ENTRIES))],
    crisis_id: CrisisId,
    parameters: Annotated[TimelineParameters, Query()],
    database: DatabaseDependency,
) -> Response:
    """Staff can read every crisis, and an external user only the open one."""
    if not reader.principal.can_read_crisis(crisis_id):
        raise ApiError(
            ErrorCode.PERMISSION_DENIED, f"Profile external can read only the open crisis, not {crisis_id!r}."
        )
    filters = build_timeline_filters(models.CrisisEntry, parameters)
    load = partial(
        CRISIS_ENTRIES.list_entries,
        database,
        parameters=parameters,
        clock_value=reader.clock_value,
        parent_id=crisis_id,
        filters=filters,
    )
    return await respond_cached(request, reader.clock_value, load)


@router.post(
    "/crisis/{id}/entries",
    status_code=201,
    responses=describe_create_responses(CrisisEntry, ErrorCode.NOT_FOUND, ErrorCode.CRISIS_CLOSED),
)
async def create_crisis_entry(
    # An external user loses crisis:write on closing, and must still learn whether a retried entry was stored. A new
    # entry needs an open crisis, in which every profile has crisis:write.
    author: Annotated[Principal, Depends(RequirePermission(Permission.CRISIS_READ))],
    crisis_id: CrisisId,
    body: LogEntryCreate,
    response: Response,
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> CrisisEntry:
    """Adds an entry to the open crisis. A repeat answers 200, also after the crisis has closed."""
    entry, is_created = await CRISIS_ENTRIES.create_entry(
        database, author=author, entry=body, parent_id=crisis_id, categories=settings.categories.crisis_categories
    )
    response.status_code = 201 if is_created else 200
    return entry


@router.delete(
    "/crisis/{id}/entries/{itemId}", status_code=204, responses=describe_delete_responses(ErrorCode.CRISIS_CLOSED)
)
async def delete_crisis_entry(
    author: Annotated[Principal, Depends(RequirePermission(Permission.CRISIS_WRITE))],
    crisis_id: CrisisId,
    entry_id: EntryId,
    database: DatabaseDependency,
) -> None:
    """Deletes the caller's own entry, until its `deletableUntil` and while the crisis is open."""
    await CRISIS_ENTRIES.delete_entry(database, author=author, entry_id=entry_id, parent_id=crisis_id)
