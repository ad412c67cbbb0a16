"""Reads the traffic for phones."""

from datetime import datetime

from pydantic_core import from_json
from sqlalchemy import bindparam, case, select
from starlette.concurrency import run_in_threadpool

from gantry.core.database import Database
from gantry.core.pagination import RowValues, fetch_rows
from gantry.core.time import EPOCH
from gantry.traffic.models import TrafficSegment
from gantry.traffic.schemas import TrafficCollection

IS_SHAPE_CHANGED = TrafficSegment.shape_updated_at > bindparam("updated_since")
# There is no upper bound on updated_at: a segment whose level changes again during the read would be left out, and
# the next read would omit its new geometry. Id order puts similar ids side by side, where they compress best.
READ_CHANGED_SEGMENTS = (
    select(
        TrafficSegment.id,
        TrafficSegment.level,
        TrafficSegment.measured_at,
        TrafficSegment.is_removed,
        case((IS_SHAPE_CHANGED, TrafficSegment.name)).label("name"),
        case((IS_SHAPE_CHANGED, TrafficSegment.geometry)).label("geometry"),
    )
    .where(TrafficSegment.updated_at > bindparam("updated_since"))
    .order_by(TrafficSegment.id)
)


def serialize_traffic(rows: list[RowValues], *, is_delta: bool, synced_until: datetime) -> bytes:
    features = [
        {"id": row["id"], "geometry": row["geometry"] and from_json(row["geometry"]), "properties": row}
        for row in rows
        if not row["is_removed"]
    ]
    removed_ids = [row["id"] for row in rows if row["is_removed"]] if is_delta else []
    collection = {"features": features, "removed_ids": removed_ids, "synced_until": synced_until}
    return TrafficCollection.model_validate(collection).model_dump_json().encode()


async def load_traffic_json(database: Database, *, updated_since: datetime | None, clock_value: datetime) -> bytes:
    async with database.open_reader() as connection:
        rows = await fetch_rows(connection, READ_CHANGED_SEGMENTS, {"updated_since": updated_since or EPOCH})
    return await run_in_threadpool(
        serialize_traffic, rows, is_delta=updated_since is not None, synced_until=clock_value
    )
