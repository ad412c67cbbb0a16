"""Reads an authority's road network from a GeoJSON file, as GIS tools save it."""

import json
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path
from typing import Any, Literal

from pydantic import BaseModel, TypeAdapter, ValidationError

from gantry.core.limits import MAX_NAME_LENGTH
from gantry.traffic.geometry import Line, LineString, MultiLineString
from gantry.traffic.schemas import SegmentId, convert_numeric_id
from gantry.traffic.updates import Segment

Positions = list[tuple[float, float]]

LINE_ADAPTER: TypeAdapter[Positions] = TypeAdapter(Line)
ID_ADAPTER: TypeAdapter[str] = TypeAdapter(SegmentId)
RANGE_ERROR_TYPES = {"less_than_equal", "greater_than_equal"}


class NetworkFileError(Exception):
    pass


class FileGeometry(BaseModel):
    type: str
    coordinates: list[Any] | None = None
    geometries: list["FileGeometry"] = []


class FileFeature(BaseModel):
    geometry: FileGeometry | None = None
    properties: dict[str, Any] | None = None


class FileCollection(BaseModel):
    type: Literal["FeatureCollection"]
    features: list[FileFeature]


@dataclass(frozen=True, slots=True)
class Network:
    segments: list[Segment]
    feature_count: int
    skipped_count: int


def read_features(path: Path) -> list[FileFeature]:
    try:
        return FileCollection.model_validate(json.loads(path.read_bytes())).features
    except ValidationError as error:
        first_error = error.errors()[0]
        location = ".".join(map(str, first_error["loc"])) or "top level"
        raise NetworkFileError(f"Not a GeoJSON FeatureCollection. {location}: {first_error['msg']}.") from error
    except ValueError as error:
        raise NetworkFileError(f"Not valid JSON in UTF-8: {error}.") from error


def extract_lines(geometry: FileGeometry | None) -> list[Any]:
    """Returns the geometry's lines that have at least two positions, not yet validated."""
    if geometry is None:
        return []
    if geometry.type == "GeometryCollection":
        return [line for member in geometry.geometries for line in extract_lines(member)]
    coordinates = geometry.coordinates or []
    lines = {"LineString": [coordinates], "MultiLineString": coordinates}.get(geometry.type, [])
    return [line for line in lines if not isinstance(line, list) or len(line) >= 2]


def validate_line(line: object, index: int) -> Positions:
    try:
        return LINE_ADAPTER.validate_python(line)
    except ValidationError as error:
        first_error = error.errors()[0]
        if first_error["type"] in RANGE_ERROR_TYPES:
            raise NetworkFileError(
                f"features.{index}: coordinate {first_error['input']} is not a longitude or latitude. "
                "Export the network in WGS 84 (EPSG:4326), not in a projected coordinate system."
            ) from error
        raise NetworkFileError(
            f"features.{index}: invalid coordinate {first_error['input']!r}: {first_error['msg']}."
        ) from error


def validate_id(value: object, id_property: str, index: int) -> str:
    try:
        # Fixed-width formats such as shapefiles pad their text.
        return ID_ADAPTER.validate_python(value.strip() if isinstance(value, str) else value)
    except ValidationError as error:
        reason = error.errors()[0]["msg"]
        raise NetworkFileError(f"features.{index}: {id_property} is {value!r}, not an id: {reason}.") from error


def convert_name(value: object) -> str:
    return "" if value is None else str(convert_numeric_id(value)).strip()[:MAX_NAME_LENGTH]


def check_property_exists(features: list[FileFeature], name: str) -> None:
    present_names = sorted({key for feature in features for key in feature.properties or {}})
    if name not in present_names:
        raise NetworkFileError(f"No feature has property {name!r}. Present: {', '.join(present_names) or 'none'}.")


def encode_geometry(lines: list[Positions]) -> str:
    if len(lines) == 1:
        return LineString(type="LineString", coordinates=lines[0]).model_dump_json()
    return MultiLineString(type="MultiLineString", coordinates=lines).model_dump_json()


def read_network(path: Path, *, id_property: str, name_property: str | None) -> Network:
    """Merges the features that share an id into one segment, named after the first of them that has a name."""
    features = read_features(path)
    for name in filter(None, (id_property, name_property)):
        check_property_exists(features, name)
    lines_by_id: dict[str, list[Positions]] = defaultdict(list)
    name_by_id: dict[str, str] = {}
    skipped_count = 0
    for index, feature in enumerate(features):
        lines = [validate_line(line, index) for line in extract_lines(feature.geometry)]
        if not lines:
            skipped_count += 1
            continue
        properties = feature.properties or {}
        segment_id = validate_id(properties.get(id_property), id_property, index)
        lines_by_id[segment_id] += [line for line in lines if line not in lines_by_id[segment_id]]
        if name_property and (road_name := convert_name(properties.get(name_property))):
            name_by_id.setdefault(segment_id, road_name)
    if not lines_by_id:
        raise NetworkFileError(f"None of the {len(features)} features is a LineString or MultiLineString.")
    segments = [
        Segment(segment_id, encode_geometry(lines), name_by_id.get(segment_id))
        for segment_id, lines in lines_by_id.items()
    ]
    return Network(segments, len(features), skipped_count)
