from gantry.auth.dependencies import create_centre_router
from gantry.core.dependencies import DatabaseDependency
from gantry.core.schemas import BatchResult
from gantry.traffic.schemas import CentreTrafficCollection, TrafficRemoval
from gantry.traffic.updates import remove_segments, store_traffic

router = create_centre_router()


@router.put("/traffic")
async def put_centre_traffic(body: CentreTrafficCollection, database: DatabaseDependency) -> BatchResult:
    """Adds segments and sets their levels. A feature whose `measuredAt` is older than the stored one is ignored."""
    return BatchResult(changed_count=await store_traffic(database, features=body.features))


@router.post("/traffic/remove")
async def remove_centre_traffic(body: TrafficRemoval, database: DatabaseDependency) -> BatchResult:
    """Removes segments from the map. An unknown id is ignored."""
    return BatchResult(changed_count=await remove_segments(database, ids=body.ids))
