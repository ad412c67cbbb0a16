from gantry.alarms import service
from gantry.alarms.schemas import CentreAlarm
from gantry.auth.dependencies import create_centre_router
from gantry.core.dependencies import DatabaseDependency
from gantry.core.schemas import Batch, BatchResult

router = create_centre_router()


@router.put("/alarms")
async def put_centre_alarms(batch: Batch[CentreAlarm], database: DatabaseDependency) -> BatchResult:
    """Creates or replaces alarms.

    An `active` whose `raisedAt` is not after the stored `clearedAt` is ignored, and so is a `cleared` from before the
    stored alarm was raised again.
    """
    return BatchResult(changed_count=await service.upsert_alarms(database, alarms=batch.items))
