from functools import partial
from typing import Annotated

from fastapi import Depends, Path, Query, Request, Response

from gantry.auth.dependencies import Reader, RequirePermission, RequireReader
from gantry.auth.permissions import Permission
from gantry.core.cache import respond_cached
from gantry.core.dependencies import DatabaseDependency, SettingsDependency
from gantry.core.errors import ApiError, ErrorCode, describe_errors
from gantry.core.pagination import ListParameters
from gantry.core.routing import create_router, describe_repeat
from gantry.core.schemas import Page, RecordId
from gantry.core.sync import Clock
from gantry.events import service
from gantry.events.schemas import Event, EventCreate, EventListParameters, PinPage
from gantry.traffic.road_names import RoadIndexCacheDependency

router = create_router("events")


@router.get("/events", response_model=Page[Event])
async def list_events(
    request: Request,
    reader: Annotated[Reader, Depends(RequireReader(Permission.EVENTS_READ, Clock.EVENTS))],
    parameters: Annotated[EventListParameters, Query()],
    database: DatabaseDependency,
) -> Response:
    """Lists events, the most recently updated first."""
    load = partial(service.list_events, database, parameters=parameters, clock_value=reader.clock_value)
    return await respond_cached(request, reader.clock_value, load)


@router.post(
    "/events",
    status_code=201,
    responses=describe_repeat(Event) | describe_errors(ErrorCode.ID_CONFLICT, ErrorCode.MEDIA_MISSING),
)
async def create_event(
    reader: Annotated[Reader, Depends(RequireReader(Permission.EVENTS_WRITE, Clock.ROAD_NETWORK))],
    body: EventCreate,
    response: Response,
    database: DatabaseDependency,
    settings: SettingsDependency,
    road_index_cache: RoadIndexCacheDependency,
) -> Event:
    """Reports an event. Its kind and title come from its category, and its label from the nearest road."""
    event, is_created = await service.report_event(
        database,
        report=body,
        reporter_id=reader.principal.user_id,
        reporter_name=reader.principal.display_name,
        categories=settings.categories,
        road_index=await road_index_cache.load_index(reader.clock_value),
    )
    response.status_code = 201 if is_created else 200
    return event


@router.get(
    "/events/{id}",
    dependencies=[Depends(RequirePermission(Permission.EVENTS_READ))],
    responses=describe_errors(ErrorCode.NOT_FOUND),
)
async def get_event(event_id: Annotated[RecordId, Path(alias="id")], database: DatabaseDependency) -> Event:
    event = await service.find_event(database, event_id=event_id)
    if event is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No event has id {event_id!r}.")
    return event


@router.get("/map/events", response_model=PinPage)
async def list_event_pins(
    request: Request,
    reader: Annotated[Reader, Depends(RequireReader(Permission.MAP_READ, Clock.EVENTS))],
    parameters: Annotated[ListParameters, Query()],
    database: DatabaseDependency,
) -> Response:
    """Lists the current events without their description, reporter or media."""
    load = partial(service.list_pins, database, parameters=parameters, clock_value=reader.clock_value)
    return await respond_cached(request, reader.clock_value, load)
