"""Writes segments: the centre's levels, its removals and imported road networks."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from gantry.core.database import Database
from gantry.core.errors import build_validation_error
from gantry.core.pagination import fetch_rows
from gantry.core.sync import Clock, advance_clock, lock_clocks
from gantry.traffic.models import TrafficSegment
from gantry.traffic.schemas import CentreTrafficFeature, TrafficLevel


@dataclass(frozen=True)
class Segment:
    id: str
    geometry: str
    name: str | None = None
    level: TrafficLevel = TrafficLevel.UNKNOWN
    measured_at: datetime | None = None
    is_removed: bool = False
    # Null marks a shape that has changed since it was loaded.
    shape_updated_at: datetime | None = None

    def apply_shape(self, geometry: str | None, name: str | None) -> "Segment":
        """Returns the segment with `geometry` and `name`, each where it is given."""
        geometry, name = geometry or self.geometry, name or self.name
        if (geometry, name) == (self.geometry, self.name):
            return self
        return replace(self, geometry=geometry, name=name, shape_updated_at=None)


@dataclass(frozen=True, slots=True)
class ImportResult:
    added_count: int
    updated_count: int


async def lock_segments(connection: AsyncConnection, ids: Sequence[str]) -> dict[str, Segment]:
    """Locks the clocks that guard all segments, and returns those of `ids` that exist and are not removed."""
    await lock_clocks(connection, Clock.ROAD_NETWORK, Clock.TRAFFIC)
    columns = (column for column in TrafficSegment.__table__.columns if column.name != "updated_at")
    statement = select(*columns).where(TrafficSegment.id.in_(ids), ~TrafficSegment.is_removed)
    return {row["id"]: Segment(**row) for row in await fetch_rows(connection, statement)}


async def save_segments(connection: AsyncConnection, segments: Sequence[Segment]) -> None:
    if not segments:
        return
    if any(segment.shape_updated_at is None for segment in segments):
        await advance_clock(connection, Clock.ROAD_NETWORK)
    timestamps = await advance_clock(connection, Clock.TRAFFIC, len(segments))
    rows = [
        vars(segment) | {"updated_at": updated_at, "shape_updated_at": segment.shape_updated_at or updated_at}
        for segment, updated_at in zip(segments, timestamps, strict=True)
    ]
    # The driver batches a plain INSERT, but would send an upsert or an UPDATE one row at a time.
    await connection.execute(delete(TrafficSegment).where(TrafficSegment.id.in_([row["id"] for row in rows])))
    await connection.execute(insert(TrafficSegment), rows)


def apply_feature(segment: Segment | None, feature: CentreTrafficFeature, index: int) -> Segment:
    properties = feature.properties
    geometry = feature.geometry.model_dump_json() if feature.geometry else None
    if segment is None:
        if geometry is None:
            raise build_validation_error(f"body.features.{index}.id", feature.id, "a new segment needs a geometry")
        segment = Segment(feature.id, geometry)
    if segment.measured_at is not None and properties.measured_at < segment.measured_at:
        return segment
    segment = segment.apply_shape(geometry, properties.name)
    return replace(segment, level=properties.level, measured_at=properties.measured_at)


async def store_traffic(database: Database, *, features: Sequence[CentreTrafficFeature]) -> int:
    """Returns the number of segments that changed."""
    async with database.begin_transaction() as connection:
        stored = await lock_segments(connection, [feature.id for feature in features])
        segments = dict(stored)
        for index, feature in enumerate(features):
            segments[feature.id] = apply_feature(segments.get(feature.id), feature, index)
        changed = [segment for segment in segments.values() if segment != stored.get(segment.id)]
        await save_segments(connection, changed)
    return len(changed)


async def remove_segments(database: Database, *, ids: Sequence[str]) -> int:
    """Returns the number of segments removed. Their rows stay, to tell phones that sync later."""
    async with database.begin_transaction() as connection:
        stored = await lock_segments(connection, ids)
        removed = [replace(segment, is_removed=True, shape_updated_at=None) for segment in stored.values()]
        await save_segments(connection, removed)
    return len(removed)


async def import_segments(database: Database, *, segments: Sequence[Segment]) -> ImportResult:
    """Adds new segments, and updates the geometry and name of known ones without touching their levels."""
    async with database.begin_transaction() as connection:
        stored = await lock_segments(connection, [segment.id for segment in segments])
        added = [segment for segment in segments if segment.id not in stored]
        known = (stored[each.id].apply_shape(each.geometry, each.name) for each in segments if each.id in stored)
        updated = [segment for segment in known if segment != stored[segment.id]]
        await save_segments(connection, added + updated)
    return ImportResult(len(added), len(updated))
