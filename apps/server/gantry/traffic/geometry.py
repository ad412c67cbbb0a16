"""GeoJSON lines, as the centre and GIS tools send them and as the server stores them."""

from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, BeforeValidator, Field

from gantry.core.schemas import Latitude, Longitude

# Five decimals are about one metre.
COORDINATE_DECIMALS = 5


def drop_elevation(position: object) -> object:
    return position[:2] if isinstance(position, list) else position


def round_position(position: tuple[float, float]) -> tuple[float, float]:
    return round(position[0], COORDINATE_DECIMALS), round(position[1], COORDINATE_DECIMALS)


Position = Annotated[tuple[Longitude, Latitude], BeforeValidator(drop_elevation), AfterValidator(round_position)]
Line = Annotated[list[Position], Field(min_length=2)]


class LineString(BaseModel):
    type: Literal["LineString"]
    coordinates: Line


class MultiLineString(BaseModel):
    type: Literal["MultiLineString"]
    coordinates: list[Line] = Field(min_length=1)


Geometry = Annotated[LineString | MultiLineString, Field(discriminator="type")]
