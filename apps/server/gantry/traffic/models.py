from datetime import datetime

from sqlalchemy.dialects import mysql
from sqlalchemy.orm import Mapped, mapped_column

from gantry.core.models import Base, IdColumn, NameColumn
from gantry.traffic.schemas import TrafficLevel


class TrafficSegment(Base):
    __tablename__ = "traffic_segments"

    id: Mapped[IdColumn] = mapped_column(primary_key=True)
    name: Mapped[NameColumn | None]
    # A GeoJSON LineString or MultiLineString.
    geometry: Mapped[str] = mapped_column(mysql.LONGTEXT)
    level: Mapped[TrafficLevel]
    measured_at: Mapped[datetime | None]
    is_removed: Mapped[bool]
    # The `updated_at` of the last change to the geometry or the name.
    shape_updated_at: Mapped[datetime]
    updated_at: Mapped[datetime] = mapped_column(index=True)
