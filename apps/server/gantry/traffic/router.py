from functools import partial
from typing import Annotated

from fastapi import Depends, Query, Request, Response

from gantry.auth.dependencies import Reader, RequireReader
from gantry.auth.permissions import Permission
from gantry.core.cache import respond_cached
from gantry.core.dependencies import DatabaseDependency
from gantry.core.routing import create_router
from gantry.core.sync import Clock
from gantry.traffic.schemas import TrafficCollection, TrafficParameters
from gantry.traffic.service import load_traffic_json

router = create_router("traffic")


@router.get("/traffic", response_model=TrafficCollection)
async def get_traffic(
    request: Request,
    reader: Annotated[Reader, Depends(RequireReader(Permission.MAP_READ, Clock.TRAFFIC))],
    parameters: Annotated[TrafficParameters, Query()],
    database: DatabaseDependency,
) -> Response:
    """Returns every segment, or with `updatedSince` only what has changed."""
    load = partial(load_traffic_json, database, updated_since=parameters.updated_since, clock_value=reader.clock_value)
    return await respond_cached(request, reader.clock_value, load)
