from gantry.auth.dependencies import create_centre_router
from gantry.core.dependencies import DatabaseDependency
from gantry.feed.schemas import FeedStatus
from gantry.feed.service import record_centre_contact

router = create_centre_router()


@router.post("/heartbeat")
async def record_centre_heartbeat(database: DatabaseDependency) -> FeedStatus:
    """Expected every minute. A write of alarms or alerts also counts; a write of traffic does not."""
    async with database.begin_transaction() as connection:
        return FeedStatus(centre_last_seen_at=await record_centre_contact(connection))
