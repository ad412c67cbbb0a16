from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from gantry.core.time import get_current_time
from gantry.feed.models import FeedStatus

SELECT_LAST_SEEN_AT = select(FeedStatus.centre_last_seen_at)


async def read_centre_last_seen_at(connection: AsyncConnection) -> datetime | None:
    return (await connection.execute(SELECT_LAST_SEEN_AT)).scalar_one_or_none()


async def record_centre_contact(connection: AsyncConnection) -> datetime:
    now = get_current_time()
    await connection.execute(
        insert(FeedStatus).values(id=1, centre_last_seen_at=now).on_duplicate_key_update(centre_last_seen_at=now)
    )
    return now
