from gantry.alerts import service
from gantry.alerts.schemas import CentreAlert
from gantry.auth.dependencies import create_centre_router
from gantry.core.dependencies import DatabaseDependency
from gantry.core.schemas import Batch, BatchResult

router = create_centre_router()


@router.put("/alerts")
async def put_centre_alerts(batch: Batch[CentreAlert], database: DatabaseDependency) -> BatchResult:
    """Creates or replaces alerts. On-call managers and supervisors get mail about each new critical one."""
    return BatchResult(changed_count=await service.upsert_alerts(database, alerts=batch.items))
