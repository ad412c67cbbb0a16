from typing import Annotated

from fastapi import Query

from gantry.auth.dependencies import create_centre_router
from gantry.core.dependencies import DatabaseDependency
from gantry.core.errors import ErrorCode, describe_errors
from gantry.core.pagination import ListParameters
from gantry.core.schemas import Batch, BatchResult, Page
from gantry.core.sync import Clock, read_clock
from gantry.crisis.schemas import CentreCrisisEntry, Crisis, CrisisEntry
from gantry.crisis.service import CRISIS_ENTRIES, list_crises

router = create_centre_router()


@router.get("/crisis")
async def list_centre_crises(
    parameters: Annotated[ListParameters, Query()], database: DatabaseDependency
) -> Page[Crisis]:
    async with database.open_reader() as connection:
        clock_value = await read_clock(connection, Clock.CRISES)
    return await list_crises(database, parameters=parameters, clock_value=clock_value)


@router.get("/crisis-entries")
async def list_centre_crisis_entries(
    parameters: Annotated[ListParameters, Query()], database: DatabaseDependency
) -> Page[CrisisEntry]:
    return await CRISIS_ENTRIES.list_all_entries(database, parameters=parameters)


@router.put(
    "/crisis-entries",
    responses=describe_errors(ErrorCode.MEDIA_MISSING, ErrorCode.CRISIS_CLOSED),
)
async def put_centre_crisis_entries(batch: Batch[CentreCrisisEntry], database: DatabaseDependency) -> BatchResult:
    """Appends entries to the open crisis. An existing id is left as it is."""
    return BatchResult(changed_count=await CRISIS_ENTRIES.append_centre_entries(database, entries=batch.items))
