from fastapi import Depends

from gantry.auth.dependencies import RequirePermission
from gantry.auth.permissions import Permission
from gantry.core.dependencies import DatabaseDependency
from gantry.core.routing import create_router
from gantry.feed.schemas import FeedStatus
from gantry.feed.service import read_centre_last_seen_at

router = create_router("feed")


@router.get("/feed-status", dependencies=[Depends(RequirePermission(Permission.ALERTS_READ))])
async def get_feed_status(database: DatabaseDependency) -> FeedStatus:
    """Tells an empty list of alerts or alarms from a silent centre."""
    async with database.open_reader() as connection:
        return FeedStatus(centre_last_seen_at=await read_centre_last_seen_at(connection))
