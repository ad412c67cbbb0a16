"""Stores the centre's events, and its changes to the reports of staff."""

from collections.abc import Sequence

from pydantic.alias_generators import to_camel
from sqlalchemy import bindparam, update

from gantry.core.database import Database
from gantry.core.errors import ApiError, ErrorCode
from gantry.core.pagination import RowValues, fetch_rows
from gantry.core.sync import Clock, advance_clock, lock_clocks
from gantry.core.time import get_current_time, resolve_created_at
from gantry.events.models import Event
from gantry.events.schemas import CentreEvent, EventSource
from gantry.events.service import INSERT_EVENT, SELECT_EVENTS
from gantry.media.attachments import attach_media
from gantry.media.schemas import MediaOwnerType
from gantry.traffic.road_names import RoadIndex

REQUIRED_FIELDS = ("kind", "category", "title", "status", "lat", "lng")
CHANGEABLE_FIELDS = {*REQUIRED_FIELDS, "description", "location_label"}
UPDATE_EVENT = update(Event).where(Event.id == bindparam("event_id"))


def build_new_row(item: CentreEvent, index: int) -> RowValues:
    if missing_fields := [to_camel(name) for name in REQUIRED_FIELDS if getattr(item, name) is None]:
        detail = f"body.items.{index}: new event {item.id!r} needs {', '.join(missing_fields)}"
        raise ApiError(ErrorCode.VALIDATION_FAILED, detail)
    received_at = get_current_time()
    return {
        "id": item.id,
        "description": "",
        "reported_by": None,
        "reporter_name": item.reporter_name,
        "source": EventSource.CENTRE,
        "comment_count": 0,
        "created_at": resolve_created_at(item.created_at, received_at),
        "received_at": received_at,
    }


def apply_changes(row: RowValues, item: CentreEvent, road_index: RoadIndex) -> RowValues:
    changed_row = row | item.model_dump(include=CHANGEABLE_FIELDS, exclude_none=True)
    has_moved = (changed_row["lat"], changed_row["lng"]) != (row.get("lat"), row.get("lng"))
    if has_moved and item.location_label is None:
        changed_row["location_label"] = road_index.describe_location(changed_row["lat"], changed_row["lng"])
    return changed_row


async def store_events(database: Database, *, items: Sequence[CentreEvent], road_index: RoadIndex) -> int:
    """Returns the number of events that were created or changed."""
    async with database.begin_transaction() as connection:
        await lock_clocks(connection, Clock.EVENTS)
        statement = SELECT_EVENTS.where(Event.id.in_([item.id for item in items]))
        stored = {row["id"]: row for row in await fetch_rows(connection, statement)}
        rows = dict(stored)
        for index, item in enumerate(items):
            if item.id not in rows:
                rows[item.id] = build_new_row(item, index)
                await attach_media(
                    connection,
                    media_ids=item.media_ids or [],
                    uploader_id=None,
                    owner_type=MediaOwnerType.EVENT,
                    owner_id=item.id,
                    location=f"body.items.{index}",
                )
            rows[item.id] = apply_changes(rows[item.id], item, road_index)

        changed = [row for row in rows.values() if row != stored.get(row["id"])]
        for row, updated_at in zip(changed, await advance_clock(connection, Clock.EVENTS, len(changed)), strict=True):
            row["updated_at"] = updated_at
        if new_rows := [row for row in changed if row["id"] not in stored]:
            await connection.execute(INSERT_EVENT, new_rows)
        if updates := [row | {"event_id": row["id"]} for row in changed if row["id"] in stored]:
            await connection.execute(UPDATE_EVENT, updates)
    return len(changed)
