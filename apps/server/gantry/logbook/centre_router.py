from typing import Annotated

from fastapi import Query

from gantry.auth.dependencies import create_centre_router
from gantry.core.dependencies import DatabaseDependency
from gantry.core.errors import ErrorCode, describe_errors
from gantry.core.pagination import ListParameters
from gantry.core.schemas import Batch, BatchResult, Page
from gantry.logbook.schemas import CentreLogEntry, LogEntry
from gantry.logbook.service import LOG_ENTRIES

router = create_centre_router()


@router.get("/logbook")
async def list_centre_log_entries(
    parameters: Annotated[ListParameters, Query()], database: DatabaseDependency
) -> Page[LogEntry]:
    return await LOG_ENTRIES.list_all_entries(database, parameters=parameters)


@router.put("/logbook", responses=describe_errors(ErrorCode.MEDIA_MISSING))
async def put_centre_log_entries(batch: Batch[CentreLogEntry], database: DatabaseDependency) -> BatchResult:
    """Appends entries to the logbook. An existing id is left as it is."""
    return BatchResult(changed_count=await LOG_ENTRIES.append_centre_entries(database, entries=batch.items))
