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

    async def load_page() -> Page[Alarm]:
        async with database.open_reader() as connection:
            return await service.load_alarms(connection, parameters, reader.clock_value)

    return await respond_cached(request, reader.clock_value, load_page)


@router.get("/alarms/summary", response_model=AlarmSummary)
async def get_alarm_summary(request: Request, reader: AlarmReader, database: DatabaseDependency) -> Response:
    async def load_summary() -> AlarmSummary:
        async with database.open_reader() as connection:
            return await service.load_alarm_summary(connection)

    return await respond_cached(request, reader.clock_value, load_summary)


@router.get("/alarms/equipment-summary", dependencies=[Depends(RequirePermission(Permission.ALARMS_READ))])
async def get_equipment_summary(
    parameters: Annotated[EquipmentParameters, Query()], database: DatabaseDependency
) -> EquipmentSummary:
    async with database.open_reader() as connection:
        return await service.load_equipment_summary(connection, parameters.equipment_id)
