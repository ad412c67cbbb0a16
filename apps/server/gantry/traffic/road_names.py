"""Labels a position with the nearest road's name, since the product has no geocoding service."""

import asyncio
import math
from datetime import datetime
from typing import Annotated

import numpy as np
import shapely
from fastapi import Depends, Request
from numpy.typing import NDArray
from sqlalchemy import select
from starlette.concurrency import run_in_threadpool

from gantry.core.database import Database
from gantry.core.pagination import RowValues, fetch_rows
from gantry.traffic.models import TrafficSegment

MAX_ROAD_DISTANCE_METRES = 100
EARTH_RADIUS_METRES = 6_371_000
# The Mercator projection is infinite at the poles.
MAX_PROJECTED_LATITUDE = 89.9

READ_NAMED_SEGMENTS = select(TrafficSegment.name, TrafficSegment.geometry).where(
    TrafficSegment.name.is_not(None), ~TrafficSegment.is_removed
)


def project_to_mercator(positions: NDArray[np.float64]) -> NDArray[np.float64]:
    """Mercator stretches both axes alike, by 1 / cos(latitude), so the nearest line stays the nearest."""
    longitudes = np.radians(positions[:, 0])
    latitudes = np.radians(positions[:, 1].clip(-MAX_PROJECTED_LATITUDE, MAX_PROJECTED_LATITUDE))
    return np.column_stack([longitudes, np.arcsinh(np.tan(latitudes))]) * EARTH_RADIUS_METRES


class RoadIndex:
    def __init__(self, segments: list[RowValues]) -> None:
        self.names: list[str] = [segment["name"] for segment in segments]
        lines = [shapely.from_geojson(segment["geometry"]) for segment in segments]
        self.tree = shapely.STRtree(shapely.transform(np.array(lines, dtype=object), project_to_mercator))

    def describe_location(self, lat: float, lng: float) -> str:
        """Returns the name of the nearest named segment within 100 m, or else the coordinates."""
        point = shapely.points(project_to_mercator(np.array([[lng, lat]]))[0])
        max_distance = MAX_ROAD_DISTANCE_METRES / math.cos(math.radians(min(abs(lat), MAX_PROJECTED_LATITUDE)))
        indexes = self.tree.query_nearest(point, max_distance=max_distance, all_matches=False)
        return self.names[int(indexes[0])] if len(indexes) else f"{lat:.5f}, {lng:.5f}"


class RoadIndexCache:
    """This process's index of the road network, rebuilt when the network's clock has advanced."""

    def __init__(self, database: Database) -> None:
        self.database = database
        self.index = RoadIndex([])
        self.clock_value: datetime | None = None
        self.lock = asyncio.Lock()

    async def load_index(self, clock_value: datetime) -> RoadIndex:
        async with self.lock:
            if clock_value != self.clock_value:
                async with self.database.open_reader() as connection:
                    segments = await fetch_rows(connection, READ_NAMED_SEGMENTS)
                self.index = await run_in_threadpool(RoadIndex, segments)
                self.clock_value = clock_value
            return self.index


async def get_road_index_cache(request: Request) -> RoadIndexCache:
    cache: RoadIndexCache = request.app.state.road_index_cache
    return cache


RoadIndexCacheDependency = Annotated[RoadIndexCache, Depends(get_road_index_cache)]
