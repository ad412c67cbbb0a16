"""Reads the traffic for phones."""

import json
from datetime import datetime

from sqlalchemy import bindparam, case, select
from starlette.concurrency import run_in_threadpool

from gantry.core.database import Database
from gantry.core.pagination import RowValues, fetch_rows
from gantry.core.time import EPOCH, format_timestamp
from gantry.traffic.models import TrafficSegment
from gantry.traffic.schemas import TrafficProperties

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


def serialize_feature(row: RowValues) -> str:
    feature_id, geometry = json.dumps(row["id"]), row["geometry"] or "null"
    properties = TrafficProperties.model_validate(row).model_dump_json()
    return f'{{"type":"Feature","id":{feature_id},"geometry":{geometry},"properties":{properties}}}'


def serialize_traffic(rows: list[RowValues], *, is_delta: bool, synced_until: datetime) -> bytes:
    """Writes a `TrafficCollection`. Geometry is stored as valid JSON, and parsing it would quadruple the cost."""
    features = ",".join(serialize_feature(row) for row in rows if not row["is_removed"])
    removed_ids = json.dumps([row["id"] for row in rows if row["is_removed"]] if is_delta else [])
    return (
        f'{{"type":"FeatureCollection","features":[{features}],"removedIds":{removed_ids},'
        f'"syncedUntil":"{format_timestamp(synced_until)}"}}'
    ).encode()


async def load_traffic_json(database: Database, *, updated_since: datetime | None, clock_value: datetime) -> bytes:
    async with database.open_reader() as connection:
        rows = await fetch_rows(connection, READ_CHANGED_SEGMENTS, {"updated_since": updated_since or EPOCH})
    return await run_in_threadpool(
        serialize_traffic, rows, is_delta=updated_since is not None, synced_until=clock_value
    )
