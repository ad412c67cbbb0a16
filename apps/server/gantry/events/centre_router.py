from typing import Annotated

from fastapi import Query

from gantry.auth.dependencies import create_centre_router
from gantry.core.dependencies import DatabaseDependency
from gantry.core.errors import ErrorCode, describe_errors
from gantry.core.schemas import Batch, BatchResult, Page
from gantry.core.sync import Clock, read_clock
from gantry.events.centre_service import store_events
from gantry.events.schemas import CentreEvent, Event, EventListParameters
from gantry.events.service import list_events
from gantry.traffic.road_names import RoadIndexCacheDependency

router = create_centre_router()


@router.get("/events")
async def list_centre_events(
    parameters: Annotated[EventListParameters, Query()], database: DatabaseDependency
) -> Page[Event]:
    """With `updatedSince`, this is how the centre receives the reports of staff."""
    async with database.open_reader() as connection:
        clock_value = await read_clock(connection, Clock.EVENTS)
    return await list_events(database, parameters=parameters, clock_value=clock_value)


@router.put("/events", responses=describe_errors(ErrorCode.MEDIA_MISSING))
async def put_centre_events(
    body: Batch[CentreEvent], database: DatabaseDependency, road_index_cache: RoadIndexCacheDependency
) -> BatchResult:
    """Creates events, or changes the given fields of stored ones: `{id, status}` confirms a report."""
    async with database.open_reader() as connection:
        network_clock_value = await read_clock(connection, Clock.ROAD_NETWORK)
    road_index = await road_index_cache.load_index(network_clock_value)
    return BatchResult(changed_count=await store_events(database, items=body.items, road_index=road_index))
