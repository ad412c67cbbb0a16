from collections.abc import Mapping

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from gantry.comments import models, schemas
from gantry.core.errors import ApiError, ErrorCode
from gantry.core.sync import Clock, advance_clock
from gantry.entries.store import EntryStore
from gantry.events.models import Event
from gantry.media.schemas import MediaOwnerType

SELECT_EVENT_ID = select(Event.id).where(Event.id == bindparam("event_id"))
UPDATE_COMMENT_COUNT = (
    update(Event)
    .where(Event.id == bindparam("event_id"))
    .values(comment_count=Event.comment_count + bindparam("count_change"))
)


class CommentStore(EntryStore[schemas.Comment]):
    parent_clocks = (Clock.EVENTS,)

    async def require_parent(self, connection: AsyncConnection, parent_id: str, *, is_writing: bool) -> None:
        if await connection.scalar(SELECT_EVENT_ID, {"event_id": parent_id}) is None:
            raise ApiError(ErrorCode.NOT_FOUND, f"No event has id {parent_id!r}.")

    async def update_parents(self, connection: AsyncConnection, count_changes: Mapping[str, int]) -> None:
        timestamps = await advance_clock(connection, Clock.EVENTS, len(count_changes))
        changes = [
            {"event_id": event_id, "count_change": count_change, "updated_at": updated_at}
            for (event_id, count_change), updated_at in zip(count_changes.items(), timestamps, strict=True)
        ]
        await connection.execute(UPDATE_COMMENT_COUNT, changes)


COMMENTS = CommentStore(
    model=models.Comment,
    item_type=schemas.Comment,
    owner_type=MediaOwnerType.COMMENT,
    clock=Clock.COMMENTS,
    parent_key="event_id",
)
