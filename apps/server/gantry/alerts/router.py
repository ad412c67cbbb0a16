from functools import partial
from typing import Annotated

from fastapi import Depends, Path, Query, Request, Response

from gantry.alerts import service
from gantry.alerts.schemas import Alert
from gantry.auth.dependencies import Reader, RequirePermission, RequireReader
from gantry.auth.permissions import Permission
from gantry.core.cache import respond_cached
from gantry.core.dependencies import DatabaseDependency
from gantry.core.errors import ErrorCode, describe_errors
from gantry.core.pagination import ListParameters
from gantry.core.routing import create_router
from gantry.core.schemas import Page, RecordId
from gantry.core.sync import Clock

router = create_router("alerts")

AlertId = Annotated[RecordId, Path(alias="id")]


@router.get("/alerts", response_model=Page[Alert])
async def list_alerts(
    request: Request,
    reader: Annotated[Reader, Depends(RequireReader(Permission.ALERTS_READ, Clock.ALERTS))],
    parameters: Annotated[ListParameters, Query()],
    database: DatabaseDependency,
) -> Response:
    """Open alerts, the most recently updated first."""
    load = partial(service.list_alerts, database, parameters=parameters, clock_value=reader.clock_value)
    return await respond_cached(request, reader.clock_value, load)


@router.get(
    "/alerts/{id}",
    dependencies=[Depends(RequirePermission(Permission.ALERTS_READ))],
    responses=describe_errors(ErrorCode.NOT_FOUND),
)
async def get_alert(alert_id: AlertId, database: DatabaseDependency) -> Alert:
    """One alert, also after it has ended."""
    return await service.load_alert(database, alert_id=alert_id)
