from functools import partial
from typing import Annotated

from fastapi import Depends, Query, Request, Response

from gantry.alarms import service
from gantry.alarms.schemas import Alarm, AlarmListParameters, AlarmSummary, EquipmentParameters, EquipmentSummary
from gantry.auth.dependencies import Reader, RequirePermission, RequireReader
from gantry.auth.permissions import Permission
from gantry.core.cache import respond_cached
from gantry.core.dependencies import DatabaseDependency
from gantry.core.routing import create_router
from gantry.core.schemas import Page
from gantry.core.sync import Clock

router = create_router("alarms")

AlarmReader = Annotated[Reader, Depends(RequireReader(Permission.ALARMS_READ, Clock.ALARMS))]


@router.get("/alarms", response_model=Page[Alarm])
async def list_alarms(
    request: Request,
    reader: AlarmReader,
    parameters: Annotated[AlarmListParameters, Query()],
    database: DatabaseDependency,
) -> Response:
    """Active and cleared alarms, the most recently updated first."""
    load = partial(service.list_alarms, database, parameters=parameters, clock_value=reader.clock_value)
    return await respond_cached(request, reader.clock_value, load)


@router.get("/alarms/summary", response_model=AlarmSummary)
async def get_alarm_summary(request: Request, reader: AlarmReader, database: DatabaseDependency) -> Response:
    load = partial(service.load_alarm_summary, database)
    return await respond_cached(request, reader.clock_value, load)


@router.get("/alarms/equipment-summary", dependencies=[Depends(RequirePermission(Permission.ALARMS_READ))])
async def get_equipment_summary(
    parameters: Annotated[EquipmentParameters, Query()], database: DatabaseDependency
) -> EquipmentSummary:
    return await service.load_equipment_summary(database, equipment_id=parameters.equipment_id)
